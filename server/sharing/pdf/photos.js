import { ROOM_LABELS } from '@gablewise/core/labels';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { canvas } from './layout.js';

// With fonts and drawing, these keep the file under 5 MB.
const COVER_BYTES = 700_000;
const GALLERY_BYTES = 3_800_000;
const PHOTOS_AT_ONCE = 8;

export const JPEG_QUALITY = 76;

/** The long edge, in pixels, that prints a photo at about 200 dpi or better. */
export const printedEdge = index => (index === 0 ? 1600 : 640);

const shrink = async (jpeg, edge, mostBytes) => {
  const small = await sharp(jpeg)
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return small.length <= mostBytes
    ? small
    : shrink(small, Math.round(edge * 0.8), mostBytes);
};

/** Each photo by its id, embedded once however often it is shown. */
export const openPictures = async (doc, photos, readPhoto) =>
  new Map(
    await pLimit(PHOTOS_AT_ONCE).map(photos, async ({ id }, index) => {
      const jpeg = await shrink(
        await readPhoto(id),
        printedEdge(index),
        index === 0 ? COVER_BYTES : GALLERY_BYTES / photos.length,
      );
      return [id, doc.openImage(jpeg)];
    }),
  );

export const picture = (image, height, radius = 7) =>
  canvas(height, (doc, width) =>
    doc
      .roundedRect(0, 0, width, height, radius)
      .clip()
      .image(image, 0, 0, {
        cover: [width, height],
        align: 'center',
        valign: 'center',
      }),
  );

/** The photos room by room, with the numbers that findings refer to. */
export const numberByRoom = photos =>
  Object.keys(ROOM_LABELS)
    .flatMap(room => photos.filter(photo => photo.room === room))
    .map((photo, index) => ({ ...photo, caption: `Photo ${index + 1}` }));
