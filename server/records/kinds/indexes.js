import { findCountry } from '@gablewise/core/countries';
import {
  keyword,
  money,
  number,
  optional,
  required,
} from '../reading/columns.js';
import { Skip } from '../reading/problems.js';
import { columnPerMonth, gatherSeries, rowPerMonth } from './series.js';
import { latestWins } from './sql.js';

// In these currencies a typical rent is below the divide. In all, a home is above it.
const DOLLAR_SIZED = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF', 'SGD'];
const RENT_VALUE_DIVIDE = 20_000;
const LOWEST_USUAL_RENT = 150;
const MOST_USUAL_DAYS = 500;

const amount = money({ min: 1, max: 1e12 });

// All of Zillow's series share one layout; its own file names tell them apart.
const zillow = (name, code) => ({
  name,
  countries: ['US'],
  recognises: ({ keys }, fileName) =>
    keys.includes('regionid') &&
    keys.includes('sizerank') &&
    (!fileName.includes('_uc_') || fileName.toLowerCase().includes(code)),
});

const indexLayouts = (column, publisher) => [
  rowPerMonth(column),
  { ...columnPerMonth(column), publisher },
];

export const values = {
  about: 'Home value index (Zillow)',
  source: 'Home value index',
  movesValuation: true,
  layouts: indexLayouts(
    required('value, home value, median value, typical value, zhvi', amount),
    zillow('Zillow Home Value Index', 'zhvi'),
  ),
  createGatherer: gatherSeries({
    noun: 'a home value',
    isUsual: median => median >= RENT_VALUE_DIVIDE,
    toFields: (yearlyValues, asOf) => ({
      firstYear: asOf.slice(0, 4) - yearlyValues.length + 1,
      yearlyValues: yearlyValues.map(value => value && Math.round(value)),
    }),
  }),
  ...latestWins('value_series', [
    'postalCode',
    'asOf',
    'firstYear',
    'yearlyValues',
  ]),
};

export const rents = {
  about: 'Typical monthly rents (Zillow)',
  source: 'Rent index',
  layouts: indexLayouts(
    required('rent, monthly rent, median rent, zori, value', amount),
    zillow('Zillow Observed Rent Index', 'zori'),
  ),
  createGatherer: gatherSeries({
    noun: 'a monthly rent',
    isUsual: (median, country) =>
      !DOLLAR_SIZED.includes(findCountry(country).currency) ||
      (median >= LOWEST_USUAL_RENT && median < RENT_VALUE_DIVIDE),
    toFields: figures => ({ monthlyRent: figures.at(-1) }),
  }),
  ...latestWins('rents', ['postalCode', 'asOf', 'monthlyRent']),
};

const daysColumn = required(
  'days on market, median days on market, median dom, dom, days, value',
  number({ min: 0, max: 3650 }),
);
const qualityFlag = optional(
  'quality flag',
  keyword([[/^(1|true|y)/i, new Skip('quality flag marks it doubtful')]], null),
);

export const market = {
  about: 'Median days on market (Realtor.com)',
  source: 'Listing records',
  layouts: [
    {
      ...rowPerMonth(daysColumn, { qualityFlag }),
      publisher: {
        name: 'Realtor.com',
        countries: ['US'],
        recognises: ({ keys }) =>
          keys.includes('monthdateyyyymm') &&
          keys.includes('mediandaysonmarket'),
      },
    },
  ],
  createGatherer: gatherSeries({
    noun: 'a number of days on market',
    isUsual: median => median <= MOST_USUAL_DAYS,
    toFields: figures => ({ daysOnMarket: figures.at(-1) }),
  }),
  ...latestWins('markets', ['postalCode', 'asOf', 'daysOnMarket']),
};
