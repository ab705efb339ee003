import sql from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import {
  executeStatement,
  hasRows,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import {
  JOIN_ENTRY_ACADEMY,
  selectClassIdsOn,
  STATUS_CHANGES,
} from "../rosterEntries/sqlFragments.ts";
import type { FeeChange } from "./feeSchemas.ts";
import type { BillingEntry } from "./ledger.ts";
import { DEFAULT_SETTINGS } from "./settingsQueries.ts";
import { HAS_PAYMENTS, PERIOD_COLUMNS } from "./sqlFragments.ts";

const FEE_CHANGES = selectJsonArray(sql`
  SELECT to_char(from_month, 'YYYY-MM') AS "fromMonth", tuition_krw AS "tuitionKRW", items
  FROM roster_fee_changes WHERE roster_entry_id = entry.id ORDER BY from_month`);

const INVOICED_PERIODS = selectJsonArray(sql`
  SELECT to_char(month, 'YYYY-MM') AS month, ${PERIOD_COLUMNS}
  FROM invoices
  WHERE roster_entry_id = entry.id
    AND month >= date_trunc('month', entry.created_at AT TIME ZONE 'Asia/Seoul')`);

const BILLING_ENTRY_COLUMNS = sql`
  entry.id, entry.account_id AS "accountId", entry.name, enrolled_on AS "enrolledOn",
  to_char(entry.created_at AT TIME ZONE 'Asia/Seoul', 'YYYY-MM') AS "addedMonth",
  to_char(next_invoice_month, 'YYYY-MM') AS "nextInvoiceMonth", payment_day AS "paymentDay",
  coalesce(period_kind, ${DEFAULT_SETTINGS.periodKind}) AS "periodKind",
  amount_krw AS "initialTuitionKRW", ${FEE_CHANGES} AS "feeChanges",
  ${STATUS_CHANGES} AS "statusChanges", ${INVOICED_PERIODS} AS "invoicedPeriods"`;

export function listBillingEntries(db: Database, rosterEntryIds: string[]) {
  return queryRows<BillingEntry>(
    db,
    sql`
      SELECT ${BILLING_ENTRY_COLUMNS}
      FROM roster_entries AS entry LEFT JOIN billing_settings USING (account_id)
      WHERE id = ANY (${bindArray(rosterEntryIds)})`,
  );
}

export interface FamilyBillingEntry extends BillingEntry {
  childId: string;
  academyId: string;
  academyName: string;
  isAccountClosed: boolean;
}

/** Lists the children's entries in the order in which they were linked. */
export function listFamilyBillingEntries(db: Database, childIds: string[]) {
  return queryRows<FamilyBillingEntry>(
    db,
    sql`
      SELECT ${BILLING_ENTRY_COLUMNS}, entry.child_id AS "childId", academy.id AS "academyId",
        academy.name AS "academyName", account.closed_at IS NOT NULL AS "isAccountClosed"
      FROM roster_entries AS entry LEFT JOIN billing_settings USING (account_id)
      ${JOIN_ENTRY_ACADEMY}
      WHERE entry.child_id = ANY (${bindArray(childIds)})
      ORDER BY (SELECT max(id) FROM roster_links WHERE roster_entry_id = entry.id)`,
  );
}

/** Locks entries of open accounts that lack `month`'s invoice. It skips those being written. */
export async function lockUnbilledEntryIds(db: Database, month: string, limit: number) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT entry.id FROM roster_entries AS entry
      JOIN academy_accounts AS account ON account.id = entry.account_id
      WHERE entry.next_invoice_month <= ${`${month}-01`} AND account.closed_at IS NULL
      LIMIT ${limit} FOR NO KEY UPDATE OF entry SKIP LOCKED`,
  );
  return rows.map(({ id }) => id);
}

export async function lockAccountEntryIds(db: Database, accountId: string) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`SELECT id FROM roster_entries WHERE account_id = ${accountId} ORDER BY id FOR NO KEY UPDATE`,
  );
  return rows.map(({ id }) => id);
}

export async function advanceNextInvoiceMonth(
  db: Database,
  rosterEntryIds: string[],
  month: string,
) {
  await executeStatement(
    db,
    sql`
      UPDATE roster_entries SET next_invoice_month = ${`${month}-01`}
      WHERE id = ANY (${rosterEntryIds}) AND next_invoice_month < ${`${month}-01`}`,
  );
}

export async function upsertFeeChange(db: Database, rosterEntryId: string, change: FeeChange) {
  await executeStatement(
    db,
    sql`
      INSERT INTO roster_fee_changes (roster_entry_id, from_month, tuition_krw, items)
      VALUES (${rosterEntryId}, ${`${change.fromMonth}-01`}, ${change.tuitionKRW},
        ${JSON.stringify(change.items)})
      ON CONFLICT (roster_entry_id, from_month)
      DO UPDATE SET tuition_krw = excluded.tuition_krw, items = excluded.items`,
  );
}

export async function deleteFeeChangesAfter(db: Database, rosterEntryId: string, month: string) {
  await executeStatement(
    db,
    sql`
      DELETE FROM roster_fee_changes
      WHERE roster_entry_id = ${rosterEntryId} AND from_month > ${`${month}-01`}`,
  );
}

export function hasPayments(db: Database, rosterEntryId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`SELECT 1 FROM roster_entries AS entry WHERE id = ${rosterEntryId} AND ${HAS_PAYMENTS}`,
  );
}

export async function listClassIdsOn(db: Database, rosterEntryId: string, date: string) {
  const { classIds } = await queryRow<{ classIds: string[] }>(
    db,
    sql`
      SELECT to_json(${selectClassIdsOn(date)}) AS "classIds"
      FROM roster_entries AS entry WHERE id = ${rosterEntryId}`,
  );
  return classIds;
}
