import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiCaller } from '../../../dev/server/apiCaller.js';
import { createTokenIssuer } from '../../../dev/server/tokenIssuer.js';
import { daysAfter } from '../../../server/time.js';
import { startTestServer, TEST_NOW } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const anonymous = createApiCaller(server.url);
const signIn = idToken => anonymous.call('POST', '/auth/google', { idToken });

test('a Google token starts a session that is stored only as a hash', async () => {
  const { token, user, call } = await server.signIn('kim@example.com', {
    name: 'Kim Lee',
    iss: 'accounts.google.com',
  });
  assert.equal(user.displayName, 'Kim Lee');
  assert.equal((await call('GET', '/reports')).status, 200);
  const { rows } = await server.db.query(
    "SELECT token_hash = sha256(convert_to($1, 'UTF8')) AS hashed FROM sessions WHERE user_id = $2",
    [token, user.id],
  );
  assert.deepEqual(rows, [{ hashed: true }]);
});

test('the subject, not the e-mail address, names the account', async () => {
  const first = await server.signIn('old@example.com', { sub: 'one' });
  const renamed = await server.signIn('new@example.com', { sub: 'one' });
  const other = await server.signIn('new@example.com', { sub: 'two' });
  assert.equal(renamed.user.id, first.user.id);
  assert.equal(renamed.user.email, 'new@example.com');
  assert.notEqual(other.user.id, first.user.id);
});

for (const [fault, claims] of Object.entries({
  'is for another app': { aud: 'another-app' },
  'has another issuer': { iss: 'https://issuer.example' },
  'has expired': { exp: TEST_NOW / 1000 - 60 },
  'never expires': { exp: undefined },
  'has an unverified e-mail address': { email_verified: false },
})) {
  test(`a token that ${fault} is refused`, async () => {
    const { status, body } = await signIn(
      await server.issuer.issue('kim@example.com', claims),
    );
    assert.deepEqual([status, body.error.code], [401, 'sign_in_refused']);
  });
}

test('a token signed with another key, or no token at all, is refused', async () => {
  const stranger = await createTokenIssuer(() => TEST_NOW);
  assert.equal(
    (await signIn(await stranger.issue('kim@example.com'))).status,
    401,
  );
  assert.equal((await signIn('not a token')).status, 401);
});

test("Google's keys being unreachable is a 503", async t => {
  t.mock.method(server.issuer.google, 'keys', () =>
    Promise.reject(new TypeError('fetch failed')),
  );
  assert.equal(
    (await signIn(await server.issuer.issue('kim@example.com'))).status,
    503,
  );
});

test('a session ends at sign-out and after 90 days', async t => {
  const phone = await server.signIn('two-phones@example.com');
  const tablet = await server.signIn('two-phones@example.com');
  assert.equal((await phone.call('DELETE', '/auth/session')).status, 204);
  assert.equal((await phone.call('GET', '/reports')).status, 401);
  assert.equal((await tablet.call('GET', '/reports')).status, 200);

  t.after(() => (server.clock.now = TEST_NOW));
  server.clock.now = daysAfter(TEST_NOW, 90);
  assert.equal((await tablet.call('GET', '/reports')).status, 401);
});

test('health, rates and privacy need no session, and nothing is cached', async () => {
  assert.equal((await anonymous.call('HEAD', '/health')).status, 204);
  assert.deepEqual((await anonymous.call('GET', '/health')).body, {
    status: 'ok',
  });
  assert.deepEqual((await anonymous.call('GET', '/rates')).body.rates, {});
  assert.match(
    String((await anonymous.call('GET', '/privacy')).body),
    /Delete account/,
  );
  const refused = await anonymous.call('GET', '/reports');
  assert.equal(refused.status, 401);
  assert.equal(refused.headers.get('cache-control'), 'no-store');
});
