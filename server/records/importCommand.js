import { parseArgs } from 'node:util';
import { countOf, formatNumber } from '@gablewise/core/format';
import { sum } from '@gablewise/core/sum';
import { migrate, openDatabase } from '../database.js';
import { readDatabaseUrl } from '../settings.js';
import { importRecords } from './importRecords.js';
import { KINDS } from './kinds/index.js';
import { listReasons } from './reading/tally.js';

const USAGE =
  'Usage: npm run import -- KIND FILE [--country US] [--source NAME]';
const HELP = `${USAGE}

Loads a CSV file of public records into the database at DATABASE_URL, whole or
not at all. docs/records.md has the layouts and where to get each file.

Kinds:
${Object.entries(KINDS)
  .map(([name, { about }]) => `  ${name.padEnd(9)}${about}`)
  .join('\n')}

Options:
  --country CODE  The records' country, as a two-letter ISO code (default: US)
  --source NAME   The name that reports show (default: the publisher, if known)
  --help          Show this text`;

const OPTIONS = {
  country: { type: 'string', default: 'US' },
  source: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

const createProgress = () => {
  let shown = 0;
  return ({ rows, fraction }) => {
    const percent = Math.floor(fraction * 10) * 10;
    if (percent === shown) return;
    shown = percent;
    console.log(`Read ${percent}% (row ${formatNumber(rows)})`);
  };
};

const summarize = (result, country) => {
  const { loaded, skipped, blanked, absent, source, records, changed } = result;
  const total = counts => sum(Object.values(counts));
  return [
    `Loaded ${countOf(loaded, 'row')} (country ${country}), shown in reports as "${source}".`,
    `  records added or updated: ${formatNumber(changed)}`,
    records > changed &&
      `  already stored, or older than what is stored: ${formatNumber(records - changed)}`,
    `Skipped ${countOf(total(skipped), 'row')}.`,
    ...listReasons(skipped, result.examples),
    total(blanked) > 0 && `Left ${countOf(total(blanked), 'cell')} blank.`,
    ...listReasons(blanked, result.examples),
    absent.length > 0 && `Found no column for: ${absent.join(', ')}.`,
  ]
    .filter(Boolean)
    .join('\n');
};

const run = async () => {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (values.help) return HELP;
  if (positionals.length !== 2) throw new Error(USAGE);
  const kind = positionals[0].toLowerCase();
  const country = values.country.toUpperCase();

  const databaseUrl = readDatabaseUrl();
  const db = openDatabase(databaseUrl, { max: 1 });
  try {
    await db.query('SELECT').catch(({ message, code }) => {
      throw new Error(
        `Could not use the database at DATABASE_URL (${message || code}).`,
      );
    });
    await migrate(databaseUrl);
    const result = await importRecords(db, {
      kind,
      file: positionals[1],
      country,
      source: values.source,
      now: new Date(),
      onProgress: createProgress(),
    });
    return summarize(result, country);
  } finally {
    await db.end();
  }
};

try {
  console.log(await run());
} catch (error) {
  const cause = ['EPIPE', 'ECONNRESET'].includes(error.code)
    ? 'The connection to the database was lost.'
    : error.message;
  console.error(`${cause}\nNothing was imported.`);
  process.exitCode = 1;
}
