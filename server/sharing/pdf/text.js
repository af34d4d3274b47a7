import { LIGHT_COLORS as COLORS } from '@gablewise/core/brand';
import { FONTS, printable } from './fonts.js';

export const TYPE = {
  hero: { font: 'heavy', size: 34, color: 'button', oneLine: true },
  title: { font: 'heavy', size: 18 },
  figure: { font: 'heavy', size: 15, oneLine: true },
  heading: { font: 'heavy', size: 11 },
  strong: { font: 'semibold', size: 9.5 },
  body: { size: 9.5 },
  label: { font: 'semibold', size: 8, color: 'muted' },
  caption: { size: 8, color: 'muted' },
  small: { size: 7.5, color: 'muted' },
};

const applyStyle = (doc, { font = 'regular', size }) =>
  doc.font(FONTS[font], size);

/** A block of words, which wrap, or with `oneLine` shrink until they fit. */
export const text =
  (content, type = TYPE.body, changes = {}) =>
  (doc, width) => {
    const words = printable(content);
    const style = { color: 'text', ...type, ...changes };
    // The spare point keeps rounding from wrapping the last letter.
    const naturalWidth = applyStyle(doc, style).widthOfString(words) + 1;
    if (style.oneLine && naturalWidth > width)
      style.size *= (width - 1) / naturalWidth;
    const options = { width, align: style.align, lineGap: style.size * 0.2 };
    applyStyle(doc, style);
    return {
      naturalWidth,
      height:
        naturalWidth <= width
          ? doc.currentLineHeight()
          : doc.heightOfString(words, options) - options.lineGap,
      draw: (x, y) =>
        applyStyle(doc, style)
          .fillColor(COLORS[style.color])
          .text(words, x, y, options),
    };
  };

/** A sentence in three parts, the middle one stressed. */
export const stressedText = parts => (doc, width) => ({
  height: text(parts.join(''), TYPE.strong)(doc, width).height,
  draw: (x, y) => {
    const [before, stressed, after] = parts;
    applyStyle(doc, TYPE.body)
      .fillColor(COLORS.text)
      .text(before, x, y, { width, lineGap: 2, continued: true });
    applyStyle(doc, TYPE.strong).text(stressed, { continued: true });
    applyStyle(doc, TYPE.body).text(after);
  },
});
