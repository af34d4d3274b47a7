import { inTransaction } from '../../../server/database.js';
import { refitValuation } from '../../../server/valuation/refit.js';

export const NOW = new Date('2027-01-08T12:00:00Z');

export const HOME = {
  street: '418 Alder Lane',
  country: 'US',
  postalCode: '00401',
  sqft: 1800,
  beds: 3,
  baths: 2,
  propertyType: 'house',
  yearBuilt: 1980,
  lotSqft: 6000,
};

export const JUDGEMENT = {
  conditionScore: 6,
  sqft: null,
  estimatedValue: null,
  valueLow: null,
  valueHigh: null,
};

const DAY_MS = 24 * 60 * 60 * 1000;

/** What a home is really worth where HOME is worth `level`. */
export const worthOf = (home, level = 400_000) =>
  level *
  (home.sqft / HOME.sqft) ** 0.7 *
  (home.lotSqft / HOME.lotSqft) ** 0.1 *
  1.05 ** (home.baths - HOME.baths) *
  1.003 ** (home.yearBuilt - HOME.yearBuilt) *
  (home.propertyType === 'townhouse' ? 0.8 : 1);

/** Seeded sales of one postal code, newest first, priced about their worth. */
export const inventSales = ({
  postalCode = HOME.postalCode,
  count = 300,
  level,
  until = '2026-12-31',
  days = 540,
  yearlyGrowth = 1,
  noise = 0.1,
  seed = Number(postalCode),
  ...fixed
} = {}) => {
  let state = seed * 7919 + 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const normal = () =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());

  return Array.from({ length: count }, (_, i) => {
    const sqft = Math.round(HOME.sqft * Math.exp(0.3 * normal()));
    const rooms = each => Math.max(1, Math.round(sqft / each + normal() / 2));
    const home = {
      sqft,
      beds: rooms(600),
      baths: rooms(900),
      propertyType: random() < 0.2 ? 'townhouse' : 'house',
      yearBuilt: 1940 + Math.floor(80 * random()),
      lotSqft: Math.round(HOME.lotSqft * Math.exp(0.5 * normal())),
    };
    const daysAgo = Math.floor((i * days) / count);
    const luck = Math.exp(noise * normal()) / yearlyGrowth ** (daysAgo / 365);
    return {
      postalCode,
      soldOn: new Date(Date.parse(until) - daysAgo * DAY_MS)
        .toISOString()
        .slice(0, 10),
      price: Math.round(worthOf(home, level) * luck),
      address: `${i + 1} ${4 + Math.floor(40 * random())}0th Street`,
      source: 'County sales',
      ...home,
      ...fixed,
    };
  });
};

export const insertSales = (db, sales, country = 'US') =>
  db.query(
    `INSERT INTO sales (country, postal_code, sold_on, price, address, sqft, beds,
                        baths, property_type, year_built, lot_sqft, source)
     SELECT $1, * FROM json_to_recordset($2) AS sale (
       "postalCode" text, "soldOn" date, price float, address text, sqft real,
       beds real, baths real, "propertyType" text, "yearBuilt" integer,
       "lotSqft" real, source text)`,
    [country, JSON.stringify(sales)],
  );

export const refit = (db, postalCodes, country = 'US') =>
  inTransaction(db, client => refitValuation(client, { country, postalCodes }));
