import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDisplay } from '@gablewise/core/display';
import {
  formatCompactMoney,
  formatDay,
  formatPercent,
} from '@gablewise/core/format';
import { describeHazards, hazardLevel } from '@gablewise/core/hazards';
import { postalKey } from '@gablewise/core/postalCode';
import { compareAsking, describeSteps } from '@gablewise/core/valuationText';
import { readyReport } from '../support/readyReport.js';

const dollars = createDisplay({ reportCurrency: 'USD' });
const rates = { asOf: '2026-02-06', rates: { EUR: 1, USD: 1.1794 } };
const euros = createDisplay({
  reportCurrency: 'USD',
  units: 'sqm',
  currency: 'EUR',
  rates,
});

test('money is converted only at a dated rate', () => {
  assert.deepEqual(
    [
      euros.money(400000),
      euros.area(1600),
      euros.pricePerArea(250),
      euros.distance(1),
    ],
    ['€339,000', '149 m²', '€2,282', '1.6 km'],
  );
  assert.equal(
    euros.conversionNote,
    'Converted at 1 USD = 0.84789 EUR, the rate of Feb 6, 2026.',
  );
  const noRate = createDisplay({
    reportCurrency: 'USD',
    currency: 'GBP',
    rates,
  });
  assert.deepEqual(
    [noRate.money(400000), noRate.conversionNote],
    ['$400,000', null],
  );
});

test('figures round without a stray sign or a "1,000K"', () => {
  assert.deepEqual(
    [999_600, 1_250_000, -20_000, 0].map(value =>
      formatCompactMoney(value, 'USD'),
    ),
    ['$1M', '$1.25M', '−$20K', '$0'],
  );
  assert.deepEqual(
    [-0.01, 2.94].map(value => formatPercent(value, { signed: true })),
    ['0.0%', '+2.9%'],
  );
});

test('days read as people say them', () => {
  assert.deepEqual(
    ['2027-01-08', '2027-01-07', '2026-12-28', '2025-03-01'].map(day =>
      formatDay(day, '2027-01-08T09:00'),
    ),
    ['Today', 'Yesterday', 'Dec 28', 'Mar 1, 2025'],
  );
});

test('converted steps still add up to the value', () => {
  const amounts = describeSteps(readyReport(), euros).map(step =>
    Number(step.amountText.replace('−', '-').replace(/[€,]/g, '')),
  );
  assert.equal(
    amounts.reduce((sum, amount) => sum + amount),
    339000,
  );
});

test('the asking price is compared inside and outside the range', () => {
  const sentence = askingPrice =>
    compareAsking(readyReport({ property: { askingPrice } }), dollars)?.join(
      '',
    );
  assert.equal(
    sentence(425000),
    'Asking is 6.3% above the estimate, inside the range.',
  );
  assert.equal(
    sentence(500000),
    'Asking is 25.0% above the estimate, $45,000 over the top of the range.',
  );
  assert.equal(
    sentence(300000),
    'Asking is 25.0% below the estimate, $52,000 under the bottom of the range.',
  );
  assert.equal(sentence(400000), 'Asking matches the estimate.');
  assert.equal(sentence(null), undefined);
});

test('hazards run worst first; unknown is never low, and a guessed low says so', () => {
  assert.deepEqual([39, 40, 69, 70, null].map(hazardLevel), [
    'low',
    'moderate',
    'moderate',
    'high',
    null,
  ]);
  const levels = report =>
    describeHazards(report).map(
      ({ levelLabel, tone }) => `${levelLabel} ${tone}`,
    );
  assert.deepEqual(levels(readyReport()), [
    'High danger',
    'Moderate caution',
    'Moderate caution',
    'Low good',
    'Low good',
    'Unknown neutral',
  ]);
  assert.equal(
    levels(readyReport({ sources: { hazards: { kind: 'model' } } }))[3],
    'Low, unverified neutral',
  );
});

test('postal codes match however they are written', () => {
  assert.deepEqual(
    ['07305', '7305', '07305-1234', '73051234', '7305.0'].map(code =>
      postalKey('US', code),
    ),
    Array(5).fill('07305'),
  );
  assert.equal(postalKey('GB', ' sw1a 1aa'), 'SW1A1AA');
});
