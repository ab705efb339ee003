import sql from "sql-template-tag";
import { executeStatement, hasRows, queryOptionalRow, type Database } from "../../db/query.ts";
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

/** Whether an earlier alarm of the notification's child has yet to be pushed to its user. */
export function hasEarlierPendingAlarm(db: Database, notificationId: string): Promise<boolean> {
  return hasRows(
    db,
    sql`
      SELECT 1 FROM pending_alarm_pushes AS pending
      JOIN notifications AS alarm ON alarm.id = pending.notification_id
      JOIN notifications AS later USING (user_id, child_id)
      WHERE later.id = ${notificationId} AND alarm.id < later.id
      LIMIT 1`,
  );
}

/** Returns null when a device has accepted the push, or the notification was deleted. */
export function findUnreachedRecipient(db: Database, notificationId: string) {
  return queryOptionalRow<{ email: string; language: Language }>(
    db,
    sql`
      SELECT users.email, users.language
      FROM notifications
      JOIN users ON users.id = notifications.user_id
      WHERE notifications.id = ${notificationId} AND notifications.delivered_session_ids = '{}'
        AND users.email IS NOT NULL`,
  );
}
