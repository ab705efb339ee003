import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import { ENROLLMENT_COLUMNS } from "../../family/enrollments/queries.ts";
import type { StoredEnrollment } from "../../family/enrollments/schemas.ts";

interface DueDate {
  dueOn: string;
  /** The payment days that fall on `dueOn`. */
  paymentDays: number[];
}

function matchUnreminded({ dueOn, paymentDays }: DueDate) {
  const month = dueOn.slice(0, 7);
  return sql`
    payment_day = ANY (${paymentDays}) AND reminded_due_on IS DISTINCT FROM ${dueOn}
    AND start_month <= ${month} AND (end_month IS NULL OR end_month >= ${month})
    AND NOT EXISTS (SELECT FROM paid_months WHERE enrollment_id = enrollments.id AND month = ${month})`;
}

export async function listChildIdsToRemind(db: Database, dueDate: DueDate): Promise<string[]> {
  const rows = await queryRows<{ childId: string }>(
    db,
    sql`SELECT DISTINCT child_id AS "childId" FROM enrollments WHERE ${matchUnreminded(dueDate)}`,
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

export function listChildNames(db: Database, childIds: string[]) {
  return queryRows<{ id: string; name: string }>(
    db,
    sql`SELECT id, name FROM children WHERE id = ANY (${childIds})`,
  );
}
