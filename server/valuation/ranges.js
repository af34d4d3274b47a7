// A range is {below, above}: how far it reaches from the value, in logarithms.

export const rangeOfRatios = (low, high) => ({
  below: -Math.log(low),
  above: Math.log(high),
});

const WITH_AREA = rangeOfRatios(0.73, 1.31);
const WITHOUT_AREA = rangeOfRatios(0.67, 1.53);

/** The least range of a value whose errors were not measured. */
export const roughRange = ({ knowsArea }) =>
  knowsArea ? WITH_AREA : WITHOUT_AREA;

export const widerOf = (a, b) => ({
  below: Math.max(a.below, b.below),
  above: Math.max(a.above, b.above),
});

// Eight in ten errors lie within so many standard deviations.
const USUAL_REACH = 1.28;

/** Adds an independent error of this variance. */
export const widen = ({ below, above }, variance) => {
  const added = USUAL_REACH * Math.sqrt(variance);
  return { below: Math.hypot(below, added), above: Math.hypot(above, added) };
};

export const rangeOfVariance = (variance, reach) => ({
  below: (reach?.below ?? USUAL_REACH) * Math.sqrt(variance),
  above: (reach?.above ?? USUAL_REACH) * Math.sqrt(variance),
});
