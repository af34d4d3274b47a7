import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { administer } from '../../../dev/server/localDatabase.js';
import { sampleReply } from '../../../dev/server/sampleReply.js';
import { createGate, eventually } from '../../support/eventually.js';
import {
  ADDRESS,
  jpegs,
  LENDER,
  newShare,
  smtpRefusal,
} from '../../support/samples.js';
import { startTestServer } from '../../support/server.js';
import { PRODUCTION_ENTRY } from '../../support/serverProcess.js';

const server = await startTestServer();
after(server.close);
const photos = await jpegs(5);

test('the server will not start without its settings, and names each one', () => {
  const { status, stderr } = spawnSync(process.execPath, [PRODUCTION_ENTRY], {
    env: { MODEL_URL: 'localhost:8000', GOOGLE_CLIENT_IDS: ' , ' },
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/(?<=^ {2})[A-Z_]+/gm).sort(), [
    'DATABASE_URL',
    'GOOGLE_CLIENT_IDS',
    'MAIL_FROM',
    'MODEL_NAME',
    'MODEL_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'STORAGE_DIR',
  ]);
});

test('a storage folder that refuses writes is a 503, and the retry works', async () => {
  const { user, upload } = await server.signIn();
  const [id, photoId] = [randomUUID(), randomUUID()];
  // A file in the folder's place refuses writes even to root.
  const obstacle = path.join(server.storageDir, user.id);
  await writeFile(obstacle, '');
  const { status, body } = await upload(id, photos[0], photoId);
  assert.deepEqual([status, body.error.code], [503, 'storage_unavailable']);

  await rm(obstacle);
  assert.equal((await upload(id, photos[0], photoId)).status, 200);
  assert.equal((await server.filesOf(id)).length, 1);
});

test('a report survives the database going away during its analysis', async t => {
  const { call, uploadAll, analyze } = await server.signIn();
  const gate = createGate();
  const analyses = t.mock.method(server.fixedModel, 'analyze', subject =>
    gate.opened.then(() => sampleReply(subject)),
  );
  const id = randomUUID();
  const interrupted = analyze(id, ADDRESS, await uploadAll(id, photos));
  await eventually(() => assert.equal(analyses.mock.callCount(), 1));

  const name = new URL(server.databaseUrl).pathname.slice(1);
  const run = sql => administer(server.databaseUrl, sql);
  await run(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await run(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
  );
  gate.open();
  assert.equal((await interrupted).status, 500);
  assert.equal((await call('GET', '/health')).status, 500);

  await run(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await eventually(
    async () =>
      assert.equal((await call('GET', `/reports/${id}`)).body.status, 'ready'),
    60_000,
  );
});

test('logs hold no token, link, e-mail address or street address', async () => {
  const { token, user, call, generate } = await server.signIn();
  const { id } = await generate(ADDRESS, photos);
  const { url } = (await call('POST', `/reports/${id}/link`, {})).body;
  await Promise.all([
    fetch(url),
    fetch(url, { method: 'POST' }),
    fetch(`${url}%`),
  ]);
  server.mailbox.inspect = () =>
    Promise.reject(smtpRefusal(550, `No user ${LENDER.email}`));
  await call('POST', `/reports/${id}/share`, newShare());
  server.fixedModel.reply = 'invalid-json';
  await generate(ADDRESS, photos);

  await eventually(() =>
    assert.match(server.logLines.join(''), /e-mail not sent/),
  );
  const log = server.logLines.join('');
  assert.match(log, /"route":"\/links\/\*"[^]*analysis failed/);
  for (const secret of [
    token,
    url.split('/').at(-1),
    user.email,
    LENDER.email,
    ADDRESS.street,
  ]) {
    assert.equal(log.includes(secret), false, secret);
  }
});
