import sql from "sql-template-tag";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import { NAMED_ACCOUNT_COLUMNS, type NamedAccount } from "../accounts/queries.ts";
import type { DateRange } from "../classes/schemas.ts";
import type { ClosingPreview } from "./schemas.ts";

/** Returns null when the account is already closed. */
export function markAccountClosed(db: Database, accountId: string, now: Date) {
  return queryOptionalRow<NamedAccount>(
    db,
    sql`
      UPDATE academy_accounts SET closed_at = ${now} WHERE id = ${accountId} AND closed_at IS NULL
      RETURNING ${NAMED_ACCOUNT_COLUMNS}`,
  );
}

/** The entrance code stays for a reopening. A scan accepts it only while the account is open. */
export async function deleteAccountCodes(db: Database, accountId: string): Promise<void> {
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

export function getClosingPreview(db: Database, accountId: string) {
  const isInAccount = sql`account_id = ${accountId}`;
  return queryRow<ClosingPreview>(
    db,
    sql`
      SELECT
        (SELECT count(*) FROM roster_entries WHERE ${isInAccount}) AS "studentCount",
        (SELECT count(child_id) FROM roster_entries WHERE ${isInAccount}) AS "familyCount",
        (SELECT count(*) FROM academy_members WHERE ${isInAccount} AND role <> 'owner')
          AS "staffCount",
        (SELECT count(*) FROM inquiries WHERE ${isInAccount} AND stage = 'new' AND NOT is_archived)
          AS "inquiryCount"`,
  );
}

export interface ClosedAccount extends NamedAccount {
  closedAt: string;
  /** Null when that user has been deleted. */
  formerOwnerId: string | null;
}

/** Locks and returns the academy's latest account that closed at or after `cutoff`. */
export function findReopenableAccount(db: Database, academyId: string, cutoff: Date) {
  return queryOptionalRow<ClosedAccount>(
    db,
    sql`
      SELECT ${NAMED_ACCOUNT_COLUMNS}, closed_at AS "closedAt", owner_user_id AS "formerOwnerId"
      FROM academy_accounts LEFT JOIN listing_snapshots ON account_id = id
      WHERE academy_id = ${academyId} AND closed_at >= ${cutoff}
      ORDER BY closed_at DESC LIMIT 1 FOR NO KEY UPDATE OF academy_accounts`,
  );
}

/** Returns the accounts that `userId` owned until they closed, at or after `cutoff`. */
export function listFormerAccounts(db: Database, userId: string, cutoff: Date) {
  return queryRows<NamedAccount>(
    db,
    sql`
      SELECT ${NAMED_ACCOUNT_COLUMNS} FROM academy_accounts JOIN listing_snapshots ON account_id = id
      WHERE owner_user_id = ${userId} AND closed_at >= ${cutoff}`,
  );
}

/** Closes the days between `startDate` and `endDate`, exclusive. */
export async function insertClosedDays(
  db: Database,
  accountId: string,
  { startDate, endDate }: DateRange,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO closure_days (account_id, date)
      SELECT ${accountId}, ${startDate}::date + day_offset
      FROM generate_series(1, ${endDate}::date - ${startDate}::date - 1) AS day_offset
      ON CONFLICT DO NOTHING`,
  );
}

export async function markAccountOpen(db: Database, accountId: string): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE academy_accounts SET closed_at = NULL WHERE id = ${accountId}`,
  );
}
