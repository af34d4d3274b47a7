import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '@gablewise/core/limits';
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { shrinkTo, wholeOf } from '../utils/photoGeometry';

const PARALLEL_DOWNLOADS = 3;

/** Photo files on the phone. The state maps a photo's id to its uri, or null if missing. */
export const createPhotoFiles = ({
  services: { files, imageEditor },
  user,
  signal,
  reports,
  reportsApi,
}) => {
  const store = createStore(() => ({}));
  const fewAtOnce = pLimit(PARALLEL_DOWNLOADS);
  const locating = new Set();

  // Names are relative, because iOS moves the app's folder on each update.
  const folderOf = reportId => `${user.id}/${reportId}`;
  const nameOf = (reportId, photoId) => `${folderOf(reportId)}/${photoId}.jpg`;
  const exists = async name => (await files.size(name)) > 0;
  const isWanted = reportId => !signal.aborted && reports.get(reportId);

  const publish = (reportId, photoId) => {
    const name = nameOf(reportId, photoId);
    return isWanted(reportId)
      ? store.setState({ [photoId]: files.uriOf(name) })
      : files.remove(name);
  };

  /** Crops, downscales and copies a picture to where it lasts, as a new photo. */
  const add = async (reportId, picture, crop = wholeOf(picture)) => {
    const size = shrinkTo(crop, PHOTO_LONG_EDGE);
    const { uri, width, height } = await imageEditor.render(picture.uri, {
      crop,
      size,
      quality: PHOTO_QUALITY,
    });
    const id = uuid();
    await files.keep(uri, nameOf(reportId, id));
    await publish(reportId, id);
    return { id, width, height, uploadState: 'pending', remoteKey: null };
  };

  const download = async (reportId, photoId) => {
    if (!isWanted(reportId)) return;
    const { url, headers } = reportsApi.locatePhoto(reportId, photoId);
    await files.download(url, headers, nameOf(reportId, photoId));
    await publish(reportId, photoId);
  };

  /** Finds a photo's file, fetching it from the server if this phone has none. */
  const locate = async (reportId, photoId) => {
    if (store.getState()[photoId] || locating.has(photoId)) return;
    locating.add(photoId);
    try {
      const name = nameOf(reportId, photoId);
      if (await exists(name)) store.setState({ [photoId]: files.uriOf(name) });
      else await fewAtOnce(download, reportId, photoId);
    } catch {
      store.setState({ [photoId]: null });
    }
    locating.delete(photoId);
  };

  const formPart = async (reportId, photoId) => {
    const name = nameOf(reportId, photoId);
    // iOS never reports an unreadable upload: the request would simply hang.
    if (!(await exists(name)))
      throw new Error(
        'Its file is no longer on this phone. Remove it and add it again.',
      );
    return files.formPart(name);
  };

  return {
    ...store,
    add,
    locate,
    formPart,
    remove: (reportId, photoIds) =>
      Promise.allSettled(
        photoIds.map(id => files.remove(nameOf(reportId, id))),
      ),
    removeAll: reportId => files.remove(folderOf(reportId)),
  };
};
