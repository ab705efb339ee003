import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { FAMILY_READABLE_FROM, matchFamilyReadable } from "../rosterEntries/sqlFragments.ts";

// The fragments read the roster_entries row aliased `entry` and the invoices row aliased `invoice`.

export const INVOICE_COLUMNS = sql`
  invoice.id, to_char(invoice.month, 'YYYY-MM') AS month, invoice.due_on AS "dueOn", invoice.status,
  CASE WHEN unknown_billed_count = 0 THEN billed_krw END AS "amountKRW",
  received_krw AS "receivedKRW", refunded_krw AS "refundedKRW",
  CASE WHEN unknown_billed_count = unknown_received_count THEN balance_krw END AS "balanceKRW"`;

export const PERIOD_COLUMNS = sql`
  start_date AS "startDate", end_date AS "endDate", regular_day_count AS "regularDayCount"`;

/** A JSON array of the entry's invoices that meet `condition`, oldest first. */
export function selectInvoices(condition = sql`true`): Sql {
  return selectJsonArray(sql`
    SELECT ${INVOICE_COLUMNS} FROM invoices AS invoice
    WHERE invoice.roster_entry_id = entry.id AND ${condition} ORDER BY invoice.month`);
}

export const IS_UNPAID = sql`invoice.status = 'unpaid'`;

export const HAS_BALANCE = sql`invoice.status IN ('unpaid', 'refundDue')`;

/** An open invoice is one with a balance. */
export function matchOpenOrInMonth(month: string): Sql {
  return sql`(${HAS_BALANCE} OR invoice.month = ${`${month}-01`})`;
}

/** Reads the invoice_items row aliased `item`. */
export const IS_FEE_ITEM = sql`item.kind IN ('tuition', 'extra', 'discount')`;

/** Excludes the months, payments and adjustments of a family that was linked earlier. */
export const IS_VISIBLE_TO_FAMILY = sql`(
  invoice.month >= date_trunc('month', ${FAMILY_READABLE_FROM} AT TIME ZONE 'Asia/Seoul')
  AND NOT EXISTS (
    SELECT FROM payments AS payment
    WHERE payment.invoice_id = invoice.id AND NOT ${matchFamilyReadable(sql`payment.created_at`)})
  AND NOT EXISTS (
    SELECT FROM invoice_items AS item
    WHERE item.invoice_id = invoice.id AND NOT ${IS_FEE_ITEM}
      AND NOT ${matchFamilyReadable(sql`item.created_at`)}))`;

export const HAS_PAYMENTS = sql`EXISTS (
  SELECT FROM invoices AS invoice JOIN payments ON payments.invoice_id = invoice.id
  WHERE invoice.roster_entry_id = entry.id)`;

/** The entry and its ledger are kept while a payment or an invoice is newer than `cutoff`. */
export function matchRetainedLedger(cutoff: Date): Sql {
  return sql`EXISTS (
    SELECT FROM invoices AS invoice LEFT JOIN payments ON payments.invoice_id = invoice.id
    WHERE invoice.roster_entry_id = entry.id
      AND coalesce(payments.created_at, invoice.due_on) >= ${cutoff})`;
}
