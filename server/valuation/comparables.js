import { currentSince, recordsSource, timeOf } from './evidence.js';
import { atMarketPrices, bringForward } from './prices.js';
import { difference, traitsOf } from './traits.js';

const MOST_COMPARABLES = 6;
// A year of age counts like a home about a sixth larger or smaller.
const DIFFERENCE_A_YEAR = 0.5;

const couldBeSameType = (a, b) =>
  !a.propertyType || !b.propertyType || a.propertyType === b.propertyType;

/** The current sales most like the home, likest first, as a fact or null. */
export const findComparables = ({ region, sales }, home, now) => {
  const since = currentSince(now);
  const current = sales.filter(({ soldOn }) => soldOn >= since);
  const traits = traitsOf(home);
  const likest = atMarketPrices(
    bringForward(current, null, timeOf(now)),
    region?.level,
  )
    .filter(({ sale }) => couldBeSameType(home, sale))
    .map(({ sale, yearsBehind }) => ({
      sale,
      rank:
        difference(traits, traitsOf(sale)) + DIFFERENCE_A_YEAR * yearsBehind,
    }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_COMPARABLES)
    .map(({ sale }) => sale);
  if (likest.length === 0) return null;

  return {
    value: likest.map(({ address, price, soldOn, sqft, beds, baths }) => ({
      address,
      soldPrice: price,
      soldDate: soldOn,
      sqft,
      beds,
      baths,
    })),
    source: recordsSource(
      likest.map(({ source }) => source),
      current[0].soldOn,
    ),
  };
};
