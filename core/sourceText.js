import { formatDate, formatMonth } from './format.js';
import { postalArea } from './postalCode.js';

export const isEstimate = source => source?.kind !== 'records';

/** "Zillow Home Value Index, to Dec 2025." */
export const describeSource = source =>
  isEstimate(source)
    ? `Estimated by AI (${source.name}) on ${formatDate(source.asOf)}.`
    : `${source.name}, to ${formatMonth(source.asOf)}.`;

export const describeSchoolSource = ({ property, sources }) =>
  `${describeSource(sources.schools)} Distances are straight lines from the center of ${postalArea(property)}, not from this home.`;
