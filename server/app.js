import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes, signInRoutes } from './accounts/routes.js';
import { authenticate } from './accounts/sessions.js';
import { analysisRoutes } from './analysis/routes.js';
import { startBackgroundWork } from './backgroundWork.js';
import { migrate, openDatabase } from './database.js';
import { startJobs } from './jobs.js';
import { SAFE_SERIALIZERS } from './logging.js';
import { publicRoutes } from './pages/routes.js';
import { Problem, replyWithProblem } from './problems.js';
import { photoRoutes } from './reports/photoRoutes.js';
import { reportRoutes } from './reports/routes.js';
import { linkRoutes } from './sharing/linkRoutes.js';
import { sharingRoutes } from './sharing/routes.js';

const MAX_JSON_BYTES = 64 * 1024;
const CLOSING_GRACE_MS = 3000;
const OPEN_ROUTES = [publicRoutes, signInRoutes, linkRoutes];
const SIGNED_IN_ROUTES = [
  accountRoutes,
  reportRoutes,
  photoRoutes,
  analysisRoutes,
  sharingRoutes,
];

/** Migrates the database and builds the server from the adapters handed in. */
export const buildApp = async ({
  databaseUrl,
  trustedProxies,
  log,
  ...handedIn
}) => {
  const app = Fastify({
    logger: { ...log, serializers: SAFE_SERIALIZERS },
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 300_000,
    trustProxy: trustedProxies,
    frameworkErrors: replyWithProblem,
  });
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl);
  const jobs = await startJobs(db, app.log);
  const context = { ...handedIn, db, jobs, log: app.log };
  app.addHook('preClose', async () => {
    await jobs.stop();
    // A kept-alive connection would hold the stop for over a minute.
    setTimeout(
      () => app.server.closeAllConnections(),
      CLOSING_GRACE_MS,
    ).unref();
  });
  app.addHook('onClose', () => db.end());
  await startBackgroundWork(context);

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(async () => {
    throw new Problem('not_found');
  });
  await app.register(helmet);
  await app.register(rateLimit, { global: false });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  OPEN_ROUTES.forEach(routes => app.register(routes, { context }));
  app.register(async signedIn => {
    signedIn.decorateRequest('session', null);
    signedIn.addHook('onRequest', async request => {
      request.session = await authenticate(
        context,
        request.headers.authorization,
      );
    });
    SIGNED_IN_ROUTES.forEach(routes => signedIn.register(routes, { context }));
  });
  return app;
};
