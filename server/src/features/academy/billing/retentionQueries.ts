import sql, { type Sql } from "sql-template-tag";
import { executeStatement, queryCount, type Database } from "../../../db/query.ts";
import { selectStatusOn } from "../rosterEntries/sqlFragments.ts";
import { HAS_PAYMENTS, matchRetainedLedger } from "./sqlFragments.ts";

/** Deletes the entries that meet `condition` on `entry`, with their ledger, unless it is retained. */
export function createExpiredEntriesDelete(condition: Sql, ledgerCutoff: Date): Sql {
  return sql`
    WITH expired AS (
      SELECT id FROM roster_entries AS entry
      WHERE ${condition} AND NOT ${matchRetainedLedger(ledgerCutoff)}
    ), deleted_payments AS (
      DELETE FROM payments USING invoices, expired
      WHERE invoices.id = payments.invoice_id AND invoices.roster_entry_id = expired.id
    )
    DELETE FROM roster_entries WHERE id IN (SELECT id FROM expired)`;
}

function matchWithdrawnWithPayments(today: string): Sql {
  return sql`
    entry.id IN (SELECT roster_entry_id FROM roster_status_changes WHERE status = 'withdrawn')
    AND ${selectStatusOn(today)} = 'withdrawn' AND ${selectStatusOn("infinity")} = 'withdrawn'
    AND ${HAS_PAYMENTS}`;
}

/** Counts the withdrawn entries that cannot be deleted. */
export function countRetainedEntries(db: Database, accountId: string, today: string) {
  return queryCount(
    db,
    sql`
      SELECT count(*) FROM roster_entries AS entry
      WHERE account_id = ${accountId} AND ${matchWithdrawnWithPayments(today)}`,
  );
}

export async function deleteExpiredWithdrawnEntries(
  db: Database,
  today: string,
  ledgerCutoff: Date,
) {
  const condition = matchWithdrawnWithPayments(today);
  await executeStatement(db, createExpiredEntriesDelete(condition, ledgerCutoff));
}
