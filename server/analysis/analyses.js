import { isDeepStrictEqual } from 'node:util';
import { spendAllowance } from '../accounts/allowances.js';
import { asUser, doNothing } from '../accounts/users.js';
import { Problem } from '../problems.js';
import { holdOnly, releaseAnalyzedPhotos } from '../reports/photoRetention.js';
import { findPhotos } from '../reports/photos.js';
import { changeReport, findOwnReport } from '../reports/reports.js';
import { tidyFilesNow } from '../reports/tidyFiles.js';
import { SILENCE } from '../jobs.js';
import { FAILURE_MESSAGES } from './failures.js';

// A job only has to be claimed: from then on the heartbeat guards the analysis.
export const ANALYSIS_QUEUE = {
  name: 'analyze-report',
  concurrency: 8,
  options: { retryLimit: 3, retryDelay: 2, expireInSeconds: 30 },
};

const launch = async (jobs, client, ref, seconds = null) => {
  const { rows } = await client.query(
    `UPDATE reports SET analysis_id = gen_random_uuid(), heartbeat_at = NULL,
       analysis_deadline =
         coalesce(now() + make_interval(secs => $2), analysis_deadline)
     WHERE id = $1 RETURNING analysis_id`,
    [ref.reportId, seconds],
  );
  await jobs.enqueue(client, ANALYSIS_QUEUE, {
    ...ref,
    analysisId: rows[0].analysis_id,
  });
};

/** Starts an analysis, unless the same input is running or has its result. */
export const requestAnalysis = async (context, ref, input) => {
  const { db, jobs, now, analysisSeconds } = context;
  const freedPhotos = await asUser(db, ref.userId, async client => {
    const report = await findOwnReport(client, ref);
    const isLatest = isDeepStrictEqual(input, report.input);
    if (isLatest && report.error_message === null) return false;

    const photos = await findPhotos(client, ref.reportId, input.photoIds);
    if (photos.length < input.photoIds.length)
      throw new Problem('photo_missing');

    const hasResult = isDeepStrictEqual(input, report.result_input);
    await changeReport(client, ref.reportId, now(), {
      input,
      status: hasResult ? 'ready' : 'analyzing',
      error_message: null,
      analysis_id: null,
    });
    if (!hasResult) {
      await spendAllowance(client, ref.userId, 'analyses', now());
      await launch(jobs, client, ref, analysisSeconds);
    }
    return holdOnly(context, client, ref, input.photoIds);
  });
  jobs.wake(ANALYSIS_QUEUE);
  if (freedPhotos) await tidyFilesNow(context, ref);
};

// An analysis that was replaced or deleted meanwhile changes nothing.
const whileCurrent = (db, { userId, analysisId }, work) =>
  asUser(
    db,
    userId,
    async client => {
      const { rows } = await client.query(
        'SELECT input, result IS NOT NULL AS has_result FROM reports WHERE analysis_id = $1',
        [analysisId],
      );
      return rows[0] && work(client, rows[0]);
    },
    doNothing,
  );

export const completeAnalysis = async (context, job, result) => {
  const freedPhotos = await whileCurrent(
    context.db,
    job,
    async (client, { input }) => {
      await changeReport(client, job.reportId, context.now(), {
        status: 'ready',
        result,
        result_input: input,
        analysis_id: null,
      });
      return releaseAnalyzedPhotos(context, client, job);
    },
  );
  if (freedPhotos) await tidyFilesNow(context, job);
};

/** A report that was ready before stays ready, as it was. */
export const failAnalysis = ({ db, now }, job, message) =>
  whileCurrent(db, job, (client, report) =>
    changeReport(client, job.reportId, now(), {
      status: report.has_result ? 'ready' : 'failed',
      error_message: message,
      analysis_id: null,
    }),
  );

/** Restarts analyses whose worker died, and fails those past their deadline. */
export const recoverAnalyses = async context => {
  const { db, jobs } = context;
  const { rows } = await db.query(
    `SELECT user_id AS "userId", id AS "reportId", analysis_id AS "analysisId",
       analysis_deadline < now() AS overdue
     FROM reports WHERE analysis_id IS NOT NULL
       AND (analysis_deadline < now() OR heartbeat_at < now() - $1::interval)`,
    [SILENCE],
  );
  for (const { overdue, ...job } of rows) {
    await (overdue
      ? failAnalysis(context, job, FAILURE_MESSAGES.too_slow)
      : whileCurrent(db, job, client => launch(jobs, client, job)));
  }
};
