-- Up Migration

-- The home value index: one value a year, in the month of as_of, null in a gap.
CREATE TABLE value_series (
  country text NOT NULL,
  postal_code text NOT NULL,
  as_of date NOT NULL,
  first_year integer NOT NULL,
  yearly_values double precision[] NOT NULL,
  source text NOT NULL,
  PRIMARY KEY (country, postal_code)
);

CREATE TABLE sales (
  country text NOT NULL,
  postal_code text NOT NULL,
  sold_on date NOT NULL,
  price double precision NOT NULL,
  address text,
  sqft real,
  beds real,
  baths real,
  property_type text,
  year_built integer,
  lot_sqft real,
  source text NOT NULL
);
CREATE INDEX ON sales (country, postal_code, sold_on);
