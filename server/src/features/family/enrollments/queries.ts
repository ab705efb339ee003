import sql from "sql-template-tag";
import {
  type Database,
  executeStatement,
  queryCount,
  queryOptionalRow,
} from "../../../db/query.ts";
import type {
  EnrollmentDetails,
  EnrollmentKey,
  FeeChange,
  FeeItem,
  NewEnrollment,
} from "./schemas.ts";

function matchEnrollment({ childId, enrollmentId }: EnrollmentKey) {
  return sql`enrollments.id = ${enrollmentId} AND enrollments.child_id = ${childId}`;
}

export function countEnrollments(db: Database, childId: string): Promise<number> {
  return queryCount(db, sql`SELECT count(*) FROM enrollments WHERE child_id = ${childId}`);
}

/** Returns false when the enrollment's id is taken. */
export async function insertEnrollment(
  db: Database,
  childId: string,
  enrollment: NewEnrollment,
  now: Date,
) {
  const { id, academyId, label, subject, startMonth, endMonth, items } = enrollment;
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO enrollments
        (id, child_id, academy_id, label, subject, start_month, end_month, items, created_at)
      VALUES (${id}, ${childId}, ${academyId}, ${label}, ${subject}, ${startMonth}, ${endMonth},
        ${JSON.stringify(items)}, ${now})
      ON CONFLICT (id) DO NOTHING`,
  );
  return rowCount === 1;
}

interface LockedEnrollment extends EnrollmentDetails {
  firstChangeMonth: string | null;
}

/** Locks the enrollment's row until the transaction ends. */
export function findEnrollmentForUpdate(db: Database, key: EnrollmentKey) {
  return queryOptionalRow<LockedEnrollment>(
    db,
    sql`
      SELECT academy_id AS "academyId", label, subject, start_month AS "startMonth",
        end_month AS "endMonth",
        (SELECT min(month) FROM fee_changes WHERE enrollment_id = enrollments.id) AS "firstChangeMonth"
      FROM enrollments WHERE ${matchEnrollment(key)} FOR UPDATE`,
  );
}

export async function updateEnrollment(
  db: Database,
  key: EnrollmentKey,
  details: EnrollmentDetails,
) {
  await executeStatement(
    db,
    sql`
      UPDATE enrollments
      SET academy_id = ${details.academyId}, label = ${details.label}, subject = ${details.subject},
        start_month = ${details.startMonth}, end_month = ${details.endMonth}
      WHERE ${matchEnrollment(key)}`,
  );
}

export async function updateInitialItems(db: Database, key: EnrollmentKey, items: FeeItem[]) {
  await executeStatement(
    db,
    sql`UPDATE enrollments SET items = ${JSON.stringify(items)} WHERE ${matchEnrollment(key)}`,
  );
}

export async function deleteEnrollment(db: Database, key: EnrollmentKey) {
  await executeStatement(db, sql`DELETE FROM enrollments WHERE ${matchEnrollment(key)}`);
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

export async function deleteFeeChange(db: Database, key: EnrollmentKey, month: string) {
  await executeStatement(
    db,
    sql`
      DELETE FROM fee_changes USING enrollments
      WHERE ${matchEnrollment(key)} AND enrollment_id = enrollments.id AND month = ${month}`,
  );
}
