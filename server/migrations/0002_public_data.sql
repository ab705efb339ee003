-- Up Migration

-- These tables keep what each public source says. Listings are computed from them, so the order
-- of imports does not affect the result.

CREATE TABLE directory_records (
  office_code text NOT NULL,
  registration_number text NOT NULL,
  -- The source's text by field name. A field that no file has provided is absent.
  fields jsonb NOT NULL,
  source_date date NOT NULL,
  -- The date of each field that comes from a file older than source_date.
  older_field_dates jsonb NOT NULL,
  -- The date of the newest file that lists the record.
  last_listed_date date NOT NULL,
  is_closed boolean NOT NULL,
  PRIMARY KEY (office_code, registration_number)
);

-- The newest complete refresh of each education office.
CREATE TABLE directory_refreshes (
  office_code text PRIMARY KEY,
  source_date date NOT NULL
);

CREATE TABLE tuition_schedules (
  sido text NOT NULL,
  -- Academy name, road name and building number: office workbooks have no registration number.
  match_key text NOT NULL,
  courses jsonb NOT NULL CHECK (jsonb_typeof(courses) = 'array'),
  source_date date NOT NULL,
  PRIMARY KEY (sido, match_key)
);

CREATE TABLE building_positions (
  sido text NOT NULL,
  -- City or district, road name and building number.
  building_key text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  source_date date NOT NULL,
  PRIMARY KEY (sido, building_key)
);

-- Stops an older region file from restoring a dong that a newer one abolished.
CREATE TABLE abolished_regions (code text PRIMARY KEY);
