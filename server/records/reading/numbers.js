import { parseTypedNumber } from '@gablewise/core/typedNumber';
import { Habit } from './habit.js';
import { OUT_OF_RANGE, UNREADABLE } from './problems.js';

const PLAIN = /^-?\d+([.,]\d+)?(e[-+]?0*[12]?\d)?$/i;
const EITHER_WAY = /^([^\d.,]*[1-9]\d{0,2})([.,])(\d{3})(\D*)$/;
const ACCOUNTING_MINUS = /^\((.+)\)$|^(.*\d)-$/;
const ANY_SIZE = { min: -Infinity, max: Infinity };

const decimalMarkIn = text => {
  if (EITHER_WAY.test(text)) return null;
  if (/^\W*([\d,\s]+\.\d+|\d+(,\d{3}){2,})\W*$/.test(text)) return 'point';
  if (/^\W*([\d.\s]+,\d+|\d+(\.\d{3}){2,})\W*$/.test(text)) return 'comma';
  return null;
};

export const createDecimalMark = () =>
  new Habit(decimalMarkIn, 'Write thousands as 1234, or decimals as 1.2340.');

const typed = text =>
  parseTypedNumber(text.replace(ACCOUNTING_MINUS, '-$1$2'), ANY_SIZE).value;

const spelled = (text, { min, max }, decimalMark) => {
  const [, whole, mark, rest, suffix] = EITHER_WAY.exec(text) ?? [];
  if (!mark) {
    if (PLAIN.test(text)) return Number(text.replace(',', '.'));
    return typed(text);
  }
  const small = typed(`${whole}.${rest}0${suffix}`);
  const large = typed(`${whole}${rest}${suffix}`);
  if (large === undefined) return undefined;
  const [point, comma] = mark === '.' ? [small, large] : [large, small];
  const fitting = [large, small].filter(value => value >= min && value <= max);
  // No one writes money or floor area with three decimals after a comma.
  const isObvious = fitting.length < 2 || (mark === ',' && min >= 1);
  const obvious = isObvious ? (fitting[0] ?? point) : undefined;
  return decimalMark.choose(text, { point, comma }, obvious);
};

/**
 * A number from `min` to `max`, or a flaw. Below `min` it is `tooLow`, if given;
 * otherwise 0 there is how many sources write "unknown".
 */
export const readNumber = (text, range, decimalMark) => {
  const value = /^\d+$/.test(text)
    ? Number(text)
    : spelled(text, range, decimalMark);
  if (value == null) return UNREADABLE;
  if (value > range.max) return OUT_OF_RANGE;
  if (value >= range.min) return range.integer ? Math.round(value) : value;
  return range.tooLow ?? (value === 0 ? null : OUT_OF_RANGE);
};
