import { PRIVACY_SECTIONS } from '@gablewise/core/privacy';
import { findRates } from '../records/rates.js';
import { sendPage } from './sendPage.js';

const NO_RATES = { asOf: null, source: null, rates: {} };

export const publicRoutes = async (app, { context: { db } }) => {
  // Phones probe this to learn whether they are online.
  app.head('/health', { logLevel: 'warn' }, (request, reply) =>
    reply.code(204).send(),
  );

  app.get('/health', { logLevel: 'warn' }, async () => {
    await db.query('SELECT 1');
    return { status: 'ok' };
  });

  app.get('/rates', async () => (await findRates(db)) ?? NO_RATES);

  app.get('/privacy', (request, reply) =>
    sendPage(reply, { title: 'Privacy', sections: PRIVACY_SECTIONS }),
  );
};
