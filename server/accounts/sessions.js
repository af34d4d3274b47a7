import { Problem } from '../problems.js';
import { hashToken, newToken } from '../secrets.js';
import { daysAfter } from '../time.js';
import { USER_COLUMNS } from './users.js';

const SESSION_DAYS = 90;

export const startSession = async ({ db, now }, userId) => {
  const token = newToken();
  await db.query('INSERT INTO sessions VALUES ($1, $2, $3)', [
    hashToken(token),
    userId,
    daysAfter(now(), SESSION_DAYS),
  ]);
  return token;
};

export const authenticate = async ({ db, now }, authorization) => {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new Problem('signed_out');
  const tokenHash = hashToken(token);
  const { rows } = await db.query(
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now()],
  );
  if (rows.length === 0) throw new Problem('signed_out');
  return { tokenHash, user: rows[0] };
};

export const endSession = ({ db }, { tokenHash }) =>
  db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);

export const removeExpiredSessions = ({ db, now }) =>
  db.query('DELETE FROM sessions WHERE expires_at <= $1', [now()]);
