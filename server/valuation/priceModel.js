// A price in three layers, each learning what the one before missed: the
// region's formula, the postal code's own, and the most similar sales.
// Prices are logarithms throughout, so that errors are shares of the price.
import { SIZE_EXPONENT, TYPICAL_SQFT } from './evidence.js';
import { fitWithLevels, LEVEL_PULL } from './regression.js';
import { dot, quantile, spreadOf } from './statistics.js';
import {
  AREA_STEP,
  averageOf,
  difference,
  fillBlanks,
  gapsFrom,
  sqftOf,
  TRAITS,
  traitsOf,
  withinLimits,
} from './traits.js';

// What the region's formula reads, and below, the penalty that holds each back.
const termsOf = (traits, yearsBehind, { flatYears }) => {
  const years = Math.max(0, yearsBehind - flatYears);
  const [area, year, lot] = traits;
  return traits.concat([
    1,
    // Curves: very old and very new homes may both cost more.
    area * area,
    year * year,
    lot * lot,
    // The market's trend: a line that may bend so many years back.
    years,
    Math.min(years, 1),
    Math.min(years, 1 / 2),
    Math.min(years, 1 / 4),
    Math.min(years, 1 / 8),
  ]);
};
const REGION_PENALTIES = Object.values({
  traits: TRAITS.map(([field]) => (field === 'propertyType' ? 1 : 10)),
  constant: 1e-6,
  curves: [1000, 1000, 1000],
  trend: [5, 10, 3, 1, 1],
}).flat();
const LOCAL_PENALTIES = TRAITS.map(() => 50);
const HALF_LIFE_YEARS = 2;
// An identical home has a likeness of 1, and one a noticeable step away 0.05.
const LIKENESS_DECAY = 3;
// Each is a number of sales: how many it takes to be half believed.
const SIMILAR_PULL = 0.5;
const SPREAD_PULL = 30;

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
      x: termsOf(traits, yearsBehind, region),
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

/** Gives logPriceOf(home, yearsBehind), typicalSqft and its errors' variance. */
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
      const gap = difference(traits, examples[i].traits);
      const likeness = Math.exp(-LIKENESS_DECAY * gap);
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
      dot(region.coefficients, termsOf(traits, yearsBehind, region)) +
      level +
      dot(coefficients, gapsFrom(average, traits)) +
      missOnSimilarSales(traits)
    );
  };

  const count = examples.length;
  const spread =
    (count * spreadOf(errors) + SPREAD_PULL * region.spread) /
    (count + SPREAD_PULL);
  const [area] = region.limits;
  return {
    logPriceOf,
    typicalSqft: area ? sqftOf(area.middle + average[0]) : TYPICAL_SQFT,
    // The fewer the sales, the less sure their level.
    variance: spread ** 2 * (1 + 1 / (count + LEVEL_PULL)),
  };
};
