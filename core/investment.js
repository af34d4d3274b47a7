import { z } from 'zod';
import { boundedNumber, mapValues } from './fields.js';

export const CLOSING_COST_PCT = 3;
const HOLDING_YEARS = 5;

export const DEFAULT_FINANCING = {
  downPaymentPct: 20,
  interestRatePct: 7,
  loanTermYears: 30,
  vacancyPct: 5,
  expensePct: 35,
};

export const ASSUMPTIONS = {
  downPaymentPct: { label: 'Down payment', min: 0, max: 100 },
  interestRatePct: { label: 'Interest rate', min: 0, max: 60 },
  loanTermYears: { label: 'Loan term', min: 1, max: 50, integer: true },
  vacancyPct: { label: 'Vacancy', min: 0, max: 100 },
  expensePct: { label: 'Expenses', min: 0, max: 100 },
  purchasePrice: { label: 'Purchase price', min: 1000, max: 1e12 },
  monthlyRent: { label: 'Monthly rent', min: 0, max: 1e10 },
  appreciationPct: { label: 'Appreciation', min: -50, max: 50 },
};

/** The user's edits: only the assumptions that they changed. */
export const assumptionsSchema = z
  .strictObject(mapValues(ASSUMPTIONS, boundedNumber))
  .partial();

export const defaultAssumptions = report => ({
  ...DEFAULT_FINANCING,
  purchasePrice: report.keyMetrics.estimatedValue,
  monthlyRent: report.investment?.monthlyRent ?? null,
  appreciationPct: report.marketInsight?.yoyChangePct ?? 0,
});

// expm1 and log1p stay exact where a tiny rate would round (1 + rate) to 1.
const annuityFactor = (interestRatePct, months) => {
  const rate = interestRatePct / 1200;
  return rate === 0 ? months : -Math.expm1(-months * Math.log1p(rate)) / rate;
};

export const monthlyPayment = (loan, interestRatePct, years) =>
  loan / annuityFactor(interestRatePct, years * 12);

export const loanBalance = (loan, interestRatePct, years, paymentsMade) =>
  monthlyPayment(loan, interestRatePct, years) *
  annuityFactor(interestRatePct, Math.max(0, years * 12 - paymentsMade));

/** Every investment figure. `years` holds running totals of the return. */
export const computeReturns = (estimatedValue, assumptions) => {
  const { purchasePrice, monthlyRent, interestRatePct, loanTermYears } =
    assumptions;
  const monthlyVacancy = (monthlyRent * assumptions.vacancyPct) / 100;
  const monthlyExpenses = (monthlyRent * assumptions.expensePct) / 100;
  const noi = (monthlyRent - monthlyVacancy - monthlyExpenses) * 12;

  const downPayment = (purchasePrice * assumptions.downPaymentPct) / 100;
  const closingCosts = (purchasePrice * CLOSING_COST_PCT) / 100;
  const cashToClose = downPayment + closingCosts;
  const loan = purchasePrice - downPayment;
  const payment = monthlyPayment(loan, interestRatePct, loanTermYears);

  // Growth starts from the lower figure, so that overpaying shows as a loss.
  const startingValue = Math.min(purchasePrice, estimatedValue);
  const returnAfter = (year, growthPct) => {
    const cashFlow =
      noi * year - payment * 12 * Math.min(year, loanTermYears) - closingCosts;
    const loanPaidDown =
      loan - loanBalance(loan, interestRatePct, loanTermYears, year * 12);
    const appreciation =
      startingValue * (1 + growthPct / 100) ** year - purchasePrice;
    const total = cashFlow + loanPaidDown + appreciation;
    return { year, cashFlow, loanPaidDown, appreciation, total };
  };
  const roiPct = growthPct =>
    (returnAfter(HOLDING_YEARS, growthPct).total / cashToClose) * 100;

  return {
    monthlyRent,
    monthlyVacancy,
    monthlyExpenses,
    monthlyPayment: payment,
    monthlyCashFlow: noi / 12 - payment,
    annualExpenses: monthlyExpenses * 12,
    noi,
    loan,
    downPayment,
    closingCosts,
    cashToClose,
    capRatePct: (noi / estimatedValue) * 100,
    yieldAtPricePct: (noi / purchasePrice) * 100,
    cashOnCashPct: ((noi - payment * 12) / cashToClose) * 100,
    roi5yrPct: roiPct(assumptions.appreciationPct),
    roiWithoutGrowthPct: roiPct(0),
    years: Array.from({ length: HOLDING_YEARS }, (_, index) =>
      returnAfter(index + 1, assumptions.appreciationPct),
    ),
  };
};

/** A report's returns under the user's edits; null where no rent is known. */
export const returnsOf = (report, edits = report.assumptions) => {
  const assumptions = { ...defaultAssumptions(report), ...edits };
  return assumptions.monthlyRent == null
    ? null
    : computeReturns(report.keyMetrics.estimatedValue, assumptions);
};
