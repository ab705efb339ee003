import sql, { raw, type Sql } from "sql-template-tag";
import { bindJson } from "../../../db/bindJson.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import type { IndexedAcademy } from "./indexedAcademy.ts";
import type { IndexRows, PriceRow, SearchEntry } from "./indexRows.ts";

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
  "name_tokens",
  "sido_key",
  "sigungu_key",
  "dong_key",
];

function listEntryColumns(prefix = ""): Sql {
  return raw(ENTRY_COLUMN_NAMES.map((name) => prefix + name).join(", "));
}

export function listPublishedAcademies(db: Database, academyIds: string[]) {
  const courses = sql`
    SELECT id, subjects, grade_bands AS "gradeBands", monthly_fee_krw AS "monthlyFeeKRW", extras,
      is_regular AS "isRegular"
    FROM courses WHERE academy_id = academy.id ORDER BY sort_index`;
  return queryRows<IndexedAcademy>(
    db,
    sql`
      SELECT id, status, name, sido, sigungu, dong, lat, lng, subjects, grades, capacity,
        review_count AS "reviewCount", rating_sum AS "ratingSum", ${selectJsonArray(courses)} AS courses
      FROM academies AS academy WHERE id = ANY(${academyIds}) AND status <> 'unpublished'`,
  );
}

export function listSearchEntries(db: Database, academyIds: string[]) {
  return queryRows<SearchEntry>(
    db,
    sql`
      SELECT academy_id AS "academyId", subject_mask AS "subjectMask", grade_mask AS "gradeMask",
        capacity, rating_rank AS "ratingRank", lat, lng, monthly_totals AS "monthlyTotals",
        search_name AS "searchName", name_initials AS "nameInitials", name_tokens AS "nameTokens",
        sido_key AS "sidoKey", sigungu_key AS "sigunguKey", dong_key AS "dongKey"
      FROM search_entries WHERE academy_id = ANY(${academyIds})`,
  );
}

export function createPriceInsert(prices: PriceRow[]): Sql {
  return sql`
    INSERT INTO academy_prices
      (academy_id, subject, grade_band, course_id, monthly_total_krw, search_name, dong_key)
    SELECT * FROM jsonb_to_recordset(${bindJson(prices)}) AS price (
      "academyId" uuid, subject text, "gradeBand" text, "courseId" uuid, "monthlyTotalKRW" bigint,
      "searchName" text, "dongKey" text)`;
}

export function createEntryInsert(entries: SearchEntry[]): Sql {
  // No token has a space, and PostgreSQL splits a text faster than it converts a JSON array.
  const rows = entries.map((entry) => ({ ...entry, nameTokens: entry.nameTokens.join(" ") }));
  return sql`
    INSERT INTO search_entries AS entry (${listEntryColumns()})
    SELECT "academyId", "subjectMask", "gradeMask", capacity, "ratingRank", lat, lng, "monthlyTotals",
      "searchName", "nameInitials", string_to_array("nameTokens", ' '), "sidoKey", "sigunguKey", "dongKey"
    FROM jsonb_to_recordset(${bindJson(rows)}) AS incoming (
      "academyId" uuid, "subjectMask" integer, "gradeMask" integer, capacity integer,
      "ratingRank" float8, lat float8, lng float8, "monthlyTotals" jsonb, "searchName" text,
      "nameInitials" text, "nameTokens" text, "sidoKey" text, "sigunguKey" text, "dongKey" text)`;
}

/** An unchanged entry is not written, because a write updates each of the table's many indexes. */
export async function replaceIndexRows(
  db: Database,
  academyIds: string[],
  { prices, entries }: IndexRows,
) {
  const openIds = new Set(entries.map((entry) => entry.academyId));
  const otherIds = academyIds.filter((academyId) => !openIds.has(academyId));
  await executeStatement(
    db,
    sql`
      WITH price AS (DELETE FROM academy_prices WHERE academy_id = ANY(${academyIds}))
      DELETE FROM search_entries WHERE academy_id = ANY(${otherIds})`,
  );
  await executeStatement(
    db,
    sql`
      WITH price AS (${createPriceInsert(prices)})
      ${createEntryInsert(entries)}
      ON CONFLICT (academy_id) DO UPDATE SET (${listEntryColumns()}) = (${listEntryColumns("excluded.")})
      WHERE (${listEntryColumns("entry.")}) IS DISTINCT FROM (${listEntryColumns("excluded.")})`,
  );
}

/** Locks in a fixed order, which prevents deadlocks. */
export async function lockAcademies(db: Database, academyIds: string[]): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT FROM academies WHERE id IN (SELECT unnest(${academyIds}::uuid[]))
      ORDER BY id FOR NO KEY UPDATE`,
  );
}
