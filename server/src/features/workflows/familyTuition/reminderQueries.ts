import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import type { Invoice } from "../../academy/billing/schemas.ts";
import {
  INVOICE_COLUMNS,
  IS_UNPAID,
  IS_VISIBLE_TO_FAMILY,
} from "../../academy/billing/sqlFragments.ts";
import { JOIN_ENTRY_ACADEMY, selectStatusOn } from "../../academy/rosterEntries/sqlFragments.ts";
import { ENROLLMENT_COLUMNS } from "../../family/enrollments/queries.ts";
import type { StoredEnrollment } from "../../family/enrollments/schemas.ts";

export interface DueDate {
  dueOn: string;
  /** The payment days that fall on `dueOn`. */
  paymentDays: number[];
  isToday: boolean;
}

function matchUnreminded({ dueOn, paymentDays }: DueDate) {
  const month = dueOn.slice(0, 7);
  return sql`
    payment_day = ANY (${paymentDays}) AND NOT is_auto_paid
    AND reminded_due_on IS DISTINCT FROM ${dueOn}
    AND start_month <= ${month} AND (end_month IS NULL OR end_month >= ${month})
    AND NOT EXISTS (SELECT FROM paid_months WHERE enrollment_id = enrollments.id AND month = ${month})`;
}

/** A guardian marked the month before its invoice was listed, and the academy has yet to record it. */
const IS_MARKED_PAID = sql`(invoice.received_krw = 0 AND EXISTS (
  SELECT FROM enrollments JOIN paid_months ON paid_months.enrollment_id = enrollments.id
  WHERE enrollments.child_id = entry.child_id AND enrollments.academy_id = academy.id
    AND paid_months.month = to_char(invoice.month, 'YYYY-MM')))`;

/** `sendDueRemindersJob` notifies the account's families on the due date. */
const HAS_AUTO_REMINDERS = sql`EXISTS (
  SELECT FROM billing_settings WHERE account_id = account.id AND is_auto_reminder_enabled)`;

function matchUnremindedInvoice({ dueOn, isToday }: DueDate) {
  return sql`
    invoice.roster_entry_id = entry.id AND ${IS_UNPAID} AND invoice.due_on = ${dueOn}
    AND invoice.reminded_due_on IS DISTINCT FROM invoice.due_on
    AND entry.child_id IS NOT NULL AND account.closed_at IS NULL
    AND ${selectStatusOn(dueOn)} = 'active' AND ${IS_VISIBLE_TO_FAMILY}
    AND NOT ${IS_MARKED_PAID} AND NOT (${isToday} AND ${HAS_AUTO_REMINDERS})`;
}

export async function listChildIdsToRemind(db: Database, dueDate: DueDate): Promise<string[]> {
  const rows = await queryRows<{ childId: string }>(
    db,
    sql`
      SELECT child_id AS "childId" FROM enrollments WHERE ${matchUnreminded(dueDate)}
      UNION
      SELECT entry.child_id FROM invoices AS invoice, roster_entries AS entry ${JOIN_ENTRY_ACADEMY}
      WHERE ${matchUnremindedInvoice(dueDate)}`,
  );
  return rows.map(({ childId }) => childId);
}

/** Marks the unpaid enrollments as reminded and returns them, each only once for a due date. */
export function markEnrollmentsReminded(db: Database, childIds: string[], dueDate: DueDate) {
  return queryRows<StoredEnrollment>(
    db,
    sql`
      UPDATE enrollments SET reminded_due_on = ${dueDate.dueOn}
      WHERE child_id = ANY (${childIds}) AND ${matchUnreminded(dueDate)}
      RETURNING ${ENROLLMENT_COLUMNS}`,
  );
}

/** The same as `markEnrollmentsReminded`, for the invoices of linked academies. */
export function markInvoicesReminded(db: Database, childIds: string[], dueDate: DueDate) {
  return queryRows<Invoice & { childId: string; label: string }>(
    db,
    sql`
      UPDATE invoices AS invoice SET reminded_due_on = invoice.due_on
      FROM roster_entries AS entry ${JOIN_ENTRY_ACADEMY}
      WHERE entry.child_id = ANY (${childIds}) AND ${matchUnremindedInvoice(dueDate)}
      RETURNING ${INVOICE_COLUMNS}, entry.child_id AS "childId", academy.name AS label`,
  );
}

export function listChildNames(db: Database, childIds: string[]) {
  return queryRows<{ id: string; name: string }>(
    db,
    sql`SELECT id, name FROM children WHERE id = ANY (${childIds})`,
  );
}
