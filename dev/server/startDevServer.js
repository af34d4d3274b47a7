import { z } from 'zod';
import { createFileStorage } from '../../server/adapters/fileStorage.js';
import { createSmtpMailer } from '../../server/adapters/smtpMailer.js';
import { buildApp } from '../../server/app.js';
import { MODEL_REPLIES } from '../modelReplies.js';
import { SAMPLE_LOGIN } from '../testLogins.js';
import { signInWith } from './apiCaller.js';
import { createFixedModel } from './fixedModel.js';
import { startMailbox } from './mailbox.js';
import { sampleReply } from './sampleReply.js';
import { addSampleReports, isSampleHome } from './sampleReports.js';
import { createTokenIssuer } from './tokenIssuer.js';

/** The real server on loopback, with stand-ins for Google, the model and mail. */
export const startDevServer = async ({
  port = 0,
  storageDir,
  realModel,
  now = () => new Date(),
  ...handedIn
}) => {
  const issuer = await createTokenIssuer(now);
  const mailbox = await startMailbox();
  const fixedModel = createFixedModel();
  const model = realModel ?? fixedModel;
  let seeding = null;

  const app = await buildApp({
    publicUrl: () => `http://localhost:${app.server.address().port}`,
    analysisSeconds: 300,
    storage: createFileStorage(storageDir),
    google: issuer.google,
    model: {
      name: model.name,
      analyze: (subject, signal) =>
        seeding && isSampleHome(subject.property)
          ? sampleReply(subject)
          : model.analyze(subject, signal),
    },
    mailer: createSmtpMailer({
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'reports@gablewise.example',
    }),
    now,
    log: { level: 'warn' },
    ...handedIn,
  });
  app.addHook('onClose', mailbox.close);

  app.post(
    '/dev/id-token',
    { schema: { body: z.object({ email: z.email() }) } },
    async ({ body: { email } }) => {
      const idToken = await issuer.issue(email);
      if (email === SAMPLE_LOGIN.email) {
        seeding ??= signInWith(url, idToken)
          .then(addSampleReports)
          .finally(() => (seeding = null));
        await seeding;
      }
      return { idToken };
    },
  );

  app.get('/dev/mail', async () =>
    mailbox.messages.map(({ to, subject, text, html }) => ({
      to: to.value[0].address,
      subject,
      text,
      html,
    })),
  );

  const modelState = async () => ({
    reply: fixedModel.reply,
    realModel: realModel?.name ?? null,
  });
  app.get('/dev/model', modelState);
  app.put(
    '/dev/model',
    {
      schema: { body: z.object({ reply: z.enum(Object.keys(MODEL_REPLIES)) }) },
    },
    ({ body }) => {
      fixedModel.reply = body.reply;
      return modelState();
    },
  );

  const url = await app.listen({ host: '127.0.0.1', port });
  return { url, issuer, mailbox, fixedModel, close: () => app.close() };
};
