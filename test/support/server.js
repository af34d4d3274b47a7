import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signInWith } from '../../dev/server/apiCaller.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { createTestDatabase } from './database.js';

export const TEST_NOW = new Date('2027-01-08T15:00:00Z');

/** A database and a storage folder of its own, for one or more servers. */
export const createTestSite = async () => {
  const { databaseUrl, db, drop } = await createTestDatabase();
  const storageDir = await mkdtemp(path.join(tmpdir(), 'gablewise-'));
  return {
    databaseUrl,
    db,
    storageDir,
    /** The stored photos whose path holds this user's or report's id. */
    filesOf: async id =>
      (await readdir(storageDir, { recursive: true })).filter(
        name => name.includes(id) && name.endsWith('.jpg'),
      ),
    remove: () => Promise.all([drop(), rm(storageDir, { recursive: true })]),
  };
};

/** The real server on real PostgreSQL. Set `clock.now` to move its time. */
export const startTestServer = async handedIn => {
  const site = await createTestSite();
  const clock = { now: TEST_NOW };
  const logLines = [];
  const server = await startDevServer({
    databaseUrl: site.databaseUrl,
    storageDir: site.storageDir,
    now: () => clock.now,
    log: { level: 'info', stream: { write: line => logLines.push(line) } },
    ...handedIn,
  });
  return {
    ...site,
    ...server,
    clock,
    logLines,
    signIn: async (email = `${randomUUID()}@example.com`, claims) =>
      signInWith(server.url, await server.issuer.issue(email, claims)),
    close: () => server.close().then(site.remove),
  };
};
