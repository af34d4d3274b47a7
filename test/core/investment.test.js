import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDisplay } from '@gablewise/core/display';
import { mapValues } from '@gablewise/core/fields';
import { roundTo } from '@gablewise/core/format';
import {
  ASSUMPTIONS,
  loanBalance,
  monthlyPayment,
  returnsOf,
} from '@gablewise/core/investment';
import {
  cashFlowRows,
  cashToCloseRows,
  describeAssumptions,
  describeReturns,
} from '@gablewise/core/investmentText';
import { layOutReturnChart } from '@gablewise/core/returnChart';
import { parseTypedNumber } from '@gablewise/core/typedNumber';
import fc from 'fast-check';
import { assertAllFinite } from '../support/assertAllFinite.js';
import { readyReport } from '../support/readyReport.js';

const display = createDisplay({ reportCurrency: 'USD' });
const typedRate = text => ({
  interestRatePct: parseTypedNumber(text, ASSUMPTIONS.interestRatePct).value,
});
const toCents = (...figures) => figures.map(figure => roundTo(figure, 2));

for (const [change, edits, ...expected] of [
  ['no change', {}, 2128.97, -8.2, 35.6, 4.5],
  ['25% down', { downPaymentPct: 25 }, 1995.91, -5.31, 35.32, 4.5],
  ['100% down', { downPaymentPct: 100 }, 0, 4.37, 34.4, 4.5],
  ['0% interest', { interestRatePct: 0 }, 888.89, 7.97, 154.03, 4.5],
  ['interest typed as 6.875', typedRate('6.875'), 2102.17, -7.85, 37.79, 4.5],
  ['interest typed as 6,5', typedRate('6,5'), 2022.62, -6.82, 44.35, 4.5],
  ['a 3-year loan', { loanTermYears: 3 }, 9880.67, -109.31, 115.22, 4.5],
  ['buying at 340,000', { purchasePrice: 340000 }, 1809.62, -4.75, 52.86, 5.29],
  [
    'buying at 460,000',
    { purchasePrice: 460000 },
    2448.31,
    -10.76,
    -42.9,
    3.91,
  ],
]) {
  test(`payment, cash-on-cash, ROI and yield with ${change}`, () => {
    const returns = returnsOf(readyReport(), edits);
    assert.deepEqual(
      toCents(
        returns.monthlyPayment,
        returns.cashOnCashPct,
        returns.roi5yrPct,
        returns.yieldAtPricePct,
      ),
      expected,
    );
    assert.deepEqual(toCents(returns.noi, returns.capRatePct), [18000, 4.5]);
  });
}

test('the figures that numpy-financial and the CFPB publish', () => {
  assert.deepEqual(
    toCents(monthlyPayment(200000, 7.5, 15), loanBalance(180000, 4.25, 30, 60)),
    [1854.02, 163453.85],
  );
});

test('the ROI at 0% growth is the ROI without its appreciation', () => {
  assert.equal(
    returnsOf(readyReport()).roiWithoutGrowthPct,
    returnsOf(readyReport(), { appreciationPct: 0 }).roi5yrPct,
  );
});

test('with no rent there are no returns until the user types one', () => {
  const report = readyReport({ investment: null, marketInsight: null });
  assert.equal(returnsOf(report), null);
  assert.equal(returnsOf(report, { monthlyRent: 2500 }).capRatePct, 4.5);
});

test("only a typed price, rent or growth is marked as the user's", () => {
  const report = readyReport({
    assumptions: {
      downPaymentPct: 25,
      monthlyRent: 3000,
      purchasePrice: 400000,
    },
  });
  const marked = describeAssumptions(report, display).filter(
    row => row.originalText,
  );
  assert.deepEqual(
    marked.map(({ text, originalText }) => [text, originalText]),
    [['$3,000', '$2,500']],
  );
});

test('no allowed or half-typed input puts NaN or Infinity on the screen', () => {
  const halfTyped = fc.string({
    unit: fc.constantFrom(...'0123456789.,-$% ke'),
    maxLength: 8,
  });
  const inputs = mapValues(ASSUMPTIONS, rule =>
    fc.oneof(
      fc.constantFrom(rule.min, rule.max),
      rule.integer ? fc.integer(rule) : fc.double({ ...rule, noNaN: true }),
      halfTyped.map(text => parseTypedNumber(text, rule).value),
    ),
  );
  fc.assert(
    fc.property(fc.record(inputs), typed => {
      const assumptions = Object.fromEntries(
        Object.entries(typed).filter(([, value]) => value != null),
      );
      const report = readyReport({ assumptions });
      const returns = returnsOf(report);
      assertAllFinite([
        describeReturns(returns, display),
        describeAssumptions(report, display),
        cashFlowRows(returns, display),
        cashToCloseRows(returns, display),
        layOutReturnChart({
          years: returns.years,
          display,
          width: 256,
          height: 200,
        }),
      ]);
    }),
    { seed: 20270108, numRuns: 3000 },
  );
});
