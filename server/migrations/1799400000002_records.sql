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
  source text NOT NULL,
  -- The address without its spelling, to know a sale again in another file.
  address_key text
);
CREATE INDEX ON sales (country, postal_code, sold_on);

CREATE TABLE rents (
  country text NOT NULL,
  postal_code text NOT NULL,
  as_of date NOT NULL,
  monthly_rent double precision NOT NULL,
  source text NOT NULL,
  PRIMARY KEY (country, postal_code)
);

CREATE TABLE markets (
  country text NOT NULL,
  postal_code text NOT NULL,
  as_of date NOT NULL,
  days_on_market real NOT NULL,
  source text NOT NULL,
  PRIMARY KEY (country, postal_code)
);

-- A postal code's centre. county_key is the state and county code, as in WA-033.
CREATE TABLE places (
  country text NOT NULL,
  postal_code text NOT NULL,
  county_key text,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  source text NOT NULL,
  PRIMARY KEY (country, postal_code)
);

-- Scores from 0 to 100. area_key is a county_key or a postal code.
CREATE TABLE hazards (
  country text NOT NULL,
  area_key text NOT NULL,
  area text NOT NULL,
  as_of date NOT NULL,
  flood smallint,
  fire smallint,
  earthquake smallint,
  wind smallint,
  heat smallint,
  other smallint,
  other_name text,
  source text NOT NULL,
  PRIMARY KEY (country, area_key)
);

CREATE TABLE schools (
  country text NOT NULL,
  name text NOT NULL,
  level text NOT NULL,
  rating smallint,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  as_of date NOT NULL,
  source text NOT NULL
);
CREATE INDEX ON schools (country, latitude, longitude);

-- One day's rates.
CREATE TABLE exchange_rates (
  currency text PRIMARY KEY,
  per_euro double precision NOT NULL,
  as_of date NOT NULL,
  source text NOT NULL
);
