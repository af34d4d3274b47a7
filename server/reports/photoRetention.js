import { asUser, doNothing } from '../accounts/users.js';
import { daysAfter } from '../time.js';
import { TIDY_QUEUE } from './tidyFiles.js';

const HOLD_DAYS = 7;

export const holdEnd = now => daysAfter(now, HOLD_DAYS);

/** Deletes photos that no hold, result or live link needs; true if any. */
const prune = async ({ jobs, now }, client, { userId, reportId }) => {
  const { rowCount } = await client.query(
    `DELETE FROM photos USING reports
     WHERE reports.id = $1 AND report_id = $1 AND held_until IS NULL
       AND NOT coalesce(result_input->'photoIds' ? photos.id::text, false)
       AND NOT EXISTS (
         SELECT FROM links WHERE links.report_id = $1
           AND photos.id = ANY (photo_ids) AND expires_at > $2)`,
    [reportId, now()],
  );
  if (rowCount > 0)
    await jobs.enqueue(client, TIDY_QUEUE, { userId, reportId });
  return rowCount > 0;
};

/** An analysis names the whole set: every other photo is let go. */
export const holdOnly = async (context, client, ref, photoIds) => {
  await client.query(
    `UPDATE photos SET staged = false,
       held_until = CASE WHEN id = ANY ($2) THEN $3::timestamptz END
     WHERE report_id = $1`,
    [ref.reportId, photoIds, holdEnd(context.now())],
  );
  return prune(context, client, ref);
};

const release = async (context, client, ref, condition, ...values) => {
  await client.query(
    `UPDATE photos SET held_until = NULL WHERE report_id = $1 AND ${condition}`,
    [ref.reportId, ...values],
  );
  return prune(context, client, ref);
};

export const releaseAnalyzedPhotos = (context, client, ref) =>
  release(context, client, ref, 'NOT staged');

export const releaseStagedExcept = (context, client, ref, photoIds) =>
  release(context, client, ref, 'staged AND id <> ALL ($2)', photoIds);

/** Drops expired links and holds, and the photos that only they kept. */
export const releaseExpiredPhotos = async context => {
  const now = context.now();
  const { rows } = await context.db.query(
    `SELECT user_id AS "userId", id AS "reportId" FROM reports WHERE id IN (
       SELECT report_id FROM links WHERE expires_at <= $1
       UNION SELECT report_id FROM photos WHERE held_until <= $1)`,
    [now],
  );
  for (const ref of rows) {
    const expire = async client => {
      await client.query(
        'DELETE FROM links WHERE report_id = $1 AND expires_at <= $2',
        [ref.reportId, now],
      );
      await release(context, client, ref, 'held_until <= $2', now);
    };
    await asUser(context.db, ref.userId, expire, doNothing);
  }
};
