import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { postalArea } from '@gablewise/core/postalCode';
import { formatPercent } from '@gablewise/core/format';
import { isEstimate } from '@gablewise/core/sourceText';
import { layOutValueChart } from '@gablewise/core/valueChart';
import { summarizeHistory, withChanges } from '@gablewise/core/valueHistory';
import { dot, drawAxes, legend } from '../chartParts.js';
import { sourceOf } from '../figures.js';
import { canvas, fixed, row, stack } from '../layout.js';
import { estimateChip, lossColor, tile } from '../parts.js';

const CHART_HEIGHT = 190;

const strokeSeries = (doc, path, dashed) => {
  doc.save().lineWidth(2).lineCap('round').lineJoin('round');
  if (dashed) doc.dash(4, { space: 5 });
  doc.path(path).stroke(COLORS.accent).restore();
};

const historyChart = ({ dashed, ...series }) =>
  canvas(CHART_HEIGHT, (doc, width) => {
    const chart = layOutValueChart({ ...series, width, height: CHART_HEIGHT });
    const { plot, home } = chart;
    const latest = chart.points.at(-1);
    const fade = doc
      .linearGradient(0, plot.top, 0, plot.bottom)
      .stop(0, COLORS.accent)
      .stop(1, COLORS.card);
    doc
      .save()
      .path(chart.areaPath)
      .clip()
      .rect(0, 0, width, plot.bottom)
      .fill(fade)
      .restore();
    // Viewers disagree on see-through gradients, so a veil pales this one.
    doc
      .save()
      .fillOpacity(0.72)
      .rect(0, 0, width, CHART_HEIGHT)
      .fill(COLORS.card)
      .restore();
    drawAxes(doc, chart, width);
    strokeSeries(doc, chart.linePath, dashed);
    doc
      .lineWidth(1.6)
      .circle(latest.x, latest.y, 3)
      .fillAndStroke(COLORS.card, COLORS.accent);
    doc
      .roundedRect(home.x - 4, home.highY, 8, home.lowY - home.highY, 4)
      .fill(COLORS.homeRange);
    doc.circle(home.x, home.y, 4.5).fillAndStroke(COLORS.home, COLORS.card);
  });

const changeTile = (label, changePct, note) =>
  changePct != null &&
  tile({
    label,
    figure: formatPercent(changePct, { signed: true }),
    color: lossColor(changePct),
    notes: [note],
  });

export const valueChart = ({ report, display }) => {
  const { valuePoints, keyMetrics, property, sources } = report;
  if (!valuePoints) return null;
  const points = withChanges(valuePoints);
  const { first, latest, peak, totalChangePct, yearlyGrowthPct } =
    summarizeHistory(points);
  const dashed = isEstimate(sources.valuePoints);
  const chart = stack(
    [
      historyChart({ points, keyMetrics, display, dashed }),
      legend([
        [
          fixed(
            14,
            canvas(2, doc => strokeSeries(doc, 'M0 1h13', dashed)),
          ),
          dashed ? 'Neighborhood (Estimate)' : 'Neighborhood',
        ],
        [dot('home'), 'This home and its range (Estimate)'],
      ]),
    ],
    2,
  );
  const summary = stack(
    [
      changeTile('Total change', totalChangePct, `Since ${first.year}`),
      changeTile('Yearly growth', yearlyGrowthPct, 'Compounded'),
      tile({
        label: 'Peak',
        figure: display.compactMoney(peak.medianValue),
        notes: [`In ${peak.year}`],
      }),
    ],
    7,
  );

  return {
    badge: estimateChip(sources.valuePoints),
    answer: {
      label: `Typical home value in ${postalArea(property)}, ${latest.year}`,
      figure: display.money(latest.medianValue),
    },
    groups: [row([chart, fixed(104, summary)], { gap: 16 })],
    sources: [sourceOf('Source', sources.valuePoints)],
  };
};
