import { MAX_PHOTOS, MIN_PHOTOS } from '@gablewise/core/limits';
import { propertySchema } from '@gablewise/core/property';
import { z } from 'zod';
import { photoIdOf } from '../reports/photoKeys.js';
import { findOwnReport, presentReport } from '../reports/reports.js';
import { reportParams, reportRef } from '../routeSchemas.js';
import { requestAnalysis } from './analyses.js';

const WAIT_MS = 20_000;

const body = z.object({
  address: propertySchema,
  photoKeys: z
    .array(z.string())
    .min(MIN_PHOTOS, `A report needs at least ${MIN_PHOTOS} photos.`)
    .max(MAX_PHOTOS, `A report can have at most ${MAX_PHOTOS} photos.`)
    .refine(
      keys => new Set(keys).size === keys.length,
      'The same photo is listed twice.',
    ),
});

export const analysisRoutes = async (app, { context }) => {
  app.post(
    '/reports/:id/analyze',
    { schema: { params: reportParams, body } },
    async (request, reply) => {
      const ref = reportRef(request);
      await requestAnalysis(context, ref, {
        property: request.body.address,
        photoIds: request.body.photoKeys.map(key => photoIdOf(ref, key)),
      });
      const isSettled = ({ status }) => status !== 'analyzing';
      const report = await context.jobs.awaitOutcome({
        reportId: ref.reportId,
        withinMs: WAIT_MS,
        read: () => findOwnReport(context.db, ref),
        isSettled,
      });
      return reply
        .code(isSettled(report) ? 200 : 202)
        .send(presentReport(report));
    },
  );
};
