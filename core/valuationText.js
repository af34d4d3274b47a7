import { countOf, formatMoney, formatPercent } from './format.js';
import { postalArea } from './postalCode.js';
import { changePct } from './market.js';
import { describeSource } from './sourceText.js';

/** The rubric's score for an ordinary home, which moves no value. */
export const TYPICAL_CONDITION = 6;

const conditionWords = score => {
  const gap = score - TYPICAL_CONDITION;
  if (gap === 0) return 'typical';
  const degree = ['a little ', ''][Math.abs(gap) - 1] ?? 'well ';
  return `${degree}${gap > 0 ? 'above' : 'below'} typical`;
};

const stepText = (kind, { property, keyMetrics }, display) => {
  const { valuation, sqft, sqftIsEstimate, conditionScore } = keyMetrics;
  const fromSales = valuation.method === 'sales';
  switch (kind) {
    case 'typical':
      return [
        `Typical ${fromSales ? 'sale' : 'home'} in ${postalArea(property)}`,
        fromSales
          ? `From ${countOf(valuation.salesCount, 'recorded sale')}`
          : 'From the value index',
      ];
    case 'market':
      return ['Market change since those sales', 'From the value index'];
    case 'size':
      return [
        fromSales ? 'Size, rooms and features' : 'Size',
        sqft
          ? `${sqftIsEstimate ? 'An estimated ' : ''}${display.area(sqft)} against a typical ${display.area(valuation.typicalSqft)}`
          : 'Without a floor area',
      ];
    case 'condition':
      return [
        'Condition in the photos',
        conditionScore
          ? `${conditionScore} of 10, ${conditionWords(conditionScore)}`
          : 'Could not be judged',
      ];
    default:
      return [
        'Judged from the photos and address',
        `No current price records for ${postalArea(property)}`,
      ];
  }
};

/** "How we got here", as rows of {kind, label, detail, amount, amountText}. */
export const describeSteps = (report, display) => {
  let total = 0;
  return report.keyMetrics.valuation.steps.map(({ kind, amount }, index) => {
    // Rounding the running total keeps converted steps adding up.
    const before = Math.round(display.convert(total));
    total += amount;
    const shown = Math.round(display.convert(total)) - before;
    const [label, detail] = stepText(kind, report, display);
    const amountText = formatMoney(shown, display.currency, {
      signed: index > 0,
    });
    return { kind, label, detail, amount, amountText };
  });
};

const describeRange = ({ valuation, sqftIsEstimate }) => {
  if (valuation.coveragePct)
    return 'The range is sized from errors on past sales, to hold eight prices in ten.';
  return valuation.method === 'sales' && !sqftIsEstimate
    ? 'Too few of these sales are like this home in type or size, so the value and range are a rough guide.'
    : 'The range is a rough guide, not measured against sales.';
};

/** The value's source, and what its range does and does not claim. */
export const describeEvidence = ({ keyMetrics, sources }) =>
  `${describeSource(sources.keyMetrics)} ${describeRange(keyMetrics)}`;

export const rangeLabel = ({ valuation }) =>
  valuation.coveragePct ? 'Likely range' : 'Rough range';

/** One sentence in three parts, the middle one to be stressed; or null. */
export const compareAsking = ({ property, keyMetrics }, display) => {
  const { askingPrice } = property;
  if (askingPrice == null) return null;
  const { estimatedValue, valueLow, valueHigh } = keyMetrics;
  const gapPct = changePct(estimatedValue, askingPrice);
  if (Math.abs(gapPct) < 0.05) return ['Asking ', 'matches', ' the estimate.'];

  let place = 'inside the range';
  if (askingPrice > valueHigh) {
    place = `${display.money(askingPrice - valueHigh)} over the top of the range`;
  } else if (askingPrice < valueLow) {
    place = `${display.money(valueLow - askingPrice)} under the bottom of the range`;
  }
  return [
    'Asking is ',
    `${formatPercent(Math.abs(gapPct))} ${gapPct > 0 ? 'above' : 'below'}`,
    ` the estimate, ${place}.`,
  ];
};
