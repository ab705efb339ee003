import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import type { InvoiceDraft, LedgerInvoice, Period } from "./ledger.ts";
import {
  HAS_BALANCE,
  INVOICE_COLUMNS,
  IS_VISIBLE_TO_FAMILY,
  PERIOD_COLUMNS,
} from "./sqlFragments.ts";

const STORED_ITEMS = selectJsonArray(sql`
  SELECT id, kind, label, amount_krw AS "amountKRW",
    (created_at AT TIME ZONE 'Asia/Seoul')::date AS "createdOn"
  FROM invoice_items WHERE invoice_id = invoice.id ORDER BY sort_index`);

const LEDGER_COLUMNS = sql`
  ${INVOICE_COLUMNS}, ${PERIOD_COLUMNS},
  entry.id AS "rosterEntryId", entry.name AS "studentName", ${STORED_ITEMS} AS items`;

function listLedgerInvoices(db: Database, condition: Sql) {
  return queryRows<LedgerInvoice>(
    db,
    sql`
      SELECT ${LEDGER_COLUMNS}
      FROM invoices AS invoice JOIN roster_entries AS entry ON entry.id = invoice.roster_entry_id
      WHERE ${condition} ORDER BY invoice.month`,
  );
}

export function listEntryInvoices(db: Database, rosterEntryIds: string[]) {
  return listLedgerInvoices(db, sql`invoice.roster_entry_id = ANY (${rosterEntryIds})`);
}

export function listInvoicesById(db: Database, accountId: string, invoiceIds: string[]) {
  return listLedgerInvoices(
    db,
    sql`invoice.account_id = ${accountId} AND invoice.id = ANY (${bindArray(invoiceIds)})`,
  );
}

/** The children's invoices that have a balance, and the settled ones from `fromMonth` on. */
export function listFamilyInvoices(db: Database, childIds: string[], fromMonth: string) {
  return listLedgerInvoices(
    db,
    sql`entry.child_id = ANY (${bindArray(childIds)}) AND ${IS_VISIBLE_TO_FAMILY}
      AND (${HAS_BALANCE} OR invoice.month >= ${`${fromMonth}-01`})`,
  );
}

/** Every write to a student's ledger holds the lock of the roster entry. */
export async function lockInvoices(db: Database, accountId: string, invoiceIds: string[]) {
  await executeStatement(
    db,
    sql`
      SELECT FROM roster_entries
      WHERE account_id = ${accountId}
        AND id IN (SELECT roster_entry_id FROM invoices WHERE id = ANY (${bindArray(invoiceIds)}))
      ORDER BY id FOR NO KEY UPDATE`,
  );
  return listInvoicesById(db, accountId, invoiceIds);
}

interface ItemChanges {
  drafts: InvoiceDraft[];
  removedItemIds?: string[];
}

/** Adds the items of `drafts` to their months' invoices, and creates the invoices that are missing. */
export async function saveInvoiceItems(
  db: Database,
  { drafts, removedItemIds = [] }: ItemChanges,
  now: Date,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO invoices (account_id, roster_entry_id, month, due_on, start_date, end_date,
        regular_day_count)
      SELECT entry.account_id, entry.id, to_date(month, 'YYYY-MM'), "dueOn", "startDate", "endDate",
        "regularDayCount"
      FROM jsonb_to_recordset(${JSON.stringify(drafts)})
        AS draft ("rosterEntryId" uuid, month text, "dueOn" date, "startDate" date, "endDate" date,
          "regularDayCount" smallint)
      JOIN roster_entries AS entry ON entry.id = draft."rosterEntryId"
      ON CONFLICT (roster_entry_id, month) DO NOTHING`,
  );
  const newItems = drafts.flatMap(({ rosterEntryId, month, items }) =>
    items.map((item, index) => ({ ...item, rosterEntryId, month, index })),
  );
  // One statement, so that the constraints on an invoice's totals see only the result.
  await executeStatement(
    db,
    sql`
      WITH removed AS (DELETE FROM invoice_items WHERE id = ANY (${removedItemIds}) RETURNING id)
      INSERT INTO invoice_items (invoice_id, kind, label, amount_krw, refund_due_on, created_at)
      SELECT invoice.id, kind, label, "amountKRW", "refundDueOn", ${now}
      FROM jsonb_to_recordset(${JSON.stringify(newItems)}) AS item ("rosterEntryId" uuid, month text,
        index integer, kind text, label text, "amountKRW" bigint, "refundDueOn" date)
      JOIN invoices AS invoice ON invoice.roster_entry_id = item."rosterEntryId"
        AND invoice.month = to_date(item.month, 'YYYY-MM')
      ORDER BY item.index`,
  );
}

/** A new charge on a settled invoice must not make it overdue at once. */
export async function postponeSettledInvoices(
  db: Database,
  rosterEntryIds: string[],
  { month, dueOn }: { month: string; dueOn: string },
) {
  await executeStatement(
    db,
    sql`
      UPDATE invoices SET due_on = ${dueOn}
      WHERE roster_entry_id = ANY (${rosterEntryIds}) AND month = ${`${month}-01`}
        AND status <> 'unpaid' AND due_on < ${dueOn}`,
  );
}

export async function updateInvoiceDueDate(db: Database, invoiceId: string, dueOn: string) {
  await executeStatement(db, sql`UPDATE invoices SET due_on = ${dueOn} WHERE id = ${invoiceId}`);
}

export async function updateInvoicePeriod(db: Database, invoiceId: string, period: Period) {
  await executeStatement(
    db,
    sql`
      UPDATE invoices SET start_date = ${period.startDate}, end_date = ${period.endDate}
      WHERE id = ${invoiceId}`,
  );
}
