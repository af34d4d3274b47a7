import { formatNumber, formatPercent } from '@gablewise/core/format';
import { returnsOf } from '@gablewise/core/investment';
import {
  describeAssumptions,
  describeReturns,
} from '@gablewise/core/investmentText';
import { describeSource, isEstimate } from '@gablewise/core/sourceText';
import { lossColor } from './parts.js';

// The figures that more than one page shows. Each is falsy where unknown.

const areaNote = (words, source) =>
  isEstimate(source) ? `${words} · Estimate` : words;

export const sourceOf = (subject, source) =>
  source && `${subject}: ${describeSource(source)}`;

export const pricePerArea = ({ keyMetrics }, display) =>
  keyMetrics.pricePerSqft != null && {
    label: `Price per ${display.areaUnit}`,
    figure: display.pricePerArea(keyMetrics.pricePerSqft),
    notes: ['Estimate'],
  };

export const condition = ({ keyMetrics }) =>
  keyMetrics.conditionScore != null && {
    label: 'Condition',
    figure: `${keyMetrics.conditionScore} / 10`,
    notes: ['Estimate'],
  };

export const daysOnMarket = ({ keyMetrics, sources }) =>
  keyMetrics.daysOnMarket != null && {
    label: 'Days on market',
    figure: formatNumber(keyMetrics.daysOnMarket),
    notes: [areaNote('Area median', sources.daysOnMarket)],
  };

export const yearlyChange = ({ marketInsight, sources }) =>
  marketInsight?.yoyChangePct != null && {
    label: 'Change in a year',
    figure: formatPercent(marketInsight.yoyChangePct, { signed: true }),
    color: lossColor(marketInsight.yoyChangePct),
    notes: [areaNote('Area values', sources.marketInsight)],
  };

export const typedMark = originalText =>
  originalText && `Sender's figure (original: ${originalText})`;

/** Rent, cap rate, cash-on-cash and ROI. The cover shows the first two, so they carry any edit. */
export const returnFigures = (report, display) => {
  const returns = returnsOf(report);
  if (!returns) return [];
  const { originalText } = describeAssumptions(report, display).find(
    ({ key }) => key === 'monthlyRent',
  );
  const isCapRateEdited = returns.noi !== returnsOf(report, {})?.noi;
  const marks = [
    typedMark(originalText),
    isCapRateEdited && "On the sender's assumptions",
  ];
  return describeReturns(returns, display).map(
    ({ label, value, text, aside, explanation }, index) => ({
      label,
      figure: text,
      color: lossColor(value),
      mark: marks[index],
      notes: [marks[index], aside, explanation],
    }),
  );
};
