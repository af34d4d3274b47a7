import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

/** Every country with a currency, as {code, name, currency}. */
export const COUNTRIES = Object.entries(countries)
  .filter(([, { currency }]) => currency.length > 0)
  .map(([code, { name, currency }]) => ({ code, name, currency: currency[0] }));

const byCode = new Map(COUNTRIES.map(country => [country.code, country]));

export const findCountry = code => byCode.get(code);

export const currencyName = code => currencies[code]?.name;
