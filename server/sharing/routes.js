import { UNITS } from '@gablewise/core/display';
import { recipientSchema } from '@gablewise/core/lender';
import { reportEditsSchema } from '@gablewise/core/reportEdits';
import { z } from 'zod';
import { spendAllowance } from '../accounts/allowances.js';
import { asUser } from '../accounts/users.js';
import { findOwnReport } from '../reports/reports.js';
import { reportParams as params, reportRef, uuid } from '../routeSchemas.js';
import { createLink } from './links.js';
import { cancelShare, findShare, queueShare } from './shares.js';

// Long enough that one tap usually comes back as sent.
const WAIT_MS = 1500;

const viewSchema = reportEditsSchema.extend({
  analyzedAt: z.iso.datetime().optional(),
  units: z.enum(Object.keys(UNITS)).optional(),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/)
    .nullish(),
});

const shareSchema = viewSchema.extend({
  shareId: uuid,
  lenderId: uuid,
  lender: recipientSchema,
});

export const sharingRoutes = async (app, { context }) => {
  const { db, jobs, now } = context;

  app.post(
    '/reports/:id/share',
    { schema: { params, body: shareSchema } },
    async request => {
      const ref = reportRef(request);
      await queueShare(context, request.session.user, ref, request.body);
      return jobs.awaitOutcome({
        reportId: ref.reportId,
        withinMs: WAIT_MS,
        read: () => findShare(db, ref.reportId, request.body.shareId),
        isSettled: ({ status }) => status !== 'queued',
      });
    },
  );

  app.delete(
    '/reports/:id/share/:shareId',
    { schema: { params: params.extend({ shareId: uuid }) } },
    request => cancelShare(context, reportRef(request), request.params.shareId),
  );

  app.post(
    '/reports/:id/link',
    { schema: { params, body: z.preprocess(view => view ?? {}, viewSchema) } },
    request => {
      const { user } = request.session;
      return asUser(db, user.id, async client => {
        const report = await findOwnReport(client, reportRef(request));
        await spendAllowance(client, user.id, 'links', now());
        const { url, expiresAt } = await createLink(context, client, {
          user,
          report,
          view: request.body,
        });
        return { url, expiresAt };
      });
    },
  );
};
