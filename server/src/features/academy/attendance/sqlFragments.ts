import sql, { type Sql } from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { matchMembershipOn, selectStatusOn } from "../rosterEntries/sqlFragments.ts";

/** An AttendanceEvent of the row aliased `event`. */
export const EVENT_JSON = sql`
  (SELECT to_json(event_json) FROM (
    SELECT event.id, event.kind, ${formatInstantColumn(sql`event.at`)} AS at,
      event.distance_m AS "distanceM", event.is_corrected AS "isCorrected") AS event_json)`;

/** A ScheduledClass of the rows aliased `class` and `slot`. */
export const CLASS_JSON = sql`
  json_build_object('name', class.name,
    'start', left(slot.start_time::text, 5), 'end', left(slot.end_time::text, 5))`;

/** Each weekly `slot` of each `class`, with its `membership` rows. */
export const CLASS_MEMBERSHIPS = sql`
  roster_classes AS membership
  JOIN classes AS class ON class.id = membership.class_id
  JOIN timetable_slots AS slot ON slot.class_id = class.id`;

/** The sorted weekdays on which the roster entry aliased `entry` has classes as of `date`. */
export function selectWeekdaysOn(date: string): Sql {
  return sql`ARRAY(
    SELECT DISTINCT weekday FROM ${CLASS_MEMBERSHIPS}
    WHERE roster_entry_id = entry.id AND ${matchMembershipOn(date)}
      AND ${selectStatusOn(date)} = 'active'
    ORDER BY weekday)`;
}

// A class without an event is an absence only while the student's attendance is tracked. An academy
// may take no attendance, start with a few students, or stop.

/** The date of the first event of the roster entry aliased `entry`, or NULL. */
export const FIRST_TRACKED_DATE = sql`
  (SELECT min(date) FROM attendance_events WHERE roster_entry_id = entry.id AND accepted)`;

/** A week after the academy's latest event, because its only student can be absent. */
export function selectLastTrackedDate(accountId: Sql | string): Sql {
  return sql`(SELECT max(date) + 7 FROM attendance_events WHERE account_id = ${accountId} AND accepted)`;
}

export function selectIsTracked(accountId: Sql | string, date: Sql | string): Sql {
  return sql`
    (${date}::date BETWEEN ${FIRST_TRACKED_DATE} AND ${selectLastTrackedDate(accountId)}) IS TRUE`;
}
