import { hazards } from './hazards.js';
import { market, rents, values } from './indexes.js';
import { places } from './places.js';
import { rates } from './rates.js';
import { sales } from './sales.js';
import { schools } from './schools.js';

/**
 * A kind has:
 * - `about`, for --help, and `source`, the name shown when no other is known;
 * - `layouts`, each with `columns` and `toRecords(row, context, spread)`, and
 *   perhaps a `publisher`, a `headerless` form, or a `spread` of columns whose
 *   headings are data, such as one a month;
 * - the `table` and `fields` of its records, and the SQL that will `merge` them
 *   from `incoming`, after any that must first `prune` what is superseded.
 */
export const KINDS = {
  values,
  market,
  sales,
  rents,
  places,
  hazards,
  schools,
  rates,
};

export const findKind = name => {
  if (Object.hasOwn(KINDS, name)) return KINDS[name];
  throw new Error(
    `"${name}" is not a kind of records. Choose from ${Object.keys(KINDS).join(', ')}.`,
  );
};
