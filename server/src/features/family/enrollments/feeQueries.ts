import sql, { empty, type Sql } from "sql-template-tag";
import { type Database, executeStatement } from "../../../db/query.ts";
import { matchEnrollment } from "./queries.ts";
import { listPaymentDaysOn } from "./rules.ts";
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

function selectOneTimeTotal(enrollmentId: Sql | string, month: string) {
  return sql`(
    SELECT coalesce(sum(CASE WHEN is_discount THEN -amount_krw ELSE amount_krw END), 0)
    FROM one_time_costs WHERE enrollment_id = ${enrollmentId} AND month = ${month})`;
}

/** When both guardians mark a month, the first mark stays, unless the second covers more costs. */
export async function insertPaidMonth(
  db: Database,
  { enrollmentId, month }: Omit<EnrollmentMonthKey, "childId">,
  { paidOn, userId }: { paidOn: string; userId: string },
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO paid_months (enrollment_id, month, paid_on, user_id, one_time_krw)
      VALUES (${enrollmentId}, ${month}, ${paidOn}, ${userId},
        ${selectOneTimeTotal(enrollmentId, month)})
      ON CONFLICT (enrollment_id, month) DO UPDATE SET paid_on = excluded.paid_on,
        user_id = excluded.user_id, one_time_krw = excluded.one_time_krw
      WHERE excluded.one_time_krw > paid_months.one_time_krw`,
  );
}

/**
 * Marks the month of `today` for each autopay enrollment whose payment day has come, or for
 * `enrollmentId` only. Each month is marked once, so a mark that a guardian removed stays removed.
 */
export async function insertAutomaticPaidMonths(
  db: Database,
  today: string,
  enrollmentId?: string,
) {
  const month = today.slice(0, 7);
  const firstDate = `${month}-01`;
  const lastPaymentDay = Math.max(...listPaymentDaysOn(today));
  await executeStatement(
    db,
    sql`
      WITH due AS (
        UPDATE enrollments SET auto_paid_on = least(${firstDate}::date + payment_day - 1, ${today})
        WHERE is_auto_paid AND payment_day <= ${lastPaymentDay}
          AND (auto_paid_on IS NULL OR auto_paid_on < ${firstDate})
          AND start_month <= ${month} AND (end_month IS NULL OR end_month >= ${month})
          ${enrollmentId ? sql`AND id = ${enrollmentId}` : empty}
        RETURNING id, auto_paid_on)
      INSERT INTO paid_months (enrollment_id, month, paid_on, one_time_krw)
      SELECT id, ${month}, auto_paid_on, ${selectOneTimeTotal(sql`due.id`, month)} FROM due
      ON CONFLICT DO NOTHING`,
  );
}

export async function deletePaidMonth(db: Database, key: EnrollmentMonthKey) {
  await executeStatement(
    db,
    sql`DELETE FROM paid_months WHERE ${matchEnrollmentId(key)} AND month = ${key.month}`,
  );
}
