import { mapValues } from '@gablewise/core/fields';
import { HAZARD_LABELS } from '@gablewise/core/hazards';
import {
  keyword,
  number,
  optional,
  period,
  postalColumns,
  required,
  text,
} from '../reading/columns.js';
import { monthEnd } from '../reading/dates.js';
import { Skip } from '../reading/problems.js';
import { countyCode, countyKeyOf, stateCode } from './places.js';
import { latestWins } from './sql.js';

const HAZARD_KINDS = Object.keys(HAZARD_LABELS);

// Inland flooding, IFLD, was RFLD before the 2025 edition.
const FEMA_CODES = {
  flood: ['CFLD', 'IFLD', 'RFLD'],
  fire: ['WFIR'],
  earthquake: ['ERQK'],
  wind: ['HRCN', 'SWND', 'TRND'],
  heat: ['HWAV'],
};
const FEMA_OTHERS = {
  AVLN: 'Avalanche',
  CWAV: 'Cold wave',
  HAIL: 'Hail',
  ISTM: 'Ice storm',
  LNDS: 'Landslide',
  LTNG: 'Lightning',
  TSUN: 'Tsunami',
  VLCN: 'Volcanic activity',
  WNTW: 'Winter weather',
};
const OTHER_CODES = Object.keys(FEMA_OTHERS);

const score = number({ min: 0, max: 100, integer: true });

const scored = record =>
  HAZARD_KINDS.some(kind => record[kind] !== null)
    ? [{ ...record, asOf: monthEnd(record.asOf) }]
    : new Skip('no hazard score');

// With one of its parts unread, the highest of a hazard's scores could be too low.
const femaColumns = (codes, suffix, reader) =>
  Object.fromEntries(
    codes.map(code => [
      code + suffix,
      { ...optional(code + suffix, reader), isStrict: true },
    ]),
  );

const femaCounty = row => {
  const highest = codes => {
    const scores = codes
      .map(code => row[`${code}_ALR_NPCTL`])
      .filter(value => value !== null);
    return scores.length > 0 ? Math.max(...scores) : null;
  };
  const loss = code => row[`${code}_EALB`];
  const [costliest] = OTHER_CODES.filter(loss).sort(
    (a, b) => loss(b) - loss(a),
  );
  return scored({
    areaKey: countyKeyOf(row.state, row.county),
    area: [row.name, row.type].filter(Boolean).join(' '),
    asOf: row.edition,
    ...mapValues(FEMA_CODES, highest),
    other: costliest ? highest([costliest]) : null,
    otherName: FEMA_OTHERS[costliest] ?? null,
  });
};

const fema = {
  columns: {
    tract: optional(
      'TRACTFIPS',
      keyword([], new Skip('a census tract (get the county table)')),
    ),
    state: required('STATEABBRV', stateCode),
    county: required('COUNTYFIPS, STCOFIPS', countyCode),
    name: required('COUNTY', text),
    type: optional('COUNTYTYPE', text),
    edition: required('NRI_VER', period),
    // Loss rates, since FEMA's headline risk scores grow with population.
    ...femaColumns(
      [...Object.values(FEMA_CODES).flat(), ...OTHER_CODES],
      '_ALR_NPCTL',
      score,
    ),
    ...femaColumns(OTHER_CODES, '_EALB', number({ min: 0, max: 1e13 })),
  },
  publisher: {
    name: 'FEMA National Risk Index',
    countries: ['US'],
    recognises: () => true,
  },
  toRecords: femaCounty,
};

const plain = {
  columns: {
    ...postalColumns,
    asOf: required('date, as of, year', period),
    ...mapValues(HAZARD_LABELS, (label, kind) =>
      optional(`${kind}, ${kind} score, ${kind} risk`, score),
    ),
    otherName: optional('other name', text),
  },
  toRecords: ({ country, postalCode, ...row }) =>
    scored({ ...row, areaKey: postalCode, area: `postal code ${postalCode}` }),
};

export const hazards = {
  about: 'Hazard scores (FEMA National Risk Index; load places too)',
  source: 'Hazard records',
  layouts: [plain, fema],
  ...latestWins('hazards', [
    'areaKey',
    'area',
    'asOf',
    ...HAZARD_KINDS,
    'otherName',
  ]),
};
