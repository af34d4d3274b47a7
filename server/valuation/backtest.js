import { roundTo } from '@gablewise/core/format';
import { TYPICAL_CONDITION } from '@gablewise/core/valuationText';
import moment from 'moment';
import { currentSince, regionOf, SALES_PER_POSTAL_CODE } from './evidence.js';
import { fitRegion } from './region.js';
import { groupBy, median } from './statistics.js';
import { createValuer } from './valuer.js';

// A sales file has no photos.
const NO_JUDGEMENT = { conditionScore: TYPICAL_CONDITION };

const newestFirst = (a, b) => b.soldOn.localeCompare(a.soldOn);

/** The median price per area of these sales; the median price without an area. */
const baselineOf = sales => {
  const perSqft = median(
    sales.filter(({ sqft }) => sqft).map(({ price, sqft }) => price / sqft),
  );
  const usualPrice = median(sales.map(({ price }) => price));
  return ({ sqft }) => sqft * perSqft || usualPrice;
};

const valueWeek = (firstDay, homes, postalCodes) => {
  const now = new Date(firstDay);
  const since = currentSince(now);
  const earlier = new Map(
    [...postalCodes]
      .map(([key, sales]) => [
        key,
        sales.filter(sale => sale.soldOn < firstDay),
      ])
      .filter(([, sales]) => sales.length > 0),
  );
  const evidenceOf = sales => ({
    sales: sales.slice(0, SALES_PER_POSTAL_CODE),
    index: null,
  });
  const region = fitRegion([...earlier.values()].map(evidenceOf));

  return [...groupBy(homes, sale => sale.postalCode)].flatMap(([key, sold]) => {
    const known = earlier.get(key) ?? [];
    const value = createValuer({ region, ...evidenceOf(known) }, now);
    const baseline = baselineOf(known.filter(sale => sale.soldOn >= since));
    return sold.map(sale => {
      const { sqft, beds, baths, propertyType, yearBuilt, lotSqft } = sale;
      const home = { sqft, beds, baths, propertyType, yearBuilt, lotSqft };
      return {
        sale,
        appraisal: value(home, NO_JUDGEMENT),
        baseline: baseline(home),
      };
    });
  });
};

/**
 * Values the newest share of the sales, each week from the sales before it.
 * Gives {sale, appraisal, baseline} for each, with no appraisal where the
 * earlier sales were too few.
 */
export const replaySales = (sales, share) => {
  const sorted = sales.toSorted(newestFirst);
  const start = sorted[Math.ceil(sorted.length * share) - 1].soldOn;
  const weekOf = ({ soldOn }) =>
    moment
      .utc(start)
      .add(moment.utc(soldOn).diff(moment.utc(start), 'weeks'), 'weeks')
      .format('YYYY-MM-DD');

  const regions = groupBy(sorted, sale => regionOf(sale.postalCode));
  return [...regions.values()].flatMap(inRegion => {
    const postalCodes = groupBy(inRegion, sale => sale.postalCode);
    const tested = inRegion.filter(({ soldOn }) => soldOn >= start);
    return [...groupBy(tested, weekOf)].flatMap(([firstDay, homes]) =>
      valueWeek(firstDay, homes, postalCodes),
    );
  });
};

/** The backtest's figures, from replayed sales that have an appraisal. */
export const summarize = valued => {
  const errorOf = (value, { price }) => Math.abs(value / price - 1);
  const errors = valued.map(({ sale, appraisal }) =>
    errorOf(appraisal.estimatedValue, sale),
  );
  const percent = share => roundTo(100 * share, 1);
  const percentOf = some => percent(some.length / valued.length);
  return {
    count: valued.length,
    medianErrorPct: percent(median(errors)),
    within10Pct: percentOf(errors.filter(error => error <= 0.1)),
    medianRatio: roundTo(
      median(
        valued.map(
          ({ sale, appraisal }) => appraisal.estimatedValue / sale.price,
        ),
      ),
      3,
    ),
    coveragePct: percentOf(
      valued.filter(
        ({ sale: { price }, appraisal }) =>
          appraisal.valueLow <= price && price <= appraisal.valueHigh,
      ),
    ),
    baselineMedianErrorPct: percent(
      median(valued.map(({ sale, baseline }) => errorOf(baseline, sale))),
    ),
  };
};
