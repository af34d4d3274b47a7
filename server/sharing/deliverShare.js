import { oneLine } from '@gablewise/core/fields';
import { asUser, doNothing } from '../accounts/users.js';
import { SILENCE } from '../jobs.js';
import { composeEmail } from './composeEmail.js';
import { renewLink } from './links.js';
import { SHARE_QUEUE } from './shares.js';

// Waits double from two seconds: about an hour in all, which outlasts greylisting.
const ATTEMPTS = 12;

const MAY_HAVE_ARRIVED =
  'The connection broke while this email was being sent, so it may have arrived. Check with the lender before you send it again.';

const failureMessage = ({ outcome, reason }) => {
  if (outcome === 'unknown') return MAY_HAVE_ARRIVED;
  return reason
    ? `The mail server refused it: ${oneLine(reason.slice(0, 200))}`
    : 'The mail server could not be reached, so nothing was sent.';
};

// From here until the outcome is saved, no other run can take the share.
const claim = async (context, client, shareId) => {
  const { rows } = await client.query(
    `UPDATE shares
     SET status = 'sending', attempts = attempts + 1, heartbeat_at = now()
     WHERE id = $1 AND status = 'queued'
     RETURNING recipient, attempts, link_id`,
    [shareId],
  );
  return (
    rows[0] && {
      ...rows[0],
      link: await renewLink(context, client, rows[0].link_id),
    }
  );
};

const saveOutcome = async ({ jobs, now }, client, job, share, delivery) => {
  if (delivery.outcome === 'later' && share.attempts < ATTEMPTS) {
    const { rowCount } = await client.query(
      "UPDATE shares SET status = 'queued' WHERE id = $1 AND status = 'sending'",
      [job.shareId],
    );
    if (rowCount)
      await jobs.enqueue(client, SHARE_QUEUE, job, {
        startAfter: 2 ** share.attempts,
      });
    return;
  }
  await client.query(
    'UPDATE shares SET status = $2, sent_at = $3, error_message = $4 WHERE id = $1',
    delivery.outcome === 'accepted'
      ? [job.shareId, 'sent', now(), null]
      : [job.shareId, 'failed', null, failureMessage(delivery)],
  );
};

export const deliverShare = async (context, job) => {
  const { db, jobs, mailer, log } = context;
  const locked = work => asUser(db, job.userId, work, doNothing);
  const share = await locked(client => claim(context, client, job.shareId));
  if (!share) return;

  const beat = () =>
    db.query('UPDATE shares SET heartbeat_at = now() WHERE id = $1', [
      job.shareId,
    ]);
  // The link is gone only if the server was down for as long as links last.
  const delivery = share.link
    ? await jobs.withHeartbeat(beat, () =>
        mailer.send(composeEmail(share.recipient, share.link)),
      )
    : { outcome: 'refused' };
  if (delivery.outcome !== 'accepted') {
    log.warn(
      { shareId: job.shareId, outcome: delivery.outcome, code: delivery.code },
      'e-mail not sent',
    );
  }
  await locked(client => saveOutcome(context, client, job, share, delivery));
};

/** A worker that died mid-send may have got the e-mail out: never resend. */
export const failAbandonedShares = ({ db }) =>
  db.query(
    `UPDATE shares SET status = 'failed', error_message = $1
     WHERE status = 'sending' AND heartbeat_at < now() - $2::interval`,
    [MAY_HAVE_ARRIVED, SILENCE],
  );
