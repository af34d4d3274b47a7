// The share of the width given to an asking price that lies outside the range.
const OVERHANG = 0.14;

/** Where the range, the estimate and the asking price lie, from 0 to 1. */
export const layOutRangeBar = (
  { valueLow, valueHigh, estimatedValue },
  askingPrice,
) => {
  const isBelow = askingPrice != null && askingPrice < valueLow;
  const isAbove = askingPrice > valueHigh;
  const start = isBelow ? OVERHANG : 0;
  const end = isAbove ? 1 - OVERHANG : 1;
  const place = value =>
    start + ((end - start) * (value - valueLow)) / (valueHigh - valueLow);
  return {
    start,
    end,
    estimate: place(estimatedValue),
    asking: isBelow || isAbove ? Number(isAbove) : place(askingPrice),
  };
};
