-- Up Migration

-- Every table here is derived from academies, courses and regions by refreshSearchIndex.
--
-- An area key is a path: '' is the country, then '경기도/', '경기도/파주시/', '경기도/파주시/목동동/'.
-- In the C collation, an area and its descendants are one range of keys.
-- The subject or grade band 'any' means that none is selected, and the grade band 'unknown' that
-- the academy states none.

-- Mercator preserves angles, so nearby distances keep their order. The unit is one Earth radius.
CREATE FUNCTION project_position(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(radians(lng), asinh(tan(radians(lat))));

-- Each of the 19 initial consonants starts 588 consecutive code points.
CREATE FUNCTION extract_initial_consonants(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN array_to_string(ARRAY(
  SELECT CASE WHEN ascii(letter) BETWEEN ascii('가') AND ascii('힣')
    THEN substr('ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ', (ascii(letter) - ascii('가')) / 588 + 1, 1)
    ELSE letter END
  FROM string_to_table(name, NULL) AS letter
), '');

-- The representative course of a published academy for each subject and grade band.
CREATE TABLE academy_prices (
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  subject text COLLATE "C" NOT NULL,
  grade_band text COLLATE "C" NOT NULL,
  course_id uuid NOT NULL,
  monthly_total_krw bigint NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  -- NULL for a closed academy, which no search or average includes.
  dong_key text COLLATE "C",
  PRIMARY KEY (academy_id, subject, grade_band)
);
CREATE INDEX academy_prices_by_area ON academy_prices (subject, grade_band, dong_key)
  INCLUDE (monthly_total_krw, search_name, academy_id);
CREATE INDEX academy_prices_by_total
  ON academy_prices (subject, grade_band, monthly_total_krw, search_name, academy_id)
  INCLUDE (dong_key);

-- One row for each open academy. A cascading delete would leave it counted in the tables below.
CREATE TABLE search_entries (
  academy_id uuid PRIMARY KEY REFERENCES academies,
  subject_mask integer NOT NULL,
  -- grade_mask, capacity and monthly_totals are NULL when unknown.
  grade_mask integer,
  capacity integer,
  -- Ascending from the best rating; NULL without reviews.
  rating_rank double precision,
  lat double precision,
  lng double precision,
  position point GENERATED ALWAYS AS (project_position(lat, lng)) STORED,
  -- academy_prices as { "math/middle": 320000 }, so that a tuition filter needs no join.
  monthly_totals jsonb,
  search_name text COLLATE "C" NOT NULL,
  name_initials text COLLATE "C" NOT NULL,
  sido_key text COLLATE "C" NOT NULL,
  sigungu_key text COLLATE "C" NOT NULL,
  dong_key text COLLATE "C" NOT NULL,
  name_tokens text[] COLLATE "C" NOT NULL
);
-- The included columns let a search skip and count entries without reading the table.
CREATE INDEX search_entries_by_name ON search_entries (search_name, academy_id)
  INCLUDE (subject_mask, grade_mask, name_initials);
-- Five of six academies state no grade band.
CREATE INDEX search_entries_with_grade_by_name ON search_entries (search_name, academy_id)
  INCLUDE (subject_mask, grade_mask) WHERE grade_mask IS NOT NULL;
CREATE INDEX search_entries_by_sido ON search_entries (sido_key, search_name, academy_id)
  INCLUDE (subject_mask, grade_mask, capacity, monthly_totals);
CREATE INDEX search_entries_by_sigungu ON search_entries (sigungu_key, search_name, academy_id)
  INCLUDE (subject_mask, grade_mask, capacity, monthly_totals, rating_rank, position);
CREATE INDEX search_entries_by_dong ON search_entries (dong_key, search_name, academy_id);
CREATE INDEX search_entries_by_rating ON search_entries (rating_rank, search_name, academy_id)
  WHERE rating_rank IS NOT NULL;
CREATE INDEX search_entries_by_sigungu_rating
  ON search_entries (sigungu_key, rating_rank, search_name, academy_id)
  WHERE rating_rank IS NOT NULL;
CREATE INDEX search_entries_by_position ON search_entries USING spgist (position)
  WHERE position IS NOT NULL;
CREATE INDEX search_entries_by_name_token ON search_entries USING gin (name_tokens);

-- Provinces, districts and dongs. Academies with no dong are in a dong whose name is empty.
CREATE TABLE areas (
  area_key text COLLATE "C" PRIMARY KEY,
  level text NOT NULL CHECK (level IN ('sido', 'sigungu', 'dong')),
  parent_key text COLLATE "C" GENERATED ALWAYS AS (regexp_replace(area_key, '[^/]*/$', '')) STORED,
  sido text GENERATED ALWAYS AS (split_part(area_key, '/', 1)) STORED,
  sigungu text GENERATED ALWAYS AS (split_part(area_key, '/', 2)) STORED,
  name text GENERATED ALWAYS AS (split_part(area_key, '/', -2)) STORED,
  academy_count integer NOT NULL,
  -- Of the academies that have their own position. Sums of numeric values do not drift.
  position_count integer NOT NULL,
  lat_sum numeric NOT NULL,
  lng_sum numeric NOT NULL,
  lat double precision,
  lng double precision,
  position point GENERATED ALWAYS AS (project_position(lat, lng)) STORED,
  -- { south, west, north, east }
  bounds json
);
CREATE INDEX areas_by_parent ON areas (parent_key);
CREATE INDEX areas_by_level ON areas (level, area_key);
CREATE INDEX areas_by_dong_position ON areas USING gist (position) WHERE level = 'dong';

-- Grouped by the whole set of subjects, so that a search for several counts an academy once.
CREATE TABLE area_counts (
  area_key text COLLATE "C" NOT NULL,
  grade_band text COLLATE "C" NOT NULL,
  subject_mask integer NOT NULL,
  academy_count integer NOT NULL,
  position_count integer NOT NULL,
  PRIMARY KEY (area_key, grade_band, subject_mask)
);

CREATE TABLE area_averages (
  area_key text COLLATE "C" NOT NULL,
  subject text COLLATE "C" NOT NULL,
  grade_band text COLLATE "C" NOT NULL,
  level text NOT NULL CHECK (level IN ('sigungu', 'dong')),
  -- The last non-empty name of the key: the district of 세종특별자치시 is the city itself.
  area_name text GENERATED ALWAYS AS (split_part(rtrim(area_key, '/'), '/', -1)) STORED,
  academy_count integer NOT NULL,
  monthly_total_sum_krw bigint NOT NULL,
  PRIMARY KEY (subject, grade_band, area_key)
);

CREATE TABLE name_token_counts (
  token text COLLATE "C" PRIMARY KEY,
  academy_count integer NOT NULL
);
