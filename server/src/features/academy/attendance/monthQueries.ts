import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import type { MonthRecords } from "./calendar.ts";
import type { AttendanceMonth } from "./schemas.ts";
import { EVENT_JSON, FIRST_TRACKED_DATE, selectLastTrackedDate } from "./sqlFragments.ts";

/** An academy's entries, or a child's. A child's are always limited to what its family may read. */
export type MonthScope =
  { academyId: string; rosterEntryIds: string[]; isFamilyView?: boolean } | { childId: string };

type MonthRow = Omit<AttendanceMonth, "summary" | "days"> & { records: MonthRecords };

function getScopeFragments(scope: MonthScope) {
  if ("childId" in scope) {
    return {
      entryCondition: sql`entry.child_id = ${scope.childId}`,
      visibleFrom: sql`entry.family_visible_from`,
    };
  }
  return {
    entryCondition: sql`entry.academy_id = ${scope.academyId} AND entry.id = ANY (${scope.rosterEntryIds})`,
    visibleFrom: scope.isFamilyView
      ? sql`entry.family_visible_from`
      : sql`'-infinity'::timestamptz`,
  };
}

export function listMonthRows(db: Database, scope: MonthScope, month: string) {
  const { entryCondition, visibleFrom } = getScopeFragments(scope);
  const isInMonth = sql`date >= month.first_date AND date < month.first_date + interval '1 month'`;
  return queryRows<MonthRow>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", entry.name AS "studentName",
        academy.id AS "academyId", academy.name AS "academyName",
        json_build_object(
          'firstDate', greatest(entry.enrolled_on, (${visibleFrom} AT TIME ZONE 'Asia/Seoul')::date),
          'firstTrackedDate', ${FIRST_TRACKED_DATE},
          'lastTrackedDate', ${selectLastTrackedDate(sql`academy.id`)},
          'currentSlots', ARRAY(
            SELECT json_build_object('weekday', weekday, 'end', left(end_time::text, 5))
            FROM roster_classes JOIN timetable_slots USING (class_id)
            WHERE roster_entry_id = entry.id AND entry.status = 'active'),
          'weeklySchedules', ARRAY(
            SELECT json_build_object('fromDate', from_date, 'weekdays', weekdays)
            FROM weekly_schedules WHERE roster_entry_id = entry.id ORDER BY from_date),
          'closedDates', ARRAY(
            SELECT date FROM closure_days WHERE academy_id = academy.id AND ${isInMonth}),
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
      JOIN academies AS academy ON academy.id = entry.academy_id
      CROSS JOIN (VALUES (${`${month}-01`}::date)) AS month (first_date)
      WHERE ${entryCondition}
      ORDER BY entry.status, academy.name`,
  );
}
