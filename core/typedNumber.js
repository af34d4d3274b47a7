import { formatNumber } from './format.js';

const MULTIPLIERS = { '': 1, k: 1e3, m: 1e6 };
const PARTS = /^([-+]?)[$€£¥₹]?(-?)([\d.,]+)([km]?)[$€£¥₹%]?$/;

// Groups of two are how lakhs and crores are written.
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/;
const COMMA_DECIMAL = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/;

const tidy = (text, unit) => {
  const unitPattern = [...unit.toLowerCase().replace(/\s/g, '')]
    .map(letter => (letter === '²' ? '[²2]' : `[${letter}]`))
    .join('\\s*');
  return text
    .toLowerCase()
    .replace(/sf$|ft[²2]$/, 'sqft')
    .replace(new RegExp(unitPattern), '')
    .replace(/ ?½$|[ -]1\/2$/, '.5')
    .replace(/[−–]/, '-')
    .replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1')
    .replace(/(^|\D)\s+|\s+(?=\D|$)/g, '$1');
};

const readingsOf = text => {
  const [, sign, laterSign, digits, multiplier] = PARTS.exec(text) ?? [];
  if (!/\d/.test(digits)) return [];
  const scale = MULTIPLIERS[multiplier] * (sign === '-' || laterSign ? -1 : 1);
  const spellings = [
    POINT_DECIMAL.test(digits) && digits.replace(/,/g, ''),
    COMMA_DECIMAL.test(digits) && digits.replace(/\./g, '').replace(',', '.'),
  ];
  const values = spellings
    .filter(Boolean)
    .map(spelling => Number((Number(spelling) * scale).toPrecision(15)));
  return [...new Set(values)];
};

/**
 * Reads a number as a person types it: {value}, null when blank, or {error}.
 * The field's range settles whether "1.500" is one and a half or 1,500.
 */
export const parseTypedNumber = (text, { min, max, integer, unit = '' }) => {
  if (text.trim() === '') return { value: null };
  const readings = readingsOf(tidy(text.trim(), unit));
  if (readings.length === 0) return { error: 'Enter a number.' };

  const allowed = readings.filter(value => value >= min && value <= max);
  if (allowed.length === 0) {
    return {
      error: `Enter a number from ${formatNumber(Math.ceil(min))} to ${formatNumber(Math.floor(max))}.`,
    };
  }
  // "2,500" is how the app itself writes thousands; "2.500" could be either.
  if (allowed.length > 1 && text.includes('.')) {
    return {
      error: `Is that ${allowed[0]} or ${allowed[1]}? Type it one of those ways.`,
    };
  }
  const [value] = allowed;
  return integer && !Number.isInteger(value)
    ? { error: 'Enter a whole number.' }
    : { value };
};
