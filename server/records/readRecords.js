import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { findCountry } from '@gablewise/core/countries';
import { CsvError } from 'csv-parse';
import { isoDay } from '../time.js';
import { findKind } from './kinds/index.js';
import { createDayOrder } from './reading/dates.js';
import { ClueNeeded } from './reading/habit.js';
import { createDecimalMark } from './reading/numbers.js';
import { FileError } from './reading/problems.js';
import { createRowReader } from './reading/rowReader.js';
import { findTable, rowBatches, tidy } from './reading/table.js';
import { Tally } from './reading/tally.js';

const sizeOf = async file => {
  const stats = await stat(file).catch(error => {
    if (error.code !== 'ENOENT') throw error;
  });
  if (!stats?.isFile()) throw new FileError(`There is no file at ${file}.`);
  return stats.size;
};

const searchForClue = async (file, table, habit) => {
  const used = [...table.columns.map(({ index }) => index), ...table.spread];
  for await (const { rows } of rowBatches(file, table)) {
    for (const cells of rows) {
      for (const index of used) habit.learnFrom(tidy(cells[index]));
      if (habit.spelling) return;
    }
  }
  habit.isSearched = true;
};

const publisherOf = (table, file, country) => {
  const { publisher } = table.layout;
  if (!publisher?.recognises(table, basename(file))) return null;
  if (publisher.countries && !publisher.countries.includes(country)) {
    throw new FileError(
      `This is a file of ${publisher.name}, which does not cover ${country}. Check --country.`,
    );
  }
  return publisher.name;
};

/**
 * Opens a file of records: {publisher, absent, tally, batches}. `absent` names
 * the optional columns that it lacks. The tally is complete once `batches`, an
 * async iterable of arrays of records, has been read.
 */
export const openRecords = async options => {
  const { file, country = 'US', now = new Date(), onProgress } = options;
  const kind = findKind(options.kind);
  if (!findCountry(country)) {
    throw new Error(`"${country}" is not a two-letter ISO country code.`);
  }
  const size = await sizeOf(file);
  const table = await findTable(file, kind.layouts);
  const context = {
    country,
    today: isoDay(now),
    dayOrder: createDayOrder(),
    decimalMark: createDecimalMark(),
  };
  const tally = new Tally();
  tally.row = table.firstLine - 1;
  const readRow = createRowReader(table, context, tally);
  const gatherer = kind.createGatherer?.(context);

  const readBatch = async rows => {
    const records = [];
    const rowsBefore = tally.row;
    for (let index = 0; index < rows.length;) {
      tally.row = rowsBefore + index + 1;
      try {
        if (tally.row > table.firstLine || !table.hasHeader) {
          (gatherer ?? records).push(...readRow(rows[index]));
        }
        index += 1;
      } catch (error) {
        if (!(error instanceof ClueNeeded)) throw error;
        await searchForClue(file, table, error.habit);
      }
    }
    return records;
  };

  async function* batches() {
    try {
      for await (const batch of rowBatches(file, table)) {
        yield await readBatch(batch.rows);
        onProgress?.({ rows: tally.row, fraction: batch.bytesRead / size });
      }
    } catch (error) {
      if (error instanceof CsvError) {
        throw new FileError(`The file is not valid CSV. ${error.message}`);
      }
      if (!(error instanceof FileError)) throw error;
      throw new FileError(`Row ${tally.row}: ${error.message}`);
    }
    tally.check();
    if (gatherer) yield* gatherer.batches();
  }

  const publisher = publisherOf(table, file, country);
  const absent = table.absent
    .filter(({ field }) => kind.fields.includes(field))
    .map(({ names }) => names[0]);
  return { publisher, absent, tally, batches: batches() };
};

/** The clean records of {kind, file, country, now}, touching no database. */
export async function* readRecords(options) {
  const { batches } = await openRecords(options);
  for await (const batch of batches) yield* batch;
}
