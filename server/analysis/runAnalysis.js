import sharp from 'sharp';
import { inImageQueue } from '../imageWork.js';
import { photoPath } from '../reports/photoKeys.js';
import { findPhotos } from '../reports/photos.js';
import { isoDay } from '../time.js';
import { completeAnalysis, failAnalysis } from './analyses.js';
import { assembleResult } from './assembleResult.js';
import { AnalysisFailure, FAILURE_MESSAGES } from './failures.js';
import { validateReply } from './reply.js';

const MODEL_PHOTO_EDGE = 768;

export const shrinkForModel = async jpeg => {
  const { data, info } = await sharp(jpeg)
    .resize(MODEL_PHOTO_EDGE, MODEL_PHOTO_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
};

const analyze = async ({ db, storage, model, now }, job, input, signal) => {
  // The asking price would anchor the estimate, so nothing below receives it.
  const { askingPrice, ...property } = input.property;
  const uploads = await findPhotos(db, job.reportId, input.photoIds);
  const photos = await inImageQueue.map(uploads, async ({ id }) =>
    shrinkForModel(await storage.read(photoPath(job, id))),
  );
  const reply = validateReply(
    await model.analyze({ property, photos, today: isoDay(now()) }, signal),
  );
  return assembleResult(db, {
    property,
    uploads,
    reply,
    modelName: model.name,
    now: now(),
  });
};

export const runAnalysis = async (context, job) => {
  const { db, jobs, log } = context;
  const { rows } = await db.query(
    `UPDATE reports SET heartbeat_at = now()
     WHERE analysis_id = $1 AND heartbeat_at IS NULL RETURNING input`,
    [job.analysisId],
  );
  if (rows.length === 0) return;

  const abandon = new AbortController();
  jobs.stopping.addEventListener('abort', () => abandon.abort(), {
    signal: abandon.signal,
  });
  const beat = async () => {
    const { rowCount } = await db.query(
      'UPDATE reports SET heartbeat_at = now() WHERE analysis_id = $1',
      [job.analysisId],
    );
    // Replaced, deleted or failed at its deadline: stop occupying the model.
    if (rowCount === 0) abandon.abort();
  };

  try {
    const result = await jobs.withHeartbeat(beat, () =>
      analyze(context, job, rows[0].input, abandon.signal),
    );
    await completeAnalysis(context, job, result);
  } catch (error) {
    if (abandon.signal.aborted) return;
    const expected = error instanceof AnalysisFailure;
    const facts = expected
      ? { code: error.code, detail: error.detail }
      : { err: error };
    log.warn({ reportId: job.reportId, ...facts }, 'analysis failed');
    await failAnalysis(
      context,
      job,
      expected ? error.message : FAILURE_MESSAGES.unexpected,
    );
  } finally {
    abandon.abort();
  }
};
