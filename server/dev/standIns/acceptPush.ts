import sql from "sql-template-tag";
import { executeStatement, type Database } from "../../src/db/query.ts";
import type { SentPush } from "./MemoryPushSender.ts";

/** Records that each signed-in phone of the recipient accepted `push`, as FCM and APNs would report. */
export async function acceptPush(db: Database, { userId, data }: SentPush): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE notifications
      SET delivered_session_ids = ARRAY(SELECT id FROM sessions WHERE user_id = ${userId})
      WHERE id = ${data.notificationId}`,
  );
}
