import sql from "sql-template-tag";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import { selectOwnerEmail } from "../accounts/queries.ts";
import type { VerificationRequest, Verification, VerificationStatus } from "./schemas.ts";

export interface StoredVerification extends Verification {
  id: string;
  userId: string;
}

const VERIFICATION_COLUMNS = sql`
  academy_id AS "academyId", new_listing AS "newListing",
  COALESCE((SELECT name FROM academies WHERE academies.id = academy_id), new_listing ->> 'name')
    AS "academyName",
  business_no AS "businessNo", representative_name AS "representativeName",
  opening_date AS "openingDate", status, reason, operator_note AS "operatorNote",
  checked_at AS "checkedAt", created_at AS "createdAt"`;

const STORED_COLUMNS = sql`id, user_id AS "userId", ${VERIFICATION_COLUMNS}`;

/** A verification is not decided while its user is a student. */
const IS_DECIDABLE = sql`
  status = 'pending' AND EXISTS (SELECT FROM users WHERE users.id = user_id AND role <> 'student')`;

/** The pending verification, or else the latest rejected one. */
export function findUnapprovedVerification(db: Database, userId: string) {
  return queryOptionalRow<Verification>(
    db,
    sql`
      SELECT ${VERIFICATION_COLUMNS} FROM verifications
      WHERE user_id = ${userId} AND status <> 'verified'
      ORDER BY status = 'pending' DESC, created_at DESC LIMIT 1`,
  );
}

export function insertVerification(
  db: Database,
  userId: string,
  request: VerificationRequest,
  createdAt: Date,
) {
  return queryRow<StoredVerification>(
    db,
    sql`
      INSERT INTO verifications (user_id, academy_id, new_listing, business_no, representative_name,
        opening_date, status, reason, created_at)
      VALUES (${userId}, ${request.academyId ?? null}, ${request.newListing ?? null}, ${request.businessNo},
        ${request.representativeName}, ${request.openingDate}, 'pending', 'registryCheck', ${createdAt})
      RETURNING ${STORED_COLUMNS}`,
  );
}

export async function deleteUnapprovedVerification(db: Database, userId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM verifications WHERE user_id = ${userId} AND status <> 'verified'`,
  );
}

/**
 * Locks the applicant first, so that their role and account cannot change during the decision, and
 * then the academy account, as the cancellation of a transfer does before it deletes this row.
 */
export async function findPendingVerificationForUpdate(db: Database, verificationId: string) {
  await executeStatement(
    db,
    sql`
      SELECT FROM users JOIN verifications ON user_id = users.id
      WHERE verifications.id = ${verificationId} FOR SHARE OF users`,
  );
  await executeStatement(
    db,
    sql`
      SELECT FROM academy_accounts AS account JOIN verifications USING (academy_id)
      WHERE verifications.id = ${verificationId} AND closed_at IS NULL
      FOR NO KEY UPDATE OF account`,
  );
  return queryOptionalRow<StoredVerification>(
    db,
    sql`
      SELECT ${STORED_COLUMNS} FROM verifications
      WHERE id = ${verificationId} AND ${IS_DECIDABLE} FOR UPDATE`,
  );
}

export function findOwnerVerification(db: Database, academyId: string) {
  return queryOptionalRow<StoredVerification>(
    db,
    sql`
      SELECT ${STORED_COLUMNS} FROM verifications
      WHERE academy_id = ${academyId} AND status = 'verified'`,
  );
}

/** In random order, so that a verification whose check always fails does not block the others. */
export function listUncheckedVerifications(db: Database) {
  return queryRows<StoredVerification>(
    db,
    sql`
      SELECT ${STORED_COLUMNS} FROM verifications
      WHERE ${IS_DECIDABLE} AND reason = 'registryCheck' ORDER BY random()`,
  );
}

export interface VerificationSummary extends StoredVerification {
  email: string;
  address: string;
  listingPhone: string | null;
  ownerEmail: string | null;
  isNamedByOwner: boolean;
}

/** Whether the academy's owner has named the applicant in an ownership transfer. */
const IS_NAMED_BY_OWNER = sql`EXISTS (
  SELECT FROM ownership_transfers AS transfer
  JOIN academy_members AS member ON member.id = transfer.member_id
  JOIN academy_accounts AS account ON account.id = transfer.account_id
  WHERE member.user_id = verifications.user_id AND account.academy_id = verifications.academy_id)`;

const LISTING_ADDRESS = sql`COALESCE(
  (SELECT address FROM academies WHERE academies.id = academy_id),
  concat_ws(' ', new_listing ->> 'sido', new_listing ->> 'sigungu', new_listing ->> 'roadAddress'))`;

export function listVerifications(db: Database, status: VerificationStatus) {
  return queryRows<VerificationSummary>(
    db,
    sql`
      SELECT ${STORED_COLUMNS},
        (SELECT email FROM users WHERE users.id = user_id) AS email,
        ${LISTING_ADDRESS} AS address,
        (SELECT phone FROM academies WHERE academies.id = academy_id) AS "listingPhone",
        ${selectOwnerEmail(sql`verifications.academy_id`)} AS "ownerEmail",
        ${IS_NAMED_BY_OWNER} AS "isNamedByOwner"
      FROM verifications
      WHERE ${status === "pending" ? IS_DECIDABLE : sql`status = ${status}`}
      ORDER BY created_at`,
  );
}

export async function updateVerification(db: Database, verification: StoredVerification) {
  const { id, academyId, newListing, status, reason, operatorNote, checkedAt } = verification;
  await executeStatement(
    db,
    sql`
      UPDATE verifications SET academy_id = ${academyId}, new_listing = ${newListing},
        status = ${status}, reason = ${reason}, operator_note = ${operatorNote},
        checked_at = ${checkedAt}
      WHERE id = ${id}`,
  );
}

/** Settles the pending or revoked verification of a user whom the operator made the owner. */
export async function markOwnVerificationVerified(db: Database, academyId: string, userId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE verifications SET status = 'verified', reason = NULL, operator_note = NULL
      WHERE academy_id = ${academyId} AND user_id = ${userId}
        AND (status = 'pending' OR reason = 'revoked')`,
  );
}
