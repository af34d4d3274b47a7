import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { appraise } from '../../../server/valuation/appraise.js';
import { replaySales } from '../../../server/valuation/backtest.js';
import { createTestDatabase } from '../../support/database.js';
import {
  HOME,
  insertSales,
  inventSales,
  JUDGEMENT,
  NOW,
  refit,
} from './inventedSales.js';
import { assertNear } from './valuers.js';

const { db, drop } = await createTestDatabase();
const empty = () =>
  db.query('TRUNCATE sales, value_series, sale_histories, region_models');
beforeEach(empty);
after(drop);

const load = async (sales, country) => {
  await insertSales(db, sales, country);
  await refit(
    db,
    sales.map(sale => sale.postalCode),
    country,
  );
};

const loadIndex = async () => {
  await db.query(`
    INSERT INTO value_series (country, postal_code, as_of, first_year, yearly_values, source)
    VALUES ('US', '00401', '2026-11-30', 2020,
            '{200000,200000,200000,NULL,250000,280000,300000}', 'Value index')`);
  await refit(db, ['00401']);
};

const value = (changes, now = NOW) =>
  appraise(db, {
    property: { ...HOME, ...changes },
    judgement: JUDGEMENT,
    now,
  });

test('a postal code finds its sales however it is typed', async () => {
  await load(inventSales());
  const result = await value();
  assertNear(result.estimatedValue, 400_000, 0.05);
  assert.equal(result.valuation.coveragePct, 80);
  assert.deepEqual(await value({ postalCode: '00401-1234' }), result);
  assert.equal(await value({ postalCode: '00402' }), null);
});

test('a far city and another country’s identical code change nothing', async () => {
  await load(inventSales());
  const alone = await value();
  assert.equal(await value({ country: 'DE' }), null);
  await load(inventSales({ postalCode: '94110', level: 2_000_000 }));
  await load(inventSales({ level: 900_000 }), 'DE');
  assert.deepEqual(await value(), alone);
  assertNear((await value({ country: 'DE' })).estimatedValue, 900_000, 0.05);
});

test('the order of imports changes nothing', async () => {
  const sales = inventSales({ count: 500, days: 20 });
  const imports = [
    () => load(sales.filter((_, i) => i % 2 === 0)),
    () => load(inventSales({ postalCode: '00402', level: 600_000 })),
    () => load(sales.filter((_, i) => i % 2 === 1)),
    loadIndex,
  ];
  for (const run of imports) await run();
  const first = await value();
  assert.equal(first.valuation.salesCount, 400);
  await empty();
  for (const run of imports.toReversed()) await run();
  assert.deepEqual(await value(), first);
  await empty();
  await Promise.all(imports.map(run => run()));
  assert.deepEqual(await value(), first);
});

test('sales stop counting as they age, with no new import', async () => {
  await load(inventSales({ days: 0 }));
  assert.equal(
    (await value({}, new Date('2028-12-31'))).valuation.method,
    'sales',
  );
  assert.equal(await value({}, new Date('2029-01-01')), null);
});

test('an index stands alone, and brings old sales forward but not as comparables', async () => {
  await loadIndex();
  assert.equal((await value()).estimatedValue, 300_000);
  await load(inventSales({ until: '2022-11-01' }));
  const result = await value();
  assertNear(result.estimatedValue, 600_000, 0.05);
  assert.equal(result.source.asOf, '2026-11-30');
  assert.equal(result.comparables, null);
});

test('every source of the sales is named', async () => {
  await load(inventSales({ source: 'Listing service', until: '2026-10-01' }));
  await load(inventSales({ seed: 2 }));
  assert.deepEqual((await value()).source, {
    kind: 'records',
    name: 'County sales and Listing service',
    asOf: '2026-12-31',
  });
});

test('comparables are the likest current sales of the type, at market prices', async () => {
  const twin = (address, changes) =>
    inventSales({ ...HOME, count: 1, price: 410_000, address, ...changes });
  await load([
    ...inventSales(),
    ...twin('Twin A', { until: '2026-11-06' }),
    ...twin('Twin B', { until: '2026-06-01' }),
    ...twin('Twin, too old', { until: '2025-01-07' }),
    ...twin('Twin, a gift', { price: 10_000 }),
    ...twin('Twin, a condo', { propertyType: 'condo' }),
  ]);
  const comparables = (await value()).comparables.value;
  assert.equal(comparables.length, 6);
  assert.deepEqual(comparables[0], {
    address: 'Twin A',
    soldPrice: 410_000,
    soldDate: '2026-11-06',
    sqft: 1800,
    beds: 3,
    baths: 2,
  });
  assert.deepEqual(
    comparables.map(sale => sale.address).filter(name => /^Twin/.test(name)),
    ['Twin A', 'Twin B'],
  );
  comparables.forEach(({ sqft }) => assertNear(sqft, 1800, 0.25));
});

test('the history has a median for each year with ten sales', async () => {
  const year = (until, count, price) =>
    inventSales({ until, count, price, days: 100 });
  await load([
    ...year('2009-12-01', 10, 210_000),
    ...year('2015-12-01', 9, 300_000),
    ...year('2026-12-01', 20, 400_000),
    ...year('2026-11-01', 3, 9_000_000),
  ]);
  assert.deepEqual((await value()).valuePoints, {
    value: [
      { year: 2009, medianValue: 210_000 },
      { year: 2026, medianValue: 400_000 },
    ],
    source: { kind: 'records', name: 'County sales', asOf: '2026-12-01' },
  });
});

test('the backtest gives a sale the value that a report would have', async () => {
  const [newest, ...earlier] = inventSales();
  const [{ appraisal }] = replaySales([newest, ...earlier], 0.001);
  await load(earlier);
  const { comparables, valuePoints, ...reported } = await value(
    newest,
    new Date(newest.soldOn),
  );
  assert.deepEqual(appraisal, reported);
});
