import { SALES_PER_POSTAL_CODE } from './evidence.js';

/**
 * The SQL for the columns `index` and `sales` of a sale_histories row named
 * `place`. The order is total, so the order of imports changes no result; the
 * hash keeps the limit from taking only the cheapest of one day's sales.
 */
export const EVIDENCE_COLUMNS = `
  (SELECT json_build_object('asOf', as_of, 'firstYear', first_year,
                            'yearlyValues', yearly_values, 'source', source)
   FROM value_series
   WHERE country = place.country AND postal_code = place.postal_code) AS index,
  (SELECT coalesce(json_agg(newest), '[]') FROM (
     SELECT sold_on AS "soldOn", price, address, sqft, beds, baths,
            property_type AS "propertyType", year_built AS "yearBuilt",
            lot_sqft AS "lotSqft", source
     FROM sales
     WHERE country = place.country AND postal_code = place.postal_code
     ORDER BY sold_on DESC, hashfloat8(price), price, sqft, beds, baths, year_built,
              lot_sqft, property_type, address
     LIMIT ${SALES_PER_POSTAL_CODE}) newest) AS sales`;
