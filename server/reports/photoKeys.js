import { Problem } from '../problems.js';
import { uuid } from '../routeSchemas.js';

export const remoteKeyOf = (reportId, photoId) => `${reportId}/${photoId}`;

/** The photo that a remote key names, if the key is of this report. */
export const photoIdOf = ({ reportId }, remoteKey) => {
  const photoId = uuid.safeParse(remoteKey.split('/')[1]).data;
  if (!photoId || remoteKey !== remoteKeyOf(reportId, photoId))
    throw new Problem('photo_missing');
  return photoId;
};

export const reportFolder = ({ userId, reportId }) => `${userId}/${reportId}`;

export const photoPath = (ref, photoId) =>
  `${reportFolder(ref)}/${photoId}.jpg`;
