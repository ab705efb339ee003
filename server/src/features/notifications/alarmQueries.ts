import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../db/query.ts";
import type { Language } from "../../domain/enums.ts";

export async function insertPendingAlarmPushes(db: Database, notificationIds: string[]) {
  await executeStatement(
    db,
    sql`INSERT INTO pending_alarm_pushes SELECT unnest(${notificationIds}::bigint[])`,
  );
}

export async function deletePendingAlarmPush(db: Database, notificationId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM pending_alarm_pushes WHERE notification_id = ${notificationId}`,
  );
}

/** Returns the `deliveredSessionIds` of each earlier alarm of the child that is still being pushed. */
export function listEarlierPendingAlarms(db: Database, notificationId: string) {
  return queryRows<{ deliveredSessionIds: string[] }>(
    db,
    sql`
      SELECT alarm.delivered_session_ids AS "deliveredSessionIds"
      FROM pending_alarm_pushes AS pending
      JOIN notifications AS alarm ON alarm.id = pending.notification_id
      JOIN notifications AS later USING (user_id, child_id)
      WHERE later.id = ${notificationId} AND alarm.id < later.id`,
  );
}

interface AlarmRecipient {
  email: string;
  language: Language;
  isPushAccepted: boolean;
  /** The user has read this notification, or another one about the same alarm. */
  hasOpenedAlarm: boolean;
}

/** Returns null when the notification was deleted. */
export function findAlarmRecipient(db: Database, notificationId: string) {
  return queryOptionalRow<AlarmRecipient>(
    db,
    sql`
      SELECT users.email, users.language, delivered_session_ids <> '{}' AS "isPushAccepted",
        EXISTS (
          SELECT FROM notifications AS other
          WHERE other.user_id = users.id AND other.record_id = notifications.record_id AND other.is_read
        ) AS "hasOpenedAlarm"
      FROM notifications
      JOIN users ON users.id = notifications.user_id
      WHERE notifications.id = ${notificationId} AND users.email IS NOT NULL`,
  );
}

export async function markAlarmNotificationsRead(db: Database, userId: string, alarmId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE notifications SET is_read = true
      WHERE user_id = ${userId} AND record_id = ${alarmId} AND NOT is_read`,
  );
}
