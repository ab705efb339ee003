import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { MEMBER_CLASSES } from "../members/queries.ts";
import type { MemberFields, MemberInvite } from "../members/schemas.ts";
import { INVITE_COLUMNS } from "../members/staffQueries.ts";
import type { MemberInvitePreview } from "./schemas.ts";

interface NewInvite extends MemberFields {
  id: string;
  codeHash: Buffer;
  expiresAt: string;
}

/** Returns null when `invite.id` belongs to another account. */
export function upsertInvite(db: Database, issuer: AcademyMember, invite: NewInvite) {
  return queryOptionalRow<MemberInvite>(
    db,
    sql`
      INSERT INTO member_invites AS invite
        (id, account_id, issuer_member_id, name, role, class_ids, code_hash, expires_at)
      VALUES (${invite.id}, ${issuer.accountId}, ${issuer.memberId}, ${invite.name}, ${invite.role},
        ${invite.classIds}, ${invite.codeHash}, ${invite.expiresAt})
      ON CONFLICT (id) DO UPDATE
        SET name = excluded.name, role = excluded.role, class_ids = excluded.class_ids,
          code_hash = excluded.code_hash, expires_at = excluded.expires_at
        WHERE invite.account_id = excluded.account_id
      RETURNING ${INVITE_COLUMNS}`,
  );
}

export function updateInviteCode(
  db: Database,
  accountId: string,
  { id, codeHash, expiresAt }: Omit<NewInvite, keyof MemberFields>,
) {
  return executeStatement(
    db,
    sql`
      UPDATE member_invites SET code_hash = ${codeHash}, expires_at = ${expiresAt}
      WHERE account_id = ${accountId} AND id = ${id}`,
  );
}

/** The invites stay listed, so that the owner can issue a new code for each. */
export async function expireIssuedInvites(db: Database, userId: string, now: Date) {
  await executeStatement(
    db,
    sql`
      UPDATE member_invites SET expires_at = ${now}
      WHERE expires_at > ${now}
        AND issuer_member_id IN (SELECT id FROM academy_members WHERE user_id = ${userId})`,
  );
}

export function findInviteByCode(db: Database, codeHash: Buffer, now: Date) {
  return queryOptionalRow<MemberInvitePreview & { accountId: string }>(
    db,
    sql`
      SELECT ${INVITE_COLUMNS}, account.id AS "accountId",
        academy.name AS "academyName", academy.address AS "academyAddress"
      FROM member_invites AS invite
      JOIN academy_accounts AS account ON account.id = invite.account_id
      JOIN academies AS academy ON academy.id = account.academy_id
      WHERE invite.code_hash = ${codeHash} AND invite.expires_at > ${now}`,
  );
}

/** Returns the current membership that `userId` got with the code, in the shape of its invite. */
export function findAcceptedInvite(db: Database, userId: string, codeHash: Buffer) {
  return queryOptionalRow<MemberInvitePreview & { accountId: string }>(
    db,
    sql`
      SELECT member.name, member.role, ${MEMBER_CLASSES} AS classes, account.id AS "accountId",
        academy.name AS "academyName", academy.address AS "academyAddress"
      FROM academy_members AS member
      JOIN academy_accounts AS account ON account.id = member.account_id
      JOIN academies AS academy ON academy.id = account.academy_id
      WHERE member.user_id = ${userId} AND member.invite_code_hash = ${codeHash}
        AND member.role <> 'owner'`,
  );
}

export async function saveAcceptedCode(db: Database, memberId: string, codeHash: Buffer) {
  await executeStatement(
    db,
    sql`UPDATE academy_members SET invite_code_hash = ${codeHash} WHERE id = ${memberId}`,
  );
}

export function deleteInviteByCode(db: Database, codeHash: Buffer) {
  return queryOptionalRow<MemberInvite>(
    db,
    sql`DELETE FROM member_invites AS invite WHERE code_hash = ${codeHash} RETURNING ${INVITE_COLUMNS}`,
  );
}

export function deleteInvite(db: Database, accountId: string, inviteId: string) {
  return queryOptionalRow<MemberInvite>(
    db,
    sql`
      DELETE FROM member_invites AS invite WHERE account_id = ${accountId} AND id = ${inviteId}
      RETURNING ${INVITE_COLUMNS}`,
  );
}
