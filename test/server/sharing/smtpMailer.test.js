import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { startMailbox } from '../../../dev/server/mailbox.js';
import { createSmtpMailer } from '../../../server/adapters/smtpMailer.js';

const sendThrough = async SMTP_URL => {
  const mailer = createSmtpMailer({
    SMTP_URL,
    MAIL_FROM: 'reports@gablewise.example',
  });
  const { outcome } = await mailer.send({
    fromName: 'Kim',
    to: 'ana@harbor.example',
    subject: 'Report',
    text: 'Hello',
  });
  return outcome;
};

const serverThatHangsUpAt = async (t, lastLine) => {
  const server = createServer(socket => {
    socket.write('220 ready\r\n');
    createInterface(socket).on('line', line => {
      if (lastLine.test(line)) socket.destroy();
      else if (line === 'DATA') socket.write('354 go on\r\n');
      else if (/^(EHLO|MAIL|RCPT) /.test(line)) socket.write('250 ok\r\n');
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return `smtp://127.0.0.1:${server.address().port}`;
};

test('a refused connection can be tried later', async () => {
  const mailbox = await startMailbox();
  await mailbox.close();
  assert.equal(await sendThrough(mailbox.url), 'later');
});

test('a hang-up before the message can be tried later', async t => {
  assert.equal(
    await sendThrough(await serverThatHangsUpAt(t, /^RCPT/)),
    'later',
  );
});

test('a hang-up after the whole message has an unknown outcome', async t => {
  assert.equal(
    await sendThrough(await serverThatHangsUpAt(t, /^\.$/)),
    'unknown',
  );
});

test('a password is never sent without TLS', async t => {
  const mailbox = await startMailbox();
  t.after(mailbox.close);
  assert.notEqual(
    await sendThrough(mailbox.url.replace('//', '//user:secret@')),
    'accepted',
  );
  assert.equal(mailbox.messages.length, 0);
});
