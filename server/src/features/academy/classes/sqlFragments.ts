import sql, { type Sql } from "sql-template-tag";
import type { DateRange } from "./schemas.ts";

/** A subquery with one `date` for each day of the range. */
export function selectDates({ startDate, endDate }: DateRange): Sql {
  // PostgreSQL estimates 10 rows for unnest and 1,000 for a series, which would avoid the indexes.
  return sql`(
    SELECT unnest(ARRAY(
      SELECT generate_series(${startDate}::timestamp, ${endDate}::timestamp, '1 day')))::date AS date)`;
}

/** Whether the timetable_slots row aliased `slot` gives a session on `date`. */
export function matchSlotOn(date: Sql): Sql {
  return sql`(slot.weekday = extract(dow FROM ${date})::smallint
    AND slot.from_date <= ${date} AND slot.until_date > ${date})`;
}

/** The columns of a DayRow but its date. */
export function selectDayColumns(accountId: Sql | string, date: Sql): Sql {
  return sql`
    (SELECT closure.note FROM closure_days AS closure
      WHERE closure.account_id = ${accountId} AND closure.date = ${date}) AS "closureNote",
    EXISTS (SELECT FROM opened_holidays AS holiday
      WHERE holiday.account_id = ${accountId} AND holiday.date = ${date}) AS "isHolidayOpened"`;
}

/** The ClassSlot rows of the class's newest timetable, which may start in the future. */
export function selectLatestSlots(classId: Sql | string): Sql {
  return sql`
    SELECT weekday, left(start_time::text, 5) AS start, left(end_time::text, 5) AS "end"
    FROM timetable_slots WHERE class_id = ${classId} AND until_date = 'infinity'
    ORDER BY weekday, start_time`;
}
