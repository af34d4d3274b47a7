import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

// A date stays "2027-01-08": as a Date it would shift with the time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

const ignore = () => {};

export const openDatabase = (databaseUrl, { max = 10 } = {}) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max,
    connectionTimeoutMillis: 30_000,
  });
  // A dropped connection fails its own query; unheard, it would end the process.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return pool;
};

export const inTransaction = async (db, work) => {
  const client = await db.connect();
  let broken;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(failure => (broken = failure));
    throw error;
  } finally {
    client.release(broken);
  }
};

export const migrate = databaseUrl =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: ignore,
  });
