import { MAX_PHOTOS } from '@gablewise/core/limits';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { newRecord } from '../utils/reportRecord';

const REVISED = { status: 'draft', errorMessage: null };

const idsOf = photos => photos.map(({ id }) => id);
const without = (ids, kept) => ids.filter(id => !kept.includes(id));

/** Changes to drafts. The state counts each one's photos still being prepared. */
export const createDrafts = ({ services, reports, photoFiles, library }) => {
  const preparing = createStore(() => ({}));
  // A decoded photo is large, so few are prepared at once.
  const twoAtOnce = pLimit(2);
  const inOrder = pLimit(1);

  const get = id => reports.get(id)?.draft;
  const change = (id, changes) =>
    get(id) && reports.change(id, { draft: { ...get(id), ...changes } });
  const revise = (id, changes) => change(id, { ...changes, ...REVISED });

  const changePhotos = (id, rearrange) => {
    if (!get(id)) return;
    const { photos: before, reportPhotoIds } = get(id);
    const photos = rearrange(before);
    revise(id, { photos });
    photoFiles.remove(
      id,
      without(idsOf(before), [...idsOf(photos), ...reportPhotoIds]),
    );
  };

  const countPreparing = (id, more) =>
    preparing.setState(counts => ({ [id]: (counts[id] ?? 0) + more }));

  const roomLeft = id =>
    MAX_PHOTOS -
    (get(id)?.photos.length ?? MAX_PHOTOS) -
    (preparing.getState()[id] ?? 0);

  const addPhoto = async (id, picture) => {
    countPreparing(id, 1);
    try {
      const prepared = twoAtOnce(photoFiles.add, id, picture);
      const [photo] = await Promise.all([prepared, inOrder(() => prepared)]);
      changePhotos(id, photos => [...photos, photo]);
    } finally {
      countPreparing(id, -1);
      services.files.discard(picture.uri);
    }
  };

  // Editing a finished report starts from its photos, which are uploaded already.
  const newDraft = id => {
    const photos = library.getState()[id]?.photos ?? [];
    return {
      photos: photos.map(photo => ({ ...photo, uploadState: 'uploaded' })),
      reportPhotoIds: idsOf(photos),
    };
  };

  /** `property` is the checked form, or null while it is being typed. */
  const saveAddress = (id, form, property = null) => {
    const record =
      reports.get(id) ?? newRecord(id, services.now().toISOString());
    reports.put({
      ...record,
      draft: { ...(record.draft ?? newDraft(id)), form, property, ...REVISED },
    });
  };

  const close = (id, keptPhotoIds) => {
    const { photos, reportPhotoIds } = get(id);
    reports.change(id, { draft: null });
    photoFiles.remove(
      id,
      without([...idsOf(photos), ...reportPhotoIds], keptPhotoIds),
    );
  };

  return {
    ...preparing,
    get,
    change,
    roomLeft,

    saveAddress,

    /** Resolves with the number of pictures that could not be read. */
    addPhotos: async (id, pictures) => {
      const results = await Promise.allSettled(
        pictures.slice(0, roomLeft(id)).map(picture => addPhoto(id, picture)),
      );
      return results.filter(({ status }) => status === 'rejected').length;
    },

    removePhoto: (id, photoId) =>
      changePhotos(id, photos => photos.filter(photo => photo.id !== photoId)),

    makeCover: (id, cover) =>
      changePhotos(id, photos => [
        cover,
        ...photos.filter(photo => photo.id !== cover.id),
      ]),

    cropPhoto: async (id, original, crop) => {
      countPreparing(id, 1);
      const cropped = await photoFiles
        .add(id, original, crop)
        .finally(() => countPreparing(id, -1));
      changePhotos(id, photos =>
        photos.map(photo => (photo.id === original.id ? cropped : photo)),
      );
    },

    finish: id => close(id, idsOf(get(id).photos)),

    discard: id =>
      reports.get(id).summary
        ? close(id, get(id).reportPhotoIds)
        : library.remove(id),
  };
};
