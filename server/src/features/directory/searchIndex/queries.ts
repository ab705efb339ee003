// A rebuild fills empty tables, so its statements are unprepared: a plan that was cached for an empty
// table would scan the whole table for each batch.
import sql from "sql-template-tag";
import { bindJson } from "../../../db/bindJson.ts";
import { executeInBatches } from "../../../db/executeInBatches.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import {
  executeStatement,
  hasRows,
  queryRows,
  queryUnpreparedRows,
  type Database,
} from "../../../db/query.ts";
import type { IndexedAcademy } from "./indexedAcademy.ts";
import {
  createAreaKeys,
  createSearchEntryRow,
  type PriceRow,
  type SearchEntryRow,
} from "./indexRows.ts";

/** The user who owns the academies row `academy`, or NULL while it is not verified. */
export const VERIFIED_OWNER_ID = sql`(
  SELECT member.user_id FROM academy_accounts AS account
  JOIN academy_members AS member ON member.account_id = account.id AND member.role = 'owner'
  WHERE account.academy_id = academy.id)`;

const ENTRY_COLUMNS = sql`
  academy_id, is_ranked_last, listing_score, rating_score, lat, lng, capacity, subjects, grade_bands,
  has_unknown_grade_bands, monthly_totals, sido_key, sigungu_key, dong_key, plain_name, name_keys,
  initial_keys, tag_keys, all_keys`;

/** In region order, which keeps the index rows of a district on few pages. */
export async function listAcademyIds(db: Database): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`SELECT id FROM academies ORDER BY sido, sigungu, dong`,
  );
  return rows.map((row) => row.id);
}

export function isSearchIndexMissing(db: Database): Promise<boolean> {
  return hasRows(
    db,
    sql`SELECT FROM academies WHERE status = 'open' AND NOT EXISTS (SELECT FROM search_entries) LIMIT 1`,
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

export function listPublishedAcademies(db: Database, academyIds: string[]) {
  const courses = sql`
    SELECT id, name, subjects, grade_bands AS "gradeBands", monthly_fee_krw AS "monthlyFeeKRW",
      monthly_total_krw AS "monthlyTotalKRW", monthly_minutes AS "monthlyMinutes",
      is_regular AS "isRegular"
    FROM courses WHERE academy_id = academy.id ORDER BY sort_index`;
  return queryUnpreparedRows<IndexedAcademy>(
    db,
    sql`
      SELECT id, status, name, type, category, building_name AS "buildingName", sido, sigungu, dong,
        owner_edited_fields || operator_edited_fields AS "editedFields", opened_on AS "openedOn",
        lat, lng, subjects, grades, capacity, review_count AS "reviewCount", rating_sum AS "ratingSum",
        ${VERIFIED_OWNER_ID} IS NOT NULL AS "isVerified", ${selectJsonArray(courses)} AS courses
      FROM academies AS academy WHERE id = ANY(${academyIds}) AND status <> 'unpublished'
      ORDER BY sido, sigungu, dong`,
  );
}

/** Returns the dong keys of the deleted and the inserted rows. */
export async function replaceSearchEntries(
  db: Database,
  academyIds: string[],
  openAcademies: IndexedAcademy[],
) {
  const deletedRows = await queryUnpreparedRows<Pick<SearchEntryRow, "dong_key">>(
    db,
    sql`DELETE FROM search_entries WHERE academy_id = ANY(${academyIds}) RETURNING dong_key`,
  );
  await executeInBatches(
    db,
    openAcademies,
    (batch) => sql`
      INSERT INTO search_entries (${ENTRY_COLUMNS}) SELECT ${ENTRY_COLUMNS}
      FROM jsonb_populate_recordset(NULL::search_entries, ${bindJson(batch.map(createSearchEntryRow))})`,
  );
  return [...deletedRows, ...openAcademies.map(createAreaKeys)].map((row) => row.dong_key);
}

/** Returns the subjects of the deleted and the inserted rows. */
export async function replacePrices(db: Database, academyIds: string[], rows: PriceRow[]) {
  const deletedRows = await queryUnpreparedRows<Pick<PriceRow, "subject">>(
    db,
    sql`DELETE FROM academy_prices WHERE academy_id = ANY(${academyIds}) RETURNING subject`,
  );
  await executeInBatches(
    db,
    rows,
    (batch) => sql`
      INSERT INTO academy_prices
      SELECT * FROM jsonb_populate_recordset(NULL::academy_prices, ${bindJson(batch)})`,
  );
  return [...deletedRows, ...rows].map((row) => row.subject);
}

/** Each text search reads the GIN index's whole pending list, until it is merged into the index. */
export async function flushTextIndex(db: Database): Promise<void> {
  await executeStatement(db, sql`SELECT gin_clean_pending_list('search_entries_by_text')`);
}

export async function analyzeSearchIndex(db: Database): Promise<void> {
  await executeStatement(
    db,
    sql`ANALYZE search_entries, academy_prices, areas, area_averages, area_price_ranges`,
  );
}
