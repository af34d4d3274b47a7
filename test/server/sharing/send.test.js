import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { eventually } from '../../support/eventually.js';
import {
  ADDRESS,
  jpegs,
  LENDER,
  newShare,
  smtpRefusal,
} from '../../support/samples.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { mailbox } = server;
const { call, generate } = await server.signIn('kim@example.com', {
  name: 'Kim Lee',
});
const photos = await jpegs(5);
const report = await generate(ADDRESS, photos);

beforeEach(() => Object.assign(mailbox, { messages: [], inspect: null }));

const send = async share =>
  (await call('POST', `/reports/${report.id}/share`, share)).body;
const cancel = async ({ shareId }) =>
  (await call('DELETE', `/reports/${report.id}/share/${shareId}`)).body;
const settle = share =>
  eventually(async () => {
    const reply = await send(share);
    assert.notEqual(reply.status, 'queued');
    return reply;
  });
const allJobsDone = () =>
  eventually(async () =>
    assert.equal((await server.db.query('SELECT FROM pgboss.job')).rowCount, 0),
  );

test('the e-mail names the sender, sums up the report and links to the PDF', async () => {
  const { status } = await settle(
    newShare({ units: 'sqm', assumptions: { monthlyRent: 3000 } }),
  );
  assert.equal(status, 'sent');
  const [{ to, replyTo, from, subject, text, html }] = mailbox.messages;
  assert.deepEqual(to.value, [{ name: 'Ana Ruiz', address: LENDER.email }]);
  assert.deepEqual(replyTo.value, [
    { name: 'Kim Lee', address: 'kim@example.com' },
  ]);
  assert.equal(from.value[0].name, 'Kim Lee via Gablewise');
  assert.match(subject, /72 Quarry Road/);
  for (const body of [text, html]) {
    assert.match(
      body,
      /\$400,000[^]*149 m²[^]*\$3,000[^]*Entered by Kim Lee[^]*\$2,500[^]*5\.40%[^]*Jan 22, 2027[^]*licensed professional/,
    );
  }
  const pdf = await fetch(/http\S+/.exec(text)[0]);
  assert.equal(pdf.headers.get('content-type'), 'application/pdf');
});

test("returns that rest on the sender's assumptions say so, and list them", async () => {
  await settle(newShare());
  await settle(newShare({ assumptions: { vacancyPct: 0, expensePct: 0 } }));
  const [standard, edited] = mailbox.messages.map(({ text }) => text);
  assert.match(
    standard,
    /Cap rate \(Estimate\): 4\.50%[^]*Standard.*Vacancy 5%/,
  );
  assert.match(
    edited,
    /Cap rate \(sender's assumptions\): 7\.50%[^]*Set by Kim Lee.*Vacancy 0%/,
  );
});

test('twenty repeats of one share id are one e-mail; a new id is another', async () => {
  const share = newShare();
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => settle(share)),
  );
  assert.ok(
    replies.every(
      ({ shareId, status }) => shareId === share.shareId && status === 'sent',
    ),
  );
  await allJobsDone();
  assert.equal(mailbox.messages.length, 1);
  await settle(newShare());
  assert.equal(mailbox.messages.length, 2);
});

test('a 4xx is retried until the server takes it', async () => {
  let attempts = 0;
  mailbox.inspect = () =>
    ++attempts === 1 && Promise.reject(smtpRefusal(451, 'Greylisted'));
  assert.equal((await settle(newShare())).status, 'sent');
  assert.deepEqual([attempts, mailbox.messages.length], [2, 1]);
});

test('a 5xx fails with its reason and is never tried again', async t => {
  mailbox.inspect = t.mock.fn(() =>
    Promise.reject(smtpRefusal(550, 'No such user')),
  );
  const share = newShare();
  const { status, errorMessage } = await settle(share);
  assert.equal(status, 'failed');
  assert.match(errorMessage, /550.*No such user/);
  assert.equal((await send(share)).status, 'failed');
  await allJobsDone();
  assert.equal(mailbox.inspect.mock.callCount(), 1);
});

test('a cancelled send never goes out, even if its request arrives later', async () => {
  mailbox.inspect = () => Promise.reject(smtpRefusal(451, 'Greylisted'));
  const [waiting, late] = [newShare(), newShare()];
  assert.equal((await send(waiting)).status, 'queued');
  await eventually(async () =>
    assert.equal((await cancel(waiting)).status, 'cancelled'),
  );
  mailbox.inspect = null;
  await cancel(late);
  assert.equal((await send(late)).status, 'cancelled');
  await allJobsDone();
  assert.equal(mailbox.messages.length, 0);
});

test('cancelling too late says that it was sent', async () => {
  const share = newShare();
  await settle(share);
  assert.equal((await cancel(share)).status, 'sent');
});

test('markup and line breaks in a name, title or address stay text', async () => {
  const nasty = '<b>A</b>, x@other.example\r\nBcc: y@other.example';
  const sender = await server.signIn('lee@example.com', { name: nasty });
  const { id } = await sender.generate({ ...ADDRESS, street: nasty }, photos);
  await sender.call(
    'POST',
    `/reports/${id}/share`,
    newShare({ title: nasty, lender: { ...LENDER, name: nasty } }),
  );

  await eventually(() => assert.equal(mailbox.messages.length, 1));
  const [{ to, from, replyTo, headers, html }] = mailbox.messages;
  assert.deepEqual(
    [to, from, replyTo].flatMap(({ value }) =>
      value.map(({ address }) => address),
    ),
    [LENDER.email, 'reports@gablewise.example', 'lee@example.com'],
  );
  assert.equal(headers.has('bcc'), false);
  assert.doesNotMatch(html, /<b>/);
  assert.match(html, /&lt;b&gt;A/);
});

test('a list of addresses is not a valid e-mail address', async () => {
  const { error } = await send(
    newShare({ lender: { ...LENDER, email: 'a@one.example, b@two.example' } }),
  );
  assert.match(error.message, /valid email/);
});
