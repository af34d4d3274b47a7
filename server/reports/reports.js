import { streetLine } from '@gablewise/core/property';
import { asUser } from '../accounts/users.js';
import { Problem } from '../problems.js';
import { TIDY_QUEUE, tidyFilesNow } from './tidyFiles.js';

const NO_RESULT = {
  modelVersion: null,
  analyzedAt: null,
  currency: null,
  photos: [],
  keyMetrics: null,
  investment: null,
  valuePoints: null,
  hazards: null,
  schools: null,
  comparables: null,
  marketInsight: null,
  renovationItems: null,
  sources: {},
};

const REPORT_COLUMNS = `*, coalesce(
  jsonb_array_length(result_input->'photoIds'),
  (SELECT count(*)::integer FROM photos WHERE report_id = reports.id)
) AS photo_count`;

export const presentReport = row => {
  const property = (row.result_input ?? row.input)?.property ?? null;
  return {
    id: row.id,
    title: property ? streetLine(property) : 'New report',
    status: row.status,
    errorMessage: row.error_message,
    photoCount: row.photo_count,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    property,
    assumptions: {},
    budgetItems: [],
    ...NO_RESULT,
    ...row.result,
    ...row.edits,
  };
};

/** Another user's report and a deleted one are both simply not found. */
export const findOwnReport = async (db, { userId, reportId }) => {
  const { rows } = await db.query(
    `SELECT ${REPORT_COLUMNS} FROM reports
     WHERE id = $1 AND user_id = $2 AND status <> 'deleted'`,
    [reportId, userId],
  );
  if (rows.length === 0) throw new Problem('not_found');
  return rows[0];
};

/** Takes the id if nobody has it, and says whether it did. */
export const claimReportId = async (
  client,
  { userId, reportId },
  status,
  now,
) => {
  const { rowCount } = await client.query(
    `INSERT INTO reports (id, user_id, status, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $4) ON CONFLICT DO NOTHING`,
    [reportId, userId, status, now],
  );
  return rowCount === 1;
};

/** Call under the user's lock, so that revisions commit in their order. */
export const changeReport = (client, reportId, now, columns) =>
  client.query(
    `UPDATE reports SET revision = DEFAULT, updated_at = $2,
       ${Object.keys(columns).map((name, index) => `${name} = $${index + 3}`)}
     WHERE id = $1`,
    [reportId, now, ...Object.values(columns)],
  );

export const listChanges = async (db, userId, { cursor, limit }) => {
  const { rows } = await db.query(
    `SELECT ${REPORT_COLUMNS} FROM reports WHERE user_id = $1 AND revision > $2
     ORDER BY revision LIMIT $3`,
    [userId, cursor, limit + 1],
  );
  const page = rows.slice(0, limit);
  const isDeleted = row => row.status === 'deleted';
  return {
    reports: page.filter(row => !isDeleted(row)).map(presentReport),
    deletedIds: page.filter(isDeleted).map(row => row.id),
    cursor: page.at(-1)?.revision ?? cursor,
    hasMore: rows.length > limit,
  };
};

export const editReport = ({ db, now }, ref, edits) =>
  asUser(db, ref.userId, async client => {
    const report = await findOwnReport(client, ref);
    await changeReport(client, report.id, now(), {
      edits: { ...report.edits, ...edits },
    });
    return findOwnReport(client, ref);
  });

export const deleteReport = async (context, ref) => {
  const { db, jobs, now } = context;
  await asUser(db, ref.userId, async client => {
    await client.query('DELETE FROM reports WHERE id = $1 AND user_id = $2', [
      ref.reportId,
      ref.userId,
    ]);
    if (!(await claimReportId(client, ref, 'deleted', now())))
      throw new Problem('not_found');
    await jobs.enqueue(client, TIDY_QUEUE, ref);
  });
  await tidyFilesNow(context, ref);
};
