import { FEMA_NOTICE } from './notices.js';
import { describeSource, isEstimate } from './sourceText.js';

export const HAZARD_LABELS = {
  flood: 'Flood',
  fire: 'Fire',
  earthquake: 'Earthquake',
  wind: 'Wind',
  heat: 'Heat',
  other: 'Other',
};

export const hazardLevel = score => {
  if (score == null) return null;
  if (score >= 70) return 'high';
  return score >= 40 ? 'moderate' : 'low';
};

const LEVELS = {
  high: { levelLabel: 'High', tone: 'danger' },
  moderate: { levelLabel: 'Moderate', tone: 'caution' },
  low: { levelLabel: 'Low', tone: 'good' },
  guessedLow: { levelLabel: 'Low, unverified', tone: 'neutral' },
  unknown: { levelLabel: 'Unknown', tone: 'neutral' },
};

const QUESTIONS = {
  flood: 'Has water ever come in, and what does flood insurance cost here?',
  fire: 'Is the roof fire-rated, and will insurers cover this address?',
  earthquake:
    'Is the frame bolted to the foundation, and what does earthquake cover cost?',
  wind: 'How old is the roof, and does insurance carry a separate wind deductible?',
  heat: 'How old is the cooling system, and what are the summer power bills?',
  other:
    'Has the home had insurance claims, and what does a standard policy leave out?',
};

/** A report's hazards, worst first, each with its level in words and a question to ask. */
export const describeHazards = ({ hazards, sources }) =>
  [...hazards]
    .sort((a, b) => (b.score ?? -1) - (a.score ?? -1))
    .map(hazard => {
      const guessedLow = hazard.level === 'low' && isEstimate(sources.hazards);
      return {
        ...hazard,
        ...LEVELS[guessedLow ? 'guessedLow' : (hazard.level ?? 'unknown')],
        question: QUESTIONS[hazard.kind],
      };
    });

const scopeOf = source => {
  if (isEstimate(source)) return 'No official record backs these scores.';
  return source.isByPostalCode
    ? 'A score describes the postal code, not this lot.'
    : `A score ranks ${source.area} among US counties and does not describe this lot.`;
};

export const describeHazardSource = source =>
  `${describeSource(source)} ${scopeOf(source)}`;

export const hazardNotice = source =>
  isEstimate(source) || source.isByPostalCode ? null : FEMA_NOTICE;
