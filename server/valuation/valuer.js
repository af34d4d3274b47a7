import { TYPICAL_CONDITION } from '@gablewise/core/valuationText';
import {
  isCurrent,
  recordsSource,
  sizeEffect,
  TYPICAL_SQFT,
} from './evidence.js';
import { estimatorFromSales } from './fromSales.js';
import { rangeOfRatios, roughRange, widen, widerOf } from './ranges.js';
import { clamp } from './statistics.js';

const WORTH_OF_A_CONDITION_POINT = 0.025;
const SIGNIFICANT_FIGURES = 3;
// What a floor area that is guessed a quarter too large does to a value.
const GUESSED_AREA_ERROR = sizeEffect(TYPICAL_SQFT * 1.25);
const ORDINARY_SQFT = [TYPICAL_SQFT / 2.5, TYPICAL_SQFT * 2.5];

const estimateFromIndex = (index, property, sqft) => {
  const unusualSize = sizeEffect(sqft, clamp(sqft, ...ORDINARY_SQFT));
  return {
    method: 'index',
    typicalSqft: TYPICAL_SQFT,
    factors: {
      typical: index.yearlyValues.findLast(Boolean),
      size: Math.exp(sizeEffect(sqft)),
    },
    range: widen(
      roughRange({ knowsArea: property.sqft }),
      (unusualSize / 2) ** 2,
    ),
    source: recordsSource([index.source], index.asOf),
  };
};

const estimateFromModel = (
  property,
  { estimatedValue, valueLow, valueHigh },
) => {
  if (!(estimatedValue > 0)) return null;
  const ratioOf = bound => (bound > 0 ? bound / estimatedValue : 1);
  return {
    method: 'model',
    factors: { model: estimatedValue },
    range: widen(
      widerOf(
        rangeOfRatios(ratioOf(valueLow), ratioOf(valueHigh)),
        roughRange({ knowsArea: false }),
      ),
      property.sqft ? 0 : GUESSED_AREA_ERROR ** 2,
    ),
    source: null,
  };
};

const withCondition = (estimate, conditionScore) => {
  const points = clamp(conditionScore, 1, 10) - TYPICAL_CONDITION;
  const condition = 1 + WORTH_OF_A_CONDITION_POINT * points;
  return { ...estimate, factors: { ...estimate.factors, condition } };
};

/** Multiplies an estimate's factors into rounded figures and steps that add up. */
const present = ({ factors, range, source, ...valuation }) => {
  const value = Object.values(factors).reduce((a, b) => a * b);
  const digits = Math.floor(Math.log10(value)) + 1;
  const unit = 10 ** Math.max(0, digits - SIGNIFICANT_FIGURES);
  // toFixed keeps 267.9999999 from being floored to 267.
  const rounded = (amount, round = Math.round) =>
    Math.max(1, round(Number((amount / unit).toFixed(6)))) * unit;

  let product = 1;
  let total = 0;
  const steps = Object.entries(factors).map(([kind, factor]) => {
    product *= factor;
    const amount = rounded(product) - total;
    total += amount;
    return { kind, amount };
  });
  return {
    estimatedValue: total,
    valueLow: rounded(value * Math.exp(-range.below), Math.floor),
    valueHigh: rounded(value * Math.exp(range.above), Math.ceil),
    valuation: {
      salesCount: null,
      coveragePct: null,
      typicalSqft: null,
      ...valuation,
      steps,
    },
    source,
  };
};

/**
 * Takes a postal code's evidence, {region, sales, index}, and gives a function
 * that values a home there by the best of it. Reports and the backtest share it.
 */
export const createValuer = (evidence, now) => {
  const { index } = evidence;
  const fromIndex =
    index && isCurrent(index.asOf, now)
      ? (property, sqft) => estimateFromIndex(index, property, sqft)
      : null;
  const fromRecords = estimatorFromSales(evidence, now) ?? fromIndex;

  return (property, judgement) => {
    const estimate = fromRecords
      ? withCondition(
          fromRecords(property, property.sqft ?? judgement.sqft ?? null),
          judgement.conditionScore,
        )
      : estimateFromModel(property, judgement);
    return estimate && present(estimate);
  };
};
