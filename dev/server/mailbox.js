import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback that keeps what it accepts. Set `inspect` to
 * delay a message, or to refuse it by throwing an error with a responseCode.
 */
export const startMailbox = async () => {
  const mailbox = { messages: [], inspect: null };
  const accept = async stream => {
    const message = await simpleParser(stream);
    await mailbox.inspect?.(message);
    mailbox.messages.push(message);
  };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => accept(stream).then(() => done(), done),
  });
  // A client that drops its connection is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
};
