export const DISCLAIMER =
  'Reports are for information only. Consult a licensed professional before you buy, sell or borrow.';

export const SHORT_DISCLAIMER =
  'For information only. Consult a licensed professional.';

export const NOT_AVAILABLE = 'Not available for this address';

export const SCHOOLS_NOTICE =
  'Nearby does not mean assigned: ask the district which schools serve this address.';

// FEMA requires this wording wherever its index is used.
export const FEMA_NOTICE =
  "This product uses the Federal Emergency Management Agency's National Risk Index dataset API or downloadable datasets but is not endorsed by FEMA. The Federal Government or FEMA cannot vouch for the data or analyses derived from these data after the data have been retrieved from the Agency's website(s).";
