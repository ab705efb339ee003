import sql from "sql-template-tag";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { executeStatement, queryRow, queryRows, type Database } from "../../../db/query.ts";
import {
  JOIN_ENTRY_ACADEMY,
  matchActiveOn,
  matchEntriesInScope,
  matchFamilyReadable,
  matchMembershipOn,
  selectStatusOn,
} from "../rosterEntries/sqlFragments.ts";
import type { AttendanceBook, BookEntryKey, BookKey, ChildDay } from "./schemas.ts";
import { CLASS_JSON, CLASS_MEMBERSHIPS, EVENT_JSON, selectIsTracked } from "./sqlFragments.ts";

export function listChildDays(db: Database, childIds: string[], date: string) {
  return queryRows<ChildDay>(
    db,
    sql`
      SELECT child.id AS "childId", child.name AS "childName", academy.id AS "academyId",
        academy.name AS "academyName", COALESCE(academy.subjects[1], 'other') AS subject,
        EXISTS (SELECT FROM closure_days WHERE account_id = account.id AND date = ${date}) AS "isClosed",
        EXISTS (SELECT FROM excused_absences WHERE roster_entry_id = entry.id AND date = ${date})
          AS "isExcused",
        ${selectIsTracked(sql`account.id`, date)} AS "isTracked",
        to_json(ARRAY(
          SELECT ${CLASS_JSON} FROM ${CLASS_MEMBERSHIPS}
          WHERE roster_entry_id = entry.id AND weekday = extract(dow FROM ${date}::date)::smallint
            AND ${matchActiveOn(date)} AND ${matchMembershipOn(date)}
          ORDER BY start_time)) AS classes,
        to_json(ARRAY(
          SELECT ${EVENT_JSON} FROM attendance_events AS event
          WHERE roster_entry_id = entry.id AND date = ${date} AND accepted
            AND ${matchFamilyReadable(sql`at`)}
          ORDER BY at)) AS events
      FROM children AS child
      JOIN roster_entries AS entry ON entry.child_id = child.id AND ${selectStatusOn(date)} <> 'withdrawn'
      ${JOIN_ENTRY_ACADEMY}
      WHERE child.id = ANY (${childIds}) AND account.closed_at IS NULL
      ORDER BY child.created_at, child.id, academy.name`,
  );
}

/** Lists the active students, and any other who had a class or a visit on `date`. */
export function getAttendanceBook(
  db: Database,
  key: BookKey,
  today: string,
): Promise<AttendanceBook> {
  const { accountId } = key;
  const date = sql`${key.date}::date`;
  const isPastDate = sql`${key.date < today}::boolean`;
  return queryRow<AttendanceBook>(
    db,
    sql`
      WITH day_slot AS MATERIALIZED (
        SELECT class_id, start_time, ${CLASS_JSON} AS class_json
        FROM classes AS class JOIN timetable_slots AS slot ON slot.class_id = class.id
        WHERE class.account_id = ${accountId} AND weekday = extract(dow FROM ${date})::smallint
      ), timetable AS (
        SELECT roster_entry_id AS id, json_agg(class_json ORDER BY start_time) AS classes
        FROM day_slot JOIN roster_classes AS membership USING (class_id)
        WHERE ${matchMembershipOn(date)}
        GROUP BY roster_entry_id
      ), visit AS (
        SELECT roster_entry_id AS id, json_agg(${EVENT_JSON} ORDER BY at) AS events
        FROM attendance_events AS event
        WHERE account_id = ${accountId} AND date = ${date} AND accepted
        GROUP BY roster_entry_id
      ), student AS MATERIALIZED (
        SELECT id, name, classes, events,
          ${matchActiveOn(date)} AS is_active,
          events IS NOT NULL OR ${selectIsTracked(accountId, date)} AS is_tracked,
          enrolled_on <= ${date} AND COALESCE(
            (SELECT extract(dow FROM ${date})::smallint = ANY (weekdays) FROM weekly_schedules
              WHERE ${isPastDate} AND roster_entry_id = entry.id AND from_date <= ${date}
              ORDER BY from_date DESC LIMIT 1),
            ${matchActiveOn(date)} AND classes IS NOT NULL) AS is_scheduled
        FROM roster_entries AS entry LEFT JOIN timetable USING (id) LEFT JOIN visit USING (id)
        WHERE ${matchEntriesInScope(key)}
      )
      SELECT ${date} AS date,
        EXISTS (SELECT FROM closure_days WHERE account_id = ${accountId} AND date = ${date}) AS "isClosed",
        EXISTS (SELECT FROM entrance_codes WHERE account_id = ${accountId}) AS "hasEntranceCode",
        ${selectJsonArray(sql`
          SELECT id, name, is_scheduled AS "isScheduled", is_tracked AS "isTracked",
            COALESCE(CASE WHEN is_scheduled THEN classes END, '[]') AS classes,
            COALESCE(events, '[]') AS events,
            EXISTS (SELECT FROM excused_absences WHERE roster_entry_id = student.id AND date = ${date})
              AS "isExcused"
          FROM student
          WHERE is_active OR is_scheduled OR events IS NOT NULL
          ORDER BY name COLLATE "C", id`)} AS entries`,
  );
}

export async function insertClosureDay(db: Database, { accountId, date }: BookKey): Promise<void> {
  await executeStatement(
    db,
    sql`INSERT INTO closure_days (account_id, date) VALUES (${accountId}, ${date}) ON CONFLICT DO NOTHING`,
  );
}

export async function deleteClosureDay(db: Database, { accountId, date }: BookKey): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM closure_days WHERE account_id = ${accountId} AND date = ${date}`,
  );
}

export async function insertExcusedAbsence(db: Database, key: BookEntryKey): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO excused_absences (roster_entry_id, date) VALUES (${key.rosterEntryId}, ${key.date})
      ON CONFLICT DO NOTHING`,
  );
}

export async function deleteExcusedAbsence(db: Database, key: BookEntryKey): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM excused_absences WHERE roster_entry_id = ${key.rosterEntryId} AND date = ${key.date}`,
  );
}
