// Spreadsheets drop the leading zeros of all-digit codes.
const DIGITS = new Map(
  Object.entries({
    4: 'AT AU BE CH DK HU NO NZ PH ZA',
    5: 'DE EE ES FI FR IT KR LT MX MY PL PR SK TR UA US VI',
    6: 'CN CO RO SG',
    7: 'JP',
    8: 'BR',
  }).flatMap(([digits, codes]) =>
    codes.split(' ').map(code => [code, Number(digits)]),
  ),
);

const ZIP_COUNTRIES = ['US', 'PR', 'VI'];
const ZIP_PLUS_FOUR = /^(\d{3,5})\d{4}$/;

/** The spelling under which a postal code's records are stored and found. */
export const postalKey = (country, text) => {
  let key = text
    .trim()
    .replace(/\.0{1,2}$/, '')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  if (ZIP_COUNTRIES.includes(country)) key = key.replace(ZIP_PLUS_FOUR, '$1');
  return /^\d+$/.test(key) ? key.padStart(DIGITS.get(country) ?? 0, '0') : key;
};

export const isPostalKey = (country, key) =>
  (ZIP_COUNTRIES.includes(country) ? /^\d{5}$/ : /^[A-Z0-9]{2,10}$/).test(key);

/** A person who types four digits of a ZIP code has left one out, not lost a zero. */
export const isTypedPostalCode = (country, text) =>
  ZIP_COUNTRIES.includes(country)
    ? /^\d{5}([\s–-]*\d{4})?$/.test(text)
    : isPostalKey(country, postalKey(country, text));

/** The postal code as it names an area: without a ZIP's last four. */
export const postalArea = ({ country, postalCode }) =>
  ZIP_COUNTRIES.includes(country) ? postalKey(country, postalCode) : postalCode;
