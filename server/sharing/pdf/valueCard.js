import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { formatNumber } from '@gablewise/core/format';
import { PROPERTY_TYPE_LABELS } from '@gablewise/core/labels';
import { PROPERTY_NUMBERS } from '@gablewise/core/property';
import { layOutRangeBar } from '@gablewise/core/rangeBar';
import { compareAsking, rangeLabel } from '@gablewise/core/valuationText';
import { box, canvas, row, rule, snug, space, stack } from './layout.js';
import { chip, line, rightText } from './parts.js';
import { stressedText, text, TYPE } from './text.js';

const BAR_INSET = 6;

const rangeBar = ({ keyMetrics, property: { askingPrice } }, display) => {
  const { start, end, estimate, asking } = layOutRangeBar(
    keyMetrics,
    askingPrice,
  );
  const middle = askingPrice ? 21 : 7;

  return canvas(middle + 7, (doc, width) => {
    const x = share => BAR_INSET + (width - 2 * BAR_INSET) * share;
    const [left, right] = [x(start) - BAR_INSET, x(end) + BAR_INSET];
    const glow = doc
      .linearGradient(left, 0, right, 0)
      .stop(0, COLORS.accent)
      .stop(1, COLORS.gradientEnd);
    doc.roundedRect(0, middle - 3.5, width, 7, 3.5).fill(COLORS.neutralFill);
    doc.roundedRect(left, middle - 3.5, right - left, 7, 3.5).fill(glow);
    doc
      .lineWidth(2.5)
      .circle(x(estimate), middle, 5.5)
      .fillAndStroke(COLORS.card, COLORS.button);
    if (!askingPrice) return;

    doc.roundedRect(x(asking) - 1, middle - 8, 2, 16, 1).fill(COLORS.text);
    const label = text(`Asking ${display.money(askingPrice)}`, TYPE.label, {
      color: 'text',
    })(doc, width);
    const labelX = x(asking) - label.naturalWidth / 2;
    label.draw(Math.max(0, Math.min(labelX, width - label.naturalWidth)), 0);
  });
};

const homeFacts = ({ property, keyMetrics }, display) => {
  const area = sqft =>
    display.area(sqft) + (keyMetrics.sqftIsEstimate ? ' (Estimate)' : '');
  const formats = {
    beds: formatNumber,
    baths: count => formatNumber(count, 2),
    sqft: area,
    lotSqft: display.area,
    yearBuilt: String,
  };
  const known = { ...property, sqft: keyMetrics.sqft };
  return [
    ['Type', PROPERTY_TYPE_LABELS[property.propertyType]],
    ...Object.entries(formats).map(([key, format]) => [
      PROPERTY_NUMBERS[key].label,
      known[key] != null && format(known[key]),
    ]),
  ]
    .filter(([, fact]) => fact)
    .map(([label, fact]) =>
      snug(stack([text(label, TYPE.small), text(fact, TYPE.strong)], 2)),
    );
};

export const valueCard = (report, display) => {
  const { keyMetrics } = report;
  const asking = compareAsking(report, display);
  const facts = homeFacts(report, display);
  const value = stack(
    [
      line(
        [
          snug(text('Estimated value', TYPE.strong, { color: 'muted' })),
          chip('Estimate'),
        ],
        7,
      ),
      text(display.money(keyMetrics.estimatedValue), TYPE.hero),
    ],
    1,
  );
  const range = stack(
    [
      rangeBar(report, display),
      line([
        snug(text(rangeLabel(keyMetrics), TYPE.caption)),
        rightText(
          `${display.money(keyMetrics.valueLow)} – ${display.money(keyMetrics.valueHigh)}`,
          TYPE.strong,
        ),
      ]),
    ],
    5,
  );

  return box(
    stack(
      [
        stack([line([value, range], 20), asking && stressedText(asking)], 4),
        facts.length > 0 &&
          stack(
            [
              rule(),
              row(
                facts.flatMap(fact => [fact, space()]),
                { gap: 0 },
              ),
            ],
            10,
          ),
      ],
      11,
    ),
    { padding: [16, 20], fill: 'card', stroke: 'border', radius: 14 },
  );
};
