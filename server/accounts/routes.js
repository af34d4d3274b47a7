import { z } from 'zod';
import { deleteAccount } from './deleteAccount.js';
import { verifyGoogleIdToken } from './googleIdentity.js';
import { endSession, startSession } from './sessions.js';
import { saveUser } from './users.js';

export const signInRoutes = async (app, { context }) => {
  app.post(
    '/auth/google',
    {
      schema: { body: z.object({ idToken: z.string() }) },
      config: { rateLimit: { max: 300, timeWindow: '1 minute' } },
    },
    async request => {
      const identity = await verifyGoogleIdToken(context, request.body.idToken);
      const user = await saveUser(context, identity);
      return { token: await startSession(context, user.id), user };
    },
  );
};

export const accountRoutes = async (app, { context }) => {
  app.delete('/auth/session', async (request, reply) => {
    await endSession(context, request.session);
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await deleteAccount(context, request.session.user.id);
    return reply.code(204).send();
  });
};
