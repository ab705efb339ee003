import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { JOIN_ENTRY_ACADEMY, NEXT_TUITION } from "../rosterEntries/sqlFragments.ts";
import type { PendingRosterInvite, RosterInvite } from "./schemas.ts";

interface NewInviteCode {
  rosterEntryId: string;
  codeHash: Buffer;
  expiresAt: string;
}

export async function insertInviteCodes(
  db: Database,
  issuerMemberId: string,
  codes: NewInviteCode[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO roster_invite_codes (issuer_member_id, roster_entry_id, code_hash, expires_at)
      SELECT ${issuerMemberId}::uuid, * FROM unnest(
        ${codes.map((code) => code.rosterEntryId)}::uuid[],
        ${codes.map((code) => code.codeHash)}::bytea[],
        ${codes.map((code) => code.expiresAt)}::timestamptz[])`,
  );
}

export function listPendingInvites(db: Database, accountId: string, now: Date) {
  return queryRows<PendingRosterInvite>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", max(expires_at) AS "expiresAt"
      FROM roster_invite_codes JOIN roster_entries AS entry ON entry.id = roster_entry_id
      WHERE entry.account_id = ${accountId} AND expires_at > ${now}
      GROUP BY entry.id`,
  );
}

export function findInvite(db: Database, codeHash: Buffer, now: Date) {
  return queryOptionalRow<
    RosterInvite & { rosterEntryId: string; accountId: string; gradeSchoolYear: number }
  >(
    db,
    sql`
      SELECT academy.id AS "academyId", academy.name AS "academyName", academy.subjects,
        entry.name AS "studentName", entry.grade, ${NEXT_TUITION} AS "amountKRW",
        entry.id AS "rosterEntryId", account.id AS "accountId",
        entry.grade_school_year AS "gradeSchoolYear"
      FROM roster_invite_codes AS invite
      JOIN roster_entries AS entry ON entry.id = invite.roster_entry_id
      ${JOIN_ENTRY_ACADEMY}
      WHERE invite.code_hash = ${codeHash} AND invite.expires_at > ${now}
        AND account.closed_at IS NULL`,
  );
}

export async function deleteInviteCodes(db: Database, rosterEntryId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM roster_invite_codes WHERE roster_entry_id = ${rosterEntryId}`,
  );
}
