import { countOf } from '@gablewise/core/format';
import { PARALLEL_UPLOADS, UPLOAD_RETRIES } from '@gablewise/core/limits';
import pLimit from 'p-limit';

import { withRetries } from './withRetries';

const HEAD_START_MS = 120;

// Uploads that start together end together and leave the line idle. So each
// waits until the one before has sent its bytes, or has had a head start.
const createTurns = () => {
  let previous = null;
  return async () => {
    const before = previous;
    let pass;
    previous = new Promise(resolve => (pass = resolve));
    await before;
    setTimeout(pass, HEAD_START_MS);
    return pass;
  };
};

/** Sends each photo of a draft that is not on the server yet. */
export const uploadPhotos = async (
  { conditions, drafts, photoFiles, reportsApi },
  id,
  { signal, onProgress },
) => {
  const { photos } = drafts.get(id);
  const errors = [];
  const takeTurn = createTurns();

  const mark = (photoId, changes) =>
    signal.aborted ||
    drafts.change(id, {
      photos: drafts
        .get(id)
        .photos.map(photo =>
          photo.id === photoId ? { ...photo, ...changes } : photo,
        ),
    });

  const send = async photoId => {
    const passTurn = await takeTurn();
    const post = async () =>
      reportsApi.uploadPhoto(
        id,
        photoId,
        await photoFiles.formPart(id, photoId),
        {
          signal,
          onProgress: share => {
            if (share === 1) passTurn();
            onProgress(photoId, share);
          },
        },
      );
    onProgress(photoId, 0);
    try {
      return await post();
    } catch (error) {
      if (error.code !== 'too_many_photos') throw error;
      // Photos that were uploaded and then removed are taking up the room.
      await reportsApi.keepOnlyUploads(
        id,
        photos.map(photo => photo.id),
      );
      return post();
    }
  };

  const upload = async photo => {
    // When a whole round has failed, the rest would only keep the user waiting.
    if (errors.filter(error => error.isTemporary).length >= PARALLEL_UPLOADS)
      return;
    try {
      const { remoteKey } = await withRetries(
        { conditions, signal, retries: UPLOAD_RETRIES },
        () => send(photo.id),
      );
      mark(photo.id, { uploadState: 'uploaded', remoteKey });
    } catch (error) {
      errors.push(error);
      mark(photo.id, { uploadState: 'failed' });
    }
    onProgress(photo.id, 0);
  };

  await pLimit(PARALLEL_UPLOADS).map(
    photos.filter(photo => photo.uploadState !== 'uploaded'),
    upload,
  );
  if (errors.length > 0) {
    throw new Error(
      `${countOf(errors.length, 'photo')} could not be uploaded. ${errors[0].message}`,
    );
  }
};
