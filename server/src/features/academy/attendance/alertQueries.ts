import sql from "sql-template-tag";
import { queryRows, type Database } from "../../../db/query.ts";
import { matchSlotOn } from "../classes/sqlFragments.ts";
import { CHECK_IN_LOOKBACK_DAYS } from "./statusRules.ts";

interface AlertKey {
  rosterEntryId: string;
  classStartsAt: string;
}

/**
 * Narrows each minute's work, and decides nothing: the linked students of every class that may be
 * running who have a recent check-in, or a mark today. It omits those who have an alert, or whose
 * latest event is an arrival for the class.
 */
export async function listAlertCandidateIds(
  db: Database,
  date: string,
  time: string,
  delayMinutes: number,
) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      WITH running_class AS (
        SELECT class_id, (${date}::date + start_time) AT TIME ZONE 'Asia/Seoul' AS starts_at
        FROM (
          SELECT class_id, start_time, end_time FROM timetable_slots AS slot
          WHERE ${matchSlotOn(sql`${date}::date`)}
          UNION ALL
          SELECT class_id, start_time, end_time FROM class_session_changes WHERE date = ${date}
        ) AS class_time
        WHERE ${time}::time - start_time >= make_interval(mins => ${delayMinutes}) AND end_time > ${time}
      )
      SELECT DISTINCT entry.account_id, entry.id
      FROM running_class CROSS JOIN LATERAL (
        SELECT roster_entry_id AS id FROM roster_classes
        WHERE class_id = running_class.class_id AND until_date >= ${date}
        UNION ALL
        SELECT unnest(visitor_entry_ids) FROM class_session_changes WHERE class_id = running_class.class_id
      ) AS student
      JOIN roster_entries AS entry ON entry.id = student.id AND entry.child_id IS NOT NULL
      WHERE EXISTS (
          SELECT FROM attendance_events
          WHERE roster_entry_id = entry.id AND accepted AND source IN ('scan', 'kiosk')
            AND date >= ${date}::date - ${CHECK_IN_LOOKBACK_DAYS + 1}::integer
          UNION ALL
          SELECT FROM attendance_marks WHERE roster_entry_id = entry.id AND date = ${date})
        AND NOT EXISTS (
          SELECT FROM not_arrived_alerts WHERE roster_entry_id = entry.id AND class_starts_at = starts_at)
        AND (
          SELECT kind = 'in' AND at >= starts_at - interval '1 hour' FROM attendance_events
          WHERE roster_entry_id = entry.id AND date = ${date} AND accepted
          ORDER BY at DESC LIMIT 1) IS NOT TRUE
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
