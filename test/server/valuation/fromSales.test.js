import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOME, inventSales, worthOf } from './inventedSales.js';
import { assertNear, indexOf, valuerOf, widthOf } from './valuers.js';

const FIELDS = [
  'sqft',
  'beds',
  'baths',
  'propertyType',
  'yearBuilt',
  'lotSqft',
];
const blanked = fields =>
  Object.fromEntries(fields.map(field => [field, null]));

const sales = inventSales();
const neighbors = [250_000, 400_000, 640_000].map((level, seed) =>
  inventSales({ level, seed }),
);
const value = valuerOf({ sales, neighbors });

const assertWorth = (valuer, changes = {}, share = 0.05) =>
  assertNear(
    valuer(changes).estimatedValue,
    worthOf({ ...HOME, ...changes }),
    share,
  );

describe('the value', () => {
  test('follows area, rooms, type, year and lot', () => {
    for (const changes of [
      {},
      { sqft: 2800, beds: 4, baths: 3 },
      { propertyType: 'townhouse' },
      { yearBuilt: 2015 },
      { lotSqft: 15_000 },
    ]) {
      assertWorth(value, changes);
    }
    assert.equal(value().valuation.salesCount, 300);
    assertNear(value().valuation.typicalSqft, 1800, 0.05);
  });

  test('gives a large home with blank rooms the rooms of a large home', () => {
    assertNear(
      value({ sqft: 3600, beds: null, baths: null }).estimatedValue,
      value({ sqft: 3600, beds: 6, baths: 4 }).estimatedValue,
      0.05,
    );
  });

  test('resists typos and prices that no market set', () => {
    const flaws = [
      ({ price }) => ({ price: price * 10 }),
      ({ price }) => ({ price: price * 0.4 }),
      ({ sqft }) => ({ sqft: sqft * 10 }),
      () => ({ price: 5000 }),
      () => ({ beds: 30, yearBuilt: 1196 }),
    ];
    const flawed = sales.map((sale, i) => ({
      ...sale,
      ...flaws[i % 30]?.(sale),
    }));
    const valuer = valuerOf({ sales: flawed });
    assertWorth(valuer);
    assertWorth(valuer, { sqft: 2800, beds: 4, baths: 3 });
  });

  test('learns a rare type that sells for a sixth of the rest', () => {
    const propertyType = 'manufactured';
    const rare = inventSales({
      count: 8,
      level: 65_000,
      seed: 5,
      propertyType,
    });
    const valuer = valuerOf({ sales: [...sales, ...rare], neighbors });
    assertNear(valuer({ propertyType }).estimatedValue, 65_000, 0.12);
    assertWorth(valuer);
  });

  test('is today’s in a rising market', () => {
    assertWorth(valuerOf({ sales: inventSales({ yearlyGrowth: 1.2 }) }));
  });

  test('of a postal code with two sales is pulled toward its region', () => {
    const two = inventSales({ count: 2, level: 800_000, noise: 0 });
    const result = valuerOf({ sales: two, neighbors })();
    assert.ok(
      result.estimatedValue > 600_000 && result.estimatedValue < 780_000,
    );
    assert.ok(widthOf(result) > widthOf(value()));
  });

  test('never rests on a postal code’s one mistyped sale', () => {
    const typo = inventSales({ count: 1, level: 4_000_000 });
    assert.equal(valuerOf({ sales: typo, neighbors })(), null);
    assertWorth(valuerOf({ sales: [...typo, sales[9]], neighbors }), {}, 0.2);
  });

  test('is not moved for a whole region by one late sale', () => {
    const late = inventSales({ count: 1, level: 520_000, noise: 0 });
    const earlier = inventSales({ until: '2026-03-01', days: 300 });
    assertWorth(valuerOf({ sales: [...late, ...earlier] }));
  });

  for (const missing of [
    ['lotSqft', 'yearBuilt', 'propertyType'],
    ['sqft'],
    FIELDS,
  ]) {
    test(`still follows size in a file with no ${missing.join(', ')}`, () => {
      const valuer = valuerOf({ sales: inventSales(blanked(missing)) });
      assertWorth(valuer, {}, 0.12);
      assertWorth(valuer, { sqft: 3000, beds: 5, baths: 3 }, 0.2);
      const { coveragePct } = valuer().valuation;
      assert.equal(coveragePct, missing.includes('sqft') ? null : 80);
    });
  }
});

