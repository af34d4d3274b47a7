-- Up Migration

-- Both tables are derived from sales and value_series at each import.

-- One row for each postal code that has sales.
CREATE TABLE sale_histories (
  country text NOT NULL,
  region text NOT NULL,
  postal_code text NOT NULL,
  -- [{year, medianValue}], or null where no year has enough sales.
  yearly_medians json,
  sources text[] NOT NULL,
  as_of date,
  PRIMARY KEY (country, region, postal_code)
);

CREATE TABLE region_models (
  country text NOT NULL,
  region text NOT NULL,
  -- Null where the region has too few sales.
  model json,
  PRIMARY KEY (country, region)
);
