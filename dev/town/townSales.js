import { randomLcg, randomNormal } from 'd3-random';
import moment from 'moment';
import { indexLevel, lastMonth, NEIGHBORHOODS } from './larkfield.js';

const SEED = 0.418;
const SALES_PER_CODE = 260;
const DAYS_OF_SALES = 700;

const HOUSE = { type: 'house', sqft: 1900, lot: 6500, premium: 1.02 };
const TOWNHOUSE = { type: 'townhouse', sqft: 1450, lot: 2000, premium: 0.96 };
const CONDO = { type: 'condo', sqft: 1000, lot: null, premium: 0.9 };
const HOUSING_MIX = [...Array(6).fill(HOUSE), TOWNHOUSE, CONDO];

/** The same homes on every run, sold over the two years before `now`. */
export const townSales = now => {
  const random = randomLcg(SEED);
  const normal = randomNormal.source(random)();
  const pick = items => items[Math.floor(random() * items.length)];
  const around = (typical, spread, step) =>
    Math.round((typical * Math.exp(normal() * spread)) / step) * step;

  const sale = ({ postalCode, value, streets }, index) => {
    const home = pick(HOUSING_MIX);
    const sqft = around(home.sqft, 0.24, 10);
    const yearBuilt = 1962 + Math.floor((random() + random()) * 30);
    const daysAgo = 5 + Math.floor(random() * DAYS_OF_SALES);
    const worth =
      value *
      home.premium *
      indexLevel(lastMonth(now), daysAgo / 365) *
      (sqft / 1800) ** 0.6 *
      1.002 ** (yearBuilt - 1992);
    return {
      'postal code': postalCode,
      'sale date': moment
        .utc(now)
        .subtract(daysAgo, 'days')
        .format('YYYY-MM-DD'),
      'sale price': around(worth, 0.07, 500),
      address: `${101 + index * 6} ${pick(streets)}`,
      'property type': home.type,
      sqft,
      beds: Math.min(6, Math.max(1, around(sqft / 580, 0.12, 1))),
      baths: Math.max(1, around(sqft / 820, 0.15, 0.5)),
      'year built': yearBuilt,
      'lot sqft': home.lot && around(home.lot, 0.3, 50),
    };
  };

  return NEIGHBORHOODS.flatMap(area =>
    Array.from({ length: SALES_PER_CODE }, (_, index) => sale(area, index)),
  );
};
