import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";

export interface ClosedAccount {
  accountId: string;
  academyId: string;
  academyName: string;
}

/** Returns null when the account is already closed. */
export function markAccountClosed(db: Database, accountId: string, now: Date) {
  return queryOptionalRow<ClosedAccount>(
    db,
    sql`
      UPDATE academy_accounts SET closed_at = ${now} WHERE id = ${accountId} AND closed_at IS NULL
      RETURNING id AS "accountId", academy_id AS "academyId",
        (SELECT name FROM academies WHERE id = academy_id) AS "academyName"`,
  );
}

export async function deleteAccountCodes(db: Database, accountId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM entrance_codes WHERE account_id = ${accountId}`);
  await executeStatement(
    db,
    sql`
      DELETE FROM roster_invite_codes USING roster_entries AS entry
      WHERE entry.id = roster_entry_id AND entry.account_id = ${accountId}`,
  );
}

export async function cancelModelRewrites(db: Database, accountId: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE reports SET is_model_pending = false WHERE account_id = ${accountId} AND is_model_pending`,
  );
}

export async function deleteOwnerVerification(db: Database, academyId: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM verifications WHERE academy_id = ${academyId} AND status = 'verified'`,
  );
}

export function listLinkedChildren(db: Database, accountId: string) {
  return queryRows<{ childId: string }>(
    db,
    sql`
      SELECT child_id AS "childId" FROM roster_entries
      WHERE account_id = ${accountId} AND child_id IS NOT NULL`,
  );
}
