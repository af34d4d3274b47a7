import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { ADDRESS, jpegs, keysOf, newShare } from '../../support/samples.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const photos = await jpegs(5);

test('edits are kept, merged and checked', async () => {
  const { call, generate } = await server.signIn();
  const route = `/reports/${(await generate(ADDRESS, photos)).id}`;
  await call('PATCH', route, {
    title: ' First\u0000\nchoice ',
    budgetItems: ['repaint inside'],
  });
  await call('PATCH', route, { assumptions: { downPaymentPct: 25 } });
  const refusal = await call('PATCH', route, {
    assumptions: { downPaymentPct: 120 },
  });
  assert.equal(
    refusal.body.error.message,
    'Down payment must be a number from 0 to 100.',
  );

  const { title, assumptions, budgetItems } = (await call('GET', route)).body;
  assert.deepEqual(
    [title, assumptions, budgetItems],
    ['First choice', { downPaymentPct: 25 }, ['repaint inside']],
  );
});

test('the list is paged, and its cursor later yields only what changed', async () => {
  const { call, generate } = await server.signIn();
  const ids = [];
  while (ids.length < 3) ids.push((await generate(ADDRESS, photos)).id);
  const list = async query => (await call('GET', `/reports?${query}`)).body;

  const first = await list('limit=2');
  const second = await list(`limit=2&cursor=${first.cursor}`);
  assert.deepEqual(
    [...first.reports, ...second.reports].map(({ id }) => id),
    ids,
  );
  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);

  await call('DELETE', `/reports/${ids[0]}`);
  await call('PATCH', `/reports/${ids[1]}`, { title: 'Renamed' });
  const changes = await list(`cursor=${second.cursor}`);
  assert.deepEqual(changes.deletedIds, [ids[0]]);
  assert.deepEqual(
    changes.reports.map(({ title }) => title),
    ['Renamed'],
  );
});

test('a deleted report loses its files and no late request revives it', async () => {
  const { call, generate, upload, analyze } = await server.signIn();
  const report = await generate(ADDRESS, photos);
  const neverUploaded = randomUUID();
  for (const id of [report.id, report.id, neverUploaded]) {
    assert.equal((await call('DELETE', `/reports/${id}`)).status, 204);
    assert.equal((await upload(id, photos[0])).status, 404);
    assert.equal((await call('GET', `/reports/${id}`)).status, 404);
    assert.deepEqual(await server.filesOf(id), []);
  }
  assert.equal((await analyze(report.id, ADDRESS, keysOf(report))).status, 404);
});

test('deleting in the middle of uploads leaves no file', async () => {
  const { call, upload } = await server.signIn();
  const id = randomUUID();
  const uploads = [...photos, ...photos].map(photo => upload(id, photo));
  await Promise.race(uploads);
  await Promise.all([call('DELETE', `/reports/${id}`), ...uploads]);
  assert.deepEqual(await server.filesOf(id), []);
});

test("another user's report, photo key or share is a 404 that does nothing", async t => {
  const owner = await server.signIn();
  const other = await server.signIn();
  const report = await owner.generate(ADDRESS, photos);
  const own = await other.generate(ADDRESS, photos);
  const route = `/reports/${report.id}`;
  const share = newShare();
  await owner.call('POST', `${route}/share`, share);
  const analyses = t.mock.method(server.fixedModel, 'analyze');

  const replies = await Promise.all([
    other.call('GET', route),
    other.call('PATCH', route, { title: 'Mine' }),
    other.call('DELETE', route),
    other.call('GET', `${route}/photos/${report.photos[0].id}`),
    other.call('PUT', `${route}/photos`, { photoIds: [] }),
    other.call('POST', `${route}/link`, {}),
    other.call('POST', `${route}/share`, newShare()),
    other.call('POST', `/reports/${own.id}/share`, share),
    other.call('DELETE', `/reports/${own.id}/share/${share.shareId}`),
    other.upload(report.id, photos[0]),
    other.analyze(report.id, ADDRESS, keysOf(report)),
    other.analyze(own.id, ADDRESS, keysOf(report)),
    other.analyze(
      own.id,
      ADDRESS,
      report.photos.map(({ id }) => `${own.id}/${id}`),
    ),
  ]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    Array(13).fill(404),
  );
  assert.equal(analyses.mock.callCount(), 0);
  assert.ok(server.mailbox.messages.length <= 1);
  assert.deepEqual((await owner.call('GET', route)).body, report);
  assert.equal((await server.filesOf(report.id)).length, 5);
});
