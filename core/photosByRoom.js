import { ROOM_LABELS } from './labels.js';

/** [{title, photos}] in the order of a walk through the home. */
export const photosByRoom = photos =>
  Object.entries(ROOM_LABELS)
    .map(([room, title]) => ({
      title,
      photos: photos.filter(photo => photo.room === room),
    }))
    .filter(group => group.photos.length > 0);
