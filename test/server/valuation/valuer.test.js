import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PROPERTY_TYPE_LABELS } from '@gablewise/core/labels';
import { PROPERTY_NUMBERS } from '@gablewise/core/property';
import { sum } from '@gablewise/core/sum';
import fc from 'fast-check';
import { inventSales } from './inventedSales.js';
import { indexOf, valuerOf, widthOf } from './valuers.js';

const index = indexOf([380_000, null, 400_000]);
const byIndex = valuerOf({ index });
const byModel = valuerOf({});
const GUESS = {
  estimatedValue: 500_000,
  valueLow: 490_000,
  valueHigh: 510_000,
};
const figuresOf = ({ valueLow, estimatedValue, valueHigh }) => [
  valueLow,
  estimatedValue,
  valueHigh,
];

describe('the choice of evidence', () => {
  const old = inventSales({ until: '2025-01-07' });
  const years = Array(8).fill(400_000);
  const stale = indexOf(years, '2024-12-31');
  const cases = [
    ['current sales', { sales: inventSales(), index }, 'sales'],
    ['too few sales', { sales: inventSales({ count: 9 }), index }, 'index'],
    ['old sales', { sales: old }, 'model'],
    [
      'old sales, current index',
      { sales: old, index: indexOf(years) },
      'sales',
    ],
    ['old sales, old index', { sales: old, index: stale }, 'model'],
    [
      'sales from before the index began',
      { sales: inventSales({ until: '2019-12-31' }), index },
      'index',
    ],
    ['only the neighbors’ sales', { neighbors: [inventSales()] }, 'model'],
    [
      'old sales among current neighbors',
      { sales: old, neighbors: [inventSales()] },
      'model',
    ],
  ];
  for (const [name, evidence, method] of cases) {
    test(`${name}: ${method}`, () => {
      assert.equal(valuerOf(evidence)({}, GUESS).valuation.method, method);
    });
  }
});

test('the index is scaled for size and moved by condition', () => {
  assert.deepEqual(byIndex({ sqft: 3600 }, { conditionScore: 8 }), {
    estimatedValue: 637_000,
    valueLow: 464_000,
    valueHigh: 834_000,
    valuation: {
      method: 'index',
      salesCount: null,
      coveragePct: null,
      typicalSqft: 1800,
      steps: [
        { kind: 'typical', amount: 400_000 },
        { kind: 'size', amount: 206_000 },
        { kind: 'condition', amount: 31_000 },
      ],
    },
    source: { kind: 'records', name: 'Value index', asOf: '2026-12-31' },
  });
});

test('the index gives a wider range for a blank, guessed or unusual area', () => {
  for (const sqft of [null, 1800]) {
    const result = byIndex({ sqft: null }, { sqft });
    assert.deepEqual(figuresOf(result), [268_000, 400_000, 612_000]);
  }
  assert.ok(widthOf(byIndex({ sqft: 20_000 })) > 3);
});

test('condition moves a value by at most 12.5% down and 10% up', () => {
  const values = [-5, 1, 6, 10, 99].map(
    conditionScore => byIndex({}, { conditionScore }).estimatedValue,
  );
  assert.deepEqual(values, [350_000, 350_000, 400_000, 440_000, 440_000]);
});

test('the model’s own figure stands, with a range of at least the least width', () => {
  const result = byModel({}, { ...GUESS, conditionScore: 9 });
  assert.deepEqual(figuresOf(result), [335_000, 500_000, 765_000]);
  assert.deepEqual(result.valuation.steps, [
    { kind: 'model', amount: 500_000 },
  ]);
  assert.equal(result.valuation.coveragePct, null);
  assert.equal(result.source, null);
  assert.equal(byModel({}, { ...GUESS, valueLow: 200_000 }).valueLow, 200_000);
  assert.equal(byModel({}, { estimatedValue: 500_000 }).valueHigh, 765_000);
});

test('no records and no figure from the model give no value', () => {
  assert.equal(byModel(), null);
});

test('a value keeps three figures in any currency', () => {
  const values = [42.4, 84_567, 999_700, 1_234_567, 8_765_432_100].map(
    estimatedValue => byModel({}, { estimatedValue }).estimatedValue,
  );
  assert.deepEqual(values, [42, 84_600, 1_000_000, 1_230_000, 8_770_000_000]);
});

test('for any home, the steps add up, the range holds the value and the asking price is ignored', () => {
  const valuers = [
    byModel,
    byIndex,
    valuerOf({ sales: inventSales({ level: 9e9 }) }),
    valuerOf({ sales: inventSales({ until: '2026-01-31' }), index }),
    valuerOf({ sales: inventSales({ count: 10, sqft: null }) }),
    valuerOf({ sales: inventSales({ days: 0, sqft: 900, price: 50_000 }) }),
  ];
  const number = field => {
    const { min, max } = PROPERTY_NUMBERS[field];
    return fc.option(fc.integer({ min, max }));
  };
  const home = fc.record({
    ...Object.fromEntries(
      Object.keys(PROPERTY_NUMBERS).map(field => [field, number(field)]),
    ),
    propertyType: fc.constantFrom(null, ...Object.keys(PROPERTY_TYPE_LABELS)),
  });
  const judged = fc.record({
    conditionScore: fc.integer({ min: 1, max: 10 }),
    sqft: number('sqft'),
    estimatedValue: fc.integer({ min: 1 }),
    valueLow: fc.option(fc.nat()),
    valueHigh: fc.option(fc.nat()),
  });
  const check = (value, property, judgement) => {
    const result = value(property, judgement);
    const [low, middle, high] = figuresOf(result);
    assert.ok([low, middle, high].every(Number.isSafeInteger));
    assert.ok(low > 0 && low <= middle && middle <= high);
    assert.equal(sum(result.valuation.steps.map(step => step.amount)), middle);
    assert.deepEqual(
      value({ ...property, askingPrice: 1000 }, judgement),
      result,
    );
  };
  fc.assert(fc.property(fc.constantFrom(...valuers), home, judged, check), {
    seed: 3,
    numRuns: 2000,
  });
});
