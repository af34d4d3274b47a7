export const TREND_LABELS = {
  rising: 'Rising',
  flat: 'Flat',
  falling: 'Falling',
};

const FLAT_WITHIN_PCT = 1;

export const trendOf = yoyChangePct => {
  if (yoyChangePct == null) return null;
  if (Math.abs(yoyChangePct) < FLAT_WITHIN_PCT) return 'flat';
  return yoyChangePct > 0 ? 'rising' : 'falling';
};

export const changePct = (from, to) => (to / from - 1) * 100;
