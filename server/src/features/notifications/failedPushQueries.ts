import sql from "sql-template-tag";
import { executeStatement, queryRow, queryRows, type Database } from "../../db/query.ts";
import type { NotificationKind } from "./kinds.ts";

interface PushFailure {
  notificationId: string;
  reason: string;
}

/** Stores nothing for a notification that was deleted during the attempt. */
export async function recordFailedPush(db: Database, failure: PushFailure, failedAt: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO failed_pushes (notification_id, reason, failed_at)
      SELECT id, ${failure.reason}, ${failedAt} FROM notifications
      WHERE id = ${failure.notificationId} FOR KEY SHARE
      ON CONFLICT (notification_id) DO UPDATE
      SET reason = excluded.reason, failed_at = excluded.failed_at`,
  );
}

export function summarizeFailedPushes(db: Database, since: Date) {
  return queryRow<{ pushCount: number; lastFailedAt: string | null }>(
    db,
    sql`
      SELECT count(*) AS "pushCount", max(failed_at) AS "lastFailedAt"
      FROM failed_pushes WHERE failed_at >= ${since}`,
  );
}

/** Oldest first. */
export function listFailedPushes(db: Database, since: Date) {
  return queryRows<PushFailure & { failedAt: string; kind: NotificationKind; userId: string }>(
    db,
    sql`
      SELECT failed_at AS "failedAt", kind, notification_id::text AS "notificationId",
        user_id AS "userId", reason
      FROM failed_pushes
      JOIN notifications ON notifications.id = notification_id
      WHERE failed_at >= ${since}
      ORDER BY failed_at, notification_id`,
  );
}
