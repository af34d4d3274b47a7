import { Flaw, MISSING, Skip, TOO_LONG } from './problems.js';
import { MAX_CELL_LENGTH, tidy } from './table.js';

const BLANK = /^(|-+|[–—.]|#?n\/?a|nan|null|none|unknown|unrated|not rated)$/i;

const readCell = (cell, read) => {
  if (cell.length > MAX_CELL_LENGTH) return TOO_LONG;
  return BLANK.test(cell) ? null : read(cell);
};

/** Returns the function that turns a row's cells into records, and counts it. */
export const createRowReader = (table, context, tally) => {
  const { layout, headings, hasHeader } = table;
  const width = headings.findLastIndex(Boolean) + 1;
  const columns = table.columns.map(({ field, index, names, ...column }) => ({
    field,
    index,
    label: names[0],
    isRequired: column.isRequired,
    isStrict: column.isStrict,
    read: column.reader(context, headings[index]),
  }));
  const blankRow = Object.fromEntries(
    Object.keys(layout.columns).map(field => [field, null]),
  );
  let spread;
  let cells;
  let flaws;

  const valueOf = ({ index, label, isRequired, isStrict, read }) => {
    const cell = tidy(cells[index]);
    const value = readCell(cell, read) ?? (isRequired ? MISSING : null);
    if (!(value instanceof Skip)) return value;
    const isFlaw = value instanceof Flaw;
    const reason = isFlaw ? `${label} ${value.reason}` : value.reason;
    flaws.push({ reason, cell, costsRow: isStrict || !isFlaw });
    return null;
  };

  // Spread cells are read on demand: a report needs one month in twelve.
  const readSpreadHeadings = () => {
    const { heading, label, reader } = layout.spread;
    const [readKey, read] = [heading(context), reader(context)];
    const keys = table.spread.map(index => readKey(headings[index]));
    return table.spread.flatMap((index, position) => {
      const key = keys[position];
      if (key instanceof Skip) {
        tally.count(tally.blanked, `column ${key.reason}`, headings[index]);
        return [];
      }
      const column = { index, label, read };
      return { key, value: () => valueOf(column) };
    });
  };

  const skip = ({ reason, cell }) => {
    tally.count(tally.skipped, reason, cell);
    return [];
  };

  return rowCells => {
    [cells, flaws] = [rowCells, []];
    const filled = cells.findLastIndex(cell => cell.trim()) + 1;
    if (filled === 0) return [];
    if (hasHeader && filled > headings.length) {
      return skip({ reason: 'more cells than the header has' });
    }
    if (layout.spread && cells.length < width) {
      return skip({ reason: 'cut short' });
    }
    spread ??= layout.spread?.arrange(readSpreadHeadings());

    const row = { ...blankRow };
    for (const column of columns) {
      row[column.field] = valueOf(column);
      if (flaws.at(-1)?.costsRow) return skip(flaws.at(-1));
    }
    const records = layout.toRecords(row, context, spread);
    if (records instanceof Skip) return skip(flaws[0] ?? records);
    for (const { reason, cell } of flaws) {
      tally.count(tally.blanked, reason, cell);
    }
    tally.loaded += 1;
    return records;
  };
};
