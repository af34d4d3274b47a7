import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach } from 'node:test';
import { findAreaFacts } from '../../../server/records/areaFacts.js';
import { importRecords } from '../../../server/records/importRecords.js';
import { KINDS } from '../../../server/records/kinds/index.js';
import { openRecords } from '../../../server/records/readRecords.js';
import { createTestDatabase } from '../../support/database.js';

export const now = new Date('2027-01-08T15:00:00Z');

export const ZILLOW_HEADER = 'RegionID,SizeRank,RegionName,RegionType,Metro';

const TABLES = Object.values(KINDS).map(({ table }) => table);

const folder = mkdtempSync(join(tmpdir(), 'gablewise-records-'));
after(() => rmSync(folder, { recursive: true }));

/** A file of these lines, or of this text or these bytes. */
export const fileOf = (content, name = 'records.csv') => {
  const file = join(mkdtempSync(join(folder, 'file-')), name);
  writeFileSync(file, Array.isArray(content) ? content.join('\n') : content);
  return file;
};

export const read = async (kind, content, { name, ...options } = {}) => {
  const file = fileOf(content, name);
  const opened = await openRecords({ kind, file, now, ...options });
  const records = [];
  for await (const batch of opened.batches) records.push(...batch);
  return { records, publisher: opened.publisher, ...opened.tally };
};

/** One field of each record that the file holds. */
export const readField = async (field, ...args) =>
  (await read(...args)).records.map(record => record[field]);

/** A database for this test file, emptied of records before each test. */
export const recordsDatabase = async () => {
  const { db, databaseUrl, drop } = await createTestDatabase();
  const clear = () =>
    db.query(TABLES.map(table => `DELETE FROM ${table}`).join(';'));
  beforeEach(clear);
  after(drop);
  return {
    db,
    databaseUrl,
    clear,
    load: (kind, content, options) =>
      importRecords(db, { kind, file: fileOf(content), now, ...options }),
    factsOf: (postalCode, { country = 'US', ...options } = {}) =>
      findAreaFacts(db, { property: { country, postalCode }, now, ...options }),
    stored: async table =>
      (await db.query(`SELECT * FROM ${table} ORDER BY ${table}`)).rows,
  };
};
