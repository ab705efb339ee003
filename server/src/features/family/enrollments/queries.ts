import sql from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import {
  type Database,
  executeStatement,
  queryCount,
  queryOptionalRow,
  queryRows,
} from "../../../db/query.ts";
import type { EnrollmentKey, NewEnrollment, StoredEnrollment } from "./schemas.ts";

/** The fields of a StoredEnrollment. */
export const ENROLLMENT_COLUMNS = sql`
  enrollments.id, enrollments.child_id AS "childId", enrollments.academy_id AS "academyId",
  enrollments.label, enrollments.subject, start_month AS "startMonth", end_month AS "endMonth",
  course_id AS "courseId", course_name AS "courseName", escort_note AS "escortNote",
  enrollments.payment_day AS "paymentDay", is_auto_paid AS "isAutoPaid", enrollments.items,
  enrollments.schedules,
  ${selectJsonArray(sql`
    SELECT month, items FROM fee_changes WHERE enrollment_id = enrollments.id ORDER BY month`)}
    AS "feeChanges",
  ${selectJsonArray(sql`
    SELECT id, month, label, amount_krw AS "amountKRW", is_discount AS "isDiscount"
    FROM one_time_costs WHERE enrollment_id = enrollments.id ORDER BY month, label, id`)}
    AS "oneTimeCosts"`;

export function matchEnrollment({ childId, enrollmentId }: EnrollmentKey) {
  return sql`enrollments.id = ${enrollmentId} AND enrollments.child_id = ${childId}`;
}

export function countEnrollments(db: Database, childId: string): Promise<number> {
  return queryCount(db, sql`SELECT count(*) FROM enrollments WHERE child_id = ${childId}`);
}

/** Lists the enrollments that have not ended before `month`. */
export function listEnrollmentsFromMonth(db: Database, childIds: string[], month: string) {
  return queryRows<StoredEnrollment>(
    db,
    sql`
      SELECT ${ENROLLMENT_COLUMNS} FROM enrollments
      WHERE child_id = ANY (${bindArray(childIds)}) AND (end_month IS NULL OR end_month >= ${month})
      ORDER BY created_at, id`,
  );
}

/** Returns false when the enrollment's id is taken. */
export async function insertEnrollment(
  db: Database,
  childId: string,
  enrollment: NewEnrollment,
  now: Date,
) {
  const { id, academyId, label, subject, startMonth, endMonth, items, schedule } = enrollment;
  const { courseId = null, courseName = null, escortNote = null } = enrollment;
  const { paymentDay = null, isAutoPaid = false } = enrollment;
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO enrollments (id, child_id, academy_id, label, subject, start_month, end_month,
        items, schedules, course_id, course_name, escort_note, payment_day, is_auto_paid, created_at)
      VALUES (${id}, ${childId}, ${academyId}, ${label}, ${subject}, ${startMonth}, ${endMonth},
        ${JSON.stringify(items)}, ${JSON.stringify(schedule ? [schedule] : [])}, ${courseId},
        ${courseName}, ${escortNote}, ${paymentDay}, ${isAutoPaid}, ${now})
      ON CONFLICT (id) DO NOTHING`,
  );
  return rowCount === 1;
}

/** Locks the enrollment's row until the transaction ends. */
export function findEnrollmentForUpdate(db: Database, key: EnrollmentKey) {
  return queryOptionalRow<StoredEnrollment>(
    db,
    sql`SELECT ${ENROLLMENT_COLUMNS} FROM enrollments WHERE ${matchEnrollment(key)} FOR UPDATE`,
  );
}

export async function updateEnrollment(db: Database, enrollment: StoredEnrollment) {
  await executeStatement(
    db,
    sql`
      UPDATE enrollments
      SET academy_id = ${enrollment.academyId}, label = ${enrollment.label},
        subject = ${enrollment.subject}, start_month = ${enrollment.startMonth},
        end_month = ${enrollment.endMonth}, items = ${JSON.stringify(enrollment.items)},
        schedules = ${JSON.stringify(enrollment.schedules)}, course_id = ${enrollment.courseId},
        course_name = ${enrollment.courseName}, escort_note = ${enrollment.escortNote},
        payment_day = ${enrollment.paymentDay}, is_auto_paid = ${enrollment.isAutoPaid}
      WHERE id = ${enrollment.id}`,
  );
}

export async function deleteEnrollment(db: Database, key: EnrollmentKey) {
  await executeStatement(db, sql`DELETE FROM enrollments WHERE ${matchEnrollment(key)}`);
}
