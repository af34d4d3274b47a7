import sharp from 'sharp';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { renderPdf } from '../../../server/sharing/pdf/renderPdf.js';

const plainPhoto = sharp({
  create: { width: 64, height: 48, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

const readPage = async page => {
  const { OPS } = await getResolvedPDFJS();
  const { items } = await page.getTextContent();
  const [, , width, height] = page.view;
  return {
    width,
    height,
    text: items
      .map(item => item.str)
      .join(' ')
      .replace(/\s+/g, ' '),
    runs: items
      .filter(item => item.str.trim())
      .map(
        ({
          str,
          transform: [size, , , , left, baseline],
          width: runWidth,
        }) => ({
          words: str,
          left,
          right: left + runWidth,
          top: height - baseline - size * 0.8,
          bottom: height - baseline,
        }),
      ),
    operations: async name => {
      const { fnArray, argsArray } = await page.getOperatorList();
      return argsArray.filter((_, index) => fnArray[index] === OPS[name]);
    },
  };
};

/** Renders a snapshot and reads it back as a viewer would. */
export const readPdf = async snapshot => {
  const file = await renderPdf(
    JSON.parse(JSON.stringify(snapshot)),
    () => plainPhoto,
  );
  const pdf = await getDocumentProxy(new Uint8Array(file));
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      pdf.getPage(index + 1).then(readPage),
    ),
  );
  return { pages, text: pages.map(page => page.text).join(' ') };
};
