import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { canvas, fixed, rule, snug, space } from './layout.js';
import { line, rightText } from './parts.js';
import { text, TYPE } from './text.js';

const LABEL_WIDTH = 70;

export const drawCentered = (doc, words, type, x, y) =>
  text(words, type, { align: 'center', oneLine: true })(doc, LABEL_WIDTH).draw(
    x - LABEL_WIDTH / 2,
    y,
  );

export const drawAxes = (doc, { plot, valueTicks, yearTicks }, width) => {
  for (const { y, label } of valueTicks) {
    rule()(doc, width - plot.left).draw(plot.left, y);
    rightText(label, TYPE.small)(doc, plot.left - 8).draw(0, y - 4.5);
  }
  for (const { x, label } of yearTicks)
    drawCentered(doc, label, TYPE.small, x, plot.bottom + 7);
};

export const dot = color =>
  fixed(
    7,
    canvas(7, doc => doc.circle(3.5, 3.5, 3.5).fill(COLORS[color])),
  );

/** Entries are [swatch, label]. */
export const legend = entries =>
  line(
    [
      space(),
      ...entries.flatMap(([swatch, label]) => [
        fixed(6, space()),
        swatch,
        snug(text(label, TYPE.caption)),
      ]),
      space(),
    ],
    5,
  );
