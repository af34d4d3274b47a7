import { roundTo } from '@gablewise/core/format';
import { HAZARD_LABELS, hazardLevel } from '@gablewise/core/hazards';
import { changePct } from '@gablewise/core/market';
import { postalKey } from '@gablewise/core/postalCode';
import { isCurrent, TYPICAL_SQFT } from '../valuation/evidence.js';
import { clamp } from '../valuation/statistics.js';

const SCHOOL_RADIUS_MILES = 10;
const SCHOOLS_PER_LEVEL = 3;
const MILES_PER_DEGREE = 69.093;
const RADIUS_DEGREES = SCHOOL_RADIUS_MILES / MILES_PER_DEGREE;
const RENT_SCALE = { least: 0.6, most: 1.6 };

const rowOf = table => `
  (SELECT to_json(${table}) FROM ${table} WHERE country = $1 AND postal_code = $2)`;

// The box lets the index find the candidates; the haversine measures them.
const NEARBY_SCHOOLS = `
  SELECT school.*, miles,
    row_number() OVER (PARTITION BY level ORDER BY miles, name) AS nearness
  FROM place, LATERAL (
    SELECT ${RADIUS_DEGREES} / greatest(cosd(place.latitude), 0.01) AS span
  ) box, schools school, LATERAL (
    SELECT 2 * ${MILES_PER_DEGREE} * asind(least(1, sqrt(
      sind((school.latitude - place.latitude) / 2) ^ 2 +
      sind((school.longitude - place.longitude) / 2) ^ 2 *
        cosd(school.latitude) * cosd(place.latitude)))) AS miles
  ) distance
  WHERE school.country = $1 AND miles <= ${SCHOOL_RADIUS_MILES}
    AND school.latitude BETWEEN place.latitude - ${RADIUS_DEGREES}
      AND place.latitude + ${RADIUS_DEGREES}
    AND school.longitude BETWEEN place.longitude - span AND place.longitude + span`;

// One statement is one round trip, and sees an import whole or not at all.
const AREA_RECORDS = `
  WITH place AS (SELECT * FROM places WHERE country = $1 AND postal_code = $2)
  SELECT ${rowOf('value_series')} AS series,
    ${rowOf('markets')} AS market,
    ${rowOf('rents')} AS rent,
    (SELECT to_json(hazards) FROM hazards
     WHERE country = $1 AND area_key IN ($2, (SELECT county_key FROM place))
     ORDER BY area_key = $2 DESC LIMIT 1) AS hazards,
    (SELECT json_agg(nearby ORDER BY miles, name, level) FROM (${NEARBY_SCHOOLS}) nearby
     WHERE nearness <= ${SCHOOLS_PER_LEVEL}) AS schools`;

const fact = (row, value, more) => ({
  value,
  source: { kind: 'records', name: row.source, asOf: row.as_of, ...more },
});

const valuePointsOf = series =>
  series.yearly_values
    .map((value, index) => ({
      year: series.first_year + index,
      medianValue: value && Math.round(value),
    }))
    .filter(({ medianValue }) => medianValue !== null);

const yearlyChangeFact = series => {
  const [latest, before] = series.yearly_values.toReversed();
  return before ? fact(series, roundTo(changePct(before, latest), 1)) : null;
};

/** Rent grows more slowly than floor area, and the index knows no extremes. */
const rentFor = (typicalRent, sqft) => {
  const scale = Math.sqrt((sqft ?? TYPICAL_SQFT) / TYPICAL_SQFT);
  const bounded = clamp(scale, RENT_SCALE.least, RENT_SCALE.most);
  return Math.round(Number((typicalRent * bounded).toPrecision(3)));
};

const hazardSummary = (score, isCounty) => {
  if (score === null) {
    return `No score is published for this ${isCounty ? 'county' : 'postal code'}.`;
  }
  if (!isCounty) return `This postal code scores ${score} out of 100.`;
  if (score === 0 || score === 100) {
    return `Expected loss rate is among the ${score ? 'highest' : 'lowest'} of US counties.`;
  }
  return `Expected loss rate is above ${score}% of US counties.`;
};

const hazardsFact = (row, isCounty) => {
  const hazards = Object.entries(HAZARD_LABELS).map(([kind, label]) => ({
    kind,
    name: (kind === 'other' && row.other_name) || label,
    score: row[kind],
    level: hazardLevel(row[kind]),
    summary: hazardSummary(row[kind], isCounty),
  }));
  return fact(row, hazards, {
    area: row.area,
    ...(!isCounty && { isByPostalCode: true }),
  });
};

/** Schools may come from several lists: all are named, with the oldest date. */
const schoolsFact = rows =>
  fact(
    {
      source: [...new Set(rows.map(row => row.source))].join(' and '),
      as_of: rows.map(row => row.as_of).sort()[0],
    },
    rows.map(({ name, level, rating, miles }) => ({
      name,
      level,
      rating,
      distanceMiles: roundTo(miles, 2),
    })),
  );

/** What the records say of a home's postal code: each {value, source} or null. */
export const findAreaFacts = async (db, { property, sqft, now }) => {
  const key = postalKey(property.country, property.postalCode);
  const { rows } = await db.query(AREA_RECORDS, [property.country, key]);
  const [{ series, market, rent, hazards, schools }] = rows;
  const current = row => (row && isCurrent(row.as_of, now) ? row : null);
  return {
    valuePoints: series && fact(series, valuePointsOf(series)),
    yoyChangePct: current(series) && yearlyChangeFact(series),
    daysOnMarket:
      current(market) && fact(market, Math.round(market.days_on_market)),
    monthlyRent: current(rent) && fact(rent, rentFor(rent.monthly_rent, sqft)),
    hazards: hazards && hazardsFact(hazards, hazards.area_key !== key),
    schools: schools && schoolsFact(schools),
  };
};
