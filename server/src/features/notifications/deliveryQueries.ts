import sql from "sql-template-tag";
import { queryRows, type Database } from "../../db/query.ts";
import type { PushData } from "../../integrations/push/PushSender.ts";
import type { NotificationKind, StoredSettings } from "./kinds.ts";
import { selectStoredSettings } from "./queries.ts";

export interface PendingPush {
  title: string;
  body: string;
  data: PushData;
  createdAt: string;
  storedSettings: StoredSettings;
  /** The kinds of the user's later notifications about the same child and academy. */
  laterKinds: NotificationKind[];
}

/** A notification that was deleted after it was enqueued is absent from the result. */
export function listPendingPushes(db: Database, notificationIds: string[]) {
  return queryRows<PendingPush>(
    db,
    sql`
      SELECT title, body, created_at AS "createdAt",
        json_strip_nulls(json_build_object('notificationId', id::text, 'userId', user_id, 'kind', kind,
          'childId', child_id, 'academyId', academy_id, 'recordId', record_id)) AS data,
        ${selectStoredSettings(sql`notifications.user_id`)} AS "storedSettings",
        ARRAY(
          SELECT DISTINCT later.kind FROM notifications AS later
          WHERE later.user_id = notifications.user_id
            AND (later.created_at, later.id) > (notifications.created_at, notifications.id)
            AND later.child_id = notifications.child_id
            AND later.academy_id IS NOT DISTINCT FROM notifications.academy_id
        ) AS "laterKinds"
      FROM notifications
      WHERE id = ANY (${notificationIds})
      ORDER BY id`,
  );
}
