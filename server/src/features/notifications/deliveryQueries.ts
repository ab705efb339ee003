import sql from "sql-template-tag";
import { queryRows, type Database } from "../../db/query.ts";
import type { PushData } from "../../integrations/push/PushSender.ts";
import type { StoredSettings } from "./kinds.ts";
import { selectStoredSettings } from "./queries.ts";

export interface PendingPush {
  title: string;
  body: string;
  data: PushData;
  storedSettings: StoredSettings;
}

/** A notification that was deleted after it was enqueued is absent from the result. */
export function listPendingPushes(db: Database, notificationIds: string[]) {
  return queryRows<PendingPush>(
    db,
    sql`
      SELECT title, body,
        json_strip_nulls(json_build_object('notificationId', id::text, 'userId', user_id, 'kind', kind,
          'childId', child_id, 'academyId', academy_id, 'recordId', record_id)) AS data,
        ${selectStoredSettings(sql`notifications.user_id`)} AS "storedSettings"
      FROM notifications
      WHERE id = ANY (${notificationIds})
      ORDER BY id`,
  );
}
