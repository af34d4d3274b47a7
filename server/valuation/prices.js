import { sizeEffect, timeOf } from './evidence.js';
import { groupBy, median } from './statistics.js';

// A price this many times off its neighbors' is a typo, a gift or a bulk deal.
const OFF_MARKET = Math.log(4);
const FEWEST_TO_AGREE = 3;

/**
 * A value_series row as a function from a time to the logarithm of the index:
 * a straight line between its years, flat after the last, null before the first.
 */
export const indexCurve = index => {
  if (!index) return () => null;
  const { asOf, firstYear, yearlyValues } = index;
  const start = timeOf(asOf) - (Number(asOf.slice(0, 4)) - firstYear);
  const points = yearlyValues.flatMap((value, years) =>
    value ? { time: start + years, level: Math.log(value) } : [],
  );
  return time => {
    const next = points.findIndex(point => point.time > time);
    if (next === 0) return null;
    if (next < 0) return points.at(-1).level;
    const [from, to] = [points[next - 1], points[next]];
    const share = (time - from.time) / (to.time - from.time);
    return from.level + share * (to.level - from.level);
  };
};

/**
 * Moves each sale's price toward `time`, as far as the index reaches. Gives
 * {sale, soldAt, logPrice, isIndexed, yearsBehind}, the last being what is left.
 */
export const bringForward = (sales, index, time) => {
  const levelAt = indexCurve(index);
  const target = levelAt(time);
  const indexEnd = index && timeOf(index.asOf);
  return sales.map(sale => {
    const soldAt = timeOf(sale.soldOn);
    const level = levelAt(soldAt);
    const isIndexed = level !== null;
    const pricedAt = isIndexed ? Math.max(soldAt, indexEnd) : soldAt;
    return {
      sale,
      soldAt,
      logPrice: Math.log(sale.price) + (isIndexed ? target - level : 0),
      isIndexed,
      yearsBehind: Math.max(0, time - pricedAt),
    };
  });
};

/** What a sale says that a home of typical size costs, as a logarithm. */
export const priceLevel = ({ sale, logPrice }) =>
  logPrice - sizeEffect(sale.sqft);

/** Drops off-market prices. Where the sales are few, the region's level votes. */
export const atMarketPrices = (priced, regionLevel) => {
  const votes = priced.map(priceLevel).concat(regionLevel ?? []);
  const usual = priced.length === 1 ? votes.at(-1) : median(votes);
  // A whole type of home, such as manufactured, can really be that cheap.
  const usualOfType = new Map(
    [...groupBy(priced, ({ sale }) => sale.propertyType)]
      .filter(([type, group]) => type && group.length >= FEWEST_TO_AGREE)
      .map(([type, group]) => [type, median(group.map(priceLevel))]),
  );
  return priced.filter(row => {
    const expected = usualOfType.get(row.sale.propertyType) ?? usual;
    return Math.abs(priceLevel(row) - expected) < OFF_MARKET;
  });
};
