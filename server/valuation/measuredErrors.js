import { fitPostalCode, fitRegionFormula } from './priceModel.js';
import { quantile, sum } from './statistics.js';

export const COVERAGE_PCT = 80;

const TAIL = (1 - COVERAGE_PCT / 100) / 2;
const FOLDS = 5;
const FEWEST_ERRORS = 30;
const PLENTY_OF_ERRORS = 1000;
const BLANK_SAMPLE = 100;
const LEAST_BLANK_VARIANCE = 0.04 ** 2;

// Blanked one after another in this order, so that their costs add up.
const FIELDS = [
  'lotSqft',
  'yearBuilt',
  'propertyType',
  'baths',
  'beds',
  'sqft',
];

/** Sales paired with a model that never saw them, a fifth of them at a time. */
const holdOut = (postalCodes, region) => {
  const trials = [];
  for (let fold = 0; fold < FOLDS && trials.length < PLENTY_OF_ERRORS; fold++) {
    const splits = postalCodes
      .map(({ average, examples }, offset) => ({
        average,
        examples: examples.filter((_, i) => (i + offset) % FOLDS !== fold),
        unseen: examples.filter((_, i) => (i + offset) % FOLDS === fold),
      }))
      .filter(({ examples }) => examples.length > 0);
    const fitted = { ...region, ...fitRegionFormula(splits) };
    for (const split of splits.filter(({ unseen }) => unseen.length > 0)) {
      const model = fitPostalCode(split, fitted);
      trials.push(...split.unseen.map(example => ({ example, model })));
    }
  }
  return trials;
};

/** For each field, the variance that leaving it blank adds to the error. */
const measureBlanks = trials => {
  const stride = Math.ceil(trials.length / BLANK_SAMPLE);
  const moves = FIELDS.map(() => []);
  for (const { example, model } of trials.filter((_, i) => i % stride === 0)) {
    const home = { ...example.sale };
    let before = model.logPriceOf(home);
    for (const [i, field] of FIELDS.entries()) {
      if (home[field] == null) continue;
      home[field] = null;
      const after = model.logPriceOf(home);
      moves[i].push((after - before) ** 2);
      before = after;
    }
  }
  return Object.fromEntries(
    moves.map((squares, i) => [
      FIELDS[i],
      Math.max(LEAST_BLANK_VARIANCE, sum(squares) / (squares.length || 1)),
    ]),
  );
};

export const blankVariance = (home, blanks) =>
  sum(FIELDS.map(field => (home[field] == null ? blanks[field] : 0)));

/**
 * Gives {blanks, reach}. Reach is how many standard deviations {below, above}
 * the estimate held eight in ten unseen prices, or null if too few were tried.
 */
export const measureErrors = (postalCodes, region) => {
  const trials = holdOut(postalCodes, region);
  const blanks = measureBlanks(trials);
  if (trials.length < FEWEST_ERRORS) return { blanks, reach: null };
  const misses = trials.map(
    ({ example: { sale, logPrice, yearsBehind }, model }) =>
      (logPrice - model.logPriceOf(sale, yearsBehind)) /
      Math.sqrt(model.variance + blankVariance(sale, blanks)),
  );
  return {
    blanks,
    reach: {
      below: Math.max(0, -quantile(misses, TAIL)),
      above: Math.max(0, quantile(misses, 1 - TAIL)),
    },
  };
};
