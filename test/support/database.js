import { randomBytes } from 'node:crypto';
import {
  administer,
  devDatabaseUrl,
  ensureDatabase,
  siblingUrl,
} from '../../dev/server/localDatabase.js';
import { migrate, openDatabase } from '../../server/database.js';

/** A new, migrated database of its own: {databaseUrl, db, drop}. */
export const createTestDatabase = async () => {
  const name = `gablewise_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = siblingUrl(devDatabaseUrl(), name);
  await ensureDatabase(databaseUrl);
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl, { max: 4 });
  const drop = async () => {
    await db.end();
    await administer(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
  };
  return { databaseUrl, db, drop };
};
