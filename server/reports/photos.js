import { MAX_PHOTOS } from '@gablewise/core/limits';
import { asUser } from '../accounts/users.js';
import { Problem } from '../problems.js';
import { photoPath, remoteKeyOf } from './photoKeys.js';
import { holdEnd, releaseStagedExcept } from './photoRetention.js';
import { claimReportId, findOwnReport } from './reports.js';
import { tidyFilesNow } from './tidyFiles.js';

/** The stored ones among these photos, in the order asked. */
export const findPhotos = async (db, reportId, photoIds) => {
  const { rows } = await db.query(
    `SELECT id, width, height FROM photos WHERE report_id = $1 AND id = ANY ($2)
     ORDER BY array_position($2, id)`,
    [reportId, photoIds],
  );
  return rows.map(photo => ({
    ...photo,
    remoteKey: remoteKeyOf(reportId, photo.id),
  }));
};

/** Stores a photo once: a repeat of its id changes nothing. */
export const storePhoto = (
  { db, storage, now },
  ref,
  photoId,
  { jpeg, width, height },
) =>
  asUser(db, ref.userId, async client => {
    await claimReportId(client, ref, 'uploading', now());
    const { rows } = await client.query(
      `SELECT photos.id, staged FROM reports
       LEFT JOIN photos ON report_id = reports.id
       WHERE reports.id = $1 AND user_id = $2 AND status <> 'deleted'`,
      [ref.reportId, ref.userId],
    );
    if (rows.length === 0) throw new Problem('not_found');
    if (rows.some(({ id }) => id === photoId)) return;
    if (rows.filter(({ staged }) => staged).length >= MAX_PHOTOS)
      throw new Problem('too_many_photos');

    await storage.write(photoPath(ref, photoId), jpeg).catch(cause => {
      throw new Problem('storage_unavailable', { cause });
    });
    await client.query(
      `INSERT INTO photos (report_id, id, width, height, held_until)
       VALUES ($1, $2, $3, $4, $5)`,
      [ref.reportId, photoId, width, height, holdEnd(now())],
    );
  });

export const readPhoto = async ({ db, storage }, ref, photoId) => {
  const { rowCount } = await db.query(
    `SELECT FROM photos JOIN reports ON reports.id = report_id
     WHERE user_id = $1 AND report_id = $2 AND photos.id = $3`,
    [ref.userId, ref.reportId, photoId],
  );
  if (rowCount === 0) throw new Problem('not_found');
  return storage.read(photoPath(ref, photoId));
};

/** Makes room by dropping uploads that the user has since removed. */
export const keepOnlyUploads = async (context, ref, photoIds) => {
  await asUser(context.db, ref.userId, async client => {
    await findOwnReport(client, ref);
    await releaseStagedExcept(context, client, ref, photoIds);
  });
  await tidyFilesNow(context, ref);
};
