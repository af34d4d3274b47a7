import { pipeline } from 'node:stream/promises';
import { optionalLine } from '@gablewise/core/fields';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { inTransaction } from '../database.js';
import { refitValuation } from '../valuation/refit.js';
import { findKind } from './kinds/index.js';
import { columnList } from './kinds/sql.js';
import { openRecords } from './readRecords.js';

const sourceName = optionalLine('source name', 80);

const copyCell = value => {
  if (value === null) return '\\N';
  if (typeof value === 'number') return value;
  if (Array.isArray(value)) return `{${value.map(item => item ?? 'NULL')}}`;
  return value.includes('\\') ? value.replaceAll('\\', '\\\\') : value;
};

/** Streams the records into `incoming`, a table only this transaction sees. */
const stage = async (client, { table, fields }, batches, constants) => {
  const copyLine = record =>
    `${fields.map(field => copyCell(record[field])).join('\t')}\n`;
  await client.query(`
    SET LOCAL work_mem = '64MB';
    SET LOCAL jit = off;
    SET LOCAL default_statistics_target = 20;
    CREATE TEMPORARY TABLE incoming ON COMMIT DROP AS
    SELECT ${columnList(fields)} FROM ${table} WITH NO DATA`);
  const copy = client.query(copyFrom('COPY incoming FROM STDIN'));
  await pipeline(async function* () {
    for await (const batch of batches) {
      if (batch.length > 0) yield batch.map(copyLine).join('');
    }
  }, copy);
  await client.query(`
    ALTER TABLE incoming
      ADD country text DEFAULT ${pg.escapeLiteral(constants.country)},
      ADD source text DEFAULT ${pg.escapeLiteral(constants.source)};
    ANALYZE incoming`);
  return copy.rowCount;
};

/** Runs the kind's statements, each of which returns a key a changed row. */
const merge = async (client, kind) => {
  const keys = new Set();
  let changed = 0;
  if (kind.prune) await client.query(kind.prune);
  for (const statement of kind.merge) {
    const { rows } = await client.query(`
      WITH changed (key) AS (${statement})
      SELECT key, count(*)::integer FROM changed GROUP BY key`);
    for (const { key, count } of rows) {
      keys.add(key);
      changed += count;
    }
  }
  if (changed > 0) await client.query(`ANALYZE ${kind.table}`);
  return { changed, keys: [...keys] };
};

/**
 * Loads a file, whole or not at all. `loaded` and `skipped` count its rows and
 * `blanked` its unusable optional cells; of the `records` that the rows made,
 * `changed` were new to the database or replaced what it had.
 */
export const importRecords = async (db, { country = 'US', ...options }) => {
  const kind = findKind(options.kind);
  const named = sourceName.safeParse(options.source);
  if (named.error) throw new Error(named.error.issues[0].message);
  const file = await openRecords({ ...options, country });
  const source = named.data ?? file.publisher ?? kind.source;

  return inTransaction(db, async client => {
    const constants = { country, source };
    const records = await stage(client, kind, file.batches, constants);
    // Imports read side by side but merge in turn, each seeing the last one's rows.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('records'))");
    const { changed, keys } = await merge(client, kind);
    if (kind.movesValuation && changed > 0) {
      await refitValuation(client, { country, postalCodes: keys });
    }
    const { row, ...counts } = file.tally;
    return { ...counts, absent: file.absent, source, records, changed };
  });
};
