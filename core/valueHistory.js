import { countOf } from './format.js';
import { changePct } from './market.js';

/** Each point with its change since the one before, oldest first. */
export const withChanges = valuePoints =>
  [...valuePoints]
    .sort((a, b) => a.year - b.year)
    .map((point, index, points) => {
      const before = points[index - 1];
      return {
        ...point,
        yearsSince: before ? point.year - before.year : null,
        changePct: before
          ? changePct(before.medianValue, point.medianValue)
          : null,
      };
    });

export const spanWords = years =>
  years === 1 ? 'in a year' : `in ${countOf(years, 'year')}`;

export const lastYears = (points, years) =>
  points.filter(({ year }) => year >= points.at(-1).year - years);

/** Total change, compounded yearly growth (null for one point) and the peak. */
export const summarizeHistory = points => {
  const first = points[0];
  const latest = points.at(-1);
  const years = latest.year - first.year;
  const growth = latest.medianValue / first.medianValue;
  return {
    first,
    latest,
    totalChangePct: years ? changePct(1, growth) : null,
    yearlyGrowthPct: years ? changePct(1, growth ** (1 / years)) : null,
    peak: points.reduce((best, point) =>
      point.medianValue >= best.medianValue ? point : best,
    ),
  };
};
