import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { saveUser } from '../../server/accounts/users.js';
import { startSession } from '../../server/accounts/sessions.js';

export const PRODUCTION_ENTRY = fileURLToPath(
  new URL('../../server/index.js', import.meta.url),
);

/** Runs a server script until it prints its address: {url, pid, kill}. */
const spawnServer = async (script, env) => {
  const child = spawn(process.execPath, [script], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /listening at (http:[^"\s]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error('The server did not start.')));
  });
  const kill = (signal = 'SIGKILL') => {
    child.kill(signal);
    return exited;
  };
  return { url, pid: child.pid, kill };
};

/** The production entry as its own process, with the real adapters. */
export const spawnProductionServer = ({ databaseUrl, storageDir }, settings) =>
  spawnServer(PRODUCTION_ENTRY, {
    DATABASE_URL: databaseUrl,
    STORAGE_DIR: storageDir,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://gablewise.example',
    GOOGLE_CLIENT_IDS: 'unused',
    MODEL_NAME: 'test-model',
    MAIL_FROM: 'reports@gablewise.example',
    ...settings,
  });

/** A session made in the database, since the production server asks Google. */
export const createSession = async (db, email) => {
  const context = { db, now: () => new Date() };
  const user = await saveUser(context, {
    subject: email,
    email,
    displayName: 'Test User',
  });
  return { user, token: await startSession(context, user.id) };
};
