import nodemailer from 'nodemailer';

const outcomeOf = ({ responseCode, response }, handedOver) => {
  if (responseCode >= 500) return { outcome: 'refused', reason: response };
  // Silence after the whole message went out leaves its fate unknown.
  if (handedOver && !(responseCode >= 400)) return { outcome: 'unknown' };
  return { outcome: 'later', reason: response };
};

/** send() resolves with an outcome: accepted, later, refused or unknown. */
export const createSmtpMailer = ({ SMTP_URL, MAIL_FROM }) => {
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
    // A password never travels in the clear.
    requireTLS: new URL(SMTP_URL).password !== '',
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  transport.use('stream', ({ message, data }, done) => {
    message.processFunc(stream => stream.once('end', data.onHandedOver));
    done();
  });

  return {
    send: async ({ fromName, ...message }) => {
      let handedOver = false;
      try {
        const { rejectedErrors } = await transport.sendMail({
          ...message,
          from: { name: fromName, address: MAIL_FROM },
          onHandedOver: () => (handedOver = true),
        });
        return rejectedErrors?.length
          ? outcomeOf(rejectedErrors[0])
          : { outcome: 'accepted' };
      } catch (error) {
        return { ...outcomeOf(error, handedOver), code: error.code };
      }
    },
  };
};
