import { PROPERTY_NUMBERS, streetLine } from '@gablewise/core/property';
import { areaColumn } from '../reading/areaColumn.js';
import {
  day,
  keyword,
  money,
  number,
  optional,
  postalColumns,
  required,
  text,
} from '../reading/columns.js';
import { Skip } from '../reading/problems.js';
import { addressKeyOf, MERGE_SALES, SALE_FIELDS } from './sameSale.js';

const LISTING = new Skip('a listing, not a sale');
const PRICES = { min: 5000, max: 1e12, tooLow: new Skip('nominal price') };

const PROPERTY_TYPES = [
  [
    /vacant|^(\w+\W+)?(land|lots?)\b|commercial|industrial|office|retail|parking|timeshare|moorage/i,
    new Skip('land, or not a home'),
  ],
  [/town|terrace|\brow/i, 'townhouse'],
  [/multi|plex|(two|three|four|[2-4])\W*(family|unit)/i, 'multifamily'],
  [/condo|co-?op|apartment|flat/i, 'condo'],
  [/manufactured|mobile/i, 'manufactured'],
  [/single|(one|1)\W*family|house|detached|bungalow|ranch|sf[rh]/i, 'house'],
];

const columns = {
  saleType: optional(
    'sale type',
    keyword([[/listing$|for.sale|\brent|\blease\b|\bplan\b/i, LISTING]], null),
  ),
  status: optional(
    'status, sale status, listing status, standard status, mls status',
    keyword(
      [
        [
          /^((recently.)?sold|closed|complete|recorded|settled|(s|sld|cls?d?)$)/i,
          null,
        ],
      ],
      LISTING,
    ),
  ),
  propertyType: optional(
    'property type, home type, type',
    keyword(PROPERTY_TYPES),
  ),
  ...postalColumns,
  soldOn: required(
    `sale date, sold date, date sold, sold on, date of sale, close date,
     closing date, date of transfer, document date, date`,
    day,
  ),
  price: required(
    `sale price, sold price, sales price, close price, closing price,
     price paid, sale amount, price`,
    money(PRICES),
  ),
  address: optional(
    'address, street address, property address, full address',
    text,
  ),
  unit: optional('unit, unit number, apartment number, apt', text),
  sqft: areaColumn(
    {
      names: `floor area, living area, sqft, square feet, square footage, m2,
        sqm, square metres, square meters`,
      stems: 'floor area, living area, living, finished, building, area, size',
    },
    PROPERTY_NUMBERS.sqft,
  ),
  beds: optional(
    'beds, bedrooms, bedrooms total, bed',
    number(PROPERTY_NUMBERS.beds),
  ),
  baths: optional(
    'baths, bathrooms, bathrooms total, bath',
    number(PROPERTY_NUMBERS.baths),
  ),
  yearBuilt: optional(
    'year built, yr built, built',
    number(PROPERTY_NUMBERS.yearBuilt),
  ),
  lotSqft: areaColumn(
    {
      names: 'lot size, lot area, land area, land size, acres, acreage',
      stems: 'lot size, lot area, land area, land size, lot, land, plot',
    },
    PROPERTY_NUMBERS.lotSqft,
  ),
};

const toRecords = row => {
  const address =
    row.address && streetLine({ street: row.address, unit: row.unit });
  return [
    {
      postalCode: row.postalCode,
      soldOn: row.soldOn,
      price: row.price,
      address,
      addressKey: addressKeyOf(address),
      sqft: row.sqft,
      beds: row.beds,
      baths: row.baths,
      propertyType: row.propertyType,
      yearBuilt: row.yearBuilt,
      lotSqft: row.lotSqft,
    },
  ];
};

export const sales = {
  about: 'Recorded sales (a county, an MLS or Redfin)',
  source: 'Recorded sales',
  movesValuation: true,
  layouts: [{ columns, toRecords }],
  table: 'sales',
  fields: SALE_FIELDS,
  merge: MERGE_SALES,
};
