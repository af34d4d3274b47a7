import { reportEditsSchema } from '@gablewise/core/reportEdits';
import { z } from 'zod';
import { reportParams as params, reportRef } from '../routeSchemas.js';
import {
  deleteReport,
  editReport,
  findOwnReport,
  listChanges,
  presentReport,
} from './reports.js';

const querystring = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .default('0'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const reportRoutes = async (app, { context }) => {
  app.get('/reports', { schema: { querystring } }, request =>
    listChanges(context.db, request.session.user.id, request.query),
  );

  app.get('/reports/:id', { schema: { params } }, async request =>
    presentReport(await findOwnReport(context.db, reportRef(request))),
  );

  app.patch(
    '/reports/:id',
    { schema: { params, body: reportEditsSchema } },
    async request =>
      presentReport(
        await editReport(context, reportRef(request), request.body),
      ),
  );

  app.delete('/reports/:id', { schema: { params } }, async (request, reply) => {
    await deleteReport(context, reportRef(request));
    return reply.code(204).send();
  });
};
