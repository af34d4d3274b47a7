const LEAST_SPREAD = 0.02;
const MEDIAN_TO_DEVIATION = 1.4826;

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const dot = (a, b) => {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += a[i] * b[i];
  return total;
};

/** The number that this share of further values is expected to fall below. */
export const quantile = (values, share) => {
  const sorted = new Float64Array(values).sort();
  const at = clamp(share * (sorted.length + 1) - 1, 0, sorted.length - 1);
  const below = sorted[Math.floor(at)];
  return below + (at % 1) * (sorted[Math.ceil(at)] - below);
};

export const median = values => quantile(values, 0.5);

/** The standard deviation of errors, unmoved by a few wild ones. */
export const spreadOf = errors =>
  Math.max(LEAST_SPREAD, MEDIAN_TO_DEVIATION * median(errors.map(Math.abs)));

/** At most so many items, evenly spaced. */
export const sampleOf = (items, most) => {
  const stride = Math.ceil(items.length / most);
  return items.filter((_, i) => i % stride === 0);
};

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};
