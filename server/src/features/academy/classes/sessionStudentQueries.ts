import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { queryRows, type Database } from "../../../db/query.ts";
import type { StatusHistory } from "../rosterEntries/isActiveOn.ts";
import { STATUS_CHANGES } from "../rosterEntries/sqlFragments.ts";
import type { DateRange } from "./schemas.ts";
import type { SessionRow } from "./sessionQueries.ts";

/** Some students, or every student who can be at one of `sessionRows`. */
type StudentScope = { rosterEntryIds: string[] } | { sessionRows: SessionRow[] };

export interface SessionStudent extends StatusHistory {
  id: string;
  /** Each includes fromDate and excludes untilDate. Both are clamped to the requested range. */
  memberships: { rosterEntryId: string; classId: string; fromDate: string; untilDate: string }[];
}

function matchMembershipsIn({ startDate, endDate }: DateRange): Sql {
  return sql`from_date <= ${endDate} AND until_date > ${startDate}`;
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
  const memberships = sql`
    SELECT roster_entry_id AS "rosterEntryId", class_id AS "classId",
      greatest(from_date, ${range.startDate}) AS "fromDate",
      least(until_date, ${range.endDate}::date + 1) AS "untilDate"
    FROM roster_classes WHERE roster_entry_id = entry.id AND ${matchMembershipsIn(range)}`;
  return queryRows<SessionStudent>(
    db,
    sql`
      SELECT id, enrolled_on AS "enrolledOn", ${STATUS_CHANGES} AS "statusChanges",
        ${selectJsonArray(memberships)} AS memberships
      FROM roster_entries AS entry WHERE id = ANY (${selectEntryIds(scope, range)})
      ORDER BY id`,
  );
}
