import { LINK_DAYS } from '@gablewise/core/limits';
import { Problem } from '../problems.js';
import { findRates } from '../records/rates.js';
import { presentReport } from '../reports/reports.js';
import { hashToken, newToken } from '../secrets.js';
import { daysAfter } from '../time.js';

const newAddress = ({ publicUrl, now }) => {
  const token = newToken();
  return {
    url: `${publicUrl()}/links/${token}`,
    tokenHash: hashToken(token),
    expiresAt: daysAfter(now(), LINK_DAYS),
  };
};

/** Freezes the report as the user sees it, behind an unguessable address. */
export const createLink = async (context, client, { user, report, view }) => {
  if (!report.result) throw new Problem('not_ready');
  const { units, currency, analyzedAt, ...edits } = view;
  if (analyzedAt && analyzedAt !== report.result.analyzedAt)
    throw new Problem('report_changed');
  const snapshot = {
    report: { ...presentReport(report), ...edits },
    sender: { name: user.displayName, email: user.email },
    preparedAt: context.now(),
    display: {
      reportCurrency: report.result.currency,
      units,
      currency,
      rates: currency ? await findRates(client) : null,
    },
  };
  const { url, tokenHash, expiresAt } = newAddress(context);
  const { rows } = await client.query(
    `INSERT INTO links (token_hash, report_id, snapshot, photo_ids, expires_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [tokenHash, report.id, snapshot, report.result_input.photoIds, expiresAt],
  );
  return { id: rows[0].id, url, expiresAt };
};

/** Only a token's hash is stored, so each try at mailing makes a new one. */
export const renewLink = async (context, client, linkId) => {
  const { url, tokenHash, expiresAt } = newAddress(context);
  const { rows } = await client.query(
    'UPDATE links SET token_hash = $2, expires_at = $3 WHERE id = $1 RETURNING snapshot',
    [linkId, tokenHash, expiresAt],
  );
  return rows[0] && { url, expiresAt, snapshot: rows[0].snapshot };
};

export const findLiveLink = async ({ db, now }, token) => {
  const { rows } = await db.query(
    `SELECT snapshot, user_id AS "userId", report_id AS "reportId"
     FROM links JOIN reports ON reports.id = report_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashToken(token), now()],
  );
  return rows[0];
};
