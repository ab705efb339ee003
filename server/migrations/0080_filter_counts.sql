-- Up Migration

-- A running server's save or import must commit before the entries are counted. The order is that
-- in which they write these tables.
LOCK TABLE academies, academy_prices, search_entries;

-- Like area_counts, the tables below are totals of search_entries, which TotalChanges updates. They
-- cover the country, its provinces and their districts; a dong is small enough to count its entries.

CREATE FUNCTION has_several_subjects(subject_mask integer) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN subject_mask & (subject_mask - 1) <> 0;

-- The number of academies with each representative price.
CREATE TABLE price_counts (
  area_key text COLLATE "C" NOT NULL,
  subject text COLLATE "C" NOT NULL,
  grade_band text COLLATE "C" NOT NULL,
  has_several_subjects boolean NOT NULL,
  monthly_total_krw bigint NOT NULL,
  academy_count integer NOT NULL,
  PRIMARY KEY (area_key, subject, grade_band, has_several_subjects, monthly_total_krw)
    INCLUDE (academy_count)
);

INSERT INTO price_counts
SELECT area_key, split_part(price.key, '/', 1), split_part(price.key, '/', 2),
  has_several_subjects(subject_mask), price.value::bigint, count(*)
FROM search_entries, jsonb_each(monthly_totals) AS price,
  unnest(ARRAY['', sido_key, sigungu_key]) AS area_key
GROUP BY 1, 2, 3, 4, 5;

-- The number of academies with each capacity. An unknown grade_mask or capacity is 0.
CREATE TABLE capacity_counts (
  area_key text COLLATE "C" NOT NULL,
  subject_mask integer NOT NULL,
  grade_mask integer NOT NULL,
  capacity integer NOT NULL,
  academy_count integer NOT NULL,
  PRIMARY KEY (area_key, subject_mask, grade_mask, capacity) INCLUDE (academy_count)
);

INSERT INTO capacity_counts
SELECT area_key, subject_mask, COALESCE(grade_mask, 0), COALESCE(capacity, 0), count(*)
FROM search_entries, unnest(ARRAY['', sido_key, sigungu_key]) AS area_key
GROUP BY 1, 2, 3, 4;

-- Three of four academies publish no price.
CREATE INDEX search_entries_with_price_by_name ON search_entries (search_name, academy_id)
  INCLUDE (subject_mask, grade_mask, capacity, monthly_totals) WHERE monthly_totals IS NOT NULL;
CREATE INDEX search_entries_with_price_by_sido ON search_entries (sido_key, search_name, academy_id)
  INCLUDE (subject_mask, grade_mask, capacity, monthly_totals) WHERE monthly_totals IS NOT NULL;
CREATE INDEX search_entries_with_price_by_dong
  ON search_entries (has_several_subjects(subject_mask), dong_key)
  INCLUDE (subject_mask, grade_mask, capacity, monthly_totals) WHERE monthly_totals IS NOT NULL;

DROP INDEX search_entries_by_dong;
CREATE INDEX search_entries_by_dong ON search_entries (dong_key, search_name, academy_id)
  INCLUDE (subject_mask, grade_mask, capacity, monthly_totals, position);
