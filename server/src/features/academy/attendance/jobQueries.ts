import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import {
  JOIN_ENTRY_ACADEMY,
  matchActiveOn,
  matchMembershipOn,
} from "../rosterEntries/sqlFragments.ts";
import type { LateStudent } from "./notifications.ts";
import { selectWeekdaysOn } from "./sqlFragments.ts";

const ALERT_DELAY = sql`interval '15 minutes'`;
/** An event this long before a class is its arrival, even when a missed scan labelled it "out". */
const EARLY_ARRIVAL_WINDOW = sql`interval '1 hour'`;

interface RunningClass {
  classId: string;
  startsAt: string;
}

/** Omits an academy that takes no attendance, because all its students would count as late. */
export function listRunningClasses(db: Database, date: string, time: string) {
  return queryRows<RunningClass>(
    db,
    sql`
      SELECT class_id AS "classId", (${date}::date + start_time) AT TIME ZONE 'Asia/Seoul' AS "startsAt"
      FROM timetable_slots JOIN classes AS class ON class.id = class_id
      JOIN academy_accounts AS account ON account.id = class.account_id AND account.closed_at IS NULL
      WHERE weekday = extract(dow FROM ${date}::date)::smallint
        AND start_time < ${time} AND ${time}::time - start_time >= ${ALERT_DELAY} AND end_time > ${time}
        AND NOT EXISTS (SELECT FROM closure_days WHERE account_id = class.account_id AND date = ${date})
        AND (EXISTS (SELECT FROM entrance_codes WHERE account_id = class.account_id)
          OR EXISTS (SELECT FROM attendance_events WHERE account_id = class.account_id AND accepted))
      ORDER BY class_id, start_time`,
  );
}

/** Stores one alert for each student who has not arrived, and returns those that are new. */
export function insertNotArrivedAlerts(db: Database, date: string, classes: RunningClass[]) {
  return queryRows<LateStudent>(
    db,
    sql`
      WITH running_class (class_id, starts_at) AS (
        SELECT * FROM jsonb_to_recordset(${JSON.stringify(classes)})
          AS class ("classId" uuid, "startsAt" timestamptz)
      ), subscriber AS NOT MATERIALIZED (
        SELECT child_id, user_id FROM guardians JOIN notification_settings USING (user_id)
        WHERE topic = 'notArrived' AND is_enabled
      ), alert AS (
        INSERT INTO not_arrived_alerts (roster_entry_id, class_starts_at)
        SELECT entry.id, starts_at
        FROM running_class JOIN roster_classes AS membership USING (class_id)
        JOIN roster_entries AS entry ON entry.id = roster_entry_id
        WHERE ${matchActiveOn(date)} AND ${matchMembershipOn(date)}
          AND entry.child_id IN (SELECT child_id FROM subscriber)
          AND NOT EXISTS (SELECT FROM excused_absences WHERE roster_entry_id = entry.id AND date = ${date})
          AND (
            SELECT kind = 'in' OR at >= starts_at - ${EARLY_ARRIVAL_WINDOW} FROM attendance_events
            WHERE roster_entry_id = entry.id AND date = ${date} AND accepted
            ORDER BY at DESC LIMIT 1) IS NOT TRUE
        ON CONFLICT DO NOTHING
        RETURNING *
      )
      SELECT child.id AS "childId", child.name AS "childName", academy.id AS "academyId",
        academy.name AS "academyName", alert.class_starts_at AS "classStartsAt",
        to_json(ARRAY(SELECT user_id FROM subscriber WHERE child_id = child.id)) AS "guardianIds"
      FROM alert
      JOIN roster_entries AS entry ON entry.id = alert.roster_entry_id
      JOIN children AS child ON child.id = entry.child_id
      ${JOIN_ENTRY_ACADEMY}`,
  );
}

export function listOpenAccounts(db: Database) {
  return queryRows<{ id: string }>(
    db,
    sql`SELECT id FROM academy_accounts WHERE closed_at IS NULL`,
  );
}

/** Stores each schedule that differs from the entry's latest. The first one applies from enrollment. */
export async function insertChangedSchedules(db: Database, accountId: string, today: string) {
  await executeStatement(
    db,
    sql`
      INSERT INTO weekly_schedules (roster_entry_id, from_date, weekdays)
      SELECT entry.id,
        CASE WHEN latest.weekdays IS NULL THEN least(entry.enrolled_on, ${today}) ELSE ${today} END,
        ${selectWeekdaysOn(today)}
      FROM roster_entries AS entry
      LEFT JOIN LATERAL (
        SELECT weekdays FROM weekly_schedules WHERE roster_entry_id = entry.id
        ORDER BY from_date DESC LIMIT 1
      ) AS latest ON true
      WHERE entry.account_id = ${accountId} AND latest.weekdays IS DISTINCT FROM ${selectWeekdaysOn(today)}
      ON CONFLICT (roster_entry_id, from_date) DO UPDATE SET weekdays = excluded.weekdays`,
  );
}
