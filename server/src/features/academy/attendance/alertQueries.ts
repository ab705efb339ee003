import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import { matchSlotOn } from "../classes/sqlFragments.ts";
import { CHECK_IN_LOOKBACK_DAYS } from "./statusRules.ts";

interface AlertKey {
  rosterEntryId: string;
  classStartsAt: string;
}

interface RunningSession {
  classId: string;
  startsAt: Date;
  visitorEntryIds: string[];
}

/** The classes that have a weekly time, or a moved or make-up session, at `time` on `date`. */
export async function listRunningClassIds(db: Database, date: string, time: string) {
  const isRunning = sql`start_time <= ${time} AND end_time > ${time}`;
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT class_id AS id FROM timetable_slots AS slot
      WHERE ${matchSlotOn(sql`${date}::date`)} AND ${isRunning}
      UNION
      SELECT class_id FROM class_session_changes WHERE date = ${date} AND ${isRunning}`,
  );
  return rows.map(({ id }) => id);
}

/**
 * Narrows each minute's work, and decides nothing: the linked students of `sessions` who can be
 * missing and have no alert yet.
 */
export async function listAlertCandidateIds(
  db: Database,
  date: string,
  sessions: RunningSession[],
) {
  const hasRecentCheckIn = sql`EXISTS (
    SELECT FROM attendance_events
    WHERE roster_entry_id = entry.id AND accepted AND source IN ('scan', 'kiosk')
      AND date >= ${date}::date - ${CHECK_IN_LOOKBACK_DAYS + 1}::integer)`;
  const hasMark = sql`EXISTS (
    SELECT FROM attendance_marks WHERE roster_entry_id = entry.id AND date = ${date})`;
  const hasAlert = sql`EXISTS (
    SELECT FROM not_arrived_alerts WHERE roster_entry_id = entry.id AND class_starts_at = "startsAt")`;
  const isLatestEventArrival = sql`(
    SELECT kind = 'in' AND at >= "startsAt" - interval '1 hour' FROM attendance_events
    WHERE roster_entry_id = entry.id AND date = ${date} AND accepted
    ORDER BY at DESC LIMIT 1)`;
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT DISTINCT entry.account_id, entry.id
      FROM jsonb_to_recordset(${JSON.stringify(sessions)})
        AS class_session ("classId" uuid, "startsAt" timestamptz, "visitorEntryIds" uuid[])
      JOIN roster_entries AS entry ON entry.id = ANY ("visitorEntryIds" || ARRAY(
        SELECT roster_entry_id FROM roster_classes WHERE class_id = "classId" AND until_date >= ${date}))
      WHERE entry.child_id IS NOT NULL AND ${isLatestEventArrival} IS NOT TRUE
        AND NOT ${hasAlert} AND (${hasRecentCheckIn} OR ${hasMark})
      ORDER BY entry.account_id, entry.id`,
  );
  return rows.map(({ id }) => id);
}

/** Returns the alerts that were not stored before. */
export function insertAlerts(db: Database, alerts: AlertKey[]) {
  return queryRows<AlertKey>(
    db,
    sql`
      INSERT INTO not_arrived_alerts (roster_entry_id, class_starts_at)
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(alerts)})
        AS alert ("rosterEntryId" uuid, "classStartsAt" timestamptz)
      ON CONFLICT DO NOTHING
      RETURNING roster_entry_id AS "rosterEntryId", class_starts_at AS "classStartsAt"`,
  );
}