describe('old sales', () => {
  const yearlyGrowth = 1.05;
  const levelIn = year => 400_000 / yearlyGrowth ** (2026 - year);
  const index = indexOf(
    Array.from({ length: 37 }, (_, i) => levelIn(1990 + i)),
  );
  const old = { until: '2014-12-31', level: levelIn(2014), yearlyGrowth };

  test('are brought forward by the index, in a step of their own', () => {
    const result = valuerOf({ sales: inventSales(old), index })();
    const [typical, market] = result.valuation.steps;
    assertNear(result.estimatedValue, 400_000, 0.05);
    assert.equal(market.kind, 'market');
    assertNear(market.amount / typical.amount, yearlyGrowth ** 12 - 1, 0.02);
    assert.ok(widthOf(result) > 1.05 * widthOf(valuerOf({ sales })()));
    assert.deepEqual(result.source, {
      kind: 'records',
      name: 'County sales of Jul 2013 to Dec 2014, brought forward by Value index',
      asOf: '2026-12-31',
    });
  });

  test('that lie decades apart give today’s value', () => {
    const decades = inventSales({ days: 35 * 365, yearlyGrowth });
    assertWorth(valuerOf({ sales: decades, index }));
    const unindexed = valuerOf({ sales: decades });
    assertWorth(unindexed, {}, 0.12);
    assert.equal(unindexed().valuation.salesCount, 17);
  });
});

describe('the range', () => {
  const unseen = inventSales({ count: 2000, seed: 99 });
  for (const fields of [[], ['sqft'], ['yearBuilt', 'lotSqft'], FIELDS]) {
    test(`holds eight in ten unseen prices with ${fields.length} fields blank`, () => {
      const inside = unseen.filter(sale => {
        const { valueLow, valueHigh } = value({ ...sale, ...blanked(fields) });
        return valueLow <= sale.price && sale.price <= valueHigh;
      });
      assertNear(inside.length / unseen.length, 0.8, 0.08);
      assert.equal(value(blanked(fields)).valuation.coveragePct, 80);
    });
  }

  test('widens with each further blank', () => {
    const subsets = FIELDS.reduce(
      (all, field) => all.flatMap(fields => [fields, [...fields, field]]),
      [[]],
    );
    const width = fields => widthOf(value(blanked(fields)));
    const ROUNDING = 0.01;
    for (const field of FIELDS) {
      assert.ok(width([field]) > width([]), field);
      for (const fields of subsets) {
        assert.ok(width([...fields, field]) > width(fields) - ROUNDING);
      }
    }
  });

  test('is wider for a guessed area, and claims no coverage', () => {
    for (const sqft of [900, 1800, 4000, 12_000]) {
      const guessed = value({ sqft: null }, { sqft });
      const given = value({ sqft }, { sqft: 500 });
      assert.equal(guessed.estimatedValue, given.estimatedValue);
      assert.ok(widthOf(guessed) > widthOf(given));
      assert.equal(guessed.valuation.coveragePct, null);
    }
  });

  const unmeasured = {
    'a far larger home': value({ sqft: 20_000 }),
    'a far smaller home': value({ sqft: 150 }),
    'a type that the sales lack': value({ propertyType: 'manufactured' }),
    'twenty sales': valuerOf({ sales: inventSales({ count: 20 }) })(),
  };
  for (const [name, result] of Object.entries(unmeasured)) {
    test(`is rough for ${name}`, () => {
      assert.equal(result.valuation.method, 'sales');
      assert.equal(result.valuation.coveragePct, null);
      assert.ok(widthOf(result) >= 1.31 / 0.73);
    });
  }

  test('holds the worth of a home far outside the fitted sizes', () => {
    for (const sqft of [150, 20_000]) {
      const { valueLow, valueHigh } = value({ sqft });
      const worth = worthOf({ ...HOME, sqft });
      assert.ok(valueLow < worth && worth < valueHigh);
    }
  });
});
