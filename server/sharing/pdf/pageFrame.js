import { DISCLAIMER } from '@gablewise/core/notices';
import { streetLine } from '@gablewise/core/property';
import { fixed, row, rule, stack } from './layout.js';
import { line, rightText, wordmark } from './parts.js';
import { text, TYPE } from './text.js';

export const MARGINS = { side: 44, top: 70, bottom: 58 };

export const contentWidth = doc => doc.page.width - 2 * MARGINS.side;

const header = ({ property }) =>
  line(
    [
      ...wordmark(10.5, 'button'),
      text(`${streetLine(property)}, ${property.city}`, TYPE.small, {
        align: 'right',
      }),
    ],
    6,
  );

const footer = ({ conversionNote }, pageNumber) =>
  stack(
    [
      rule(),
      row([
        stack(
          [DISCLAIMER, conversionNote].map(
            words => words && text(words, TYPE.small),
          ),
          2,
        ),
        fixed(64, rightText(pageNumber, TYPE.small, { font: 'semibold' })),
      ]),
    ],
    7,
  );

/** Drawn last, when the number of pages is known. */
export const drawPageFrames = (doc, { report, display }) => {
  const { count } = doc.bufferedPageRange();
  const head = header(report)(doc, contentWidth(doc));
  for (let index = 0; index < count; index++) {
    doc.switchToPage(index);
    if (index > 0) head.draw(MARGINS.side, 38 - head.height / 2);
    footer(display, `Page ${index + 1} of ${count}`)(
      doc,
      contentWidth(doc),
    ).draw(MARGINS.side, doc.page.height - 46);
  }
};
