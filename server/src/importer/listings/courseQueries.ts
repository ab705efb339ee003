import sql, { type Sql } from "sql-template-tag";
import { bindJson } from "../../db/bindJson.ts";
import { executeStatement, queryRows, type Database } from "../../db/query.ts";
import type { StoredCourse } from "./listing.ts";

export function listStoredCourses(db: Database, academyIds: string[]) {
  return queryRows<StoredCourse>(
    db,
    sql`SELECT id, academy_id AS "academyId", sort_index AS "sortIndex", name, subjects,
               grade_bands AS "gradeBands", monthly_fee_krw AS "monthlyFeeKRW",
               monthly_minutes AS "monthlyMinutes", are_minutes_estimated AS "areMinutesEstimated",
               extras, is_regular AS "isRegular"
        FROM courses
        WHERE academy_id = ANY(${academyIds})
        ORDER BY academy_id, sort_index`,
  );
}

export async function deleteCourses(db: Database, courseIds: string[]): Promise<void> {
  await executeStatement(db, sql`DELETE FROM courses WHERE id = ANY(${courseIds})`);
}

export function createCourseInsert(courses: StoredCourse[]): Sql {
  return sql`
    INSERT INTO courses (id, academy_id, sort_index, name, subjects, grade_bands, monthly_fee_krw,
                         monthly_minutes, are_minutes_estimated, extras, is_regular)
    SELECT * FROM jsonb_to_recordset(${bindJson(courses)}) AS incoming (
      id uuid, "academyId" uuid, "sortIndex" integer, name text, subjects text[],
      "gradeBands" text[], "monthlyFeeKRW" integer, "monthlyMinutes" integer,
      "areMinutesEstimated" boolean, extras jsonb, "isRegular" boolean)`;
}

export async function upsertCourses(db: Database, courses: StoredCourse[]): Promise<void> {
  await executeStatement(
    db,
    sql`${createCourseInsert(courses)}
        ON CONFLICT (id) DO UPDATE
        SET sort_index = excluded.sort_index, subjects = excluded.subjects,
            grade_bands = excluded.grade_bands, monthly_fee_krw = excluded.monthly_fee_krw,
            monthly_minutes = excluded.monthly_minutes,
            are_minutes_estimated = excluded.are_minutes_estimated,
            extras = excluded.extras, is_regular = excluded.is_regular`,
  );
}
