import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import moment from 'moment';
import { importRecords } from '../../server/records/importRecords.js';
import { KINDS } from '../../server/records/kinds/index.js';
import { findRates } from '../../server/records/rates.js';
import {
  COUNTY_HAZARDS,
  indexLevel,
  lastMonth,
  NEIGHBORHOODS,
  RATES_PER_EURO,
  SCHOOLS,
} from './larkfield.js';
import { townSales } from './townSales.js';

const INDEX_YEARS = 25;

const SOURCES = {
  places: 'Sample postal codes',
  values: 'Sample home value index',
  sales: 'Sample county sales',
  market: 'Sample listing survey',
  rents: 'Sample rent index',
  hazards: 'Sample hazard index',
  schools: 'Sample school list',
  rates: 'Sample exchange rates',
};

const townRows = now => {
  const month = lastMonth(now);
  const date = month.format('YYYY-MM');
  const byArea = toRow =>
    NEIGHBORHOODS.map(area => ({ zip: area.postalCode, ...toRow(area) }));
  return {
    places: byArea(({ position: [latitude, longitude] }) => ({
      latitude,
      longitude,
      state: COUNTY_HAZARDS.STATEABBRV,
      'county code': COUNTY_HAZARDS.COUNTYFIPS,
    })),
    values: Array.from({ length: INDEX_YEARS + 1 }, (_, yearsAgo) =>
      byArea(({ value }) => ({
        date: month.clone().subtract(yearsAgo, 'years').format('YYYY-MM'),
        value: Math.round(value * indexLevel(month, yearsAgo)),
      })),
    ).flat(),
    sales: townSales(now),
    market: byArea(({ daysOnMarket }) => ({ date, daysOnMarket })),
    rents: byArea(({ rent }) => ({ date, rent })),
    hazards: [{ ...COUNTY_HAZARDS, NRI_VER: date }],
    schools: SCHOOLS.map(([name, level, rating, latitude, longitude]) => ({
      name,
      level,
      rating,
      latitude,
      longitude,
    })),
    // A year old, so that real rates imported later are newer and replace them.
    rates: [
      {
        date: moment.utc(now).subtract(1, 'year').format('YYYY-MM-DD'),
        ...RATES_PER_EURO,
      },
    ],
  };
};

const toCsv = rows =>
  [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');

/** Loads Larkfield through the importer, dated from `now`, replacing its last load. */
export const loadTown = async (db, now) => {
  const folder = await mkdtemp(join(tmpdir(), 'gablewise-town-'));
  try {
    for (const [kind, rows] of Object.entries(townRows(now))) {
      const source = SOURCES[kind];
      await db.query(`DELETE FROM ${KINDS[kind].table} WHERE source = $1`, [
        source,
      ]);
      if (kind === 'rates' && (await findRates(db))) continue;
      const file = join(folder, `${kind}.csv`);
      await writeFile(file, toCsv(rows));
      await importRecords(db, { kind, file, country: 'US', source, now });
    }
  } finally {
    await rm(folder, { recursive: true });
  }
};
