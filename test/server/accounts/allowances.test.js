import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOURLY_LIMITS } from '../../../server/accounts/allowances.js';
import { ADDRESS, jpegs, keysOf, newShare } from '../../support/samples.js';
import { startTestServer, TEST_NOW } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const photos = await jpegs(5);

let beds = 3;
const ACTIONS = {
  uploads: (caller, { id }) => caller.upload(id, photos[0]),
  analyses: (caller, report) =>
    caller.analyze(report.id, { ...ADDRESS, beds: ++beds }, keysOf(report)),
  sends: (caller, { id }) =>
    caller.call('POST', `/reports/${id}/share`, newShare()),
  links: (caller, { id }) => caller.call('POST', `/reports/${id}/link`, {}),
};

const spend = (caller, count) =>
  server.db.query('UPDATE allowances SET used = $2 WHERE user_id = $1', [
    caller.user.id,
    count,
  ]);

for (const [action, act] of Object.entries(ACTIONS)) {
  test(`${action} past the hourly limit are refused until the hour ends`, async t => {
    t.after(() => (server.clock.now = TEST_NOW));
    const caller = await server.signIn();
    const report = await caller.generate(ADDRESS, photos);
    await act(caller, report);
    await spend(caller, HOURLY_LIMITS[action] - 1);

    assert.equal((await act(caller, report)).status, 200);
    const refused = await act(caller, report);
    assert.equal(refused.status, 429);
    assert.match(refused.body.error.message, new RegExp(`${action} an hour`));
    assert.equal(refused.headers.get('retry-after'), '3600');

    server.clock.now = new Date(+TEST_NOW + 3_600_000);
    assert.equal((await act(caller, report)).status, 200);
  });
}

test('asking after a send costs no allowance', async () => {
  const caller = await server.signIn();
  const { id } = await caller.generate(ADDRESS, photos);
  const share = newShare();
  await caller.call('POST', `/reports/${id}/share`, share);
  await spend(caller, HOURLY_LIMITS.sends);
  assert.equal(
    (await caller.call('POST', `/reports/${id}/share`, share)).status,
    200,
  );
});
