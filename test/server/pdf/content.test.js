import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_SALES } from '@gablewise/core/comparableText';
import { formatPercent } from '@gablewise/core/format';
import { returnsOf } from '@gablewise/core/investment';
import {
  DISCLAIMER,
  FEMA_NOTICE,
  NOT_AVAILABLE,
  SCHOOLS_NOTICE,
} from '@gablewise/core/notices';
import { readyReport } from '../../support/readyReport.js';
import { readPdf } from './readPdf.js';
import { BAREST, IN_RUPIAH, snapshotOf } from './snapshots.js';

const READY = readyReport();
const FROM_MODEL = READY.sources.photos;
const full = await readPdf(snapshotOf({ budgetItems: ['repaint-inside'] }));

const assertSays = ({ text }, ...phrases) =>
  assert.deepEqual(
    phrases.filter(phrase => !text.includes(phrase)),
    [],
  );

test('the cover gives the value, its range, the asking price and the sender', () => {
  assertSays(
    full.pages[0],
    '418 Alder Lane Larkfield, WA 00418',
    'Estimated value Estimate $400,000',
    'Asking $425,000 Likely range $352,000 – $455,000',
    'Asking is 6.3% above the estimate, inside the range.',
    'Prepared by Maya Okafor maya@example.com Prepared on Jan 9, 2027',
  );
});

for (const [section, ...phrases] of [
  [
    'Key Metrics',
    'against a typical 1,750 sq ft −$24,000',
    'Worn seal along the shower base. Photo 5',
    'Basement · Furnace and water heater',
    'Value: County sales, to Dec 2026.',
  ],
  [
    'Investment',
    'Monthly cash flow −$629',
    'Cash to close $92,000',
    `5-year ROI ${formatPercent(returnsOf(READY).roi5yrPct, { digits: 2 })}`,
    'Rent: Estimated by AI (sample-model) on Jan 8, 2027.',
  ],
  [
    'Value Chart',
    '2026 $414,000',
    'Total change +58.0% Since 2016',
    'Source: Home value index, to Dec 2026.',
  ],
  ['Hazards', 'Earthquake 89 / 100 High', 'Wind Unknown', FEMA_NOTICE],
  ['Schools', 'Middle · Not rated 1.1 mi', SCHOOLS_NOTICE],
  [
    'Local Market',
    'Market trend Rising',
    'A home in 00418 1,490 sq ft $261 per sq ft 4% more per sq ft $389,000',
  ],
  [
    'Renovation',
    'Total for 2 items $4,700 – $9,000',
    "The sender's budget, 1 item $3,500 – $6,000",
  ],
  ['Photos', 'Exterior · Photo 1', 'Bathroom · Photo 5'],
]) {
  test(`${section} carries the report's figures`, () =>
    assertSays(full, section, ...phrases));
}

test('every page has the disclaimer, the conversion and its number', async () => {
  const { pages, text } = await readPdf(snapshotOf({}, IN_RUPIAH));
  pages.forEach((page, index) =>
    assertSays(
      page,
      DISCLAIMER,
      'Converted at 1 USD = 16,500 IDR, the rate of Jan 7, 2027.',
      `Page ${index + 1} of ${pages.length}`,
    ),
  );
  assertSays({ text }, 'IDR 6,600,000,000', '149 m²', '0.6 km');
  assert.doesNotMatch(text, /\$|sq ft/);
  assert.doesNotMatch(full.text, /Converted/);
});

test("typed figures are marked as the sender's, beside the originals", async () => {
  const assumptions = {
    purchasePrice: 340000,
    monthlyRent: 3100,
    appreciationPct: 8,
    interestRatePct: 6.875,
  };
  const pdf = await readPdf(snapshotOf({ assumptions }));
  assertSays(
    pdf,
    "$340,000 Sender's figure (original: $400,000)",
    "8% Sender's figure (original: 3%)",
    'Interest rate 6.875%',
  );
  assertSays(
    pdf.pages[0],
    "$3,100 Sender's figure (original: $2,500)",
    "On the sender's assumptions",
  );
  assert.doesNotMatch(full.text, /Sender's figure|On the sender's/);
});

test('the cover says when typed expenses have moved the cap rate', async () => {
  const { pages } = await readPdf(
    snapshotOf({ assumptions: { expensePct: 0 } }),
  );
  assertSays(pages[0], "On the sender's assumptions");
});

test('missing sections say so, and missing figures leave no trace', async () => {
  const pdf = await readPdf(snapshotOf(BAREST));
  assert.equal(pdf.text.split(NOT_AVAILABLE).length - 1, 6);
  assert.doesNotMatch(pdf.text, /null|undefined|NaN|false|Asking/);
  assertSays(pdf, 'Rough range', 'No current price records for 00418');
});

test('a typed rent or a lone summary is enough for its section', async () => {
  const pdf = await readPdf(
    snapshotOf({
      ...BAREST,
      assumptions: { monthlyRent: 2500 },
      marketInsight: { trend: null, yoyChangePct: null, summary: 'Few sales.' },
      sources: {
        ...BAREST.sources,
        marketInsight: FROM_MODEL,
        marketSummary: FROM_MODEL,
      },
    }),
  );
  assertSays(
    pdf,
    'Monthly cash flow −$629',
    '(original: none)',
    'Few sales.',
    NO_SALES,
  );
});

test("the chart is vectors, dashed and labelled when it is the model's", async () => {
  const guessed = await readPdf(
    snapshotOf({
      sources: {
        ...READY.sources,
        valuePoints: FROM_MODEL,
        hazards: FROM_MODEL,
      },
    }),
  );
  const count = async ({ pages }, name) =>
    (
      await pages
        .find(page => page.text.includes('Value Chart'))
        .operations(name)
    ).length;
  assert.equal(await count(full, 'paintImageXObject'), 0);
  assert.equal(await count(full, 'setDash'), 0);
  assert.ok((await count(guessed, 'setDash')) > 0);
  assertSays(
    guessed,
    'Value Chart Estimate',
    'Neighborhood (Estimate)',
    'Low, unverified',
  );
  assert.doesNotMatch(guessed.text, /FEMA/);
});

test('a history of one year has a peak and no growth', async () => {
  const pdf = await readPdf(
    snapshotOf({ valuePoints: [{ year: 2020, medianValue: 20000 }] }),
  );
  assertSays(pdf, 'Peak $20K In 2020');
  assert.doesNotMatch(pdf.text, /Total change/);
});

for (const [written, read = written] of [
  ['Łukasz Żółć, café, Nguyễn Thị Hằng, Αθήνα, Москва'],
  ['Office loft (A-1) 3x4 -> 1/2 at 10:30 <b>&amp;</b> \\) Tj'],
  ['Cafe\u0301 🏠 on 東 Street', 'Café on □ Street'],
]) {
  test(`"${written}" copies out as "${read}"`, async () => {
    const { pages } = await readPdf(
      snapshotOf({
        ...BAREST,
        keyMetrics: { ...BAREST.keyMetrics, notes: written },
      }),
    );
    assertSays(pages[1], read);
  });
}
