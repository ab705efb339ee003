import sql from "sql-template-tag";
import { splitIntoBatches } from "../../collections.ts";
import { executeStatement, queryRows, type Database } from "../../db/query.ts";
import type { TuitionSchedule } from "./tuitionRow.ts";

export function listTuitionSchedules(db: Database, sido: string) {
  return queryRows<TuitionSchedule>(
    db,
    sql`SELECT sido, match_key AS "matchKey", courses, instructor_count AS "instructorCount",
               source_date AS "sourceDate"
        FROM tuition_schedules
        WHERE sido = ${sido}`,
  );
}

export async function upsertTuitionSchedules(db: Database, schedules: TuitionSchedule[]) {
  for (const batch of splitIntoBatches(schedules)) {
    await executeStatement(
      db,
      sql`INSERT INTO tuition_schedules (sido, match_key, courses, instructor_count, source_date)
          SELECT * FROM jsonb_to_recordset(${JSON.stringify(batch)}) AS incoming (
            sido text, "matchKey" text, courses jsonb, "instructorCount" integer, "sourceDate" date)
          ON CONFLICT (sido, match_key) DO UPDATE
          SET courses = excluded.courses, instructor_count = excluded.instructor_count,
              source_date = excluded.source_date`,
    );
  }
}
