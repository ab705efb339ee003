import sql, { raw, type Sql } from "sql-template-tag";
import { queryRows, type Database } from "../../db/query.ts";
import { gradeBandSchema, subjectSchema } from "../../domain/enums.ts";
import { ACADEMY_DONG_KEY } from "../regions/areaKeys.ts";
import { selectBitMask } from "./bitMasks.ts";
import { selectNameTokens, selectSearchName } from "./nameSearch.ts";

const ENTRY_COLUMN_NAMES = [
  "academy_id",
  "subject_mask",
  "grade_mask",
  "capacity",
  "rating_rank",
  "lat",
  "lng",
  "monthly_totals",
  "search_name",
  "name_initials",
  "sido_key",
  "sigungu_key",
  "dong_key",
  "name_tokens",
];

function listEntryColumns(prefix = ""): Sql {
  return raw(ENTRY_COLUMN_NAMES.map((name) => prefix + name).join(", "));
}

/** Among equal ratings, rating_rank puts the academy with more reviews first. */
function selectCurrentEntries(academyIds: Sql): Sql {
  const subjectMask = selectBitMask(sql`academy.subjects || price.subjects`, subjectSchema.options);
  const gradeMask = selectBitMask(
    sql`academy.grades || price.grade_bands`,
    gradeBandSchema.options,
  );
  // Inserting in dong order keeps a region's entries on few pages.
  return sql`
    WITH academy AS MATERIALIZED (
      SELECT academy.*, ${ACADEMY_DONG_KEY} COLLATE "C" AS dong_key, search_name,
        extract_initial_consonants(search_name) AS name_initials
      FROM academies AS academy, ${selectSearchName(sql`academy.name`)} AS search_name
      WHERE academy.id IN (${academyIds}) AND academy.status = 'open'
      ORDER BY dong_key, search_name
    )
    SELECT academy.id AS academy_id, COALESCE(${subjectMask}, 0) AS subject_mask,
      ${gradeMask} AS grade_mask, capacity,
      -(rating_sum::float8 / NULLIF(review_count, 0) + review_count * 1e-12) AS rating_rank,
      lat, lng, price.monthly_totals, search_name, name_initials,
      sido || '/' AS sido_key, sido || '/' || sigungu || '/' AS sigungu_key, dong_key,
      ${selectNameTokens(sql`search_name`, sql`name_initials`)} AS name_tokens
    FROM academy, LATERAL (
      SELECT array_agg(subject) AS subjects, array_agg(grade_band) AS grade_bands,
        jsonb_object_agg(subject || '/' || grade_band, monthly_total_krw) AS monthly_totals
      FROM academy_prices WHERE academy_id = academy.id
    ) AS price`;
}

// The statements below add the net effect of `delta` to the totals: it holds each previous entry
// with sign -1 and each current entry with sign 1. Unchanged totals are neither written nor locked.

const UPDATE_AREA_COUNTS = sql`
  INSERT INTO area_counts AS total
  SELECT area_key, grade_band, subject_mask, sum(academy_count), sum(position_count)
  FROM (
    SELECT sido_key, sigungu_key, dong_key, subject_mask, grade_mask,
      sum(sign) AS academy_count, sum(sign * num_nonnulls(lat)) AS position_count
    FROM delta GROUP BY sido_key, sigungu_key, dong_key, subject_mask, grade_mask
  ) AS dong_delta,
    unnest(ARRAY['', sido_key, sigungu_key, dong_key]) AS area_key,
    LATERAL (
      SELECT 'any' AS grade_band
      UNION ALL SELECT 'unknown' WHERE grade_mask IS NULL
      UNION ALL SELECT name FROM unnest(${gradeBandSchema.options}::text[]) WITH ORDINALITY AS name
        WHERE grade_mask & (1 << (ordinality::integer - 1)) <> 0
    ) AS band
  GROUP BY area_key, grade_band, subject_mask
  HAVING sum(academy_count) <> 0 OR sum(position_count) <> 0
  ORDER BY area_key, grade_band, subject_mask
  ON CONFLICT (area_key, grade_band, subject_mask) DO UPDATE SET
    academy_count = total.academy_count + excluded.academy_count,
    position_count = total.position_count + excluded.position_count`;

