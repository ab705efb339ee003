import sql, { type Sql } from "sql-template-tag";
import { executeStatement, hasRows, queryRows, type Database } from "../../../db/query.ts";
import { createExpiredEntriesDelete } from "../billing/retentionQueries.ts";
import { matchFamilyReadable } from "../rosterEntries/sqlFragments.ts";

export function listAccountsClosedBefore(db: Database, cutoff: Date) {
  return queryRows<{ accountId: string }>(
    db,
    sql`SELECT id AS "accountId" FROM academy_accounts WHERE closed_at < ${cutoff}`,
  );
}

/** Returns false when the account has been reopened. */
export function lockClosedAccount(db: Database, accountId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM academy_accounts WHERE id = ${accountId} AND closed_at IS NOT NULL
      FOR NO KEY UPDATE`,
  );
}

/** Deletes the rows of `table`, which has roster_entry_id, that no linked family can read. */
function createUnreadableDelete(table: Sql, instant: Sql, accountId: string): Sql {
  return sql`
    DELETE FROM ${table} AS record USING roster_entries AS entry
    WHERE entry.id = record.roster_entry_id AND entry.account_id = ${accountId}
      AND NOT (entry.child_id IS NOT NULL AND ${matchFamilyReadable(instant)})`;
}

/** Erases everything but what families received or sent, and the payment ledger. */
export async function eraseAccountRecords(db: Database, accountId: string, ledgerCutoff: Date) {
  const isInAccount = sql`account_id = ${accountId}`;
  const hasNoFamily = sql`NOT EXISTS (
    SELECT FROM roster_entries WHERE ${isInAccount} AND child_id IS NOT NULL)`;
  const statements = [
    createExpiredEntriesDelete(sql`${isInAccount} AND child_id IS NULL`, ledgerCutoff),
    sql`
      UPDATE roster_entries SET school = NULL, birth_date = NULL, contacts = '[]', note = NULL
      WHERE ${isInAccount} AND (num_nonnulls(school, birth_date, note) > 0 OR contacts <> '[]')`,

    createUnreadableDelete(sql`attendance_events`, sql`record.at`, accountId),
    createUnreadableDelete(sql`attendance_marks`, sql`record.date + 1`, accountId),
    createUnreadableDelete(sql`absence_reports`, sql`record.reported_at`, accountId),
    sql`DELETE FROM attendance_events WHERE ${isInAccount} AND NOT accepted`,
    sql`DELETE FROM classes WHERE ${isInAccount} AND ${hasNoFamily}`,
    sql`DELETE FROM closure_days WHERE ${isInAccount} AND ${hasNoFamily}`,
    sql`DELETE FROM opened_holidays WHERE ${isInAccount} AND ${hasNoFamily}`,

    createUnreadableDelete(sql`inbox_items`, sql`record.created_at`, accountId),
    sql`
      DELETE FROM notices WHERE ${isInAccount}
        AND NOT EXISTS (SELECT FROM inbox_items WHERE notice_id = notices.id)`,
    sql`
      DELETE FROM reports WHERE ${isInAccount}
        AND NOT EXISTS (SELECT FROM inbox_items WHERE report_id = reports.id)`,
    sql`
      DELETE FROM grades WHERE assessment_id IN (SELECT id FROM assessments WHERE ${isInAccount})
        AND NOT EXISTS (SELECT FROM inbox_items WHERE grade_id = grades.id)`,
    sql`
      DELETE FROM assessments WHERE ${isInAccount}
        AND NOT EXISTS (SELECT FROM grades WHERE assessment_id = assessments.id)`,

    sql`DELETE FROM inquiries WHERE ${isInAccount} AND from_user_id IS NULL`,
    sql`UPDATE inquiries SET note = '' WHERE ${isInAccount} AND note <> ''`,

    sql`UPDATE billing_settings SET bank_account = NULL WHERE ${isInAccount} AND bank_account IS NOT NULL`,
    sql`DELETE FROM entrance_codes WHERE ${isInAccount}`,
    sql`DELETE FROM listing_snapshots WHERE ${isInAccount}`,
    sql`
      DELETE FROM audit_events WHERE ${isInAccount} AND actor_kind = 'user'
        AND NOT EXISTS (SELECT FROM roster_entries WHERE id = subject_id)`,
  ];
  for (const statement of statements) await executeStatement(db, statement);
}
