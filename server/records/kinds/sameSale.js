// How a sale is known again, in the same file or in another.
import { columnList } from './sql.js';

const FILLER =
  /\b(st|street|ave?|avenue|rd|road|dr|drive|ln|lane|ct|court|pl|place|blvd|boulevard|wa?y|ter|terrace|cir|circle|pkwy|parkway|hwy|highway|trl|trail|apt|apartment|unit|ste|suite|flat)\b|[^\p{L}\d]/gu;
const COMPASS = /(n)orth|(s)outh|(e)ast|(w)est/g;

/** The same for "12 North Elm Street, Apt 3" and "12 N ELM ST #3". */
export const addressKeyOf = address =>
  address?.toLowerCase().replace(FILLER, '').replace(COMPASS, '$1$2$3$4') ||
  null;

const DETAILS = [
  'address',
  'addressKey',
  'sqft',
  'beds',
  'baths',
  'propertyType',
  'yearBuilt',
  'lotSqft',
];
export const SALE_FIELDS = ['postalCode', 'soldOn', 'price', ...DETAILS];

// One source dates a sale by its closing and another by its recording.
const SAME_SALE = `
  (stored.country, stored.postal_code, stored.price) =
    (incoming.country, incoming.postal_code, incoming.price)
  AND abs(stored.sold_on - incoming.sold_on) <= 31
  AND coalesce(
    stored.address_key = incoming.address_key,
    stored.sold_on = incoming.sold_on
      AND coalesce(abs(stored.sqft / incoming.sqft - 1) < 0.01, true)
      AND coalesce(stored.beds = incoming.beds, true))`;

const details = columnList(DETAILS);
const detailsOf = table => columnList(DETAILS, name => `${table}.${name}`);
const merged = name => `coalesce(incoming.${name}, stored.${name})`;

// A match that adds nothing is preferred, so that a repeated import is idle.
const UPDATE_KNOWN = `
  UPDATE sales SET (source, ${details}) = (best.source, ${detailsOf('best')})
  FROM (
    SELECT DISTINCT ON (stored.ctid) stored.ctid AS row_id, incoming.source,
      ${columnList(DETAILS, name => `${merged(name)} AS ${name}`)},
      (${columnList(DETAILS, merged)})
        IS DISTINCT FROM (${detailsOf('stored')}) AS differs
    FROM sales stored JOIN incoming ON ${SAME_SALE}
    ORDER BY stored.ctid, differs
  ) best
  WHERE sales.ctid = best.row_id AND best.differs
  RETURNING sales.postal_code`;

// In this order a postal code's sales also lie together on disk.
const IDENTITY = `postal_code COLLATE "C", sold_on, price, address_key,
  CASE WHEN address_key IS NULL THEN ARRAY[sqft, beds, baths, year_built, lot_sqft] END`;

const INSERT_NEW = `
  INSERT INTO sales (country, source, ${columnList(SALE_FIELDS)})
  SELECT DISTINCT ON (${IDENTITY}) country, source, ${columnList(SALE_FIELDS)}
  FROM incoming
  WHERE NOT EXISTS (SELECT FROM sales stored WHERE ${SAME_SALE})
  ORDER BY ${IDENTITY}, ${details}
  RETURNING postal_code`;

export const MERGE_SALES = [UPDATE_KNOWN, INSERT_NEW];
