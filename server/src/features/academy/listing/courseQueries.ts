import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import { COURSE_COLUMNS } from "../../directory/academies/queries.ts";
import type { Course } from "../../directory/academies/schemas.ts";
import type { CourseEdit } from "./schemas.ts";

export function listCourses(db: Database, academyId: string) {
  return queryRows<Course>(
    db,
    sql`SELECT ${COURSE_COLUMNS} FROM courses AS course WHERE academy_id = ${academyId} ORDER BY sort_index`,
  );
}

export async function deleteCourses(db: Database, academyId: string, courseIds: string[]) {
  await executeStatement(
    db,
    sql`DELETE FROM courses WHERE academy_id = ${academyId} AND id = ANY(${courseIds})`,
  );
}

/** Appends the new courses. Returns the row count, which excludes ids of another academy. */
export function upsertCourses(db: Database, academyId: string, courses: CourseEdit[]) {
  const rows = courses.map((course, index) => ({ ...course, index }));
  return executeStatement(
    db,
    sql`
      INSERT INTO courses (id, academy_id, sort_index, name, subjects, grade_bands, monthly_fee_krw,
        monthly_minutes, extras, is_regular)
      SELECT id, ${academyId},
        index + (SELECT COALESCE(max(sort_index) + 1, 0) FROM courses WHERE academy_id = ${academyId}),
        name, subjects, "gradeBands", "monthlyFeeKRW", "monthlyMinutes", extras, "isRegular"
      FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS incoming (
        id uuid, index integer, name text, subjects text[], "gradeBands" text[],
        "monthlyFeeKRW" integer, "monthlyMinutes" integer, extras jsonb, "isRegular" boolean)
      ON CONFLICT (id) DO UPDATE SET
        name = excluded.name, subjects = excluded.subjects, grade_bands = excluded.grade_bands,
        monthly_fee_krw = excluded.monthly_fee_krw, monthly_minutes = excluded.monthly_minutes,
        extras = excluded.extras, is_regular = excluded.is_regular,
        are_minutes_estimated = courses.are_minutes_estimated
          AND courses.monthly_minutes IS NOT DISTINCT FROM excluded.monthly_minutes
      WHERE courses.academy_id = excluded.academy_id`,
  );
}

export async function setCourseSource(
  db: Database,
  academyId: string,
  source: "owner" | "operator",
  sourceDate: string,
) {
  await executeStatement(
    db,
    sql`
      UPDATE academies SET course_source = ${source}, course_source_date = ${sourceDate}
      WHERE id = ${academyId}`,
  );
}

/** The users who have the academy as a favorite and no notification for `changeId`. */
export async function listUnnotifiedUserIds(db: Database, academyId: string, changeId: string) {
  const rows = await queryRows<{ userId: string }>(
    db,
    sql`
      SELECT user_id AS "userId" FROM favorites WHERE academy_id = ${academyId}
      EXCEPT
      SELECT user_id FROM notifications WHERE academy_id = ${academyId} AND record_id = ${changeId}`,
  );
  return rows.map(({ userId }) => userId);
}
