import sql from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { hasRows, queryRow, queryRows, type Database } from "../../../db/query.ts";
import type { ChildGrade, Subject } from "../../../domain/enums.ts";
import type { Invoice, InvoiceLine, Payment } from "../billing/schemas.ts";
import { INVOICE_COLUMNS } from "../billing/sqlFragments.ts";
import type { Contact, RosterStatus, StatusChange } from "../rosterEntries/schemas.ts";
import {
  NEXT_TUITION,
  selectClassIdsOn,
  selectStatusOn,
  STATUS_CHANGES,
} from "../rosterEntries/sqlFragments.ts";

export interface RegisterRow {
  id: string;
  name: string;
  school: string | null;
  grade: ChildGrade | null;
  gradeSchoolYear: number;
  birthDate: string | null;
  contacts: Contact[];
  classNames: string[];
  status: RosterStatus;
  statusChanges: StatusChange[];
  enrolledOn: string;
  amountKRW: number | null;
  paymentDay: number;
  note: string | null;
}

/** In the order of registration. */
export function listRegisterRows(db: Database, accountId: string, today: string) {
  return queryRows<RegisterRow>(
    db,
    sql`
      SELECT id, name, school, grade, grade_school_year AS "gradeSchoolYear",
        birth_date AS "birthDate", contacts, note, enrolled_on AS "enrolledOn",
        ARRAY(SELECT class.name FROM classes AS class
          WHERE class.id = ANY (${selectClassIdsOn(today)}) ORDER BY class.name) AS "classNames",
        ${selectStatusOn(today)} AS status, ${STATUS_CHANGES} AS "statusChanges",
        ${NEXT_TUITION} AS "amountKRW", payment_day AS "paymentDay"
      FROM roster_entries AS entry WHERE account_id = ${accountId}
      ORDER BY created_at, name COLLATE "C", id`,
  );
}

/** The month of the first entry, or of a record that was added for an earlier day. */
export async function findFirstAttendanceMonth(db: Database, accountId: string) {
  const { month } = await queryRow<{ month: string | null }>(
    db,
    sql`
      SELECT to_char(min(least(
        (created_at AT TIME ZONE 'Asia/Seoul')::date,
        (SELECT min(date) FROM attendance_events WHERE roster_entry_id = entry.id AND accepted),
        (SELECT min(date) FROM attendance_marks WHERE roster_entry_id = entry.id))), 'YYYY-MM') AS month
      FROM roster_entries AS entry WHERE account_id = ${accountId}`,
  );
  return month;
}

interface GradeRow {
  rosterEntryId: string;
  date: string;
  title: string;
  subject: Subject;
  score: number | null;
  maxScore: number;
  comment: string;
}

export function listGradeRows(db: Database, rosterEntryIds: string[]) {
  return queryRows<GradeRow>(
    db,
    sql`
      SELECT roster_entry_id AS "rosterEntryId", date, title, subject, score,
        grades.max_score AS "maxScore", comment
      FROM grades JOIN assessments ON assessments.id = assessment_id
      WHERE roster_entry_id = ANY (${rosterEntryIds})
      ORDER BY array_position(${rosterEntryIds}, roster_entry_id), date, title`,
  );
}

export function listInvoiceRows(db: Database, rosterEntryIds: string[]) {
  const items = selectJsonArray(sql`
    SELECT kind, label, amount_krw AS "amountKRW"
    FROM invoice_items WHERE invoice_id = invoice.id ORDER BY sort_index`);
  return queryRows<Invoice & { rosterEntryId: string; items: InvoiceLine[] }>(
    db,
    sql`
      SELECT ${INVOICE_COLUMNS}, roster_entry_id AS "rosterEntryId", ${items} AS items
      FROM invoices AS invoice WHERE roster_entry_id = ANY (${rosterEntryIds})
      ORDER BY array_position(${rosterEntryIds}, roster_entry_id), invoice.month`,
  );
}

/** In the order of the ledger. */
export async function listPaymentIds(db: Database, accountId: string): Promise<string[]> {
  const { ids } = await queryRow<{ ids: string[] }>(
    db,
    sql`
      SELECT to_json(ARRAY(
        SELECT id FROM payments WHERE account_id = ${accountId} ORDER BY paid_on, sort_index)) AS ids`,
  );
  return ids;
}

export interface PaymentRow extends Omit<Payment, "id" | "isReversed" | "receipt"> {
  rosterEntryId: string;
  month: string;
  isReversal: boolean;
  /** A reversal has the number of the receipt that it cancels. */
  receiptNumber: number | null;
}

export function listPaymentRows(db: Database, paymentIds: string[]) {
  return queryRows<PaymentRow>(
    db,
    sql`
      SELECT invoice.roster_entry_id AS "rosterEntryId", to_char(invoice.month, 'YYYY-MM') AS month,
        payment.kind, payment.amount_krw AS "amountKRW", payment.paid_on AS "paidOn", payment.method,
        payment.recorder_name AS "recorderName", reversed.id IS NOT NULL AS "isReversal",
        coalesce(payment.receipt_number, reversed.receipt_number) AS "receiptNumber"
      FROM payments AS payment JOIN invoices AS invoice ON invoice.id = payment.invoice_id
      LEFT JOIN payments AS reversed ON reversed.id = payment.reversed_payment_id
      WHERE payment.id = ANY (${paymentIds}) ORDER BY payment.paid_on, payment.sort_index`,
  );
}

export function isAccountClosed(db: Database, accountId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`SELECT 1 FROM academy_accounts WHERE id = ${accountId} AND closed_at IS NOT NULL`,
  );
}
