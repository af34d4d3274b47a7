import moment from 'moment';
import { isoDay } from '../../time.js';
import { Habit } from './habit.js';
import { FileError, IN_THE_FUTURE, UNREADABLE } from './problems.js';

const ADVICE = 'Write dates as YYYY-MM-DD.';
const TIME = /(?<=\d)(t\d\d|,? \d\d?:\d\d).*$/;
const EITHER_ORDER = /^(\d\d?) (\d\d?) (\d{4}|\d\d)$/;
const MONTH_NAMES = moment.months().map(name => name.toLowerCase());
const SPREADSHEET_EPOCH = '1899-12-30';
const EARLIEST_YEAR = 1900;

const DAY_SHAPES = [
  /^(?<year>\d{4}) (?<month>\d\d?|[a-z]{3,}) (?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?) ?(?<month>[a-z]{3,}) ?(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?) (?<year>\d{4}|\d\d)$/,
];
const PERIOD_SHAPES = [
  ...DAY_SHAPES,
  /^(?<year>\d{4}) ?(?<month>\d\d?|[a-z]{3,})?$/,
  /^(?<month>[a-z]{3,}) (?<year>\d{4}|\d\d)$/,
  /^(?<month>\d\d?) (?<year>\d{4})$/,
  /^(?<year>\d{4}) ?q(?<quarter>[1-4])$/,
  /^q(?<quarter>[1-4]) (?<year>\d{4})$/,
];

export const monthEnd = date => isoDay(moment.utc(date).endOf('month'));

// A spreadsheet takes 202608 for a number, and may save it as 202,608.0.
const wordsOf = text =>
  text
    .toLowerCase()
    .replace(TIME, '')
    .replace(/^(\d{3})[,. ](\d{3})\b/, '$1$2')
    .replace(/^(\d{4,})[.,]0+$/, '$1')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/[-/.,\s]+/g, ' ')
    .trim();

/** A quarter or a year stands for its last month. */
const dayOf = ({ year, quarter = 4, month = quarter * 3, day = 1 }) => {
  const date = moment.utc([
    year.length === 2 ? moment.parseTwoDigitYear(year) : Number(year),
    /\d/.test(month)
      ? month - 1
      : MONTH_NAMES.findIndex(name => name.startsWith(month)),
    Number(day),
  ]);
  return date.year() >= EARLIEST_YEAR ? isoDay(date) : null;
};

const readingsOf = (text, shapes) => {
  const words = wordsOf(text);
  const [, first, second, year] = EITHER_ORDER.exec(words) ?? [];
  if (year) {
    return {
      monthFirst: dayOf({ year, month: first, day: second }),
      dayFirst: dayOf({ year, month: second, day: first }),
    };
  }
  const parts = shapes.find(shape => shape.test(words))?.exec(words).groups;
  const day = /^\d{5}$/.test(words)
    ? isoDay(moment.utc(SPREADSHEET_EPOCH).add(Number(words), 'days'))
    : parts && dayOf(parts);
  return { monthFirst: day, dayFirst: day };
};

const orderOf = ({ monthFirst, dayFirst }) => {
  if (Boolean(monthFirst) === Boolean(dayFirst)) return null;
  return monthFirst ? 'monthFirst' : 'dayFirst';
};

export const createDayOrder = () =>
  new Habit(
    text => (/^\d\d?\D/.test(text) ? orderOf(readingsOf(text, [])) : null),
    ADVICE,
  );

export const looksLikePeriod = text =>
  Object.values(readingsOf(text, PERIOD_SHAPES)).some(Boolean);

const settle = (text, isPeriod, dayOrder) => {
  const readings = readingsOf(text, isPeriod ? PERIOD_SHAPES : DAY_SHAPES);
  const { monthFirst, dayFirst } = readings;
  if (monthFirst === dayFirst) return dayFirst;
  const order = orderOf(readings);
  dayOrder.spelling ??= order;
  if (order && order !== dayOrder.spelling) {
    throw new FileError(
      `"${text}" has its day and month the other way round from other dates in the file. ${ADVICE}`,
    );
  }
  // A month is named by its first day, never by its second to twelfth.
  const firstOfMonth = [monthFirst, dayFirst].find(
    day => isPeriod && day?.endsWith('-01'),
  );
  return dayOrder.choose(text, readings, firstOfMonth);
};

/** A past day as YYYY-MM-DD, or a flaw. A period needs no day of its own. */
export const readDate = (text, { isPeriod, dayOrder, today }) => {
  const day = settle(text, isPeriod, dayOrder);
  if (!day) return UNREADABLE;
  return day > today ? IN_THE_FUTURE : day;
};
