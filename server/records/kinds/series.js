// What values, rents and market share: a figure by postal code and month.
import { formatMonth, formatNumber } from '@gablewise/core/format';
import {
  keyword,
  optional,
  period,
  postalColumns,
  required,
} from '../reading/columns.js';
import { looksLikePeriod, monthEnd } from '../reading/dates.js';
import { FileError, Skip } from '../reading/problems.js';

const BATCH_SIZE = 500;

const monthOf = day => day.slice(0, 4) * 12 + (day.slice(5, 7) - 1);
const lastDayOf = month => monthEnd([Math.floor(month / 12), month % 12]);

const areaColumns = {
  regionType: optional(
    'region type',
    keyword(
      [[/zip|post/i, null]],
      new Skip('a metro, county or other region (get the file by ZIP code)'),
    ),
  ),
  ...postalColumns,
};

/** The layout with a row for each postal code and month. */
export const rowPerMonth = (valueColumn, moreColumns) => ({
  columns: {
    ...areaColumns,
    ...moreColumns,
    date: required(
      'date, month date yyyymm, period end, period, as of, month, quarter, year',
      period,
    ),
    value: valueColumn,
  },
  toRecords: ({ postalCode, date, value }) => [
    { postalCode, month: monthOf(date), value },
  ],
});

/** The layout with a row for each postal code and a column for each month. */
export const columnPerMonth = ({ names: [label], reader }) => ({
  columns: areaColumns,
  spread: {
    label,
    reader,
    isHeading: looksLikePeriod,
    heading: period,
    arrange: columns =>
      columns
        .map(({ key, value }) => ({ month: monthOf(key), read: value }))
        .sort((a, b) => b.month - a.month),
  },
  toRecords: ({ postalCode }, context, newestFirst) => {
    const points = [];
    for (const { month, read } of newestFirst) {
      if (points.length > 0 && (points[0].month - month) % 12 !== 0) continue;
      const value = read();
      if (value !== null) points.push({ postalCode, month, value });
    }
    return points.length > 0 ? points : new Skip(`${label} missing`);
  },
});

/** The newest figure and those whole years before it, oldest first. */
const yearlyFigures = (byAge, newestAge) => {
  const figures = [];
  for (let age = newestAge; age < byAge.length; age += 12) {
    figures.unshift(byAge[age] ?? null);
  }
  return figures.slice(figures.findIndex(figure => figure !== null));
};

/**
 * Gathers points, in any order, into a record for each postal code. Values and
 * rents share their layouts, so only `isUsual(median, country)` tells them apart.
 */
export const gatherSeries =
  ({ noun, isUsual, toFields }) =>
  ({ today, country }) => {
    const thisMonth = monthOf(today);
    const series = new Map();

    const add = ({ postalCode, month, value }) => {
      if (!series.has(postalCode)) series.set(postalCode, []);
      const byAge = series.get(postalCode);
      if ((byAge[thisMonth - month] ??= value) !== value) {
        throw new FileError(
          `${postalCode} has two different figures for ${formatMonth(lastDayOf(month))}. Keep one a month.`,
        );
      }
    };

    function* batches() {
      const all = [...series].map(([postalCode, byAge]) => {
        const age = byAge.findIndex(value => value !== undefined);
        return { postalCode, byAge, age };
      });
      const newest = Float64Array.from(all, ({ byAge, age }) => byAge[age]);
      const median = newest.sort()[Math.floor(all.length / 2)];
      if (!isUsual(median, country)) {
        throw new FileError(
          `The typical figure in this file is ${formatNumber(median)}, which is not ${noun}. Is this the right kind of file?`,
        );
      }
      while (all.length > 0) {
        yield all.splice(0, BATCH_SIZE).map(({ postalCode, byAge, age }) => {
          const asOf = lastDayOf(thisMonth - age);
          const fields = toFields(yearlyFigures(byAge, age), asOf);
          return { postalCode, asOf, ...fields };
        });
      }
    }

    // Oldest first, so that a postal code's array is sized once.
    return { push: (...points) => points.reverse().forEach(add), batches };
  };
