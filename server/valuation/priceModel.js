// A price in three layers, each learning what the one before missed: the
// region's formula, the postal code's own, and the most similar sales.
// Prices are logarithms throughout, so that errors are shares of the price.
import { SIZE_EXPONENT } from './evidence.js';
import { fitWithLevels, LEVEL_PULL } from './regression.js';
import { dot, quantile, spreadOf } from './statistics.js';
import {
  AREA_STEP,
  averageOf,
  difference,
  fillBlanks,
  gapsFrom,
  TRAITS,
  traitsOf,
  withinLimits,
} from './traits.js';

// What the region's formula reads, each with the penalty that holds it back.
const TERMS = [
  [1e-6, () => 1],
  ...TRAITS.map((_, i) => [5, traits => traits[i]]),
  [1000, ([area]) => area * area],
  [2000, ([, year]) => year * year],
  [2000, ([, , lot]) => lot * lot],
  [2000, ([area, year]) => area * year],
  [2000, ([area, , lot]) => area * lot],
  [2000, ([, year, lot]) => year * lot],
  // The market's trend: a line that may bend so many years back.
  ...[Infinity, 1, 1 / 2, 1 / 4, 1 / 8].map(bend => [
    5,
    (_, yearsBehind) => Math.min(yearsBehind, bend),
  ]),
];
const REGION_PENALTIES = TERMS.map(([penalty]) => penalty);
const LOCAL_PENALTIES = TRAITS.map(() => 50);
const HALF_LIFE_YEARS = 2;
// Each is a number of sales: how many it takes to be half believed.
const SIMILAR_PULL = 1;
const SPREAD_PULL = 30;

const termsOf = (traits, yearsBehind) =>
  TERMS.map(([, term]) => term(traits, yearsBehind));

// The formula learns departures from the size rule, so few sales leave it standing.
const sizeRule = ([area]) => SIZE_EXPONENT * AREA_STEP * area;

/** One postal code's priced sales, made ready to learn from. */
export const examplesOf = (priced, region) => {
  const given = priced.map(({ sale }) =>
    withinLimits(traitsOf(sale), region.limits),
  );
  const average = averageOf(given);
  const lately = quantile(
    priced.map(({ soldAt }) => soldAt),
    0.9,
  );
  const examples = priced.map(({ sale, soldAt, logPrice, yearsBehind }, i) => {
    const traits = fillBlanks(given[i], average, region);
    return {
      sale,
      logPrice,
      yearsBehind,
      traits,
      x: termsOf(traits, yearsBehind),
      y: logPrice - sizeRule(traits),
      weight: Math.min(1, 2 ** ((soldAt - lately) / HALF_LIFE_YEARS)),
    };
  });
  return { average, examples };
};

export const fitRegionFormula = postalCodes => {
  const { coefficients, errors } = fitWithLevels(
    postalCodes.map(({ examples }) => examples),
    REGION_PENALTIES,
  );
  return { coefficients, spread: spreadOf(errors.flat()) };
};

/** Gives {logPriceOf(home, yearsBehind), variance}, the last of its errors. */
export const fitPostalCode = ({ average, examples }, region) => {
  const rows = examples.map(({ traits, x, y, weight }) => ({
    x: gapsFrom(average, traits),
    y: y - dot(region.coefficients, x),
    weight,
  }));
  const {
    coefficients,
    levels: [level],
    weights: [weights],
    errors: [errors],
  } = fitWithLevels([rows], LOCAL_PENALTIES);

  const missOnSimilarSales = traits => {
    let total = 0;
    let count = SIMILAR_PULL;
    for (let i = 0; i < examples.length; i++) {
      const likeness = Math.exp(-2 * difference(traits, examples[i].traits));
      total += likeness * weights[i] * errors[i];
      count += likeness * weights[i];
    }
    return total / count;
  };

  const logPriceOf = (home, yearsBehind = 0) => {
    const given = withinLimits(traitsOf(home), region.limits);
    const traits = fillBlanks(given, average, region);
    return (
      sizeRule(traits) +
      dot(region.coefficients, termsOf(traits, yearsBehind)) +
      level +
      dot(coefficients, gapsFrom(average, traits)) +
      missOnSimilarSales(traits)
    );
  };

  const count = examples.length;
  const spread =
    (count * spreadOf(errors) + SPREAD_PULL * region.spread) /
    (count + SPREAD_PULL);
  return { logPriceOf, variance: spread ** 2 * (1 + 1 / (count + LEVEL_PULL)) };
};
