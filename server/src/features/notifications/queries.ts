import sql, { type Sql } from "sql-template-tag";
import { z } from "zod";
import { matchKeysBefore } from "../../db/keyset.ts";
import { executeStatement, queryRow, queryRows, type Database } from "../../db/query.ts";
import { instantSchema } from "../../domain/fields.ts";
import {
  createPage,
  decodeCursor,
  getCreationSortKey,
  type PageQuery,
} from "../../http/pagination.ts";
import type { NotificationTopic, StoredSettings } from "./kinds.ts";
import { notificationIdSchema, type Notification } from "./schemas.ts";

export const MAX_UNREAD_COUNT = 100;

const sortKeySchema = z.tuple([instantSchema, notificationIdSchema]);

export async function listNotifications(
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await queryRows<Notification>(
    db,
    sql`
      SELECT id::text, kind, title, body, child_id AS "childId", academy_id AS "academyId",
        record_id AS "recordId", is_read AS "isRead", created_at AS "createdAt"
      FROM notifications
      WHERE user_id = ${userId}
        AND ${matchKeysBefore(sql`created_at, id`, sortKey)}
      ORDER BY created_at DESC, notifications.id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, getCreationSortKey);
}

export function countUnreadNotifications(db: Database, userId: string) {
  return queryRow<{ unreadCount: number }>(
    db,
    sql`
      SELECT count(*) AS "unreadCount"
      FROM (
        SELECT FROM notifications WHERE user_id = ${userId} AND NOT is_read LIMIT ${MAX_UNREAD_COUNT}
      ) AS unread`,
  );
}

export async function markNotificationsRead(
  db: Database,
  userId: string,
  { notificationId, includesEarlier }: { notificationId: string; includesEarlier?: boolean },
): Promise<void> {
  const selectSortKey = sql`SELECT created_at, id FROM notifications WHERE id = ${notificationId}`;
  await executeStatement(
    db,
    sql`
      UPDATE notifications SET is_read = true
      WHERE user_id = ${userId} AND NOT is_read
        AND ${includesEarlier ? sql`(created_at, id) <= (${selectSortKey})` : sql`id = ${notificationId}`}`,
  );
}

/** A subquery that returns the user's StoredSettings. */
export function selectStoredSettings(userId: Sql | string): Sql {
  return sql`(
    SELECT coalesce(json_object_agg(topic, is_enabled), '{}')
    FROM notification_settings WHERE user_id = ${userId})`;
}

export async function getStoredSettings(db: Database, userId: string): Promise<StoredSettings> {
  const { settings } = await queryRow<{ settings: StoredSettings }>(
    db,
    sql`SELECT ${selectStoredSettings(userId)} AS settings`,
  );
  return settings;
}

export async function upsertSetting(
  db: Database,
  userId: string,
  { topic, isEnabled }: { topic: NotificationTopic; isEnabled: boolean },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO notification_settings (user_id, topic, is_enabled)
      VALUES (${userId}, ${topic}, ${isEnabled})
      ON CONFLICT (user_id, topic) DO UPDATE SET is_enabled = excluded.is_enabled`,
  );
}
