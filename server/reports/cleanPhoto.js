import {
  MAX_PHOTO_PIXELS,
  PHOTO_LONG_EDGE,
  PHOTO_QUALITY,
} from '@gablewise/core/limits';
import sharp from 'sharp';
import { Problem } from '../problems.js';

// Checked first, so that sharp's SVG and TIFF readers never see an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

const refuseAsDamaged = () => {
  throw new Problem('damaged_image');
};

/** Decodes an upload in full, into an upright JPEG with no metadata. */
export const cleanPhoto = async bytes => {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12)))
    throw new Problem('not_an_image');
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_PHOTO_PIXELS) throw new Problem('too_many_pixels');

  const { data, info } = await image
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    // Optimised coding saves a few percent, but holds the whole picture in memory.
    .jpeg({ quality: PHOTO_QUALITY * 100, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  return { jpeg: data, width: info.width, height: info.height };
};
