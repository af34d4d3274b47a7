import { describeComparable, NO_SALES } from '@gablewise/core/comparableText';
import { TREND_LABELS } from '@gablewise/core/market';
import {
  daysOnMarket,
  pricePerArea,
  sourceOf,
  yearlyChange,
} from '../figures.js';
import { fixed, stack } from '../layout.js';
import {
  estimateChip,
  line,
  list,
  rightText,
  subheading,
  tiles,
  titled,
} from '../parts.js';
import { text, TYPE } from '../text.js';

const column = (figure, type, note) =>
  fixed(
    125,
    stack(
      [
        figure && rightText(figure, type),
        note && rightText(note, TYPE.caption),
      ],
      2.5,
    ),
  );

const saleRow = ({ name, facts, perArea, againstHome, price, sold }) =>
  line([
    titled(name, facts),
    column(perArea, TYPE.body, againstHome),
    column(price, TYPE.strong, sold),
  ]);

export const localMarket = ({ report, display }) => {
  const { marketInsight, comparables, sources } = report;
  if (!marketInsight && !comparables) return null;
  const { trend, summary } = marketInsight ?? {};
  const thisHome = pricePerArea(report, display);
  return {
    badge: trend && estimateChip(sources.marketInsight),
    answer: trend && { label: 'Market trend', figure: TREND_LABELS[trend] },
    groups: [
      tiles([
        yearlyChange(report),
        daysOnMarket(report),
        thisHome && { ...thisHome, notes: ['This home · Estimate'] },
      ]),
      list(
        subheading(
          'Comparable sales',
          comparables && estimateChip(sources.comparables),
        ),
        comparables?.map(sale =>
          saleRow(describeComparable(sale, report, display)),
        ) ?? [text(NO_SALES, TYPE.body, { color: 'muted' })],
        6,
      ),
      summary &&
        stack(
          [
            subheading('The neighborhood', estimateChip(sources.marketSummary)),
            text(summary),
          ],
          6,
        ),
    ],
    sources: [
      trend && sourceOf('Trend', sources.marketInsight),
      sourceOf('Days on market', sources.daysOnMarket),
      sourceOf('Sales', sources.comparables),
      sourceOf('Neighborhood', sources.marketSummary),
    ],
  };
};
