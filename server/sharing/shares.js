import { spendAllowance } from '../accounts/allowances.js';
import { asUser } from '../accounts/users.js';
import { Problem } from '../problems.js';
import { findOwnReport } from '../reports/reports.js';
import { createLink } from './links.js';

// Running a job twice is harmless: only one run can claim a queued share.
export const SHARE_QUEUE = {
  name: 'deliver-share',
  concurrency: 4,
  options: {
    retryLimit: 12,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 30,
  },
};

export const findShare = async (db, reportId, shareId) => {
  const { rows } = await db.query(
    `SELECT id AS "shareId", replace(status, 'sending', 'queued') AS status,
       error_message AS "errorMessage", sent_at AS "sentAt"
     FROM shares WHERE id = $1 AND report_id = $2`,
    [shareId, reportId],
  );
  if (rows.length === 0) throw new Problem('not_found');
  return rows[0];
};

/** Queues one e-mail for a share id, however often it is asked. */
export const queueShare = async (
  context,
  user,
  ref,
  { shareId, lenderId, lender, ...view },
) => {
  const { db, jobs, now } = context;
  await asUser(db, user.id, async client => {
    const report = await findOwnReport(client, ref);
    const { rowCount } = await client.query(
      `INSERT INTO shares (id, report_id, lender_id, recipient, status)
       VALUES ($1, $2, $3, $4, 'queued') ON CONFLICT DO NOTHING`,
      [shareId, report.id, lenderId, lender],
    );
    if (rowCount === 0) return;

    await spendAllowance(client, user.id, 'sends', now());
    const link = await createLink(context, client, { user, report, view });
    await client.query('UPDATE shares SET link_id = $2 WHERE id = $1', [
      shareId,
      link.id,
    ]);
    await jobs.enqueue(client, SHARE_QUEUE, { ...ref, shareId });
  });
  jobs.wake(SHARE_QUEUE);
};

/** Also takes an unseen id, so that a request still on its way sends nothing. */
export const cancelShare = ({ db }, ref, shareId) =>
  asUser(db, ref.userId, async client => {
    await findOwnReport(client, ref);
    await client.query(
      `INSERT INTO shares (id, report_id, status) VALUES ($1, $2, 'cancelled')
       ON CONFLICT (id) DO UPDATE SET status = 'cancelled'
       WHERE shares.report_id = $2 AND shares.status = 'queued'`,
      [shareId, ref.reportId],
    );
    return findShare(client, ref.reportId, shareId);
  });
