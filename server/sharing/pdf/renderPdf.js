import { buffer } from 'node:stream/consumers';
import { createDisplay } from '@gablewise/core/display';
import { fullAddress } from '@gablewise/core/property';
import PDFDocument from 'pdfkit';
import { drawCover } from './cover.js';
import { drawSections, layOutSections } from './drawSections.js';
import { FONTS } from './fonts.js';
import { drawPageFrames } from './pageFrame.js';
import { openPictures } from './photos.js';

const LETTER_COUNTRIES = ['US', 'CA', 'MX'];

/** A link's snapshot as a PDF. `readPhoto(photoId)` resolves the stored JPEG. */
export const renderPdf = async (snapshot, readPhoto) => {
  const { report, sender, preparedAt } = snapshot;
  const doc = new PDFDocument({
    size: LETTER_COUNTRIES.includes(report.property.country) ? 'LETTER' : 'A4',
    margin: 0,
    font: FONTS.regular,
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'en-US',
    displayTitle: true,
    info: {
      Title: `Property report: ${fullAddress(report.property)}`,
      Author: sender.name,
      Creator: 'Gablewise',
      CreationDate: new Date(preparedAt),
    },
  });
  const { pictures, shrunk } = await openPictures(
    doc,
    report.photos,
    readPhoto,
  );
  const context = {
    ...snapshot,
    display: createDisplay(snapshot.display),
    pictures,
  };
  const [pages] = await Promise.all([layOutSections(doc, context), shrunk]);
  drawCover(doc, context);
  drawSections(doc, pages);
  drawPageFrames(doc, context);
  doc.end();
  return buffer(doc);
};
