import moment from 'moment';

// Hermes on iOS has no compact notation or signDisplay, so both are done here.
const MINUS = '−';
const formatters = new Map();

const formatMagnitude = (value, currency, fewestDigits, mostDigits) => {
  const key = `${currency} ${fewestDigits} ${mostDigits}`;
  if (!formatters.has(key)) {
    const options = {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fewestDigits,
      maximumFractionDigits: mostDigits,
    };
    formatters.set(key, new Intl.NumberFormat('en-US', options));
  }
  return formatters.get(key).format(Math.abs(value));
};

const withSign = (value, text, signed) => {
  if (!/[1-9]/.test(text)) return text;
  if (value < 0) return MINUS + text;
  return signed ? `+${text}` : text;
};

export const roundTo = (value, digits) => Number(value.toFixed(digits));

export const formatNumber = (value, mostDigits = 0) =>
  withSign(value, formatMagnitude(value, null, 0, mostDigits));

export const formatPercent = (value, { digits = 1, signed } = {}) =>
  `${withSign(value, formatMagnitude(value, null, digits, digits), signed)}%`;

export const formatMoney = (value, currency, { digits = 0, signed } = {}) =>
  withSign(value, formatMagnitude(value, currency, digits, digits), signed);

const SCALES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
];

/** $986K or $1.25M, to so many significant figures. */
export const formatCompactMoney = (value, currency, figures = 3) => {
  const rounded = Number(value.toPrecision(figures));
  const [scale, letter] = SCALES.find(
    ([size]) => Math.abs(rounded) >= size,
  ) ?? [1, ''];
  const digits = scale === 1 ? 0 : figures - 1;
  const text = formatMagnitude(rounded / scale, currency, 0, digits);
  return withSign(value, text) + letter;
};

export const currencySymbol = currency =>
  formatMoney(0, currency).replace(/[0\s]/g, '');

export const countOf = (count, noun, plural = `${noun}s`) =>
  `${formatNumber(count, 2)} ${count === 1 ? noun : plural}`;

export const formatDate = date => moment(date).format('MMM D, YYYY');

export const formatMonth = date => moment(date).format('MMM YYYY');

/** Today, Yesterday, Jan 3, or the whole date once it is months old. */
export const formatDay = (date, now) => {
  const day = moment(date).startOf('day');
  const daysAgo = moment(now).startOf('day').diff(day, 'days');
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return daysAgo < 180 ? day.format('MMM D') : formatDate(date);
};

export const formatDayAndTime = (date, now) =>
  `${formatDay(date, now)}, ${moment(date).format('h:mm A')}`;
