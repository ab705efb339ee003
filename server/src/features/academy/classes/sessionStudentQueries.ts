import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import type { StatusChange } from "../rosterEntries/schemas.ts";
import type { DateRange } from "./schemas.ts";
import type { SessionRow } from "./sessionQueries.ts";

export interface SessionStudent {
  rosterEntryId: string;
  enrolledOn: string;
  /** Oldest first. */
  statusChanges: (StatusChange & { fromTime: string })[];
  /** Each includes fromDateTime and excludes untilDateTime, clamped to the requested range. */
  memberships: { classId: string; fromDateTime: string; untilDateTime: string }[];
}

function selectDateTime(timestamp: Sql): Sql {
  return sql`to_char(${timestamp}, 'YYYY-MM-DD HH24:MI')`;
}

function matchMembershipsIn({ startDate, endDate }: DateRange): Sql {
  return sql`from_date <= ${endDate} AND until_date >= ${startDate}`;
}

/** The fields of a SessionStudent, from the roster_entries row aliased `entry`. */
export function selectSessionStudentColumns(range: DateRange): Sql {
  const membershipStart = sql`greatest(from_date + from_time, ${range.startDate}::date)`;
  const membershipEnd = sql`least(until_date + until_time, ${range.endDate}::date + 1)`;
  const statusChanges = sql`
    SELECT status, from_date AS "fromDate", left(from_time::text, 5) AS "fromTime"
    FROM roster_status_changes WHERE roster_entry_id = entry.id ORDER BY from_date`;
  const memberships = sql`
    SELECT class_id AS "classId", ${selectDateTime(membershipStart)} AS "fromDateTime",
      ${selectDateTime(membershipEnd)} AS "untilDateTime"
    FROM roster_classes WHERE roster_entry_id = entry.id AND ${matchMembershipsIn(range)}`;
  return sql`
    entry.id AS "rosterEntryId", entry.enrolled_on AS "enrolledOn",
    ${selectJsonArray(statusChanges)} AS "statusChanges",
    ${selectJsonArray(memberships)} AS memberships`;
}

/** Matches every `entry` that can be at one of `rows`: the classes' students and the visitors. */
export function matchSessionStudents(rows: SessionRow[], range: DateRange): Sql {
  const classIds = new Set(rows.map(({ classId }) => classId));
  const visitorEntryIds = rows.flatMap((row) => row.visitorEntryIds);
  return sql`entry.id = ANY (${bindArray(visitorEntryIds)} || ARRAY(
    SELECT roster_entry_id FROM roster_classes
    WHERE class_id = ANY (${bindArray([...classIds])}) AND ${matchMembershipsIn(range)}))`;
}

export function listSessionStudents(db: Database, rows: SessionRow[], range: DateRange) {
  return queryRows<SessionStudent>(
    db,
    sql`
      SELECT ${selectSessionStudentColumns(range)} FROM roster_entries AS entry
      WHERE ${matchSessionStudents(rows, range)} ORDER BY entry.id`,
  );
}
