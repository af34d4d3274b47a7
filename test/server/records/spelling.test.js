import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, readField } from './support.js';

const HEADER = 'zip;date;price';
const datesOf = (...dates) =>
  readField('soldOn', 'sales', [
    HEADER,
    ...dates.map(date => `00418;${date};450000`),
  ]);
const pricesOf = (...prices) =>
  readField('price', 'sales', [
    HEADER,
    ...prices.map(price => `00418;2026-03-14;${price}`),
  ]);

test('a date means the same however it is spelled', async () => {
  for (const date of [
    '2026-03-14',
    '2026/3/14',
    '20260314T000000',
    '2026-03-14T23:30:00-08:00',
    '3/14/26',
    '3/14/2026 12:00:00 AM',
    '14.03.2026',
    '14-Mar-26',
    'March-14-2026',
    'Mar 14th, 2026',
    '46095',
  ]) {
    assert.deepEqual(await datesOf(date), ['2026-03-14'], date);
  }
});

test('a date far down the file settles day or month first', async () => {
  const unclear = Array(5000).fill('01/02/2026');
  assert.equal((await datesOf(...unclear, '25/02/2026'))[0], '2026-02-01');
  assert.equal((await datesOf(...unclear, '02/25/2026'))[0], '2026-01-02');
});

test('dates that could be either, or are both, stop the import', async () => {
  await assert.rejects(
    datesOf('01/02/2026'),
    /Row 2: "01\/02\/2026" could be 2026-01-02 or 2026-02-01.*YYYY-MM-DD/,
  );
  await assert.rejects(
    datesOf('25/02/2026', '02/25/2026'),
    /Row 3: .* the other way round/,
  );
});

test('two-digit years are past; future and impossible days are skipped', async () => {
  assert.deepEqual(await datesOf('3/14/99', '3/14/28', '2/30/26', '2026-03'), [
    '1999-03-14',
  ]);
});

test('a price means the same however it is spelled', async () => {
  for (const price of [
    '450000.00',
    '$450,000',
    '450.000',
    '450\u00a0000,00',
    '4.5e+005',
    '4,5E+05',
    '450k',
    '450,000 USD',
    '４５００００',
  ]) {
    assert.deepEqual(await pricesOf(price), [450_000], price);
  }
});

test("the file's other numbers settle 1.234", async () => {
  const rates = (...cells) =>
    readField('perEuro', 'rates', [
      'date;KRW;USD',
      `2026-12-01;${cells.join(';')}`,
    ]);
  assert.deepEqual(await rates('1.730', '1,18'), [1730, 1.18]);
  assert.deepEqual(await rates('1.730', '1.18'), [1.73, 1.18]);
  await assert.rejects(rates('1.730', '2'), /"1.730" could be 1.73 or 1730/);
  assert.deepEqual(await pricesOf('10.000', '450000.000'), [450_000]);
});

test('a price in another currency is not taken for dollars', async () => {
  await assert.rejects(pricesOf('€450000'), /not in USD \(check --country\)/);
});

test('a title, empty rows and UTF-16 change nothing', async () => {
  const text = '\ufeffSales, 2026\r\n\r\nPRICE\t Zip_Code \tDate\r\n\t\t\r\n';
  const bytes = Buffer.from(`${text}450000\t418\t2026-03-14\r\n`, 'utf16le');
  const { records, skipped } = await read('sales', bytes);
  assert.equal(records[0].postalCode, '00418');
  assert.deepEqual(skipped, {});
});

test('a row shifted by an unquoted comma is skipped, not misread', async () => {
  const { loaded, skipped } = await read('sales', [
    'zip,date,price,sqft',
    '00418,2026-03-14,450000,1,600',
    '00418,2026-03-15,450000',
  ]);
  assert.equal(loaded, 1);
  assert.deepEqual(skipped, { 'more cells than the header has': 1 });
});

test('a file that cannot be read says why', async () => {
  const row = '00418;2026-03-14;450000';
  for (const [content, cause] of [
    ['', /is empty/],
    [HEADER, /no rows below its header/],
    ['zip;date;cost', /row 1 has no column for "sale price"/],
    [`${HEADER};Price`, /Two columns are named "price"/],
    [[HEADER, `"${row}`], /not valid CSV/],
    [[HEADER, 'x'.repeat(2e6)], /not valid CSV/],
    ['PK\x03\x04\x00\x01', /must be CSV text/],
    [Buffer.from(`${HEADER};address\n${row};1 Peña Rd`, 'latin1'), /UTF-8/],
  ]) {
    await assert.rejects(read('sales', content), cause);
  }
});
