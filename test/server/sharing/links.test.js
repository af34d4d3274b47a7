import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { extractText } from 'unpdf';
import { startDevServer } from '../../../dev/server/startDevServer.js';
import { daysAfter } from '../../../server/time.js';
import { eventually } from '../../support/eventually.js';
import { ADDRESS, jpegs, keysOf } from '../../support/samples.js';
import { startTestServer, TEST_NOW } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { call, generate, analyze, uploadAll } = await server.signIn();
const photos = await jpegs(6);
afterEach(() => (server.clock.now = TEST_NOW));

const linkTo = async ({ id }, view = {}) =>
  (await call('POST', `/reports/${id}/link`, view)).body;
const pdfText = async ({ url }) => {
  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  return (await extractText(bytes, { mergePages: true })).text;
};

test('a link shows what was sent, whatever the user edits later', async () => {
  const report = await generate(ADDRESS, photos);
  const link = await linkTo(report, { assumptions: { downPaymentPct: 25 } });
  const asSent = await pdfText(link);
  assert.match(asSent, /72 Quarry Road[^]*5\.31%/);

  await call('PATCH', `/reports/${report.id}`, {
    title: 'Renamed',
    assumptions: { downPaymentPct: 50 },
  });
  await analyze(
    report.id,
    { ...ADDRESS, street: '9 New Street' },
    keysOf(report).slice(1),
  );
  assert.equal(await pdfText(link), asSent);
  assert.match(await pdfText(await linkTo(report)), /Renamed[^]*9 New Street/);
});

test('an expired, altered or deleted link gets the very same page', async () => {
  const [kept, deleted] = [
    await generate(ADDRESS, photos),
    await generate(ADDRESS, photos),
  ];
  const [link, deletedLink] = [await linkTo(kept), await linkTo(deleted)];
  assert.equal(link.expiresAt, '2027-01-22T15:00:00.000Z');
  await call('DELETE', `/reports/${deleted.id}`);
  const open = async url => {
    const response = await fetch(url);
    return `${response.status} ${await response.text()}`;
  };

  const refusal = await open(deletedLink.url);
  assert.match(refusal, /^404 [^]*no longer available/);
  assert.equal(await open(link.url.slice(0, -1)), refusal);
  server.clock.now = daysAfter(TEST_NOW, 13);
  assert.match(await open(link.url), /^200 %PDF/);
  server.clock.now = daysAfter(TEST_NOW, 14);
  assert.equal(await open(link.url), refusal);
});

test('photos kept only for an expired link or an abandoned draft are removed', async t => {
  const report = await generate(ADDRESS, photos);
  await linkTo(report);
  await analyze(report.id, ADDRESS, keysOf(report).slice(1));
  const draft = { id: randomUUID() };
  await uploadAll(draft.id, photos);
  assert.equal((await linkTo(draft)).error.code, 'not_ready');
  assert.equal((await server.filesOf(report.id)).length, 6);

  const { databaseUrl, storageDir } = server;
  const later = await startDevServer({
    databaseUrl,
    storageDir,
    now: () => daysAfter(TEST_NOW, 15),
  });
  t.after(later.close);
  await eventually(async () => {
    assert.equal((await server.filesOf(report.id)).length, 5);
    assert.deepEqual(await server.filesOf(draft.id), []);
  });
});
