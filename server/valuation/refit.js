import { regionOf } from './evidence.js';
import { EVIDENCE_COLUMNS } from './evidenceSql.js';
import { fitRegion } from './region.js';

const FEWEST_SALES_A_YEAR = 10;

const SAVE_HISTORIES = `
  INSERT INTO sale_histories
  SELECT $1, region, postal_code,
         json_agg(json_build_object('year', year, 'medianValue', round(median))
                  ORDER BY year) FILTER (WHERE is_charted),
         (SELECT array_agg(DISTINCT source) FROM sales
          WHERE country = $1 AND postal_code = place.postal_code),
         max(last_sold_on) FILTER (WHERE is_charted)
  FROM unnest($2::text[], $3::text[]) place (region, postal_code),
  LATERAL (
    SELECT date_part('year', sold_on) AS year, max(sold_on) AS last_sold_on,
           percentile_cont(0.5) WITHIN GROUP (ORDER BY price) AS median,
           count(*) >= ${FEWEST_SALES_A_YEAR} AS is_charted
    FROM sales
    WHERE country = $1 AND postal_code = place.postal_code
    GROUP BY year) years
  GROUP BY region, postal_code
  ON CONFLICT (country, region, postal_code) DO UPDATE
  SET yearly_medians = excluded.yearly_medians, sources = excluded.sources,
      as_of = excluded.as_of
  RETURNING region`;

const FIND_REGION_EVIDENCE = `
  SELECT ${EVIDENCE_COLUMNS} FROM sale_histories place
  WHERE country = $1 AND region = $2
  ORDER BY postal_code`;

const SAVE_MODEL = `
  INSERT INTO region_models VALUES ($1, $2, $3)
  ON CONFLICT (country, region) DO UPDATE SET model = excluded.model`;

/**
 * Rebuilds what is derived from these postal codes' sales and index, inside the
 * caller's transaction. Only one region is in memory at a time.
 */
export const refitValuation = async (client, { country, postalCodes }) => {
  // Two imports at once would each fit without the other's rows.
  await client.query('LOCK TABLE region_models IN EXCLUSIVE MODE');
  const keys = [...new Set(postalCodes)];
  const changed = await client.query(SAVE_HISTORIES, [
    country,
    keys.map(regionOf),
    keys,
  ]);
  for (const region of new Set(changed.rows.map(row => row.region))) {
    const { rows } = await client.query(FIND_REGION_EVIDENCE, [
      country,
      region,
    ]);
    await client.query(SAVE_MODEL, [country, region, fitRegion(rows)]);
  }
};
