import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import {
  FAMILY_READABLE_FROM,
  JOIN_ENTRY_ACADEMY,
  matchEntriesInScope,
  matchMembershipOn,
  selectStatusOn,
} from "../rosterEntries/sqlFragments.ts";
import type { MonthRecords } from "./calendar.ts";
import type { AttendanceMonth } from "./schemas.ts";
import { EVENT_JSON, FIRST_TRACKED_DATE, selectLastTrackedDate } from "./sqlFragments.ts";

/** An academy's entries, or a child's. A child's are always limited to what its family may read. */
export type MonthScope =
  (AccountScope & { rosterEntryIds: string[]; isFamilyView?: boolean }) | { childId: string };

type MonthRow = Omit<AttendanceMonth, "summary" | "days"> & { records: MonthRecords };

function getScopeFragments(scope: MonthScope) {
  if ("childId" in scope) {
    return {
      entryCondition: sql`entry.child_id = ${scope.childId}`,
      visibleFrom: FAMILY_READABLE_FROM,
    };
  }
  return {
    entryCondition: sql`${matchEntriesInScope(scope)} AND entry.id = ANY (${scope.rosterEntryIds})`,
    visibleFrom: scope.isFamilyView ? FAMILY_READABLE_FROM : sql`'-infinity'::timestamptz`,
  };
}

export function listMonthRows(db: Database, scope: MonthScope, month: string, today: string) {
  const { entryCondition, visibleFrom } = getScopeFragments(scope);
  const isInMonth = sql`date >= month.first_date AND date < month.first_date + interval '1 month'`;
  return queryRows<MonthRow>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", entry.name AS "studentName",
        academy.id AS "academyId", academy.name AS "academyName",
        json_build_object(
          'firstDate', greatest(entry.enrolled_on, (${visibleFrom} AT TIME ZONE 'Asia/Seoul')::date),
          'accountClosedOn', (account.closed_at AT TIME ZONE 'Asia/Seoul')::date,
          'firstTrackedDate', ${FIRST_TRACKED_DATE},
          'lastTrackedDate', ${selectLastTrackedDate(sql`account.id`)},
          'currentSlots', ARRAY(
            SELECT json_build_object('weekday', weekday, 'end', left(end_time::text, 5))
            FROM roster_classes AS membership JOIN timetable_slots USING (class_id)
            WHERE roster_entry_id = entry.id AND ${matchMembershipOn(today)}
              AND ${selectStatusOn(today)} = 'active'),
          'weeklySchedules', ARRAY(
            SELECT json_build_object('fromDate', from_date, 'weekdays', weekdays)
            FROM weekly_schedules WHERE roster_entry_id = entry.id ORDER BY from_date),
          'closedDates', ARRAY(
            SELECT date FROM closure_days WHERE account_id = account.id AND ${isInMonth}),
          'excusedDates', ARRAY(
            SELECT date FROM excused_absences WHERE roster_entry_id = entry.id AND ${isInMonth}),
          'eventsByDate', (
            SELECT COALESCE(json_object_agg(date, events), '{}') FROM (
              SELECT date, json_agg(${EVENT_JSON} ORDER BY at) AS events
              FROM attendance_events AS event
              WHERE roster_entry_id = entry.id AND accepted AND at >= ${visibleFrom} AND ${isInMonth}
              GROUP BY date) AS visit)
        ) AS records
      FROM roster_entries AS entry
      ${JOIN_ENTRY_ACADEMY}
      CROSS JOIN (VALUES (${`${month}-01`}::date)) AS month (first_date)
      WHERE ${entryCondition}
      ORDER BY account.closed_at DESC, ${selectStatusOn(today)}, academy.name`,
  );
}
