import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import { JOIN_ENTRY_ACADEMY } from "../rosterEntries/sqlFragments.ts";
import type { RosterInvite } from "./schemas.ts";

export async function replaceInviteCode(
  db: Database,
  rosterEntryId: string,
  codeHash: Buffer,
  expiresAt: string,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO roster_invite_codes (roster_entry_id, code_hash, expires_at)
      VALUES (${rosterEntryId}, ${codeHash}, ${expiresAt})
      ON CONFLICT (roster_entry_id)
        DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
  );
}

export function findInvite(db: Database, codeHash: Buffer, now: Date) {
  return queryOptionalRow<
    RosterInvite & { rosterEntryId: string; accountId: string; gradeSchoolYear: number }
  >(
    db,
    sql`
      SELECT academy.id AS "academyId", academy.name AS "academyName", academy.subjects,
        entry.name AS "studentName", entry.grade, entry.amount_krw AS "amountKRW",
        entry.id AS "rosterEntryId", account.id AS "accountId",
        entry.grade_school_year AS "gradeSchoolYear"
      FROM roster_invite_codes AS invite
      JOIN roster_entries AS entry ON entry.id = invite.roster_entry_id
      ${JOIN_ENTRY_ACADEMY}
      WHERE invite.code_hash = ${codeHash} AND invite.expires_at > ${now}
        AND account.closed_at IS NULL`,
  );
}

export async function deleteInviteCode(db: Database, rosterEntryId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM roster_invite_codes WHERE roster_entry_id = ${rosterEntryId}`,
  );
}
