import { day, number, optional, required } from '../reading/columns.js';
import { FileError, Skip, UNREADABLE } from '../reading/problems.js';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const ECB_HEADINGS = ['usd', 'jpy', 'czk', 'dkk', 'gbp', 'huf', 'pln'];
const NOT_PER_EURO =
  'These rates are not per euro. Give how much of each currency 1 EUR buys.';

const isCurrency = cell => CURRENCIES.has(cell.toUpperCase());
const currencyCode = () => cell =>
  isCurrency(cell) ? cell.toUpperCase() : UNREADABLE;
const rate = number({ min: 1e-6, max: 1e9 });

const dayColumns = {
  asOf: required('date, as of, time period', day),
  base: optional('base, base currency', currencyCode),
};

const toRate = ({ asOf, base, currency, perEuro }) => {
  if ((base ?? 'EUR') !== 'EUR' || (currency === 'EUR' && perEuro !== 1)) {
    throw new FileError(NOT_PER_EURO);
  }
  return { currency, perEuro, asOf };
};

const rowPerCurrency = {
  columns: {
    ...dayColumns,
    currency: required('currency, currency code, code', currencyCode),
    perEuro: required('rate, per euro, exchange rate, value', rate),
  },
  toRecords: row => [
    toRate(
      row.perEuro === 1 ? { ...row, base: row.base ?? row.currency } : row,
    ),
  ],
};

const columnPerCurrency = {
  columns: dayColumns,
  spread: {
    label: 'rate',
    reader: rate,
    isHeading: isCurrency,
    heading: currencyCode,
    arrange: columns => columns,
  },
  publisher: {
    name: 'European Central Bank',
    recognises: ({ keys }) =>
      !keys.includes('eur') && ECB_HEADINGS.every(key => keys.includes(key)),
  },
  toRecords: (row, context, columns) => {
    const found = columns
      .map(({ key, value }) => ({ ...row, currency: key, perEuro: value() }))
      .filter(({ perEuro }) => perEuro !== null);
    return found.length > 0 ? found.map(toRate) : new Skip('rate missing');
  },
};

export const rates = {
  about: 'Exchange rates per euro (European Central Bank)',
  source: 'Exchange rates',
  layouts: [rowPerCurrency, columnPerCurrency],
  table: 'exchange_rates',
  fields: ['currency', 'perEuro', 'asOf'],
  // The newest day wins whole, so that one date and source fit every rate.
  prune: `
    DELETE FROM incoming WHERE as_of < greatest(
      (SELECT max(as_of) FROM incoming), (SELECT max(as_of) FROM exchange_rates));
    DELETE FROM exchange_rates WHERE EXISTS (SELECT FROM incoming)
      AND currency NOT IN (SELECT currency FROM incoming)`,
  merge: [
    `INSERT INTO exchange_rates AS stored (currency, per_euro, as_of, source)
     SELECT DISTINCT ON (currency) currency, per_euro, as_of, source
     FROM incoming ORDER BY currency, per_euro
     ON CONFLICT (currency) DO UPDATE SET (per_euro, as_of, source) =
       (excluded.per_euro, excluded.as_of, excluded.source)
     WHERE stored IS DISTINCT FROM excluded
     RETURNING currency`,
  ],
};
