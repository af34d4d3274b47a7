import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { oneLine } from '@gablewise/core/fields';
import { parse } from 'csv-parse';
import { FileError } from './problems.js';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_WITHIN_ROWS = 30;
const HEADER_WITHIN_BYTES = 64 * 1024;
const BATCH_BYTES = 256 * 1024;
const MAX_ROW_BYTES = 1024 * 1024;
export const MAX_CELL_LENGTH = 160;

export const tidy = (cell = '') =>
  /[^ -~]/.test(cell) ? oneLine(cell.normalize('NFKC')) : cell.trim();

// "$" and "/" stay, or "$/SQUARE FEET" would pass for the floor area.
export const nameKey = heading =>
  heading.toLowerCase().replace(/[^\p{L}\d$/%]/gu, '');

const openCsv = (bytes, { delimiter, ...options }) =>
  pipeline(
    bytes,
    parse({
      bom: true,
      delimiter: [`${delimiter} `, delimiter],
      max_record_size: MAX_ROW_BYTES,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ...options,
    }),
    () => {}, // Errors reach whoever reads the parser.
  );

/** The rows from the header on, in batches so that no row pays for an await. */
export async function* rowBatches(file, { delimiter, firstLine }) {
  const bytes = createReadStream(file, { highWaterMark: BATCH_BYTES });
  const parser = openCsv(bytes, { delimiter, from_line: firstLine });
  for await (const first of parser) {
    const rows = [first];
    while (parser.readableLength > 0) rows.push(parser.read());
    yield { rows, bytesRead: bytes.bytesRead };
  }
}

const firstRows = (file, delimiter) =>
  openCsv(createReadStream(file, { end: HEADER_WITHIN_BYTES - 1 }), {
    delimiter,
    info: true,
    skip_records_with_error: true,
  })
    .take(HEADER_WITHIN_ROWS)
    .map(({ record, info }) => ({
      cells: record.map(tidy),
      lastLine: info.lines,
    }))
    .toArray();

const matchLayout = (layout, cells) => {
  const hasHeader = !layout.headerless?.startsWith(cells);
  const headings = hasHeader ? cells : layout.headerless.headings;
  const keys = headings.map(nameKey);
  const all = Object.entries(layout.columns).map(([field, column]) => {
    const key = column.names.map(nameKey).find(name => keys.includes(name));
    return { ...column, field, index: keys.indexOf(key) };
  });
  const columns = all.filter(({ index }) => index >= 0);
  const absent = all.filter(({ index }) => index < 0);
  const lacking = absent.filter(({ isRequired }) => isRequired);
  const spread = [...headings.keys()].filter(
    index => lacking.length === 0 && layout.spread?.isHeading(headings[index]),
  );
  const fits = layout.spread ? spread.length > 0 : lacking.length === 0;
  const header = { hasHeader, headings, keys };
  return { ...header, layout, columns, spread, absent, lacking, fits };
};

const refuseTwins = ({ columns, headings, keys }) => {
  const twin = columns.find(
    ({ index }) => keys.lastIndexOf(keys[index]) !== index,
  );
  if (twin) {
    throw new FileError(
      `Two columns are named "${headings[twin.index]}". Rename or remove one.`,
    );
  }
};

const explainMisfit = misfits => {
  const [closest] = misfits
    .filter(({ layout }) => !layout.spread)
    .sort((a, b) => b.columns.length - a.columns.length);
  if (!closest) return 'The file is empty.';
  const names = closest.lacking.map(column => `"${column.names[0]}"`);
  return closest.columns.length > 0
    ? `The header in row ${closest.firstLine} has no column for ${names.join(', ')}. Is this the right kind of file?`
    : `Found no header with the columns ${names.join(', ')}. The file must be CSV text: unzip an archive, and save a workbook as CSV.`;
};

/**
 * Finds the separator, the header and the layout together: the right ones are
 * those that show every required column.
 */
export const findTable = async (file, layouts) => {
  const misfits = [];
  for (const delimiter of DELIMITERS) {
    const rows = await firstRows(file, delimiter);
    for (const [index, { cells }] of rows.entries()) {
      for (const layout of cells.some(Boolean) ? layouts : []) {
        const match = matchLayout(layout, cells);
        const above = match.hasHeader ? rows[index - 1] : null;
        const firstLine = (above?.lastLine ?? 0) + 1;
        const table = { ...match, delimiter, firstLine };
        if (table.fits) {
          refuseTwins(table);
          return table;
        }
        misfits.push(table);
      }
    }
  }
  throw new FileError(explainMisfit(misfits));
};
