import { countOf, formatNumber, formatPercent } from './format.js';
import {
  ASSUMPTIONS,
  CLOSING_COST_PCT,
  DEFAULT_FINANCING,
  defaultAssumptions,
} from './investment.js';
import { describeSource, isEstimate } from './sourceText.js';

export const RETURN_PART_LABELS = {
  cashFlow: 'Cash flow',
  loanPaidDown: 'Loan paid down',
  appreciation: 'Appreciation',
};

export const RETURN_PART_TONES = {
  cashFlow: 'amber',
  loanPaidDown: 'accent',
  appreciation: 'good',
};

export const RETURN_CHART_NOTE =
  'Running totals. Cash flow counts the closing costs.';

const NO_FIGURE = 'none';

const formatAssumption = (key, value, display) => {
  if (key === 'loanTermYears') return countOf(value, 'year');
  return key.endsWith('Pct')
    ? `${formatNumber(value, 3)}%`
    : display.money(value);
};

/**
 * Every assumption in force. A price, rent or growth that the user typed has
 * an `originalText`, which must be shown beside it.
 */
export const describeAssumptions = (report, display) => {
  const defaults = defaultAssumptions(report);
  return Object.entries(ASSUMPTIONS).map(([key, { label }]) => {
    const value = report.assumptions[key] ?? defaults[key];
    const inWords = figure =>
      figure == null ? NO_FIGURE : formatAssumption(key, figure, display);
    const isUsers = !(key in DEFAULT_FINANCING) && value !== defaults[key];
    return {
      key,
      label,
      value,
      text: inWords(value),
      originalText: isUsers ? inWords(defaults[key]) : null,
    };
  });
};

const percent = value => formatPercent(value, { digits: 2 });

/** The four headline figures, each explained for a first-time buyer. */
export const describeReturns = (returns, display) => [
  {
    label: 'Monthly rent',
    value: returns.monthlyRent,
    text: display.money(returns.monthlyRent),
    explanation: 'What a tenant might pay.',
  },
  {
    label: 'Cap rate',
    value: returns.capRatePct,
    text: percent(returns.capRatePct),
    aside:
      returns.yieldAtPricePct === returns.capRatePct
        ? null
        : `${percent(returns.yieldAtPricePct)} at the purchase price`,
    explanation: "A year's rent after costs, as a share of the value.",
  },
  {
    label: 'Cash-on-cash',
    value: returns.cashOnCashPct,
    text: percent(returns.cashOnCashPct),
    explanation: "A year's cash flow, as a share of the cash put in.",
  },
  {
    label: '5-year ROI',
    value: returns.roi5yrPct,
    text: percent(returns.roi5yrPct),
    aside: `${percent(returns.roiWithoutGrowthPct)} at 0% growth`,
    explanation: 'The whole gain on the cash put in.',
  },
];

// To the cent where there is room, so that the rows visibly add up.
const MOST_WITH_CENTS = 20_000;

const sumOf = (rows, display, digits = 0) =>
  Object.entries(rows).map(([label, amount]) => ({
    label,
    amount,
    text: display.money(amount, { digits }),
  }));

/** Rows of {label, amount, text}; the last one is the total. */
export const cashFlowRows = (returns, display) =>
  sumOf(
    {
      Rent: returns.monthlyRent,
      Vacancy: -returns.monthlyVacancy,
      'Tax, insurance and upkeep': -returns.monthlyExpenses,
      'Mortgage payment': -returns.monthlyPayment,
      'Cash flow': returns.monthlyCashFlow,
    },
    display,
    returns.monthlyRent * display.rate < MOST_WITH_CENTS ? 2 : 0,
  );

export const cashToCloseRows = (returns, display) =>
  sumOf(
    {
      'Down payment': returns.downPayment,
      [`Closing costs (${CLOSING_COST_PCT}%)`]: returns.closingCosts,
      'Cash to close': returns.cashToClose,
    },
    display,
  );

export const describeInvestmentSources = ({ sources, marketInsight }) =>
  [
    sources.investment && `Rent: ${describeSource(sources.investment)}`,
    !isEstimate(sources.investment) && "It is the area's, scaled for size.",
    marketInsight?.trend &&
      `Appreciation is the last year's change: ${describeSource(sources.marketInsight)}`,
    'Returns hold the rent flat and come before income tax and selling costs.',
  ]
    .filter(Boolean)
    .join(' ');

export const markAsUsers = originalText =>
  originalText === NO_FIGURE ? 'Your figure' : `Yours; was ${originalText}`;
