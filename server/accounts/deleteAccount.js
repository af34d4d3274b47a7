import { TIDY_QUEUE, tidyFilesNow } from '../reports/tidyFiles.js';
import { asUser } from './users.js';

/** Every row goes at once; a job finishes the files if this call cannot. */
export const deleteAccount = async (context, userId) => {
  const { db, jobs } = context;
  await asUser(db, userId, async client => {
    await client.query('DELETE FROM users WHERE id = $1', [userId]);
    await jobs.forgetUser(client, userId);
    await jobs.enqueue(client, TIDY_QUEUE, { userId });
  });
  await tidyFilesNow(context, { userId });
};
