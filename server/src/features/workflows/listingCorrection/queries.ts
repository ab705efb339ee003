import sql, { type Sql } from "sql-template-tag";
import {
  executeStatement,
  hasRows,
  queryOptionalRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import type { AcademyType, Subject } from "../../../domain/enums.ts";
import { selectOwnerEmail } from "../../academy/accounts/queries.ts";
import type { Neighborhood } from "../../directory/regions/schemas.ts";

export const MAX_FOUND_LISTING_COUNT = 20;

export interface ListingSummary {
  academyId: string;
  name: string;
  type: AcademyType;
  status: "open" | "closed";
  sido: string;
  sigungu: string;
  dong: string | null;
  address: string;
  phone: string | null;
  subjects: Subject[];
  correctedFields: string[];
  ownerEmail: string | null;
}

function selectListings(condition: Sql): Sql {
  return sql`
    SELECT id AS "academyId", name, type, status, sido, sigungu, dong, address, phone, subjects,
      operator_edited_fields AS "correctedFields",
      ${selectOwnerEmail(sql`academies.id`)} AS "ownerEmail"
    FROM academies WHERE status <> 'unpublished' AND ${condition}`;
}

export function listListingsById(db: Database, academyIds: string[]) {
  return queryRows<ListingSummary>(
    db,
    sql`${selectListings(sql`id = ANY (${academyIds})`)} ORDER BY name`,
  );
}

/** Each word must be part of the name or the address. */
export function searchListings(db: Database, words: string[]) {
  const hasEveryWord = sql`NOT EXISTS (
    SELECT FROM unnest(${words}::text[]) AS word
    WHERE strpos(lower(name || ' ' || address), lower(word)) = 0)`;
  return queryRows<ListingSummary>(
    db,
    sql`${selectListings(hasEveryWord)} ORDER BY name LIMIT ${MAX_FOUND_LISTING_COUNT}`,
  );
}

/** The lock also blocks a new academy account until the transaction ends. */
export function findListingForUpdate(db: Database, academyId: string) {
  return queryOptionalRow<ListingSummary>(
    db,
    sql`${selectListings(sql`id = ${academyId}`)} FOR UPDATE`,
  );
}

/** Also true for a dong that has no academy yet. */
export function isLegalDong(db: Database, { sido, sigungu, dong }: Neighborhood) {
  return hasRows(
    db,
    sql`SELECT 1 FROM regions WHERE sido = ${sido} AND sigungu = ${sigungu} AND dong = ${dong}`,
  );
}

export async function updateListing(db: Database, listing: ListingSummary, now: Date) {
  await executeStatement(
    db,
    sql`
      UPDATE academies SET name = ${listing.name}, status = ${listing.status},
        sido = ${listing.sido}, sigungu = ${listing.sigungu}, dong = ${listing.dong},
        address = ${listing.address}, phone = ${listing.phone}, subjects = ${listing.subjects},
        operator_edited_fields = ${listing.correctedFields}, updated_at = ${now}
      WHERE id = ${listing.academyId}`,
  );
}

export async function clearBuilding(db: Database, academyId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE academies SET building_name = NULL, lat = NULL, lng = NULL, position_precision = NULL
      WHERE id = ${academyId}`,
  );
}

export async function clearCorrectedFields(db: Database, academyId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE academies
      SET operator_edited_fields = '{}', course_source = nullif(course_source, 'operator')
      WHERE id = ${academyId}`,
  );
}
