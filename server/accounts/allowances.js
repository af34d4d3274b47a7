import { countOf, formatNumber } from '@gablewise/core/format';
import { Problem } from '../problems.js';

// Counted in the database, so that they hold across processes and restarts.
export const HOURLY_LIMITS = {
  uploads: 2000,
  analyses: 120,
  sends: 60,
  links: 300,
};

/** Counts one action against the user's hour, or refuses it. */
export const spendAllowance = async (db, userId, action, now) => {
  const { rows } = await db.query(
    `INSERT INTO allowances AS spent
     SELECT id, $2, 1, $3::timestamptz + '1 hour' FROM users
     WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id, action) DO UPDATE SET
       used = CASE WHEN spent.resets_at > $3 THEN spent.used + 1 ELSE 1 END,
       resets_at = CASE WHEN spent.resets_at > $3
         THEN spent.resets_at ELSE excluded.resets_at END
     RETURNING used, resets_at`,
    [userId, action, now],
  );
  if (rows.length === 0) throw new Problem('signed_out');
  const limit = HOURLY_LIMITS[action];
  if (rows[0].used <= limit) return;

  const seconds = Math.ceil((rows[0].resets_at - now) / 1000);
  throw new Problem('rate_limited', {
    message: `You have reached the limit of ${formatNumber(limit)} ${action} an hour. Try again in ${countOf(Math.ceil(seconds / 60), 'minute')}.`,
    headers: { 'retry-after': seconds },
  });
};
