import sql, { type Sql } from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { JOIN_ENTRY_ACADEMY } from "../rosterEntries/sqlFragments.ts";
import type { BilledStudent, FamilyInvoice, InvoiceDetail, MonthTotals } from "./schemas.ts";
import {
  INVOICE_COLUMNS,
  IS_VISIBLE_TO_FAMILY,
  matchOpenOrInMonth,
  selectInvoices,
} from "./sqlFragments.ts";

const ACADEMY_COLUMNS = sql`
  academy.name AS "academyName", account.closed_at IS NOT NULL AS "isAccountClosed"`;

const ITEMS = selectJsonArray(sql`
  SELECT id, kind, label, amount_krw AS "amountKRW"
  FROM invoice_items WHERE invoice_id = invoice.id ORDER BY sort_index`);

const PAYMENTS = selectJsonArray(sql`
  SELECT id, kind, amount_krw AS "amountKRW", paid_on AS "paidOn", method,
    recorder_name AS "recorderName", receipt || jsonb_build_object('number', receipt_number) AS receipt,
    EXISTS (SELECT FROM payments WHERE reversed_payment_id = payment.id) AS "isReversed"
  FROM payments AS payment
  WHERE invoice_id = invoice.id AND reversed_payment_id IS NULL ORDER BY sort_index`);

function findInvoiceDetail(db: Database, invoiceId: string, isReadable: Sql) {
  return queryOptionalRow<InvoiceDetail>(
    db,
    sql`
      SELECT ${INVOICE_COLUMNS}, start_date AS "startDate", end_date AS "endDate",
        entry.id AS "rosterEntryId", entry.name AS "studentName", ${ACADEMY_COLUMNS},
        (SELECT min(refund_due_on) FROM invoice_items WHERE invoice_id = invoice.id) AS "refundDueOn",
        ${ITEMS} AS items, ${PAYMENTS} AS payments,
        (SELECT bank_account FROM billing_settings WHERE account_id = account.id) AS "bankAccount"
      FROM invoices AS invoice JOIN roster_entries AS entry ON entry.id = invoice.roster_entry_id
      ${JOIN_ENTRY_ACADEMY}
      WHERE invoice.id = ${invoiceId} AND ${isReadable}`,
  );
}

export function findAccountInvoice(db: Database, accountId: string, invoiceId: string) {
  return findInvoiceDetail(db, invoiceId, sql`invoice.account_id = ${accountId}`);
}

export function findFamilyInvoice(db: Database, childId: string, invoiceId: string) {
  return findInvoiceDetail(
    db,
    invoiceId,
    sql`entry.child_id = ${childId} AND ${IS_VISIBLE_TO_FAMILY}`,
  );
}

/** Newest first. */
export function listFamilyInvoices(db: Database, childId: string) {
  return queryRows<FamilyInvoice>(
    db,
    sql`
      SELECT ${INVOICE_COLUMNS}, ${ACADEMY_COLUMNS}
      FROM roster_entries AS entry JOIN invoices AS invoice ON invoice.roster_entry_id = entry.id
      ${JOIN_ENTRY_ACADEMY}
      WHERE entry.child_id = ${childId} AND ${IS_VISIBLE_TO_FAMILY}
      ORDER BY invoice.month DESC, academy.name`,
  );
}

export function listMonthTotals(db: Database, accountId: string, months: string[], today: string) {
  const sumBalances = (condition: Sql) =>
    sql`coalesce(sum(balance_krw) FILTER (WHERE ${condition}), 0)`;
  return queryRows<MonthTotals>(
    db,
    sql`
      SELECT listed.month, coalesce(sum(billed_krw), 0) AS "billedKRW",
        coalesce(sum(received_krw), 0) AS "receivedKRW",
        coalesce(sum(refunded_krw), 0) AS "refundedKRW",
        ${sumBalances(sql`balance_krw > 0 AND due_on < ${today}`)} AS "overdueKRW",
        ${sumBalances(sql`balance_krw > 0 AND due_on >= ${today}`)} AS "upcomingKRW",
        -${sumBalances(sql`balance_krw < 0`)} AS "refundDueKRW",
        coalesce(sum(unknown_billed_count), 0) AS "unknownCount"
      FROM unnest(${months}::text[]) AS listed (month)
      LEFT JOIN invoices AS invoice
        ON invoice.account_id = ${accountId} AND invoice.month = to_date(listed.month, 'YYYY-MM')
      GROUP BY listed.month ORDER BY listed.month`,
  );
}

export function listBilledStudents(db: Database, accountId: string, month: string) {
  const isListed = sql`invoice.month <= ${`${month}-01`} AND ${matchOpenOrInMonth(month)}`;
  return queryRows<BilledStudent>(
    db,
    sql`
      SELECT id, name, last_reminder_at AS "lastReminderAt", ${selectInvoices(isListed)} AS invoices
      FROM roster_entries AS entry
      WHERE id IN (
        SELECT roster_entry_id FROM invoices AS invoice
        WHERE invoice.account_id = ${accountId} AND ${isListed})
      ORDER BY name COLLATE "C", created_at, id`,
  );
}
