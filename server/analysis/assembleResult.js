import { findCountry } from '@gablewise/core/countries';
import { mapValues } from '@gablewise/core/fields';
import { roundTo } from '@gablewise/core/format';
import { DEFAULT_FINANCING, returnsOf } from '@gablewise/core/investment';
import { trendOf } from '@gablewise/core/market';
import { TYPICAL_CONDITION } from '@gablewise/core/valuationText';
import { findAreaFacts } from '../records/areaFacts.js';
import { isoDay } from '../time.js';
import { appraise } from '../valuation/appraise.js';
import { AnalysisFailure } from './failures.js';
import {
  findingsOf,
  hazardsOf,
  photosOf,
  renovationItemsOf,
  valuePointsOf,
} from './replySections.js';

const investmentOf = (report, monthlyRent) => {
  if (monthlyRent == null) return null;
  const { annualExpenses, capRatePct, cashOnCashPct, roi5yrPct } = returnsOf(
    report,
    { monthlyRent },
  );
  return {
    monthlyRent,
    ...DEFAULT_FINANCING,
    ...mapValues(
      { annualExpenses, capRatePct, cashOnCashPct, roi5yrPct },
      figure => roundTo(figure, 2),
    ),
  };
};

/** Joins the model's judgement with the records. Records win each section. */
export const assembleResult = async (
  db,
  { property, uploads, reply, modelName, now },
) => {
  const sqft = property.sqft ?? reply.estimatedSqft;
  const judgement = {
    conditionScore: reply.conditionScore ?? TYPICAL_CONDITION,
    sqft: reply.estimatedSqft,
    ...reply.value,
  };
  const [appraisal, area] = await Promise.all([
    appraise(db, { property, judgement, now }),
    findAreaFacts(db, { property, sqft, now }),
  ]);
  if (!appraisal) throw new AnalysisFailure('no_value');

  const photos = photosOf(reply, uploads);
  const modelSource = { kind: 'model', name: modelName, asOf: isoDay(now) };
  const estimate = value =>
    value == null ? null : { value, source: modelSource };
  const facts = {
    daysOnMarket: area.daysOnMarket ?? estimate(reply.daysOnMarket),
    investment: area.monthlyRent ?? estimate(reply.monthlyRent),
    valuePoints:
      area.valuePoints ??
      appraisal.valuePoints ??
      estimate(valuePointsOf(reply, now)),
    hazards: area.hazards ?? estimate(hazardsOf(reply)),
    schools: area.schools ?? estimate(reply.schools),
    comparables: appraisal.comparables ?? estimate(reply.comparables),
    marketInsight: area.yoyChangePct ?? estimate(reply.yoyChangePct),
    marketSummary: estimate(reply.marketSummary),
    renovationItems: estimate(renovationItemsOf(reply, photos)),
  };
  const {
    daysOnMarket,
    investment: monthlyRent,
    marketInsight: yoyChangePct,
    marketSummary: summary,
    ...lists
  } = mapValues(facts, fact => fact?.value ?? null);
  const marketSource =
    (facts.marketInsight ?? facts.marketSummary)?.source ?? null;

  const { estimatedValue, valueLow, valueHigh, valuation } = appraisal;
  const keyMetrics = {
    estimatedValue,
    valueLow,
    valueHigh,
    pricePerSqft: sqft && roundTo(estimatedValue / sqft, 2),
    sqft,
    sqftIsEstimate: sqft !== property.sqft,
    daysOnMarket,
    conditionScore: reply.conditionScore,
    notes: reply.notes,
    findings: findingsOf(reply, photos),
    notSeen: reply.notSeen ?? [],
    valuation,
  };
  const marketInsight = marketSource && {
    trend: trendOf(yoyChangePct),
    yoyChangePct,
    summary,
  };

  return {
    modelVersion: modelName,
    analyzedAt: now,
    currency: findCountry(property.country).currency,
    photos,
    keyMetrics,
    investment: investmentOf({ keyMetrics, marketInsight }, monthlyRent),
    marketInsight,
    ...lists,
    sources: {
      ...mapValues(facts, fact => fact?.source ?? null),
      keyMetrics: appraisal.source ?? modelSource,
      marketInsight: marketSource,
      photos: modelSource,
    },
  };
};
