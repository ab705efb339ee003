import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import type { StatusChange } from "../rosterEntries/schemas.ts";
import type { DateRange } from "./schemas.ts";
import type { SessionRow } from "./sessionQueries.ts";

/** Some students, or every student who can be at one of `sessionRows`. */
type StudentScope = { rosterEntryIds: string[] } | { sessionRows: SessionRow[] };

export interface SessionStudent {
  id: string;
  enrolledOn: string;
  /** Oldest first. */
  statusChanges: (StatusChange & { fromTime: string })[];
  /** Each includes fromDateTime and excludes untilDateTime, clamped to the requested range. */
  memberships: {
    rosterEntryId: string;
    classId: string;
    fromDateTime: string;
    untilDateTime: string;
  }[];
}

function selectDateTime(timestamp: Sql): Sql {
  return sql`to_char(${timestamp}, 'YYYY-MM-DD HH24:MI')`;
}

function matchMembershipsIn({ startDate, endDate }: DateRange): Sql {
  return sql`from_date <= ${endDate} AND until_date >= ${startDate}`;
}

function selectEntryIds(scope: StudentScope, range: DateRange): Sql {
  if ("rosterEntryIds" in scope) return bindArray(scope.rosterEntryIds);
  const classIds = new Set(scope.sessionRows.map(({ classId }) => classId));
  const visitorEntryIds = scope.sessionRows.flatMap((row) => row.visitorEntryIds);
  return sql`${bindArray(visitorEntryIds)} || ARRAY(
    SELECT roster_entry_id FROM roster_classes
    WHERE class_id = ANY (${bindArray([...classIds])}) AND ${matchMembershipsIn(range)})`;
}

export function listSessionStudents(db: Database, scope: StudentScope, range: DateRange) {
  const membershipStart = sql`greatest(from_date + from_time, ${range.startDate}::date)`;
  const membershipEnd = sql`least(until_date + until_time, ${range.endDate}::date + 1)`;
  const statusChanges = sql`
    SELECT status, from_date AS "fromDate", left(from_time::text, 5) AS "fromTime"
    FROM roster_status_changes WHERE roster_entry_id = entry.id ORDER BY from_date`;
  const memberships = sql`
    SELECT roster_entry_id AS "rosterEntryId", class_id AS "classId",
      ${selectDateTime(membershipStart)} AS "fromDateTime",
      ${selectDateTime(membershipEnd)} AS "untilDateTime"
    FROM roster_classes WHERE roster_entry_id = entry.id AND ${matchMembershipsIn(range)}`;
  return queryRows<SessionStudent>(
    db,
    sql`
      SELECT id, enrolled_on AS "enrolledOn", ${selectJsonArray(statusChanges)} AS "statusChanges",
        ${selectJsonArray(memberships)} AS memberships
      FROM roster_entries AS entry WHERE id = ANY (${selectEntryIds(scope, range)})
      ORDER BY id`,
  );
}
