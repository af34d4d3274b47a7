import { findCountry } from '@gablewise/core/countries';
import {
  number,
  optional,
  positionColumns,
  postalColumns,
} from '../reading/columns.js';
import { UNREADABLE } from '../reading/problems.js';
import { upsert } from './sql.js';

export const stateCode = () => cell =>
  /^[a-z]{2}\.?$/i.test(cell) ? cell.slice(0, 2).toUpperCase() : UNREADABLE;

/** Reads a county's FIPS code, with or without its state's two digits. */
export const countyCode = number({ min: 1, max: 99_999, integer: true });

export const countyKeyOf = (state, county) =>
  `${state}-${String(county % 1000).padStart(3, '0')}`;

// Only US counties have hazard scores.
const inUs = reader => context =>
  context.country === 'US' ? reader(context) : () => null;

const layout = {
  columns: {
    ...postalColumns,
    ...positionColumns,
    state: optional(
      'state code, admin code1, state id, state',
      inUs(stateCode),
    ),
    county: optional('county code, county fips, admin code2', inUs(countyCode)),
  },
  headerless: {
    headings:
      'country,postal code,,,state code,,county code,,,latitude,longitude'.split(
        ',',
      ),
    startsWith: cells =>
      Boolean(findCountry(cells[0].toUpperCase())) &&
      cells.slice(9, 11).some(cell => /^-?\d+([.,]\d+)?$/.test(cell)),
  },
  publisher: { name: 'GeoNames', recognises: ({ hasHeader }) => !hasHeader },
  toRecords: ({ postalCode, latitude, longitude, state, county }) => {
    const countyKey = state && county && countyKeyOf(state, county);
    return [{ postalCode, countyKey, latitude, longitude }];
  },
};

const storage = {
  table: 'places',
  fields: ['postalCode', 'countyKey', 'latitude', 'longitude'],
};

// A postal code has a row for each of its villages: its centre is their mean.
// A file that names no county leaves the known one, which hazards depend on.
const CENTRES = `
  SELECT country, source, postal_code,
    coalesce(mode() WITHIN GROUP (ORDER BY county_key), (
      SELECT county_key FROM places
      WHERE (country, postal_code) = (incoming.country, incoming.postal_code))),
    avg(latitude::numeric), avg(longitude::numeric)
  FROM incoming GROUP BY country, source, postal_code`;

export const places = {
  about: 'Centres and counties of postal codes (GeoNames)',
  source: 'Postal code list',
  layouts: [layout],
  ...storage,
  merge: [upsert(storage, CENTRES)],
};
