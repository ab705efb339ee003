import sql from "sql-template-tag";
import {
  type Database,
  executeStatement,
  queryCount,
  queryOptionalRow,
  queryRows,
} from "../../../db/query.ts";
import { getSchoolYear } from "../../../domain/schoolGrade.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { ChildChanges, NewChild } from "./schemas.ts";

/** Also makes `parentId` a guardian. Returns false when the child's id is taken. */
export async function insertChild(db: Database, parentId: string, child: NewChild, now: Date) {
  const rowCount = await executeStatement(
    db,
    sql`
      WITH child AS (
        INSERT INTO children (id, parent_id, name, grade, grade_school_year, phone, created_at)
        VALUES (${child.id}, ${parentId}, ${child.name}, ${child.grade},
          ${getSchoolYear(formatSeoulDate(now))}, ${child.phone ?? null}, ${now})
        ON CONFLICT (id) DO NOTHING
        RETURNING id, parent_id, created_at
      )
      INSERT INTO guardians (child_id, user_id, created_at)
      SELECT id, parent_id, created_at FROM child`,
  );
  return rowCount === 1;
}

export function countChildren(db: Database, guardianId: string) {
  return queryCount(db, sql`SELECT count(*) FROM guardians WHERE user_id = ${guardianId}`);
}

export interface LockedChild {
  id: string;
  name: string;
  parentId: string;
  studentUserId: string | null;
}

/** Every change to a child's links takes this lock first. */
export function findChildForUpdate(db: Database, childId: string) {
  return queryOptionalRow<LockedChild>(
    db,
    sql`
      SELECT id, name, parent_id AS "parentId", linked_student_user_id AS "studentUserId"
      FROM children WHERE id = ${childId} FOR NO KEY UPDATE`,
  );
}

/** Lists the earliest guardian first. */
export function listOtherGuardians(db: Database, childId: string, excludedUserId: string) {
  return queryRows<{ id: string; displayName: string }>(
    db,
    sql`
      SELECT users.id, display_name AS "displayName"
      FROM guardians JOIN users ON users.id = guardians.user_id
      WHERE child_id = ${childId} AND user_id <> ${excludedUserId}
      ORDER BY guardians.created_at, user_id`,
  );
}

export async function updateChild(db: Database, childId: string, changes: ChildChanges, now: Date) {
  const { name, grade, phone } = changes;
  const schoolYear = grade ? getSchoolYear(formatSeoulDate(now)) : null;
  await executeStatement(
    db,
    sql`
      UPDATE children SET name = coalesce(${name}, name), grade = coalesce(${grade}, grade),
        grade_school_year = coalesce(${schoolYear}, grade_school_year),
        phone = ${phone === undefined ? sql`phone` : phone}
      WHERE id = ${childId}`,
  );
}

/** A student who signs in by mail chose their own name, and keeps it. */
export async function renamePairedStudent(db: Database, studentUserId: string, name: string) {
  await executeStatement(
    db,
    sql`UPDATE users SET display_name = ${name} WHERE id = ${studentUserId} AND email IS NULL`,
  );
}

export async function deleteChild(db: Database, childId: string) {
  await executeStatement(db, sql`DELETE FROM children WHERE id = ${childId}`);
}
