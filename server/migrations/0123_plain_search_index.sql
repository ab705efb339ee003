-- Up Migration

-- Every table here is derived from academies, courses and regions by refreshSearchIndex. They start
-- empty, and migrateAndIndex rebuilds them whenever search_entries is empty.
--
-- An area key is a path: '경기도/', '경기도/파주시/', '경기도/파주시/목동동/'.
-- The subject or grade band 'any' means that none is selected.

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A running server's save or import locks academies first, so this order cannot deadlock with it.
LOCK TABLE academies;
DROP TABLE academy_prices, search_entries, areas, area_averages,
  area_counts, price_counts, capacity_counts, name_token_counts;
DROP FUNCTION has_several_subjects;
DROP TYPE area_key_range;

-- One row for each open academy.
CREATE TABLE search_entries (
  academy_id uuid PRIMARY KEY REFERENCES academies ON DELETE CASCADE,
  -- A study hall or an adult vocational school.
  is_ranked_last boolean NOT NULL,
  -- Whether the academy may teach bands that are not in grade_bands.
  has_unknown_grade_bands boolean NOT NULL,
  listing_score integer NOT NULL,
  lat double precision,
  lng double precision,
  position point GENERATED ALWAYS AS (project_position(lat, lng)) STORED,
  -- rating_score, capacity and subjects are NULL when unknown.
  rating_score double precision,
  capacity integer,
  subjects text[] COLLATE "C",
  grade_bands text[] COLLATE "C" NOT NULL,
  -- The name's letters and digits, in lower case.
  plain_name text COLLATE "C" NOT NULL,
  sido_key text COLLATE "C" NOT NULL,
  sigungu_key text COLLATE "C" NOT NULL,
  dong_key text COLLATE "C" NOT NULL,
  -- Text keys (see textKeys.ts), each after a space. A tag is a region, subject or grade word.
  -- all_keys holds the name's and the tags' keys, then those of the courses and the building.
  name_keys text COLLATE "C" NOT NULL,
  initial_keys text COLLATE "C" NOT NULL,
  tag_keys text COLLATE "C" NOT NULL,
  all_keys text COLLATE "C" NOT NULL,
  -- academy_prices as { "math/middle": 320000 }, so that a tuition filter needs no join.
  monthly_totals jsonb NOT NULL
);
CREATE INDEX ON search_entries (sido_key);
CREATE INDEX ON search_entries (sigungu_key);
CREATE INDEX ON search_entries (dong_key);
CREATE INDEX search_entries_without_position ON search_entries (dong_key) WHERE position IS NULL;
CREATE INDEX ON search_entries USING gist (position);
CREATE INDEX search_entries_by_text ON search_entries
  USING gin (all_keys gin_trgm_ops, initial_keys gin_trgm_ops);

-- The representative course of a published academy for each subject and grade band.
CREATE TABLE academy_prices (
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  subject text COLLATE "C" NOT NULL,
  grade_band text COLLATE "C" NOT NULL,
  course_id uuid NOT NULL,
  -- The subject of the average that this price is compared with.
  compared_subject text COLLATE "C" NOT NULL,
  monthly_total_krw bigint NOT NULL,
  hourly_rate_krw bigint,
  academy_type text COLLATE "C" NOT NULL,
  -- NULL for a closed academy, which no average includes.
  sigungu_key text COLLATE "C",
  -- Also NULL for an academy with no dong.
  dong_key text COLLATE "C",
  PRIMARY KEY (academy_id, subject, grade_band)
);
CREATE INDEX ON academy_prices (subject, sigungu_key, grade_band);

-- Provinces, districts and dongs. Academies with no dong are in a dong whose name is empty.
CREATE TABLE areas (
  area_key text COLLATE "C" PRIMARY KEY,
  level text NOT NULL CHECK (level IN ('sido', 'sigungu', 'dong')),
  parent_key text COLLATE "C" GENERATED ALWAYS AS (regexp_replace(area_key, '[^/]*/$', '')) STORED,
  sido text GENERATED ALWAYS AS (split_part(area_key, '/', 1)) STORED,
  sigungu text GENERATED ALWAYS AS (split_part(area_key, '/', 2)) STORED,
  name text GENERATED ALWAYS AS (split_part(area_key, '/', -2)) STORED,
  name_keys text COLLATE "C" NOT NULL,
  academy_count integer NOT NULL DEFAULT 0,
  lat double precision,
  lng double precision,
  position point GENERATED ALWAYS AS (project_position(lat, lng)) STORED,
  -- { south, west, north, east }
  bounds json
);
CREATE INDEX ON areas (parent_key);
CREATE INDEX ON areas USING gist (position);

-- The prices of each district and dong: monthly totals, and hourly rates where hours are known.
CREATE TABLE area_averages (
  area_key text COLLATE "C" NOT NULL,
  subject text COLLATE "C" NOT NULL,
  grade_band text COLLATE "C" NOT NULL,
  basis text COLLATE "C" NOT NULL CHECK (basis IN ('monthly', 'hourly')),
  level text NOT NULL CHECK (level IN ('sigungu', 'dong')),
  -- The last non-empty name of the key: the district of 세종특별자치시 is the city itself.
  area_name text GENERATED ALWAYS AS (split_part(rtrim(area_key, '/'), '/', -1)) STORED,
  academy_count integer NOT NULL,
  average_krw numeric NOT NULL,
  -- The 5th, 25th, 75th and 95th percentiles.
  percentiles_krw bigint[] NOT NULL,
  PRIMARY KEY (subject, grade_band, basis, area_key)
);
CREATE INDEX ON area_averages (area_key);

-- The middle half of the monthly totals of one academy type, in each district and dong.
CREATE TABLE area_price_ranges (
  area_key text COLLATE "C" NOT NULL,
  subject text COLLATE "C" NOT NULL,
  grade_band text COLLATE "C" NOT NULL,
  academy_type text COLLATE "C" NOT NULL,
  level text NOT NULL CHECK (level IN ('sigungu', 'dong')),
  area_name text GENERATED ALWAYS AS (split_part(rtrim(area_key, '/'), '/', -1)) STORED,
  academy_count integer NOT NULL,
  low_krw bigint NOT NULL,
  high_krw bigint NOT NULL,
  PRIMARY KEY (area_key, subject, grade_band, academy_type)
);
