import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment';
import { FileError } from '../../../server/records/reading/problems.js';
import { read, recordsDatabase } from './support.js';

const { load, stored, clear } = await recordsDatabase();

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { seed: 418, numRuns });
const some = (item, maxLength) => fc.array(item, { minLength: 1, maxLength });
const shuffled = items =>
  fc.shuffledSubarray(items, { minLength: items.length });
const toCsv = (rows, delimiter = ',', lineEnd = '\n') =>
  rows
    .map(row => row.map(cell => `"${`${cell}`.replaceAll('"', '""')}"`))
    .map(row => row.join(delimiter))
    .join(lineEnd);

test('sales in any spelling are read right, or refused as ambiguous', () => {
  const sale = fc.tuple(
    fc
      .nat(15_000)
      .map(days =>
        moment.utc('1985-01-01').add(days, 'days').format('Y-MM-DD'),
      ),
    fc.integer({ min: 501, max: 99_950 }),
    fc.integer({ min: 5000, max: 3_000_000 }),
    fc.nat(24).map(quarters => quarters / 4),
  );
  const style = fc.record({
    date: fc.constantFrom('Y-MM-DD', 'M/D/YY', 'DD.MM.Y', 'D MMM Y', 'YMMDD'),
    locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'de-CH'),
    delimiter: fc.constantFrom(',', ';', '\t', '|', ', '),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    order: shuffled([0, 1, 2, 3]),
  });
  return check(150, some(sale, 6), style, async (sales, as) => {
    const rows = [
      ['Sale Date', 'ZIP', 'sale_price', 'baths'],
      ...sales.map(([day, zip, ...numbers]) => [
        moment.utc(day).format(as.date),
        zip,
        ...numbers.map(number => number.toLocaleString(as.locale)),
      ]),
    ].map(row => as.order.map(index => row[index]));
    await read('sales', toCsv(rows, as.delimiter, as.lineEnd)).then(
      ({ records }) =>
        assert.deepEqual(
          records.map(r => [r.soldOn, Number(r.postalCode), r.price, r.baths]),
          sales,
        ),
      error => assert.match(error.message, /could be \d{4}-/),
    );
  });
});

test('a series is the same by column as by row, in any order', () => {
  const points = fc.uniqueArray(
    fc.tuple(
      fc
        .nat(60)
        .map(n => moment.utc('2021-06').add(n, 'months').format('Y-MM')),
      fc.integer({ min: 50_000, max: 900_000 }),
    ),
    { minLength: 1, maxLength: 50, size: 'max', selector: ([month]) => month },
  );
  return check(100, points, async series => {
    const byRow = series.map(point => `00418,${point}`);
    const long = await read('values', ['zip,date,value', ...byRow]);
    const wide = await read('values', [
      `zip,${series.map(([month]) => month)}`,
      `00418,${series.map(([, value]) => value)}`,
    ]);
    assert.deepEqual(long.records, wide.records);
    assert.equal(
      long.records[0].yearlyValues.at(-1),
      series.toSorted().at(-1)[1],
    );
  });
});

test('whatever is stored, importing a file twice changes nothing', () => {
  const file = some(
    fc.tuple(
      fc.constantFrom('2026-05-01', '2026-05-20', '2026-06-15'),
      fc.constantFrom('', '1 Elm St', '1 ELM STREET', '2 Elm St'),
      fc.constantFrom('', 1500, 1510, 1520, 2000),
      fc.constantFrom('', 2, 3),
    ),
    6,
  ).map(rows => [
    'zip,price,date,address,sqft,beds',
    ...rows.map(row => `00418,400000,${row}`),
  ]);
  return check(60, file, file, async (earlier, lines) => {
    await clear();
    await load('sales', earlier);
    await load('sales', lines);
    const once = await stored('sales');
    assert.equal((await load('sales', lines)).changed, 0);
    assert.deepEqual(await stored('sales'), once);
  });
});

test('any text in any cell is stored, skipped or refused with a reason', () => {
  const sample = fc.constantFrom(
    [
      'sales',
      'zip,date,price,address,sqft,built',
      '418,2026-05-01,9e4,A,900,1990',
    ],
    ['values', 'zip,date,value', '418,2026-05,400000'],
    ['market', 'zip,date,value', '418,2026-05,21'],
    ['places', 'zip,lat,lon,state,county code', '418,47,-120,WA,99'],
    ['hazards', 'zip,date,flood,other name', '418,2026-05,50,Hail'],
    ['schools', 'name,level,rating,lat,lon', 'Oak,high,5,47,-120'],
    ['rates', 'date,currency,rate', '2026-05-01,USD,1.1'],
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0129.,-/e \\N\t\0') }),
    fc.double().map(String),
  );
  return check(200, sample, fc.nat(), text, async (parts, index, cell) => {
    const [kind, header, row] = parts;
    const cells = row.split(',');
    const changed = toCsv([cells.with(index % cells.length, cell)]);
    await load(kind, [header, changed]).then(
      ({ loaded }) => assert.equal(loaded, 1),
      error => assert.ok(error instanceof FileError, error),
    );
  });
});
