import { photosByRoom } from '@gablewise/core/photosByRoom';

import sharp from 'sharp';
import { canvas } from './layout.js';

// With fonts and drawing, these keep the file under 5 MB.
const COVER_BYTES = 700_000;
const GALLERY_BYTES = 3_800_000;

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

/**
 * Each photo by its id, embedded once however often it is shown. They can be
 * laid out at once, while sharp works, and drawn when `shrunk` resolves.
 */
export const openPictures = async (doc, photos, readPhoto) => {
  const jpegs = await Promise.all(photos.map(({ id }) => readPhoto(id)));
  const pictures = new Map(photos.map(({ id }) => [id, {}]));
  const embed = async ({ id }, index) => {
    const mostBytes = index === 0 ? COVER_BYTES : GALLERY_BYTES / photos.length;
    pictures.get(id).image = doc.openImage(
      await shrink(jpegs[index], printedEdge(index), mostBytes),
    );
  };
  return { pictures, shrunk: Promise.all(photos.map(embed)) };
};

export const picture = (opened, height, radius = 7) =>
  canvas(height, (doc, width) =>
    doc
      .roundedRect(0, 0, width, height, radius)
      .clip()
      .image(opened.image, 0, 0, {
        cover: [width, height],
        align: 'center',
        valign: 'center',
      }),
  );

/** The photos room by room, with the numbers that findings refer to. */
export const numberByRoom = photos =>
  photosByRoom(photos)
    .flatMap(room => room.photos)
    .map(photo => ({ ...photo, caption: `Photo ${photo.order + 1}` }));
