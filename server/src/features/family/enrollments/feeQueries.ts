import sql from "sql-template-tag";
import { type Database, executeStatement } from "../../../db/query.ts";
import { matchEnrollment } from "./queries.ts";
import type { EnrollmentKey, EnrollmentMonthKey, FeeChange, OneTimeCost } from "./schemas.ts";

function matchEnrollmentId(key: EnrollmentKey) {
  return sql`enrollment_id = (SELECT id FROM enrollments WHERE ${matchEnrollment(key)})`;
}

export async function upsertFeeChange(db: Database, enrollmentId: string, change: FeeChange) {
  await executeStatement(
    db,
    sql`
      INSERT INTO fee_changes (enrollment_id, month, items)
      VALUES (${enrollmentId}, ${change.month}, ${JSON.stringify(change.items)})
      ON CONFLICT (enrollment_id, month) DO UPDATE SET items = excluded.items`,
  );
}

export async function deleteFeeChange(db: Database, key: EnrollmentMonthKey) {
  await executeStatement(
    db,
    sql`DELETE FROM fee_changes WHERE ${matchEnrollmentId(key)} AND month = ${key.month}`,
  );
}

export async function upsertOneTimeCosts(db: Database, enrollmentId: string, costs: OneTimeCost[]) {
  for (const { id, month, label, amountKRW, isDiscount } of costs) {
    await executeStatement(
      db,
      sql`
        INSERT INTO one_time_costs (enrollment_id, id, month, label, amount_krw, is_discount)
        VALUES (${enrollmentId}, ${id}, ${month}, ${label}, ${amountKRW}, ${isDiscount})
        ON CONFLICT (enrollment_id, id) DO UPDATE SET month = excluded.month,
          label = excluded.label, amount_krw = excluded.amount_krw,
          is_discount = excluded.is_discount`,
    );
  }
}

/** Moves the one-time costs of earlier months into `month`. */
export async function moveEarlierCosts(db: Database, enrollmentId: string, month: string) {
  await executeStatement(
    db,
    sql`
      UPDATE one_time_costs SET month = ${month}
      WHERE enrollment_id = ${enrollmentId} AND month < ${month}`,
  );
}

export async function deleteOneTimeCost(db: Database, key: EnrollmentKey, costId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM one_time_costs WHERE ${matchEnrollmentId(key)} AND id = ${costId}`,
  );
}

export async function deleteMonthCosts(db: Database, key: EnrollmentMonthKey) {
  await executeStatement(
    db,
    sql`DELETE FROM one_time_costs WHERE ${matchEnrollmentId(key)} AND month = ${key.month}`,
  );
}

/** When both guardians mark a month, the first mark stays. */
export async function insertPaidMonth(
  db: Database,
  { enrollmentId, month }: Omit<EnrollmentMonthKey, "childId">,
  { paidOn, userId }: { paidOn: string; userId: string },
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO paid_months (enrollment_id, month, paid_on, user_id)
      VALUES (${enrollmentId}, ${month}, ${paidOn}, ${userId})
      ON CONFLICT DO NOTHING`,
  );
}

/** Marks each enrollment once for `paidOn`. */
export async function insertAutomaticPaidMonths(
  db: Database,
  paidOn: string,
  paymentDays: number[],
) {
  const month = paidOn.slice(0, 7);
  await executeStatement(
    db,
    sql`
      WITH due AS (
        UPDATE enrollments SET auto_paid_on = ${paidOn}
        WHERE is_auto_paid AND payment_day = ANY (${paymentDays})
          AND auto_paid_on IS DISTINCT FROM ${paidOn}
          AND start_month <= ${month} AND (end_month IS NULL OR end_month >= ${month})
        RETURNING id)
      INSERT INTO paid_months (enrollment_id, month, paid_on)
      SELECT id, ${month}, ${paidOn} FROM due
      ON CONFLICT DO NOTHING`,
  );
}

export async function deletePaidMonth(db: Database, key: EnrollmentMonthKey) {
  await executeStatement(
    db,
    sql`DELETE FROM paid_months WHERE ${matchEnrollmentId(key)} AND month = ${key.month}`,
  );
}
