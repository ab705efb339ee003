import sql from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import type { DateRange } from "../../academy/classes/schemas.ts";
import {
  selectSessionStudentColumns,
  type SessionStudent,
} from "../../academy/classes/sessionStudentQueries.ts";
import { JOIN_ENTRY_ACADEMY } from "../../academy/rosterEntries/sqlFragments.ts";
import type { LinkedSchedule, ScheduledEnrollment } from "./schemas.ts";

type LinkedEntry = Omit<LinkedSchedule, "classSessions"> & SessionStudent;

/** Lists the enrollments that have not ended before `month`. */
export function listScheduledEnrollments(db: Database, childIds: string[], month: string) {
  return queryRows<ScheduledEnrollment>(
    db,
    sql`
      SELECT id, child_id AS "childId", academy_id AS "academyId", label, subject,
        start_month AS "startMonth", end_month AS "endMonth", escort_note AS "escortNote", schedules
      FROM enrollments
      WHERE child_id = ANY (${bindArray(childIds)}) AND (end_month IS NULL OR end_month >= ${month})
      ORDER BY created_at, id`,
  );
}

/** Lists the children's roster entries that an open academy account has put in a class. */
export function listEntriesWithClasses(db: Database, childIds: string[], range: DateRange) {
  return queryRows<LinkedEntry>(
    db,
    sql`
      SELECT ${selectSessionStudentColumns(range)}, entry.child_id AS "childId", academy.id AS "academyId",
        academy.name AS "academyName", COALESCE(academy.subjects[1], 'other') AS subject
      FROM roster_entries AS entry
      ${JOIN_ENTRY_ACADEMY}
      WHERE entry.child_id = ANY (${bindArray(childIds)}) AND account.closed_at IS NULL
        AND EXISTS (SELECT FROM roster_classes WHERE roster_entry_id = entry.id)
      ORDER BY academy.name, entry.id`,
  );
}
