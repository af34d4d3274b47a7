import { asUser } from '../accounts/users.js';
import { photoPath, reportFolder } from './photoKeys.js';

export const TIDY_QUEUE = {
  name: 'tidy-files',
  concurrency: 2,
  // Doubling from two seconds, twenty retries reach past thirty days.
  options: {
    retryLimit: 20,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 30,
    retentionDays: 60,
  },
};

/**
 * Removes a report's files that no row names, or all of a deleted user's.
 * Uploads write under the same lock, so none is caught half done.
 */
export const tidyFiles = ({ db, storage }, ref) =>
  asUser(
    db,
    ref.userId,
    async client => {
      const { rows } = await client.query(
        'SELECT id FROM photos WHERE report_id = $1',
        [ref.reportId],
      );
      if (rows.length === 0) return storage.remove(reportFolder(ref));
      const kept = new Set(rows.map(({ id }) => photoPath(ref, id)));
      const files = await storage.list(reportFolder(ref));
      return Promise.all(
        files.filter(file => !kept.has(file)).map(file => storage.remove(file)),
      );
    },
    () => storage.remove(ref.userId),
  );

/** Does not wait for the job, which stays as the guarantee and logs any fault. */
export const tidyFilesNow = async (context, ref) => {
  await tidyFiles(context, ref).catch(() => {});
  context.jobs.wake(TIDY_QUEUE);
};
