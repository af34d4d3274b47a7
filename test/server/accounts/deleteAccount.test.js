import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { createFileStorage } from '../../../server/adapters/fileStorage.js';
import { eventually } from '../../support/eventually.js';
import {
  ADDRESS,
  jpegs,
  LENDER,
  newShare,
  smtpRefusal,
} from '../../support/samples.js';
import { startTestServer } from '../../support/server.js';

const storage = {};
const server = await startTestServer({ storage });
Object.assign(storage, createFileStorage(server.storageDir));
after(server.close);
const photos = await jpegs(5);

const tablesThatMention = async words => {
  const { rows: tables } = await server.db.query(
    "SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')",
  );
  const found = [];
  for (const { name } of tables) {
    const { rowCount } = await server.db.query(
      `SELECT FROM ${name} AS t WHERE t::text LIKE ANY ($1)`,
      [words.map(word => `%${word}%`)],
    );
    if (rowCount) found.push(name);
  }
  return found;
};

test('deleting an account leaves no row, job or file of that user', async t => {
  const neighbor = await server.signIn();
  const kept = await neighbor.generate(
    { ...ADDRESS, street: '1 Other Way' },
    photos,
  );
  const { user, call, generate } = await server.signIn();
  const report = await generate(ADDRESS, photos);
  const link = await call('POST', `/reports/${report.id}/link`, {});

  server.mailbox.inspect = () => Promise.reject(smtpRefusal(451, 'Later'));
  server.fixedModel.reply = 'slow';
  t.after(() => (server.fixedModel.reply = 'valid'));
  const analyses = t.mock.method(server.fixedModel, 'analyze');
  const analyzing = generate(ADDRESS, photos);
  await eventually(() => assert.equal(analyses.mock.callCount(), 1));
  await call('POST', `/reports/${report.id}/share`, newShare());
  const traces = [user.id, user.email, report.id, ADDRESS.street, LENDER.email];
  assert.ok((await tablesThatMention(traces)).includes('pgboss.job'));

  assert.equal((await call('DELETE', '/account')).status, 204);
  assert.equal((await call('GET', '/reports')).status, 401);
  assert.equal((await fetch(link.body.url)).status, 404);
  assert.deepEqual(await readdir(server.storageDir), [neighbor.user.id]);
  assert.equal((await analyzing).error.code, 'not_found');
  await eventually(async () =>
    assert.deepEqual(await tablesThatMention(traces), []),
  );
  assert.equal((await server.filesOf(kept.id)).length, 5);
});

for (const [what, routeOf] of Object.entries({
  account: () => '/account',
  report: id => `/reports/${id}`,
})) {
  test(`a deleted ${what}'s files are removed once storage is back`, async t => {
    const { call, generate } = await server.signIn();
    const { id } = await generate(ADDRESS, photos);
    const outage = t.mock.method(storage, 'remove', () =>
      Promise.reject(new Error('EIO')),
    );

    assert.equal((await call('DELETE', routeOf(id))).status, 204);
    await eventually(() => assert.ok(outage.mock.callCount() >= 2));
    assert.equal((await server.filesOf(id)).length, 5);
    outage.mock.restore();
    await eventually(async () =>
      assert.deepEqual(await server.filesOf(id), []),
    );
  });
}
