import { userInfo } from 'node:os';
import pg from 'pg';

const MISSING_DATABASE = '3D000';

export const devDatabaseUrl = () =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/gablewise_dev`;

/** The address of another database on the same PostgreSQL. */
export const siblingUrl = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

const connect = async databaseUrl => {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Could not use the PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${cause.message || cause.code}).\n` +
        'Start PostgreSQL and give that user a role that may create databases, or set\n' +
        'DATABASE_URL, such as postgres://user:password@localhost:5432/gablewise_dev.',
      { cause },
    );
  }
  return client;
};

/** Runs a statement, such as CREATE DATABASE, from the maintenance database. */
export const administer = async (databaseUrl, sql) => {
  const client = await connect(siblingUrl(databaseUrl, 'postgres'));
  await client.query(sql).finally(() => client.end());
};

export const ensureDatabase = async databaseUrl => {
  try {
    await (await connect(databaseUrl)).end();
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE) throw error;
    const name = pg.escapeIdentifier(new pg.Client(databaseUrl).database);
    await administer(databaseUrl, `CREATE DATABASE ${name}`);
  }
};
