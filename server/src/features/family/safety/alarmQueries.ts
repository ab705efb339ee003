import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import type { AlarmReceipt, ChildAlarm, StoredAlarm } from "./alarmSchemas.ts";

export interface AlarmKey {
  childId: string;
  alarmId: string;
}

const SELECT_ALARMS = sql`
  SELECT id, started_at AS "startedAt", stopped_at AS "stoppedAt", is_safe AS "isSafe" FROM alarms`;

/** Returns false when `alarmId` is taken. */
export async function insertAlarm(
  db: Database,
  { childId, alarmId, startedAt }: AlarmKey & { startedAt: Date },
  now: Date,
) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO alarms (id, child_id, started_at, received_at)
      VALUES (${alarmId}, ${childId}, ${startedAt}, ${now})
      ON CONFLICT (id) DO NOTHING`,
  );
  return rowCount === 1;
}

export function findAlarm(db: Database, { childId, alarmId }: AlarmKey) {
  return queryOptionalRow<StoredAlarm>(
    db,
    sql`${SELECT_ALARMS} WHERE id = ${alarmId} AND child_id = ${childId}`,
  );
}

export function findLatestAlarm(db: Database, childId: string) {
  return queryOptionalRow<StoredAlarm>(
    db,
    sql`${SELECT_ALARMS} WHERE child_id = ${childId} ORDER BY received_at DESC LIMIT 1`,
  );
}

export function findChildContact(db: Database, childId: string) {
  return queryOptionalRow<Omit<ChildAlarm, "alarm">>(
    db,
    sql`SELECT name AS "childName", phone AS "childPhone" FROM children WHERE id = ${childId}`,
  );
}

export function findAlarmReceipt(db: Database, { childId, alarmId }: AlarmKey) {
  return queryOptionalRow<AlarmReceipt>(
    db,
    sql`
      SELECT opener.display_name AS "openerName",
        EXISTS (
          SELECT FROM notifications
          WHERE notifications.child_id = alarms.child_id AND record_id = alarms.id
            AND kind = 'alarm' AND delivered_session_ids <> '{}'
        ) AS "isPushAccepted"
      FROM alarms LEFT JOIN users AS opener ON opener.id = opener_user_id
      WHERE alarms.id = ${alarmId} AND alarms.child_id = ${childId}`,
  );
}

export async function markAlarmStopped(
  db: Database,
  alarmId: string,
  { stoppedAt, isSafe }: { stoppedAt: Date; isSafe: boolean },
) {
  await executeStatement(
    db,
    sql`
      UPDATE alarms SET stopped_at = coalesce(stopped_at, ${stoppedAt}), is_safe = ${isSafe}
      WHERE id = ${alarmId}`,
  );
}

/** Keeps the first opener. */
export async function markAlarmOpened(
  db: Database,
  { childId, alarmId }: AlarmKey,
  guardianId: string,
) {
  await executeStatement(
    db,
    sql`
      UPDATE alarms SET opener_user_id = ${guardianId}
      WHERE id = ${alarmId} AND child_id = ${childId} AND opener_user_id IS NULL`,
  );
}
