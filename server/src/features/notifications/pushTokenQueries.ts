import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../db/query.ts";
import type { PushPlatform } from "../../integrations/push/PushClient.ts";

export interface Device {
  sessionId: string;
  platform: PushPlatform;
  token: string;
}

/** Takes the token from any other session: its phone signed out offline, then signed in again. */
export async function upsertPushToken(db: Database, device: Device, now: Date): Promise<void> {
  const { sessionId, platform, token } = device;
  // ON CONFLICT covers one unique constraint, so concurrent registrations of a token are serialized.
  await executeStatement(db, sql`SELECT pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
  await executeStatement(db, sql`DELETE FROM push_tokens WHERE token = ${token}`);
  await executeStatement(
    db,
    sql`
      INSERT INTO push_tokens (session_id, platform, token, registered_at)
      VALUES (${sessionId}, ${platform}, ${token}, ${now})
      ON CONFLICT (session_id) DO UPDATE
      SET platform = excluded.platform, token = excluded.token, registered_at = excluded.registered_at`,
  );
}

/** Keeps a token that was registered again after `invalidatedAt`. */
export async function deleteInvalidPushToken(db: Database, token: string, invalidatedAt: Date) {
  await executeStatement(
    db,
    sql`DELETE FROM push_tokens WHERE token = ${token} AND registered_at <= ${invalidatedAt}`,
  );
}

export function listUndeliveredDevices(
  db: Database,
  { userId, notificationId }: { userId: string; notificationId: number },
  now: Date,
) {
  return queryRows<Device>(
    db,
    sql`
      SELECT sessions.id AS "sessionId", push_tokens.platform, push_tokens.token
      FROM sessions
      JOIN push_tokens ON push_tokens.session_id = sessions.id
      JOIN notifications ON notifications.id = ${notificationId}
      WHERE sessions.user_id = ${userId} AND sessions.expires_at > ${now}
        AND sessions.id <> ALL (notifications.delivered_session_ids)`,
  );
}

export async function recordDelivery(db: Database, notificationId: number, sessionId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE notifications
      SET delivered_session_ids = array_append(delivered_session_ids, ${sessionId})
      WHERE id = ${notificationId}`,
  );
}
