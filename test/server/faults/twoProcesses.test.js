import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createApiCaller } from '../../../dev/server/apiCaller.js';
import { startMailbox } from '../../../dev/server/mailbox.js';
import { createGate, eventually } from '../../support/eventually.js';
import { completion, startModelServer } from '../../support/modelServer.js';
import {
  ADDRESS,
  jpegs,
  newShare,
  smtpRefusal,
} from '../../support/samples.js';
import { createTestSite } from '../../support/server.js';
import {
  createSession,
  spawnProductionServer,
} from '../../support/serverProcess.js';

const MINUTE_MS = 60_000;
const photos = await jpegs(12, 2048, 1536);
const lostReply = () => {};

// The second process starts once the first has taken the work that it dies with.
const setUp = async t => {
  const [site, model, mailbox] = await Promise.all([
    createTestSite(),
    startModelServer(),
    startMailbox(),
  ]);
  const { token } = await createSession(site.db, 'kim@example.com');
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(server => server.kill()));
    await Promise.all([site.remove(), model.close(), mailbox.close()]);
  });
  const start = async () => {
    const server = await spawnProductionServer(site, {
      MODEL_URL: model.url,
      SMTP_URL: mailbox.url,
    });
    servers.push(server);
    return { ...server, ...createApiCaller(server.url, token) };
  };
  return { site, model, mailbox, start };
};

const awaitStatus = (status, request) =>
  eventually(async () => {
    const { body } = await request();
    assert.equal(body.status, status);
    return body;
  }, MINUTE_MS);

describe('two processes, one of them killed', { concurrency: 2 }, () => {
  test('during analysis: the other finishes the report', async t => {
    const { model, start } = await setUp(t);
    model.answer = count => (count === 1 ? createGate().opened : completion());
    const doomed = await start();
    const id = randomUUID();
    doomed
      .analyze(id, ADDRESS, await doomed.uploadAll(id, photos))
      .catch(lostReply);
    await eventually(() => assert.equal(model.requests.length, 1));
    const survivor = await start();
    await doomed.kill();

    await awaitStatus('ready', () => survivor.call('GET', `/reports/${id}`));
    assert.equal(model.requests.length, 2);
  });

  test('after SMTP has the message: failed, and never doubled', async t => {
    const { site, mailbox, start } = await setUp(t);
    mailbox.inspect = t.mock.fn(() => createGate().opened);
    const doomed = await start();
    const route = `/reports/${(await doomed.generate(ADDRESS, photos)).id}/share`;
    const share = newShare();
    await doomed.call('POST', route, share);
    await eventually(() => assert.equal(mailbox.inspect.mock.callCount(), 1));
    const survivor = await start();
    await doomed.kill();
    // Brings the dead worker's job back now instead of at its expiry.
    await site.db.query("UPDATE pgboss.job SET state = 'retry'");

    const { errorMessage } = await awaitStatus('failed', () =>
      survivor.call('POST', route, share),
    );
    assert.match(errorMessage, /may have arrived/);
    assert.equal((await site.db.query('SELECT FROM pgboss.job')).rowCount, 0);
    assert.equal(mailbox.inspect.mock.callCount(), 1);
  });

  test('while a send waits for its retry: the other sends it once', async t => {
    const { site, mailbox, start } = await setUp(t);
    mailbox.inspect = () => Promise.reject(smtpRefusal(451, 'Greylisted'));
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const route = `/reports/${(await doomed.generate(ADDRESS, photos)).id}/share`;
    const share = newShare();
    doomed.call('POST', route, share).catch(lostReply);
    await eventually(async () => {
      assert.equal(
        (
          await site.db.query(
            "SELECT FROM shares WHERE status = 'queued' AND attempts > 0",
          )
        ).rowCount,
        1,
      );
    });
    await doomed.kill();
    mailbox.inspect = null;

    await awaitStatus('sent', () => survivor.call('POST', route, share));
    assert.equal(mailbox.messages.length, 1);
  });

  test('during upload: repeating it stores one copy of each photo', async t => {
    const { site, start } = await setUp(t);
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const id = randomUUID();
    const photoIds = photos.map(() => randomUUID());
    const uploadTo = server =>
      photos.map((photo, index) => server.upload(id, photo, photoIds[index]));
    await Promise.any(uploadTo(doomed));
    await doomed.kill();

    const keys = (await Promise.all(uploadTo(survivor))).map(
      ({ body }) => body.remoteKey,
    );
    assert.equal(
      (await survivor.analyze(id, ADDRESS, keys)).body.status,
      'ready',
    );
    assert.equal((await site.filesOf(id)).length, photos.length);
    assert.deepEqual(await survivor.kill('SIGTERM'), [0, null]);
  });
});
