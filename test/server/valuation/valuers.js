import assert from 'node:assert/strict';
import { fitRegion } from '../../../server/valuation/region.js';
import { createValuer } from '../../../server/valuation/valuer.js';
import { HOME, JUDGEMENT, NOW } from './inventedSales.js';

export const indexOf = (yearlyValues, asOf = '2026-12-31') => ({
  asOf,
  firstYear: Number(asOf.slice(0, 4)) - yearlyValues.length + 1,
  yearlyValues,
  source: 'Value index',
});

/** Values HOME, with any changes, from a postal code's sales and its neighbors'. */
export const valuerOf = ({ sales = [], neighbors = [], index = null }) => {
  const postalCodes = [sales, ...neighbors]
    .filter(group => group.length > 0)
    .map(group => ({ sales: group, index }));
  const value = createValuer(
    { region: fitRegion(postalCodes), sales, index },
    NOW,
  );
  return (changes, judged) =>
    value({ ...HOME, ...changes }, { ...JUDGEMENT, ...judged });
};

export const widthOf = ({ valueLow, valueHigh }) => valueHigh / valueLow;

export const assertNear = (actual, expected, share) =>
  assert.ok(
    Math.abs(actual / expected - 1) <= share,
    `${actual} is not within ${share * 100}% of ${expected}`,
  );
