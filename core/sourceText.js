import { formatDate, formatMonth } from './format.js';

export const isEstimate = source => source?.kind !== 'records';

/** "Zillow Home Value Index, to Dec 2025." */
export const describeSource = source =>
  isEstimate(source)
    ? `Estimated by AI (${source.name}) on ${formatDate(source.asOf)}.`
    : `${source.name}, to ${formatMonth(source.asOf)}.`;
