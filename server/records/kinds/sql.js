const columnOf = field =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

export const columnList = (fields, write = column => column) =>
  fields.map(field => write(columnOf(field))).join(', ');

/** Stores `rows` by country and first field, replacing a row `when` it may. */
export const upsert = ({ table, fields }, rows, when = 'true') => {
  const key = columnOf(fields[0]);
  const all = ['country', 'source', ...fields];
  const fresh = columnList(all, column => `excluded.${column}`);
  return `
    INSERT INTO ${table} AS stored (${columnList(all)}) ${rows}
    ON CONFLICT (country, ${key}) DO UPDATE SET (${columnList(all)}) = (${fresh})
    WHERE ${when} AND stored IS DISTINCT FROM excluded
    RETURNING ${key}`;
};

/** A kind's storage, where for each key the record that ends latest wins. */
export const latestWins = (table, fields) => {
  const key = columnOf(fields[0]);
  const rows = `
    SELECT DISTINCT ON (${key}) country, source, ${columnList(fields)}
    FROM incoming ORDER BY ${key}, as_of DESC, incoming`;
  const when = 'excluded.as_of >= stored.as_of';
  return { table, fields, merge: [upsert({ table, fields }, rows, when)] };
};
