import { fileURLToPath } from 'node:url';
import { createModelClient } from '../../server/adapters/modelClient.js';
import { migrate, openDatabase } from '../../server/database.js';
import { readModelSettings, readTuning } from '../../server/settings.js';
import { loadTown } from '../town/loadTown.js';
import { devDatabaseUrl, ensureDatabase } from './localDatabase.js';
import { startDevServer } from './startDevServer.js';

/** Prepares the dev database, then starts the dev server from the environment. */
export const runDevServer = async handedIn => {
  const { PORT, MODEL_TIMEOUT_S } = readTuning();
  const realModel = process.env.MODEL_URL
    ? createModelClient(readModelSettings())
    : null;
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl);
  await loadTown(db, new Date()).finally(() => db.end());

  return startDevServer({
    databaseUrl,
    realModel,
    port: PORT,
    analysisSeconds: MODEL_TIMEOUT_S,
    storageDir:
      process.env.STORAGE_DIR ||
      fileURLToPath(new URL('../.data', import.meta.url)),
    ...handedIn,
  });
};

/** Runs a dev entry: a plain message if it fails, a clean stop on Ctrl-C. */
export const runUntilStopped = async start => {
  try {
    const servers = await start();
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, async () => {
        await Promise.allSettled(servers.map(server => server.close()));
        process.exit();
      });
    }
  } catch ({ code, port, message }) {
    console.error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what holds it, or set PORT.`
        : message,
    );
    process.exit(1);
  }
};
