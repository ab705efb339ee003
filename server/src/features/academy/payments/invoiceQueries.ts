import sql, { type Sql } from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import {
  FAMILY_READABLE_FROM,
  matchFamilyReadable,
  selectStatusOn,
} from "../rosterEntries/sqlFragments.ts";
import type { Invoice, InvoiceStatusChange } from "./schemas.ts";

// The fragments below refer to a roster_entries row with the alias `entry`.

/** A due date is at most the month's last day, and never before the enrollment date. */
function selectComputedInvoices(currentMonth: string): Sql {
  return sql`
    SELECT month::date,
      greatest(entry.enrolled_on,
        least(month::date + entry.payment_day, (month + interval '1 month')::date) - 1) AS due_on,
      entry.amount_krw, 'unpaid' AS status, NULL::timestamptz AS settled_at
    FROM generate_series(
      entry.next_invoice_month, ${`${currentMonth}-01`}::timestamp, interval '1 month') AS month
    WHERE ${selectStatusOn("infinity")} = 'active' AND entry.amount_krw IS DISTINCT FROM 0`;
}

/** A JSON array of the entry's invoices that meet `condition` on `invoice`, oldest first. */
export function selectInvoices(currentMonth: string, condition = sql`true`): Sql {
  return selectJsonArray(sql`
    SELECT left(invoice.month::text, 7) AS month, invoice.due_on AS "dueOn",
      invoice.amount_krw AS "amountKRW", invoice.status,
      ${formatInstantColumn(sql`invoice.settled_at`)} AS "settledAt"
    FROM (
      SELECT month, due_on, amount_krw, status, settled_at
      FROM invoices WHERE roster_entry_id = entry.id
      UNION ALL ${selectComputedInvoices(currentMonth)}
    ) AS invoice
    WHERE ${condition}
    ORDER BY invoice.month`);
}

export const IS_UNPAID = sql`invoice.status = 'unpaid'`;

/** Excludes the months and the payments of a family that was linked earlier. */
export const IS_VISIBLE_TO_FAMILY = sql`(
  invoice.month >= date_trunc('month', ${FAMILY_READABLE_FROM} AT TIME ZONE 'Asia/Seoul')
  AND coalesce(${matchFamilyReadable(sql`invoice.settled_at`)}, true))`;

export function matchUnpaidOrCurrent(currentMonth: string): Sql {
  return sql`(${IS_UNPAID} OR invoice.month = ${`${currentMonth}-01`})`;
}

/** Stores the computed invoices of the locked entries, so that a later edit cannot alter them. */
export async function storeInvoices(db: Database, rosterEntryIds: string[], currentMonth: string) {
  await executeStatement(
    db,
    sql`
      WITH stored AS (
        INSERT INTO invoices (roster_entry_id, month, due_on, amount_krw, status, settled_at)
        SELECT entry.id, invoice.*
        FROM roster_entries AS entry, LATERAL (${selectComputedInvoices(currentMonth)}) AS invoice
        WHERE entry.id = ANY (${rosterEntryIds})
        RETURNING roster_entry_id
      )
      UPDATE roster_entries
      SET next_invoice_month = ${`${currentMonth}-01`}::date + interval '1 month'
      WHERE id IN (SELECT roster_entry_id FROM stored)`,
  );
}

/**
 * Computes an active entry's invoices from the current month on, or from the next month when the
 * current one is settled. The months of a pause get no invoice.
 */
export async function restartInvoices(db: Database, rosterEntryId: string, currentMonth: string) {
  const monthStart = `${currentMonth}-01`;
  await executeStatement(
    db,
    sql`
      DELETE FROM invoices
      WHERE roster_entry_id = ${rosterEntryId} AND month = ${monthStart} AND status = 'unpaid'`,
  );
  await executeStatement(
    db,
    sql`
      UPDATE roster_entries AS entry
      SET next_invoice_month = greatest(
        ${monthStart}::timestamp,
        date_trunc('month', enrolled_on::timestamp),
        (SELECT max(month) + interval '1 month' FROM invoices WHERE roster_entry_id = entry.id))
      WHERE id = ${rosterEntryId}`,
  );
}

interface UpdatedInvoice extends Pick<Invoice, "month" | "amountKRW"> {
  rosterEntryId: string;
  studentName: string;
  previousStatus: Invoice["status"];
}

/** Returns the invoices that exist. A repeated status keeps its settled_at. */
export function updateInvoiceStatus(
  db: Database,
  accountId: string,
  { invoices, status }: InvoiceStatusChange,
  now: Date,
) {
  const settledAt = status === "unpaid" ? null : now;
  return queryRows<UpdatedInvoice>(
    db,
    sql`
      UPDATE invoices
      SET status = ${status},
        settled_at = CASE WHEN invoices.status = ${status} THEN invoices.settled_at ELSE ${settledAt} END
      FROM jsonb_to_recordset(${JSON.stringify(invoices)}) AS target ("rosterEntryId" uuid, month text)
      JOIN roster_entries AS entry ON entry.id = target."rosterEntryId"
      JOIN invoices AS previous
        ON previous.roster_entry_id = entry.id AND previous.month = to_date(target.month, 'YYYY-MM')
      WHERE entry.account_id = ${accountId}
        AND invoices.roster_entry_id = entry.id AND invoices.month = previous.month
      RETURNING entry.id AS "rosterEntryId", entry.name AS "studentName", target.month,
        invoices.amount_krw AS "amountKRW", previous.status AS "previousStatus"`,
  );
}
