import { PROPERTY_TYPE_LABELS } from '@gablewise/core/labels';
import { sum } from '@gablewise/core/sum';
import { ridge } from './regression.js';
import { clamp, dot, median, sampleOf } from './statistics.js';

/** One step of the floor area trait, as a logarithm: about a third larger. */
export const AREA_STEP = 0.3;

export const sqftOf = areaTrait => Math.exp(areaTrait * AREA_STEP);

/** Fewer sales than this say nothing about a field or a type of home. */
export const FEWEST_EXAMPLES = 5;

// A home as numbers, scaled so that 1 is a difference that a buyer would notice.
// The price formula reads the first three by their places.
export const TRAITS = [
  ['sqft', sqft => Math.log(sqft) / AREA_STEP],
  ['yearBuilt', year => year / 15],
  ['lotSqft', lotSqft => Math.log(lotSqft) / 0.5],
  ['beds', beds => beds / 2],
  ['baths', baths => baths / 1.5],
  ...Object.keys(PROPERTY_TYPE_LABELS)
    .filter(type => type !== 'house')
    .map(type => ['propertyType', given => (given === type ? 3 : 0)]),
];

const LEAST_KNOWN_SHARE = 0.05;
const EXTREME_SHARE = 0.002;
const FILL_SAMPLE = 1000;
const FILL_PASSES = 3;
const FILL_PENALTIES = TRAITS.map(() => 10);

/** A blank field's traits are NaN. */
export const traitsOf = home =>
  TRAITS.map(([field, measure]) => {
    // A condo's lot is the whole building's.
    const isShared = field === 'lotSqft' && home.propertyType === 'condo';
    return home[field] == null || isShared ? NaN : measure(home[field]);
  });

/** How unlike two homes are, from 0. What only the second lacks counts as 1. */
export const difference = (a, b) => {
  let total = 0;
  for (let i = 0; i < a.length; i++) {
    if (Number.isNaN(a[i])) continue;
    total += Number.isNaN(b[i]) ? 1 : (a[i] - b[i]) ** 2;
  }
  return Math.sqrt(total);
};

const knownValues = (homes, i) =>
  homes.map(traits => traits[i]).filter(Number.isFinite);

/**
 * Each trait's {low, middle, high}, or null where the sales lack it. The most
 * extreme are left outside, since 33 bedrooms is likelier a typo than a home.
 */
export const learnLimits = homes =>
  TRAITS.map(([field], i) => {
    const values = new Float64Array(knownValues(homes, i)).sort();
    const fewest = Math.max(FEWEST_EXAMPLES, homes.length * LEAST_KNOWN_SHARE);
    if (values.length < fewest) return null;
    const extremes =
      field === 'propertyType' ? 0 : Math.ceil(values.length * EXTREME_SHARE);
    return {
      low: values[extremes],
      middle: median(values),
      high: values.at(-1 - extremes),
    };
  });

/** Traits held inside the limits, and measured from the region's middle. */
export const withinLimits = (traits, limits) =>
  limits.map((limit, i) =>
    limit ? clamp(traits[i], limit.low, limit.high) - limit.middle : NaN,
  );

/** Whether any trait is more than a noticeable step outside the limits. */
export const isFarOutside = (traits, limits) =>
  limits.some(
    (limit, i) =>
      limit && (traits[i] < limit.low - 1 || traits[i] > limit.high + 1),
  );

/** A postal code's average home. The region's middle counts as one more. */
export const averageOf = homes =>
  TRAITS.map((_, i) => {
    const values = knownValues(homes, i);
    return sum(values) / (values.length + 1);
  });

/** How far each trait is from the average; 0 for a blank. */
export const gapsFrom = (average, traits) =>
  traits.map((value, i) => value - average[i] || 0);

/** For each trait, the coefficients that predict its gap from the other gaps. */
export const learnFillers = postalCodes => {
  const all = postalCodes.flatMap(group => {
    const average = averageOf(group);
    return group.map(traits => ({ traits, gaps: gapsFrom(average, traits) }));
  });
  const homes = sampleOf(all, FILL_SAMPLE);
  return TRAITS.map((_, i) =>
    ridge(
      homes
        .filter(({ traits }) => !Number.isNaN(traits[i]))
        .map(({ gaps }) => ({ x: gaps.with(i, 0), y: gaps[i], weight: 1 })),
      FILL_PENALTIES,
    ),
  );
};

/** Gives each blank its likeliest value: a large home gets more bedrooms. */
export const fillBlanks = (traits, average, { limits, fillers }) => {
  const gaps = gapsFrom(average, traits);
  for (let pass = 0; pass < FILL_PASSES; pass++) {
    for (let i = 0; i < gaps.length; i++) {
      if (limits[i] && Number.isNaN(traits[i])) gaps[i] = dot(fillers[i], gaps);
    }
  }
  return gaps.map((gap, i) => average[i] + gap);
};
