import { createFileStorage } from './adapters/fileStorage.js';
import { createGoogleKeys } from './adapters/googleKeys.js';
import { createModelClient } from './adapters/modelClient.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { buildApp } from './app.js';
import { readSettings } from './settings.js';

try {
  const settings = readSettings();
  const app = await buildApp({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: () => settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    analysisSeconds: settings.MODEL_TIMEOUT_S,
    storage: createFileStorage(settings.STORAGE_DIR),
    google: { keys: createGoogleKeys(), clientIds: settings.GOOGLE_CLIENT_IDS },
    model: createModelClient(settings),
    mailer: createSmtpMailer(settings),
    now: () => new Date(),
    log: { level: 'info' },
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => app.close());
} catch (error) {
  console.error(`Gablewise cannot start. ${error.message || error.code}`);
  process.exit(1);
}
