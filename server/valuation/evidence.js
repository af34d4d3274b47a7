import { CURRENT_RECORD_MONTHS } from '@gablewise/core/limits.js';
import moment from 'moment';

/** The floor area that an index's typical home is taken to have. */
export const TYPICAL_SQFT = 1800;

/** The earliest date, as YYYY-MM-DD, that a current price record can have. */
export const currentSince = now =>
  moment
    .utc(now)
    .subtract(CURRENT_RECORD_MONTHS, 'months')
    .format('YYYY-MM-DD');

export const isCurrent = (asOf, now) => asOf >= currentSince(now);
