import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import type { Payment } from "./schemas.ts";

type Recorder = Pick<AcademyMember, "accountId" | "memberId">;

interface PaymentRow extends Pick<Payment, "id" | "kind" | "amountKRW"> {
  invoiceId: string;
}

export interface NewPaymentRow extends PaymentRow, Pick<Payment, "paidOn" | "method"> {
  receiptNumber: number | null;
}

/** The name that the academy knows, as in the change record. */
function selectRecorderName({ memberId }: Recorder) {
  return sql`(
    SELECT coalesce(member.name, display_name)
    FROM academy_members AS member JOIN users ON users.id = member.user_id
    WHERE member.id = ${memberId})`;
}

export async function insertPayments(
  db: Database,
  recorder: Recorder,
  payments: NewPaymentRow[],
  now: Date,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO payments (id, account_id, invoice_id, kind, amount_krw, paid_on, method,
        receipt_number, receipt, recorder_name, created_at)
      SELECT id, ${recorder.accountId}, "invoiceId", kind, "amountKRW", "paidOn", method,
        "receiptNumber", CASE WHEN kind = 'payment' THEN build_receipt("invoiceId") END,
        ${selectRecorderName(recorder)}, ${now}
      FROM jsonb_to_recordset(${JSON.stringify(payments)}) AS payment (id uuid, "invoiceId" uuid,
        kind text, "amountKRW" integer, "paidOn" date, method text, "receiptNumber" integer)`,
  );
}

export function listPayments(db: Database, accountId: string, paymentIds: string[]) {
  return queryRows<PaymentRow & Pick<Payment, "isReversed">>(
    db,
    sql`
      SELECT id, invoice_id AS "invoiceId", kind, amount_krw AS "amountKRW",
        EXISTS (SELECT FROM payments WHERE reversed_payment_id = payment.id) AS "isReversed"
      FROM payments AS payment
      WHERE account_id = ${accountId} AND id = ANY (${paymentIds}) AND reversed_payment_id IS NULL`,
  );
}

/** A reversal takes the date of its payment, so that the day's income is right again. */
export async function insertReversals(
  db: Database,
  recorder: Recorder,
  paymentIds: string[],
  now: Date,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO payments (account_id, invoice_id, kind, amount_krw, paid_on, method,
        reversed_payment_id, recorder_name, created_at)
      SELECT account_id, invoice_id, kind, -amount_krw, paid_on, method, id,
        ${selectRecorderName(recorder)}, ${now}
      FROM payments WHERE id = ANY (${paymentIds})`,
  );
}
