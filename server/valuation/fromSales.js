import { formatMonth } from '@gablewise/core/format';
import {
  currentSince,
  recordsSource,
  sizeEffect,
  timeOf,
  TYPICAL_SQFT,
} from './evidence.js';
import { blankVariance, COVERAGE_PCT } from './measuredErrors.js';
import { examplesOf, fitPostalCode } from './priceModel.js';
import { atMarketPrices, bringForward, indexCurve } from './prices.js';
import { rangeOfVariance, roughRange, widen, widerOf } from './ranges.js';
import { clamp, median } from './statistics.js';
import { AREA_STEP } from './traits.js';

// Prices are taken to wander from the index, or the last sales, by 3% in a year.
const DRIFT_VARIANCE_A_YEAR = 0.03 ** 2;
// The measured errors already include sales of about this age.
const MEASURED_YEARS = 1;
const FAR_BEYOND_SIZES = sizeEffect(1.25, 1);

const sqftOf = areaTrait => Math.exp(areaTrait * AREA_STEP);

/** What the size rule adds where the sales say nothing of such a floor area. */
const unfittedSize = (home, areaLimits, fittedEffect) => {
  if (!home.sqft) return { effect: 0, isMeasured: true };
  if (areaLimits) {
    const { low, high } = areaLimits;
    const nearest = clamp(home.sqft, sqftOf(low), sqftOf(high));
    const effect = sizeEffect(home.sqft, nearest);
    return { effect, isMeasured: Math.abs(effect) < FAR_BEYOND_SIZES };
  }
  // Rooms and type already speak of size, so the rule meets them halfway.
  const share = fittedEffect === 0 ? 1 : 0.5;
  const effect = share * (sizeEffect(home.sqft) - fittedEffect);
  return { effect, isMeasured: false };
};

const describeSales = (priced, index) => {
  const source = recordsSource(
    priced.map(({ sale }) => sale.source),
    priced[0].sale.soldOn,
  );
  if (!index || index.asOf <= source.asOf) return source;
  return {
    ...source,
    name: `${source.name} to ${formatMonth(source.asOf)}, brought forward by ${index.source}`,
    asOf: index.asOf,
  };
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

  const prepared = examplesOf(priced, region);
  const { logPriceOf, variance } = fitPostalCode(prepared, region);
  const typical = logPriceOf({});
  const [areaLimits] = region.limits;
  const typicalSqft = areaLimits
    ? Math.round(sqftOf(areaLimits.middle + prepared.average[0]) / 10) * 10
    : TYPICAL_SQFT;

  const levelAt = indexCurve(index);
  const isMoved = hasCurrentIndex && levelAt(region.time) !== null;
  const market = isMoved ? levelAt(Infinity) - levelAt(region.time) : 0;
  const age = timeOf(now) - median(priced.map(({ soldAt }) => soldAt));
  const drift = DRIFT_VARIANCE_A_YEAR * Math.max(0, age - MEASURED_YEARS);
  const source = describeSales(priced, isMoved ? index : null);

  return (property, sqft) => {
    const home = { ...property, sqft };
    const fitted = logPriceOf(home) - typical;
    const size = unfittedSize(home, areaLimits, fitted);
    const isTypeSold =
      !home.propertyType || region.types.includes(home.propertyType);
    const isMeasured = region.reach && size.isMeasured && isTypeSold;

    // A guessed floor area moves the value, but for the range it is still blank.
    const blanks = blankVariance(property, region.blanks);
    let range = rangeOfVariance(variance + blanks, region.reach);
    if (!isMeasured) {
      const knowsArea = property.sqft && isTypeSold;
      range = widerOf(range, roughRange({ knowsArea }));
    }
    return {
      method: 'sales',
      salesCount: priced.length,
      coveragePct: isMeasured && (property.sqft || !sqft) ? COVERAGE_PCT : null,
      typicalSqft,
      factors: {
        typical: Math.exp(typical),
        ...(market && { market: Math.exp(market) }),
        size: Math.exp(fitted + size.effect),
      },
      // The size rule may be off by half of what it adds.
      range: widen(range, drift + (size.effect / 2) ** 2),
      source,
    };
  };
};
