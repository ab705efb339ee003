import sql from "sql-template-tag";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import type { AcademyType } from "../../../domain/enums.ts";
import { selectOwnerEmail, type NamedAccount } from "../accounts/queries.ts";
import type { ListingPosition } from "../entrance/addressQueries.ts";
import type { ChangeRequest, ListingAddress } from "./schemas.ts";

interface NewChangeRequest extends Pick<ChangeRequest, "field" | "value"> {
  neighborhood: Omit<ListingAddress, "roadAddress"> | null;
}

export interface ChangeRequestSummary extends ChangeRequest, NewChangeRequest, NamedAccount {
  address: string;
  ownerEmail: string;
}

const REQUEST_COLUMNS = sql`
  request.id, field, value, request.status, operator_note AS "operatorNote",
  request.created_at AS "createdAt"`;

const SELECT_SUMMARIES = sql`
  SELECT ${REQUEST_COLUMNS}, neighborhood, account_id AS "accountId", academy.id AS "academyId",
    academy.name AS "academyName", academy.address,
    ${selectOwnerEmail(sql`academy.id`)} AS "ownerEmail"
  FROM listing_change_requests AS request
  JOIN academy_accounts ON academy_accounts.id = account_id
  JOIN academies AS academy ON academy.id = academy_id`;

export function listChangeRequests(db: Database, accountId: string) {
  return queryRows<ChangeRequest>(
    db,
    sql`
      SELECT ${REQUEST_COLUMNS} FROM listing_change_requests AS request
      WHERE account_id = ${accountId} ORDER BY field`,
  );
}

export function listChangeRequestSummaries(db: Database, status: ChangeRequest["status"]) {
  return queryRows<ChangeRequestSummary>(
    db,
    sql`${SELECT_SUMMARIES} WHERE request.status = ${status} ORDER BY request.created_at`,
  );
}

export function findPendingChangeRequest(db: Database, requestId: string) {
  return queryOptionalRow<ChangeRequestSummary>(
    db,
    sql`${SELECT_SUMMARIES} WHERE request.id = ${requestId} AND request.status = 'pending'`,
  );
}

/** The id changes, so a decision about the earlier request cannot apply to this one. */
export async function replaceChangeRequest(
  db: Database,
  accountId: string,
  { field, value, neighborhood }: NewChangeRequest,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO listing_change_requests (account_id, field, value, neighborhood, status, created_at)
      VALUES (${accountId}, ${field}, ${value}, ${neighborhood}, 'pending', ${now})
      ON CONFLICT (account_id, field) DO UPDATE
      SET id = excluded.id, value = excluded.value, neighborhood = excluded.neighborhood,
        status = 'pending', operator_note = NULL, created_at = excluded.created_at`,
  );
}

/** Returns false when the account has no such request. */
export async function deleteChangeRequest(db: Database, accountId: string, requestId: string) {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM listing_change_requests WHERE account_id = ${accountId} AND id = ${requestId}`,
  );
  return rowCount === 1;
}

export async function deleteAllChangeRequests(db: Database, accountId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM listing_change_requests WHERE account_id = ${accountId}`,
  );
}

/** Returns false when the request is no longer pending. */
export async function saveDecision(
  db: Database,
  { id, status, operatorNote }: Pick<ChangeRequest, "id" | "status" | "operatorNote">,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      UPDATE listing_change_requests SET status = ${status}, operator_note = ${operatorNote}
      WHERE id = ${id} AND status = 'pending'`,
  );
  return rowCount === 1;
}

export function getListingIdentity(db: Database, academyId: string) {
  return queryRow<{ name: string; type: AcademyType }>(
    db,
    sql`SELECT name, type FROM academies WHERE id = ${academyId}`,
  );
}

/** Also protects the field from later imports. A new address clears the position. */
export async function updateListingField(db: Database, request: ChangeRequestSummary, now: Date) {
  const { academyId, field, value, neighborhood } = request;
  const assignments = neighborhood
    ? sql`
        address = ${value}, sido = ${neighborhood.sido}, sigungu = ${neighborhood.sigungu},
        dong = ${neighborhood.dong}, building_name = NULL, lat = NULL, lng = NULL,
        position_precision = NULL`
    : sql`name = ${value}`;
  await executeStatement(
    db,
    sql`
      UPDATE academies SET ${assignments}, updated_at = ${now},
        owner_edited_fields = array_append(array_remove(owner_edited_fields, ${field}), ${field})
      WHERE id = ${academyId}`,
  );
}

export async function updatePosition(db: Database, academyId: string, position: ListingPosition) {
  await executeStatement(
    db,
    sql`
      UPDATE academies
      SET lat = ${position.lat}, lng = ${position.lng}, position_precision = ${position.precision}
      WHERE id = ${academyId}`,
  );
}
