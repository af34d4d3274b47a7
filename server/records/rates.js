/** The newest imported rates, per euro: {asOf, source, rates}, or null. */
export const findRates = async db => {
  const { rows } = await db.query(
    'SELECT currency, per_euro, as_of, source FROM exchange_rates ORDER BY currency',
  );
  if (rows.length === 0) return null;
  const perEuro = rows.map(row => [row.currency, row.per_euro]);
  return {
    asOf: rows[0].as_of,
    source: rows[0].source,
    rates: { EUR: 1, ...Object.fromEntries(perEuro) },
  };
};
