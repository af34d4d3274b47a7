import { removeExpiredSessions } from './accounts/sessions.js';
import { ANALYSIS_QUEUE, recoverAnalyses } from './analysis/analyses.js';
import { runAnalysis } from './analysis/runAnalysis.js';
import { releaseExpiredPhotos } from './reports/photoRetention.js';
import { TIDY_QUEUE, tidyFiles } from './reports/tidyFiles.js';
import { deliverShare, failAbandonedShares } from './sharing/deliverShare.js';
import { SHARE_QUEUE } from './sharing/shares.js';

const RECOVERY_MS = 3000;
const HOUR_MS = 3_600_000;

export const startBackgroundWork = async context => {
  const { jobs } = context;
  await jobs.work(TIDY_QUEUE, job => tidyFiles(context, job));
  await jobs.work(ANALYSIS_QUEUE, job => runAnalysis(context, job));
  await jobs.work(SHARE_QUEUE, job => deliverShare(context, job));

  jobs.repeat(RECOVERY_MS, async () => {
    await recoverAnalyses(context);
    await failAbandonedShares(context);
  });
  const expire = jobs.repeat(HOUR_MS, async () => {
    await removeExpiredSessions(context);
    await releaseExpiredPhotos(context);
  });
  expire();
};
