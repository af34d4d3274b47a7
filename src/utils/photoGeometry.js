import { clamp } from './clamp';

export const wholeOf = ({ width, height }) => ({ x: 0, y: 0, width, height });

export const scaleToFit = (size, box) =>
  Math.min(box.width / size.width, box.height / size.height);

/** The size at which a picture's long edge is at most `longEdge`. */
export const shrinkTo = ({ width, height }, longEdge) => {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

export const centeredCrop = (photo, aspect) => {
  const width = Math.min(photo.width, Math.round(photo.height * aspect));
  const height = Math.min(photo.height, Math.round(width / aspect));
  return {
    x: Math.floor((photo.width - width) / 2),
    y: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
};

const LEAST_CROP = 0.15;

const dragSpan = (start, length, limit, edge, distance) => {
  const least = Math.min(length, Math.ceil(limit * LEAST_CROP));
  const moved = Math.round(distance);
  if (edge === 'end')
    return [start, clamp(length + moved, least, limit - start)];
  if (edge === 'both') return [clamp(start + moved, 0, limit - length), length];
  const newStart = clamp(start + moved, 0, start + length - least);
  return [newStart, start + length - newStart];
};

/** Drags a crop's edges (start, end or both, on each axis) within its photo. */
export const dragCrop = (crop, photo, edges, distance) => {
  const [x, width] = dragSpan(
    crop.x,
    crop.width,
    photo.width,
    edges.x,
    distance.x,
  );
  const [y, height] = dragSpan(
    crop.y,
    crop.height,
    photo.height,
    edges.y,
    distance.y,
  );
  return { x, y, width, height };
};
