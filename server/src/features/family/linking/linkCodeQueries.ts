import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";

export type LinkCodeKind = "pairing" | "guardianInvite";

export interface LinkCodeKey {
  childId: string;
  issuedByUserId: string;
  kind: LinkCodeKind;
}

/** Returns false when a concurrent request has removed the issuing guardian. */
export async function replaceLinkCode(
  db: Database,
  key: LinkCodeKey,
  codeHash: Buffer,
  expiresAt: string,
) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO link_codes (child_id, issued_by_user_id, kind, code_hash, expires_at)
      SELECT child_id, user_id, ${key.kind}, ${codeHash}, ${expiresAt} FROM guardians
      WHERE child_id = ${key.childId} AND user_id = ${key.issuedByUserId} FOR KEY SHARE
      ON CONFLICT (child_id, issued_by_user_id, kind) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
  );
  return rowCount === 1;
}

export function findLinkCode(db: Database, kind: LinkCodeKind, codeHash: Buffer, now: Date) {
  return queryOptionalRow<LinkCodeKey>(
    db,
    sql`
      SELECT child_id AS "childId", issued_by_user_id AS "issuedByUserId", kind FROM link_codes
      WHERE code_hash = ${codeHash} AND kind = ${kind} AND expires_at > ${now}`,
  );
}

/** Returns false when a concurrent request has used, revoked or replaced the code. */
export async function consumeLinkCode(db: Database, codeHash: Buffer) {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM link_codes WHERE code_hash = ${codeHash}`,
  );
  return rowCount === 1;
}

export async function setAcceptedInvite(
  db: Database,
  { childId, userId }: { childId: string; userId: string },
  codeHash: Buffer,
) {
  await executeStatement(
    db,
    sql`
      UPDATE guardians SET invite_code_hash = ${codeHash}
      WHERE child_id = ${childId} AND user_id = ${userId}`,
  );
}

export function findAcceptedGuardianInvite(db: Database, userId: string, codeHash: Buffer) {
  return queryOptionalRow<{ childId: string; childName: string }>(
    db,
    sql`
      SELECT children.id AS "childId", children.name AS "childName"
      FROM guardians JOIN children ON children.id = guardians.child_id
      WHERE guardians.user_id = ${userId} AND invite_code_hash = ${codeHash}`,
  );
}

export async function deleteLinkCode(db: Database, key: LinkCodeKey) {
  await executeStatement(
    db,
    sql`
      DELETE FROM link_codes
      WHERE child_id = ${key.childId} AND issued_by_user_id = ${key.issuedByUserId}
        AND kind = ${key.kind}`,
  );
}

export async function deletePairingCodes(db: Database, childId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM link_codes WHERE child_id = ${childId} AND kind = 'pairing'`,
  );
}

export async function deleteIssuedLinkCodes(db: Database, userId: string, childIds: string[]) {
  await executeStatement(
    db,
    sql`DELETE FROM link_codes WHERE child_id = ANY (${childIds}) AND issued_by_user_id = ${userId}`,
  );
}
