import { CURRENT_RECORD_MONTHS } from '@gablewise/core/limits';
import { timeOf } from './evidence.js';
import { measureErrors } from './measuredErrors.js';
import { examplesOf, fitRegionFormula } from './priceModel.js';
import { atMarketPrices, bringForward, priceLevel } from './prices.js';
import { groupBy, median } from './statistics.js';
import {
  FEWEST_EXAMPLES,
  learnFillers,
  learnLimits,
  traitsOf,
  withinLimits,
} from './traits.js';

const FEWEST_SALES = 10;

const isRecent = ({ yearsBehind }) => yearsBehind <= CURRENT_RECORD_MONTHS / 12;

// Sales of no stated type are taken for houses.
const typesSold = priced =>
  [...groupBy(priced, ({ sale }) => sale.propertyType ?? 'house')]
    .filter(([, group]) => group.length >= FEWEST_EXAMPLES)
    .map(([type]) => type);

// The trend stops short of the last few sales, which could bend it on their own.
const flatYearsOf = priced =>
  priced.map(row => row.yearsBehind).sort((a, b) => a - b)[FEWEST_EXAMPLES - 1];

/**
 * Learns what a region's postal codes share from their {sales, index}, the
 * sales newest first. The result is plain JSON, or null if the sales are too few.
 */
export const fitRegion = postalCodes => {
  const time = postalCodes
    .map(({ sales }) => timeOf(sales[0].soldOn))
    .reduce((a, b) => Math.max(a, b), -Infinity);
  const recent = postalCodes.map(({ sales, index }) =>
    bringForward(sales, index, time).filter(isRecent),
  );
  const level = median(recent.flat().map(priceLevel));
  const groups = recent
    .map(priced => atMarketPrices(priced, level))
    .filter(priced => priced.length > 0);
  const usable = groups.flat();
  if (usable.length < FEWEST_SALES) return null;

  const homes = groups.map(priced => priced.map(({ sale }) => traitsOf(sale)));
  const limits = learnLimits(homes.flat());
  const fillers = learnFillers(
    homes.map(group => group.map(traits => withinLimits(traits, limits))),
  );
  const region = {
    time,
    level,
    flatYears: flatYearsOf(usable),
    types: typesSold(usable),
    limits,
    fillers,
  };
  const prepared = groups.map(priced => examplesOf(priced, region));
  return {
    ...region,
    ...fitRegionFormula(prepared),
    ...measureErrors(prepared, region),
  };
};
