import { postalKey } from '@gablewise/core/postalCode';
import { findComparables } from './comparables.js';
import { recordsSource, regionOf } from './evidence.js';
import { EVIDENCE_COLUMNS } from './evidenceSql.js';
import { createValuer } from './valuer.js';

// One statement, so that an import that ends meanwhile is seen whole or not at all.
const FIND_EVIDENCE = `
  SELECT ${EVIDENCE_COLUMNS}, model AS region,
         yearly_medians AS medians, sources, as_of AS "asOf"
  FROM (VALUES ($1, $2, $3)) place (country, region, postal_code)
  LEFT JOIN region_models USING (country, region)
  LEFT JOIN sale_histories USING (country, region, postal_code)`;

/**
 * Values a home from its postal code's records and the vision model's
 * judgement. Null when there are no current records and the model gave no value.
 */
export const appraise = async (db, { property, judgement, now }) => {
  const key = postalKey(property.country, property.postalCode);
  const { rows } = await db.query(FIND_EVIDENCE, [
    property.country,
    regionOf(key),
    key,
  ]);
  const { medians, sources, asOf, ...evidence } = rows[0];
  const appraisal = createValuer(evidence, now)(property, judgement);
  if (!appraisal) return null;

  const home = { ...property, sqft: property.sqft ?? judgement.sqft };
  return {
    ...appraisal,
    comparables: findComparables(evidence, home, now),
    valuePoints: medians && {
      value: medians,
      source: recordsSource(sources, asOf),
    },
  };
};
