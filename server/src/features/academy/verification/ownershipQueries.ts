import sql, { type Sql } from "sql-template-tag";
import {
  type Database,
  hasRows,
  queryOptionalRow,
  queryRow,
  queryRows,
} from "../../../db/query.ts";
import { selectOwnerEmail } from "../accounts/queries.ts";
import { formatListingAddress } from "../listingChanges/listingAddress.ts";
import type { NewListing } from "./schemas.ts";

interface RequestedAcademy {
  id: string;
  sourceId: string | null;
  name: string;
  sido: string;
  sigungu: string;
  status: "open" | "closed" | "unpublished";
  ownerEmail: string | null;
  hasRevokedOwner: boolean;
}

export function findRequestedAcademy(db: Database, academyId: string) {
  return queryOptionalRow<RequestedAcademy>(
    db,
    sql`
      SELECT id, source_id AS "sourceId", name, sido, sigungu, status,
        ${selectOwnerEmail(sql`academies.id`)} AS "ownerEmail",
        EXISTS (SELECT FROM revoked_listings WHERE academy_id = academies.id) AS "hasRevokedOwner"
      FROM academies WHERE id = ${academyId}`,
  );
}

/** Ignores spaces and case. */
function matchName(name: string): Sql {
  return sql`lower(replace(name, ' ', '')) = lower(replace(${name}, ' ', ''))`;
}

export function listSimilarListings(db: Database, newListing: NewListing) {
  const { name, sido, sigungu, registrationNumber } = newListing;
  return queryRows<{ id: string; name: string }>(
    db,
    sql`
      SELECT id, name FROM academies
      WHERE sido = ${sido} AND sigungu = ${sigungu} AND status = 'open'
        AND (${matchName(name)} OR registration_number = ${registrationNumber})`,
  );
}

/** Whether another listing of the district has the same name. */
export function hasDuplicateName(db: Database, academy: RequestedAcademy): Promise<boolean> {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM academies
      WHERE sido = ${academy.sido} AND sigungu = ${academy.sigungu} AND id <> ${academy.id}
        AND status <> 'unpublished'
        AND ${matchName(academy.name)}
      LIMIT 1`,
  );
}

export async function insertNewListing(db: Database, newListing: NewListing, now: Date) {
  const { type, name, sido, sigungu, dong, registrationNumber } = newListing;
  const address = formatListingAddress(newListing);
  const { id } = await queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO academies (type, name, sido, sigungu, dong, address, registration_number, updated_at)
      VALUES (${type}, ${name}, ${sido}, ${sigungu}, ${dong}, ${address}, ${registrationNumber}, ${now})
      RETURNING id`,
  );
  return id;
}
