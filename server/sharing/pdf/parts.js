import { LIGHT_COLORS as COLORS, LOGO } from '@gablewise/core/brand';
import { isEstimate } from '@gablewise/core/sourceText';
import { box, canvas, fixed, row, rule, snug, space, stack } from './layout.js';
import { text, TYPE } from './text.js';

const inkOf = tone => tone ?? 'link';
const fillOf = tone => (tone ? `${tone}Fill` : 'tint');

export const line = (cells, gap) => row(cells, { gap, centered: true });

export const rightText = (words, type, changes) =>
  text(words, type, { align: 'right', oneLine: true, ...changes });

export const chip = (words, tone) =>
  snug(
    box(text(words, TYPE.label, { size: 7.5, color: inkOf(tone) }), {
      padding: [2.5, 7],
      fill: fillOf(tone),
    }),
  );

export const estimateChip = source => isEstimate(source) && chip('Estimate');

/** A Material Design icon, as in the app, on a tinted square. */
export const icon = (path, size, tone) =>
  fixed(
    size,
    canvas(size, doc => {
      doc.roundedRect(0, 0, size, size, size * 0.3).fill(COLORS[fillOf(tone)]);
      doc
        .scale(size / 40)
        .translate(8, 8)
        .path(path)
        .fill(COLORS[tone ?? 'button']);
    }),
  );

export const wordmark = (size, color) => [
  fixed(
    size * 1.25,
    canvas(size * 1.5, doc =>
      doc
        .scale((size * 1.5) / LOGO.size)
        .translate(-LOGO.strokeWidth, 0)
        .lineWidth(LOGO.strokeWidth)
        .lineCap('round')
        .lineJoin('round')
        .path(LOGO.path)
        .stroke(COLORS[color]),
    ),
  ),
  snug(text('Gablewise', TYPE.title, { size, color })),
];

export const panel = block =>
  box(block, { padding: [10, 12], fill: 'page', stroke: 'border' });

export const notice = words =>
  panel(text(words, TYPE.body, { color: 'muted' }));

export const tile = ({ label, figure, color = 'text', notes = [] }) =>
  panel(
    stack(
      [
        text(label, TYPE.label),
        text(figure, TYPE.figure, { color }),
        ...notes.map(note => note && text(note, TYPE.small)),
      ],
      3,
    ),
  );

export const tiles = figures =>
  figures.some(Boolean) && row(figures.filter(Boolean).map(tile), { gap: 8 });

export const titled = (title, ...details) =>
  stack(
    [
      text(title, TYPE.strong),
      ...details.map(detail => detail && text(detail, TYPE.caption)),
    ],
    2.5,
  );

export const subheading = (words, badge) =>
  line([snug(text(words, TYPE.heading)), badge], 8);

const ruled = (block, padding) =>
  stack([rule(), box(block, { padding: [padding, 0] })]);

/** Ruled rows that a page may end between. The heading stays with the first. */
export const list = (heading, rows, padding = 7) =>
  rows.map((block, index) => {
    if (index > 0) return ruled(block, padding);
    return heading
      ? stack([heading, ruled(block, padding)], 7)
      : stack([block, space(padding)]);
  });

export const inPairs = blocks =>
  blocks.flatMap((block, index) =>
    index % 2 ? [] : [row([block, blocks[index + 1] ?? space()], { gap: 24 })],
  );

export const amountRow = (label, amount, color = 'text') =>
  line([label, snug(rightText(amount, TYPE.strong, { color }))]);

export const totalRow = (label, amount, color = 'link') =>
  line([
    snug(text(label, TYPE.heading, { size: 10 })),
    rightText(amount, TYPE.heading, { color }),
  ]);

export const lossColor = value => (value < 0 ? 'danger' : undefined);
