import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, readField, recordsDatabase, ZILLOW_HEADER } from './support.js';

const { load, factsOf } = await recordsDatabase();

const zillow = (...rows) => [
  `${ZILLOW_HEADER},11/30/23,11/30/24,10/31/25,11/30/25,10/31/26,11/30/26`,
  ...rows.map(([zip, figures]) => `1,0,${zip},zip,"Lark, WA",${figures}`),
];
const VALUES = zillow(
  ['418', '380000.4,,399000,400000,411000,412000.6'],
  ['419', '1,2,300000,301000,291000,'],
);
const RENTS = zillow(['418', '2300,2400,2490,2500,2590,2600.25']);
const plain = (...rows) => ['postal code,date,value', ...rows];

test('the chart has a point a year, at the newest month of each series', async () => {
  await load('values', VALUES);
  const facts = await factsOf('00418-1234');
  assert.deepEqual(facts.valuePoints, {
    value: [
      { year: 2023, medianValue: 380_000 },
      { year: 2025, medianValue: 400_000 },
      { year: 2026, medianValue: 412_001 },
    ],
    source: {
      kind: 'records',
      name: 'Zillow Home Value Index',
      asOf: '2026-11-30',
    },
  });
  assert.equal(facts.yoyChangePct.value, 3);
  assert.equal((await factsOf('00419')).yoyChangePct.value, -3);
});

test('a gap in the year before gives no yearly change', async () => {
  await load('values', plain('00418,2024-06,380000', '00418,2026-06,400000'));
  assert.equal((await factsOf('00418')).yoyChangePct, null);
});

test('a year stands for its December, once that has come', async () => {
  const lines = ['\ufeffZip_Code,2026,2027', '00418,400000,410000'];
  const { records, blanked } = await read('values', lines);
  assert.equal(records[0].asOf, '2026-12-31');
  assert.deepEqual(blanked, { 'column in the future': 1 });
});

test('months named by their first day need no other clue', async () => {
  for (const date of ['6/1/2026', '01/06/2026', 'Jun-26', '2026 Q2']) {
    const lines = plain(`00418,${date},400000`);
    assert.deepEqual(await readField('asOf', 'values', lines), ['2026-06-30']);
  }
});

test('the series that ends latest wins whole, and other regions stay', async () => {
  await load('values', VALUES);
  await load('values', plain('00418,2026-10,100000', '00419,2026-12,200000'));
  assert.equal((await factsOf('00418')).valuePoints.value.length, 3);
  assert.deepEqual((await factsOf('00419')).valuePoints.value, [
    { year: 2026, medianValue: 200_000 },
  ]);
});

test("a postal code never matches another country's records", async () => {
  await load('values', plain('10115,2026-06,500000'), { country: 'DE' });
  assert.equal((await factsOf('10115')).valuePoints, null);
  assert.ok((await factsOf('10115', { country: 'DE' })).valuePoints);
  await assert.rejects(load('values', VALUES, { country: 'DE' }), /cover DE/);
});

test('old records are charted, and supply nothing else', async () => {
  await load('values', VALUES);
  await load('rents', RENTS);
  await load('market', plain('00418,2026-11,21'));
  const { valuePoints, ...rest } = await factsOf('00418', {
    now: new Date('2028-12-01'),
  });
  assert.equal(valuePoints.value.length, 3);
  assert.deepEqual(Object.values(rest), [null, null, null, null, null]);
});

test('rent follows the floor area, within bounds', async () => {
  await load('rents', RENTS);
  for (const [sqft, rent] of [
    [null, 2600],
    [1600, 2450],
    [200, 1560],
    [20_000, 4160],
  ]) {
    assert.equal((await factsOf('00418', { sqft })).monthlyRent.value, rent);
  }
});

test('days on market leave out the rows that Realtor.com doubts', async () => {
  const { source } = await load('market', [
    'month_date_yyyymm,postal_code,median_days_on_market_mm,median_days_on_market,quality_flag',
    '202612,00418,0.5,90.0,1.0',
    '202611,00418,0.1,21.0,0',
  ]);
  assert.equal(source, 'Realtor.com');
  assert.equal((await factsOf('00418')).daysOnMarket.value, 21);
});

test('a file of another kind, or of larger regions, is refused', async () => {
  await assert.rejects(read('values', RENTS), /2,600.*not a home value/);
  await assert.rejects(read('rents', VALUES), /not a monthly rent/);
  await assert.rejects(read('market', plain('00418,2026-06,2600')), /days/);
  await assert.rejects(
    read('values', [VALUES[0], '1,0,"Lark, WA",msa,,1,2,3,4,5,400000']),
    /get the file by ZIP code/,
  );
  await assert.rejects(
    read('values', plain('00418,2026-06,400000', '00418,2026-06,300000')),
    /00418 has two different figures for Jun 2026/,
  );
});

test('a row that a broken download cut short is skipped', async () => {
  const { skipped } = await read('values', [...VALUES, '1,0,420,zip,,3800']);
  assert.deepEqual(skipped, { 'cut short': 1 });
});

test('only its own index is credited to Zillow', async () => {
  const credit = async (...args) => (await read(...args)).publisher;
  const name = 'Zip_median_sale_price_uc_sfrcondo_month.csv';
  assert.equal(await credit('rents', RENTS), 'Zillow Observed Rent Index');
  assert.equal(await credit('values', VALUES, { name }), null);
  assert.equal(await credit('values', ['zip,2025', '00418,400000']), null);
});
