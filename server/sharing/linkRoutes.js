import { LINK_DAYS } from '@gablewise/core/limits';
import pLimit from 'p-limit';
import { sendPage } from '../pages/sendPage.js';
import { photoPath } from '../reports/photoKeys.js';
import { findLiveLink } from './links.js';
import { renderPdf } from './pdf/renderPdf.js';

// One page for expired, deleted and mistyped links, so that none can be told apart.
const LINK_ENDED = {
  title: 'This link is no longer available',
  sections: [
    {
      title: 'It has expired, or its report was deleted',
      points: [
        `A report link works for ${LINK_DAYS} days. Ask the person who sent it for a new one.`,
      ],
    },
  ],
};

export const linkRoutes = async (app, { context }) => {
  const twoAtOnce = pLimit(2);

  app.get(
    '/links/*',
    {
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
      // A browser's PDF viewer can be blocked by the policy for pages.
      helmet: { contentSecurityPolicy: false },
    },
    async (request, reply) => {
      reply.header('x-robots-tag', 'noindex');
      const link = await findLiveLink(context, request.params['*']);
      if (!link) return sendPage(reply.code(404), LINK_ENDED);

      const readPhoto = photoId =>
        context.storage.read(photoPath(link, photoId));
      const pdf = await twoAtOnce(() => renderPdf(link.snapshot, readPhoto));
      return reply
        .type('application/pdf')
        .header(
          'content-disposition',
          'inline; filename="gablewise-report.pdf"',
        )
        .send(pdf);
    },
  );
};
