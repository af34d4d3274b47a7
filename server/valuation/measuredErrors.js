import { mapValues } from '@gablewise/core/fields';
import { sum } from '@gablewise/core/sum';
import { fitPostalCode, fitRegionFormula } from './priceModel.js';
import { quantile, sampleOf } from './statistics.js';

export const COVERAGE_PCT = 80;

const TAIL = (1 - COVERAGE_PCT / 100) / 2;
const FOLDS = 5;
const FEWEST_ERRORS = 30;
const PLENTY_OF_ERRORS = 1000;
const BLANK_SAMPLE = 100;
const LEAST_BLANK_VARIANCE = 0.04 ** 2;
// A home twice or half the usual size misses by about a third more.
const UNUSUAL_SIZE_COST = 1.6;

const DETAILS = ['lotSqft', 'yearBuilt', 'baths', 'beds', 'propertyType'];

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

/**
 * The variance that each field's blank adds, 0 where the sales lack the field.
 * They are blanked one after another, so that their costs add up.
 */
const measureBlanks = (trials, fields) => {
  const moves = Object.fromEntries(fields.map(field => [field, []]));
  for (const { example, model } of sampleOf(trials, BLANK_SAMPLE)) {
    const home = { ...example.sale };
    let before = model.logPriceOf(home);
    for (const field of fields.filter(name => home[name] != null)) {
      home[field] = null;
      const after = model.logPriceOf(home);
      moves[field].push((after - before) ** 2);
      before = after;
    }
  }
  return mapValues(moves, squares =>
    squares.length > 0
      ? Math.max(LEAST_BLANK_VARIANCE, sum(squares) / squares.length)
      : 0,
  );
};

/**
 * The variance of a home's error. `sqft` is the area that it was valued at: a
 * guessed one moves the value, but here still counts as blank.
 */
export const varianceOf = (home, sqft, model, { withArea, withoutArea }) => {
  const blank = DETAILS.filter(field => home[field] == null);
  const total = costs => sum(blank.map(field => costs[field]));
  // Rooms and lot matter more when they are all that speaks of size.
  const forBlanks = home.sqft
    ? total(withArea)
    : withoutArea.sqft + Math.max(total(withArea), total(withoutArea));
  const sizeGap = sqft ? Math.log(sqft / model.typicalSqft) : 0;
  // Capped, so that an unusual area never costs more than a blank one.
  const forSize = Math.min(
    model.variance * UNUSUAL_SIZE_COST * sizeGap ** 2,
    withoutArea.sqft,
  );
  return model.variance + forBlanks + forSize;
};

/**
 * Gives {blanks, reach}. Reach is how many standard deviations {below, above}
 * the estimate held eight in ten unseen prices, or null if too few were tried.
 */
export const measureErrors = (postalCodes, region) => {
  const trials = holdOut(postalCodes, region);
  const blanks = {
    withArea: measureBlanks(
      trials.filter(({ example }) => example.sale.sqft),
      DETAILS,
    ),
    withoutArea: measureBlanks(trials, ['sqft', ...DETAILS]),
  };
  if (trials.length < FEWEST_ERRORS) return { blanks, reach: null };
  const misses = trials.map(
    ({ example: { sale, logPrice, yearsBehind }, model }) =>
      (logPrice - model.logPriceOf(sale, yearsBehind)) /
      Math.sqrt(varianceOf(sale, sale.sqft, model, blanks)),
  );
  return {
    blanks,
    reach: {
      below: Math.max(0, -quantile(misses, TAIL)),
      above: Math.max(0, quantile(misses, 1 - TAIL)),
    },
  };
};
