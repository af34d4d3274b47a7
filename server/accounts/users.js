import { inTransaction } from '../database.js';
import { Problem } from '../problems.js';

export const USER_COLUMNS = `users.id, email, display_name AS "displayName", created_at AS "createdAt"`;

export const saveUser = async (
  { db, now },
  { subject, email, displayName },
) => {
  const { rows } = await db.query(
    `INSERT INTO users (auth_subject, email, display_name, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (auth_subject) DO UPDATE SET email = $2, display_name = $3
     RETURNING ${USER_COLUMNS}`,
    [subject, email, displayName, now()],
  );
  return rows[0];
};

const refuse = () => {
  throw new Problem('signed_out');
};

/**
 * A transaction that holds the user's lock. All changes to a user's reports
 * take it, so none races an upload, a repeat of itself or a deletion.
 */
export const asUser = (db, userId, work, ifDeleted = refuse) =>
  inTransaction(db, async client => {
    const { rowCount } = await client.query(
      'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    );
    return rowCount ? work(client) : ifDeleted();
  });

export const doNothing = () => {};
