import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { returnsOf } from '@gablewise/core/investment';
import {
  cashFlowRows,
  cashToCloseRows,
  describeAssumptions,
  describeInvestmentSources,
  RETURN_CHART_NOTE,
  RETURN_PART_LABELS,
  RETURN_PART_TONES,
} from '@gablewise/core/investmentText';
import { layOutReturnChart } from '@gablewise/core/returnChart';
import { dot, drawAxes, drawCentered, legend } from '../chartParts.js';
import { returnFigures, typedMark } from '../figures.js';
import { canvas, row, rule, stack } from '../layout.js';
import {
  amountRow,
  chip,
  list,
  lossColor,
  subheading,
  tiles,
  totalRow,
} from '../parts.js';
import { text, TYPE } from '../text.js';

const CHART_HEIGHT = 160;

const table = (title, rows) => stack(list(subheading(title), rows, 4.5));

const sumTable = (title, rows) => {
  const total = rows.at(-1);
  return table(title, [
    ...rows.slice(0, -1).map(entry => amountRow(text(entry.label), entry.text)),
    totalRow(total.label, total.text, lossColor(total.amount)),
  ]);
};

const assumptionRow = ({ label, text: figure, originalText }) =>
  stack(
    [
      amountRow(text(label), figure),
      originalText &&
        text(typedMark(originalText), TYPE.small, {
          color: 'caution',
          align: 'right',
        }),
    ],
    2,
  );

const returnChart = (years, display) =>
  canvas(CHART_HEIGHT + 6, (doc, width) => {
    const chart = layOutReturnChart({
      years,
      display,
      width,
      height: CHART_HEIGHT,
    });
    const { left, bottom } = chart.plot;
    drawAxes(doc, chart, width);
    for (const bar of chart.bars.filter(({ height }) => height > 0)) {
      doc
        .rect(bar.x, bar.y, bar.width, bar.height)
        .fill(COLORS[RETURN_PART_TONES[bar.part]]);
    }
    rule('muted')(doc, width - left).draw(left, chart.zeroY);
    chart.yearTicks.forEach(({ x }, index) =>
      drawCentered(
        doc,
        display.money(years[index].total, { signed: true }),
        { ...TYPE.label, color: lossColor(years[index].total) ?? 'text' },
        x,
        bottom + 18,
      ),
    );
  });

export const investment = ({ report, display }) => {
  const returns = returnsOf(report);
  return (
    returns && {
      badge: chip('Estimate'),
      answer: {
        label: 'Monthly cash flow',
        figure: display.money(returns.monthlyCashFlow),
        color: lossColor(returns.monthlyCashFlow),
      },
      groups: [
        tiles(returnFigures(report, display)),
        row(
          [
            stack(
              [
                sumTable('Each month', cashFlowRows(returns, display)),
                sumTable('To buy', cashToCloseRows(returns, display)),
              ],
              12,
            ),
            table(
              "The sender's assumptions",
              describeAssumptions(report, display).map(assumptionRow),
            ),
          ],
          { gap: 28 },
        ),
        stack(
          [
            subheading(
              'Return, year by year',
              text(RETURN_CHART_NOTE, TYPE.caption, { align: 'right' }),
            ),
            returnChart(returns.years, display),
            legend(
              Object.entries(RETURN_PART_LABELS).map(([part, label]) => [
                dot(RETURN_PART_TONES[part]),
                label,
              ]),
            ),
          ],
          6,
        ),
      ],
      sources: [describeInvestmentSources(report)],
    }
  );
};
