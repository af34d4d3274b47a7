// A column's first name is the documented one, and `reader(context, heading)`
// returns the function that reads its cells. A row is skipped for a blank cell
// where the column `isRequired`, and for a flawed one where it `isStrict`.
import { findCountry } from '@gablewise/core/countries';
import { oneLine } from '@gablewise/core/fields';
import { currencySymbol } from '@gablewise/core/format';
import { isPostalKey, postalKey } from '@gablewise/core/postalCode';
import { readDate } from './dates.js';
import { readNumber } from './numbers.js';
import { FileError, Flaw, Skip, UNREADABLE } from './problems.js';

const MAX_REMEMBERED = 100_000;

/** For columns whose few spellings come again and again. */
const remembering = read => {
  const known = new Map();
  return cell => {
    let value = known.get(cell);
    if (value === undefined) {
      if (known.size === MAX_REMEMBERED) known.clear();
      known.set(cell, (value = read(cell)));
    }
    return value;
  };
};

export const optional = (names, reader) => ({
  names: names.split(/,\s+/),
  reader,
});

export const required = (names, reader) => ({
  ...optional(names, reader),
  isRequired: true,
  isStrict: true,
});

export const text = () => cell => {
  if (cell.includes('\ufffd')) {
    throw new FileError(`"${cell}" is not UTF-8. Save the file as CSV UTF-8.`);
  }
  return oneLine(cell);
};

export const number =
  range =>
  ({ decimalMark }) =>
  cell =>
    readNumber(cell, range, decimalMark);

export const money = range => context => {
  const { currency } = findCountry(context.country);
  const symbol = currencySymbol(currency);
  const foreign = new Flaw(`not in ${currency} (check --country)`);
  const read = number(range)(context);
  return cell => {
    const [mark] = /[€£¥₹]|\b[A-Z]{3}\b/.exec(cell) ?? [];
    if (!mark) return read(cell);
    const isOwn = mark === currency || symbol.includes(mark);
    if (isOwn) return read(cell.replace(mark, '').trim());
    return cell.startsWith('#') ? UNREADABLE : foreign;
  };
};

export const day = context => remembering(cell => readDate(cell, context));

export const period = context => day({ ...context, isPeriod: true });

/** The value beside the first pattern that a cell matches. */
export const keyword =
  (choices, otherwise = UNREADABLE) =>
  () =>
    remembering(cell => {
      const choice = choices.find(([pattern]) => pattern.test(cell));
      return choice ? choice[1] : otherwise;
    });

export const countryColumn = optional('country, country code', context => {
  const { code, name } = findCountry(context.country);
  const aliases = { US: ['USA', 'United States of America'], GB: ['UK'] };
  const letters = spelling => spelling.toUpperCase().replace(/\P{L}/gu, '');
  const own = [code, name, ...(aliases[code] ?? [])].map(letters);
  const foreign = new Skip(`country is not ${code} (check --country)`);
  return remembering(cell => (own.includes(letters(cell)) ? code : foreign));
});

export const postalColumns = {
  country: countryColumn,
  postalCode: required(
    `postal code, zip, zip code, zip or postal code, zip/postal code, postcode,
     zip5, zcta, property zip, postal, region name`,
    ({ country }) =>
      remembering(cell => {
        const key = postalKey(country, cell);
        const isCode = isPostalKey(country, key) && /[1-9]/.test(key);
        return isCode ? key : UNREADABLE;
      }),
  ),
};

export const positionColumns = {
  latitude: required('latitude, lat', number({ min: -90, max: 90 })),
  longitude: required(
    'longitude, lon, lng, long',
    number({ min: -180, max: 180 }),
  ),
};
