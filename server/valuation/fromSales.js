import { formatMonth } from '@gablewise/core/format';
import { currentSince, recordsSource, sizeEffect, timeOf } from './evidence.js';
import { COVERAGE_PCT, varianceOf } from './measuredErrors.js';
import { examplesOf, fitPostalCode } from './priceModel.js';
import { atMarketPrices, bringForward, indexCurve } from './prices.js';
import { rangeOfVariance, roughRange, widen, widerOf } from './ranges.js';
import { clamp, median } from './statistics.js';
import { isFarOutside, sqftOf, traitsOf } from './traits.js';

// Prices are taken to wander from the index, or the last sales, by 3% in a year.
const DRIFT_VARIANCE_A_YEAR = 0.03 ** 2;
// The measured errors already include sales of about this age.
const MEASURED_YEARS = 1;

/** What the size rule adds where the sales say nothing of such a floor area. */
const unfittedSize = (home, areaLimits, logPriceOf) => {
  const { sqft, beds, baths, propertyType } = home;
  if (!sqft) return 0;
  if (areaLimits) {
    const { low, high } = areaLimits;
    return sizeEffect(sqft, clamp(sqft, sqftOf(low), sqftOf(high)));
  }
  // Rooms and type already speak of size, so the rule meets them halfway.
  const byRooms = logPriceOf({ beds, baths, propertyType }) - logPriceOf({});
  return byRooms === 0 ? sizeEffect(sqft) : (sizeEffect(sqft) - byRooms) / 2;
};

const describeSales = (priced, index) => {
  const source = recordsSource(
    priced.map(({ sale }) => sale.source),
    priced[0].sale.soldOn,
  );
  if (!index) return source;
  const months = new Set(
    [priced.at(-1).sale.soldOn, source.asOf].map(formatMonth),
  );
  return recordsSource(
    [
      `${source.name} of ${[...months].join(' to ')}, brought forward by ${index.source}`,
    ],
    index.asOf,
  );
};

/** A function that estimates homes from a postal code's sales, or null. */
export const estimatorFromSales = ({ region, sales, index }, now) => {
  if (!region) return null;
  const since = currentSince(now);
  const hasCurrentIndex = Boolean(index) && index.asOf >= since;
  const priced = atMarketPrices(
    bringForward(sales, index, region.time).filter(
      ({ sale, isIndexed }) =>
        sale.soldOn >= since || (isIndexed && hasCurrentIndex),
    ),
    region.level,
  );
  if (priced.length === 0) return null;

  const model = fitPostalCode(examplesOf(priced, region), region);
  const { logPriceOf } = model;
  const typical = logPriceOf({});
  const [areaLimits] = region.limits;

  const levelAt = indexCurve(index);
  const isMoved = hasCurrentIndex && levelAt(region.time) !== null;
  const market = isMoved ? levelAt(Infinity) - levelAt(region.time) : 0;
  const age = timeOf(now) - median(priced.map(({ soldAt }) => soldAt));
  const drift = DRIFT_VARIANCE_A_YEAR * Math.max(0, age - MEASURED_YEARS);
  const needsIndex = market !== 0 || priced.at(-1).sale.soldOn < since;
  const source = describeSales(priced, needsIndex ? index : null);

  return (property, sqft) => {
    const home = { ...property, sqft };
    const unfitted = unfittedSize(home, areaLimits, logPriceOf);
    const isGuessed = sqft && !property.sqft;
    const isTypeSold =
      !home.propertyType || region.types.includes(home.propertyType);
    const isMeasured =
      region.reach &&
      isTypeSold &&
      (areaLimits || !sqft) &&
      !isFarOutside(traitsOf(home), region.limits);

    const variance = varianceOf(property, sqft, model, region.blanks);
    let range = rangeOfVariance(variance, region.reach);
    if (!isMeasured) {
      const knowsArea = property.sqft && isTypeSold;
      range = widerOf(range, roughRange({ knowsArea }));
    }
    return {
      method: 'sales',
      salesCount: priced.length,
      coveragePct: isMeasured && !isGuessed ? COVERAGE_PCT : null,
      typicalSqft: Math.round(model.typicalSqft / 10) * 10,
      factors: {
        typical: Math.exp(typical),
        ...(market && { market: Math.exp(market) }),
        size: Math.exp(logPriceOf(home) - typical + unfitted),
      },
      // The size rule may be off by half of what it adds.
      range: widen(range, drift + (unfitted / 2) ** 2),
      source,
    };
  };
};
