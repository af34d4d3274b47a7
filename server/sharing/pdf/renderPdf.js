import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { createDisplay } from '@gablewise/core/display';
import { DISCLAIMER } from '@gablewise/core/notices';
import { fullAddress } from '@gablewise/core/property';
import PDFDocument from 'pdfkit';

const font = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);

export const renderPdf = async ({ report, sender, display }, readPhoto) => {
  const doc = new PDFDocument({ font });
  doc.image(await readPhoto(report.photos[0].id), { fit: [468, 320] });
  doc.text(report.title, 72, 410).text(fullAddress(report.property));
  doc.text(createDisplay(display).money(report.keyMetrics.estimatedValue));
  doc.text(`Prepared by ${sender.name}`).text(DISCLAIMER).end();
  return buffer(doc);
};
