import { CURRENT_RECORD_MONTHS } from '@gablewise/core/limits';
import moment from 'moment';

/** The floor area that an index's typical home is taken to have. */
export const TYPICAL_SQFT = 1800;

/** Until sales say otherwise, 1% more floor area adds 0.6% to a price. */
export const SIZE_EXPONENT = 0.6;

/** Only a postal code's newest sales are read, which bounds a valuation's cost. */
export const SALES_PER_POSTAL_CODE = 400;

const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;
const names = new Intl.ListFormat('en');

/** The earliest date, as YYYY-MM-DD, that a current price record can have. */
export const currentSince = now =>
  moment
    .utc(now)
    .subtract(CURRENT_RECORD_MONTHS, 'months')
    .format('YYYY-MM-DD');

export const isCurrent = (asOf, now) => asOf >= currentSince(now);

/** A date as a number of years, so that dates subtract. */
export const timeOf = date => new Date(date).getTime() / YEAR_MS;

/** What floor area alone adds to the logarithm of a price. */
export const sizeEffect = (sqft, typicalSqft = TYPICAL_SQFT) =>
  sqft ? SIZE_EXPONENT * Math.log(sqft / typicalSqft) : 0;

/** Postal codes that start alike lie together: 98103 is in 981, 3067 in 30. */
export const regionOf = postalKey =>
  postalKey.slice(0, Math.min(3, Math.ceil(postalKey.length / 2)));

export const recordsSource = (sourceNames, asOf) => ({
  kind: 'records',
  name: names.format([...new Set(sourceNames)].sort()),
  asOf,
});
