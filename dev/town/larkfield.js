// Larkfield, WA is invented, and its postal codes are not real ZIP codes.
import moment from 'moment';

export const NEIGHBORHOODS = [
  {
    postalCode: '00418',
    value: 420_000,
    rent: 2600,
    daysOnMarket: 21,
    position: [47.212, -120.614],
    streets: ['Alder Lane', 'Birch Way', 'Orchard Street', 'Meadowlark Drive'],
  },
  {
    postalCode: '00419',
    value: 462_000,
    rent: 2780,
    daysOnMarket: 16,
    position: [47.238, -120.581],
    streets: [
      'Heron Ridge Road',
      'Juniper Court',
      'Summit Avenue',
      'Vista Way',
    ],
  },
  {
    postalCode: '00420',
    value: 384_000,
    rent: 2420,
    daysOnMarket: 33,
    position: [47.187, -120.648],
    streets: ['Foundry Street', 'Millrace Road', 'Depot Lane', 'Willow Bend'],
  },
];

// Percent a year, newest first. Calendar years keep the boom and the bust in place.
const RECENT_GROWTH = [3, 2.1, 2.8];
const GROWTH_FROM_2002 = [
  4.6, 5.2, 7.8, 11.4, 9.6, 2.9, -6.8, -9.1, -4.4, -5.6, -0.8, 7.9, 5.4, 6.1,
  6.8, 7.2, 5.1, 3.9, 7.4, 13.6, 6.2, -1.4,
];
const USUAL_GROWTH = 3;

/** The index so many years before `month`, as a share of the index then. */
export const indexLevel = (month, yearsAgo) => {
  let level = 1;
  for (let back = 0; back < yearsAgo; back++) {
    const growth =
      RECENT_GROWTH[back] ??
      GROWTH_FROM_2002[month.year() - back - 2002] ??
      USUAL_GROWTH;
    level /= (1 + growth / 100) ** Math.min(1, yearsAgo - back);
  }
  return level;
};

export const lastMonth = now => moment.utc(now).subtract(1, 'month');

export const SCHOOLS = [
  ['Alder Elementary', 'elementary', 8, 47.2165, -120.6085],
  ['Meadowlark Elementary', 'elementary', 7, 47.2031, -120.6312],
  ['Heron Ridge Elementary', 'elementary', 9, 47.2402, -120.5768],
  ['Millrace Elementary', 'elementary', 5, 47.1842, -120.6531],
  ['Foundry Middle School', 'middle', '', 47.1985, -120.6268],
  ['Orchard Middle School', 'middle', 7, 47.2271, -120.5954],
  ['Larkfield High School', 'high', 6, 47.1968, -120.5803],
  ['Summit High School', 'high', 9, 47.2517, -120.5692],
  ['Riverbend High School', 'high', 4, 47.1694, -120.6719],
];

/** Lark County's row, in the columns of the National Risk Index. */
export const COUNTY_HAZARDS = {
  STATEABBRV: 'WA',
  COUNTYFIPS: 999,
  COUNTY: 'Lark',
  COUNTYTYPE: 'County',
  IFLD_ALR_NPCTL: 51,
  WFIR_ALR_NPCTL: 62,
  ERQK_ALR_NPCTL: 78,
  SWND_ALR_NPCTL: 18,
  HWAV_ALR_NPCTL: 33,
  ISTM_ALR_NPCTL: 27,
  ISTM_EALB: 84_000,
};

export const RATES_PER_EURO = {
  USD: 1.15,
  GBP: 0.86,
  CAD: 1.58,
  AUD: 1.72,
  NZD: 1.92,
  CHF: 0.94,
  JPY: 175,
  CNY: 8.2,
  INR: 101,
  SGD: 1.49,
  MXN: 21,
  BRL: 6.3,
  SEK: 11,
  ZAR: 20,
};
