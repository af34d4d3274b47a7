import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { sum } from '@gablewise/core/sum';

// A block is (doc, width) => ({height, draw(x, y)}), so that everything is
// measured before it is placed. Lists of blocks may hold falsy entries.

export const stack =
  (blocks, gap = 0) =>
  (doc, width) => {
    const parts = blocks.filter(Boolean).map(block => block(doc, width));
    return {
      height: Math.max(0, sum(parts.map(part => part.height + gap)) - gap),
      naturalWidth: Math.max(...parts.map(part => part.naturalWidth)),
      draw: (x, y) => {
        for (const part of parts) {
          part.draw(x, y);
          y += part.height + gap;
        }
      },
    };
  };

/** A row's cell of a set width. */
export const fixed = (width, block) => ({ block, widthIn: () => width });

/** A row's cell that is as wide as its words. */
export const snug = block => ({
  block,
  widthIn: (doc, most) => Math.min(most, block(doc, most).naturalWidth),
});

/** Cells side by side. Plain blocks share the width that the others leave. */
export const row =
  (entries, { gap = 10, centered } = {}) =>
  (doc, width) => {
    const cells = entries.filter(Boolean);
    const set = cells.map(cell => cell.widthIn?.(doc, width));
    const share =
      (width - gap * (cells.length - 1) - sum(set.filter(Boolean))) /
      cells.filter(cell => !cell.block).length;
    const widths = set.map(cellWidth => cellWidth ?? share);
    const parts = cells.map((cell, index) =>
      (cell.block ?? cell)(doc, widths[index]),
    );
    const height = Math.max(0, ...parts.map(part => part.height));
    return {
      height,
      draw: (x, y) =>
        parts.forEach((part, index) => {
          if (centered) part.draw(x, y + (height - part.height) / 2);
          else part.draw(x, y, height);
          x += widths[index] + gap;
        }),
    };
  };

/** Padding, with an optional ground. Boxes in a row stretch to one height. */
export const box =
  (block, { padding: [down, across = down], fill, stroke, radius = 10 }) =>
  (doc, width) => {
    const inner = block(doc, width - 2 * across);
    const ownHeight = inner.height + 2 * down;
    return {
      height: ownHeight,
      naturalWidth: inner.naturalWidth + 2 * across,
      draw: (x, y, height = ownHeight) => {
        const outline = () =>
          doc.roundedRect(x, y, width, height, Math.min(radius, height / 2));
        if (fill) outline().fill(COLORS[fill]);
        if (stroke) outline().stroke(COLORS[stroke]);
        inner.draw(x + across, y + down);
      },
    };
  };

/** Free drawing, with the origin at the block's corner. */
export const canvas = (height, paint) => (doc, width) => ({
  height,
  draw: (x, y) => {
    paint(doc.save().translate(x, y), width);
    doc.restore();
  },
});

export const space =
  (height = 0) =>
  () => ({ height, draw: () => {} });

export const rule = (color = 'border', thickness = 0.6) =>
  canvas(thickness, (doc, width) =>
    doc.rect(0, 0, width, thickness).fill(COLORS[color]),
  );
