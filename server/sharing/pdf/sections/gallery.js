import { countOf } from '@gablewise/core/format';
import { ROOM_LABELS } from '@gablewise/core/labels';
import { sum } from '@gablewise/core/sum';
import { sourceOf } from '../figures.js';
import { fixed, row, space, stack } from '../layout.js';
import { numberByRoom, picture } from '../photos.js';
import { text, TYPE } from '../text.js';

const GAP = 8;
// Widths per unit of height: a row holds three 4:3 photos.
const ROW_SPAN = 4;
const LEAST_STRETCHED_SPAN = 3.2;

const shapeOf = ({ width, height }) =>
  Math.min(2, Math.max(2 / 3, width / height));
const spanOf = photos => sum(photos.map(shapeOf));

/** Rows of about equal span, so that photos keep their shapes. */
const inRows = photos => {
  const rows = [[]];
  for (const photo of photos) {
    if (spanOf(rows.at(-1)) + shapeOf(photo) / 2 > ROW_SPAN) rows.push([]);
    rows.at(-1).push(photo);
  }
  return rows;
};

const photoRow = (photos, pictures) => (doc, width) => {
  const fillsRow = spanOf(photos) > LEAST_STRETCHED_SPAN;
  const height =
    (width - GAP * (photos.length - 1)) /
    (fillsRow ? spanOf(photos) : ROW_SPAN);
  const cells = photos.map(photo =>
    fixed(
      shapeOf(photo) * height,
      stack(
        [
          picture(pictures.get(photo.id), height),
          text(`${ROOM_LABELS[photo.room]} · ${photo.caption}`, TYPE.label, {
            color: 'text',
            oneLine: true,
          }),
          space(6),
        ],
        4,
      ),
    ),
  );
  return row(cells, { gap: GAP })(doc, width);
};

export const gallery = ({ report: { photos, sources }, pictures }) => ({
  answer: {
    label: 'Supplied by the sender',
    figure: countOf(photos.length, 'photo'),
  },
  groups: [
    inRows(numberByRoom(photos)).map(group => photoRow(group, pictures)),
  ],
  sources: [sourceOf('Room names', sources.photos)],
});
