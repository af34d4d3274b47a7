import { DRAWN_ROOMS } from '../../rooms';

export const ROLL = DRAWN_ROOMS.map(({ name, svg }) => {
  const blob = new Blob([svg], { type: 'image/svg+xml' });
  return { name, blob, uri: URL.createObjectURL(blob) };
});
