import sql from "sql-template-tag";
import { queryRow, queryRows, type Database } from "../../db/query.ts";
import type { WriteCounts } from "../ImportReport.ts";
import { countUpsertedRows } from "../queries.ts";
import type { TuitionSchedule } from "./tuitionRow.ts";

export function listTuitionSchedules(db: Database, sido: string) {
  return queryRows<TuitionSchedule>(
    db,
    sql`SELECT sido, match_key AS "matchKey", courses, source_date AS "sourceDate"
        FROM tuition_schedules
        WHERE sido = ${sido}`,
  );
}

/** A stored schedule is replaced unless it is newer. */
export function upsertTuitionSchedules(db: Database, schedules: TuitionSchedule[]) {
  return queryRow<WriteCounts>(
    db,
    countUpsertedRows(sql`
      INSERT INTO tuition_schedules AS stored (sido, match_key, courses, source_date)
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(schedules)})
        AS incoming (sido text, "matchKey" text, courses jsonb, "sourceDate" date)
      ON CONFLICT (sido, match_key) DO UPDATE
      SET courses = excluded.courses, source_date = excluded.source_date
      WHERE stored.source_date <= excluded.source_date AND stored IS DISTINCT FROM excluded`),
  );
}