const UPDATE_AREA_AVERAGES = sql`
  INSERT INTO area_averages AS total
    (area_key, level, subject, grade_band, academy_count, monthly_total_sum_krw)
  SELECT area_key, level, split_part(price.key, '/', 1), split_part(price.key, '/', 2),
    sum(sign), sum(sign * price.value::bigint)
  FROM delta, jsonb_each(monthly_totals) AS price,
    LATERAL (VALUES ('sigungu', sigungu_key), ('dong', dong_key)) AS area (level, area_key)
  WHERE price.key NOT LIKE '%/unknown'
  GROUP BY price.key, area_key, level
  HAVING sum(sign) <> 0 OR sum(sign * price.value::bigint) <> 0
  ORDER BY price.key, area_key
  ON CONFLICT (subject, grade_band, area_key) DO UPDATE SET
    academy_count = total.academy_count + excluded.academy_count,
    monthly_total_sum_krw = total.monthly_total_sum_krw + excluded.monthly_total_sum_krw`;

const UPDATE_NAME_TOKEN_COUNTS = sql`
  INSERT INTO name_token_counts AS total
  SELECT token, sum(sign) FROM (SELECT unnest(name_tokens) AS token, sign FROM delta) AS token_delta
  GROUP BY token HAVING sum(sign) <> 0 ORDER BY token
  ON CONFLICT (token) DO UPDATE SET academy_count = total.academy_count + excluded.academy_count`;

const UPDATE_AREAS = sql`
  INSERT INTO areas AS total (area_key, level, academy_count, position_count, lat_sum, lng_sum)
  SELECT * FROM (
    SELECT area_key, level, sum(sign) AS academy_count,
      sum(sign * num_nonnulls(lat)) AS position_count,
      COALESCE(sum(sign * lat::numeric), 0) AS lat_sum, COALESCE(sum(sign * lng::numeric), 0) AS lng_sum
    FROM delta, LATERAL (
      VALUES ('sido', sido_key), ('sigungu', sigungu_key), ('dong', dong_key)
    ) AS area (level, area_key)
    GROUP BY area_key, level
  ) AS area_delta
  WHERE (academy_count, position_count, lat_sum, lng_sum) <> (0, 0, 0, 0)
  ORDER BY area_key
  ON CONFLICT (area_key) DO UPDATE SET
    academy_count = total.academy_count + excluded.academy_count,
    position_count = total.position_count + excluded.position_count,
    lat_sum = total.lat_sum + excluded.lat_sum,
    lng_sum = total.lng_sum + excluded.lng_sum`;

/** Rewrites the entries and their totals, and returns the keys of the `areas` rows that changed. */
export async function replaceSearchEntries(db: Database, academyIds: Sql): Promise<string[]> {
  const rows = await queryRows<{ areaKey: string }>(
    db,
    sql`
      WITH current_entry AS (${selectCurrentEntries(academyIds)}),
      delta AS (
        SELECT -1 AS sign, ${listEntryColumns()} FROM search_entries WHERE academy_id IN (${academyIds})
        UNION ALL SELECT 1, ${listEntryColumns()} FROM current_entry
      ),
      entry_deletion AS (
        DELETE FROM search_entries WHERE academy_id IN (
          SELECT id FROM academies WHERE id IN (${academyIds}) AND status <> 'open'
        )
      ),
      entry_update AS (
        INSERT INTO search_entries AS entry (${listEntryColumns()})
        SELECT ${listEntryColumns()} FROM current_entry
        ON CONFLICT (academy_id) DO UPDATE
        SET (${listEntryColumns()}) = (${listEntryColumns("excluded.")})
        WHERE (${listEntryColumns("entry.")}) IS DISTINCT FROM (${listEntryColumns("excluded.")})
      ),
      count_update AS (${UPDATE_AREA_COUNTS}),
      average_update AS (${UPDATE_AREA_AVERAGES}),
      token_update AS (${UPDATE_NAME_TOKEN_COUNTS})
      ${UPDATE_AREAS}
      RETURNING area_key AS "areaKey"`,
  );
  return rows.map((row) => row.areaKey);
}
