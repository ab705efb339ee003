import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../db/query.ts";
import type { PushService } from "../../integrations/push/PushClient.ts";
import type { PushToken } from "./schemas.ts";

export interface Device {
  sessionId: string;
  service: PushService;
  token: string;
}

/** Takes the token from any other session: its phone signed out offline, then signed in again. */
export async function upsertPushToken(
  db: Database,
  sessionId: string,
  pushToken: PushToken,
  now: Date,
): Promise<void> {
  const { platform, token } = pushToken;
  const apnsEnvironment = platform === "ios" ? pushToken.apnsEnvironment : null;
  // ON CONFLICT covers one unique constraint, so concurrent registrations of a token are serialized.
  await executeStatement(db, sql`SELECT pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
  await executeStatement(db, sql`DELETE FROM push_tokens WHERE token = ${token}`);
  await executeStatement(
    db,
    sql`
      INSERT INTO push_tokens (session_id, platform, token, apns_environment, registered_at)
      VALUES (${sessionId}, ${platform}, ${token}, ${apnsEnvironment}, ${now})
      ON CONFLICT (session_id) DO UPDATE
      SET platform = excluded.platform, token = excluded.token,
        apns_environment = excluded.apns_environment, registered_at = excluded.registered_at`,
  );
}

export async function deletePushToken(db: Database, sessionId: string) {
  await executeStatement(db, sql`DELETE FROM push_tokens WHERE session_id = ${sessionId}`);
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
  { userId, notificationId }: { userId: string; notificationId: string },
  now: Date,
) {
  return queryRows<Device>(
    db,
    sql`
      SELECT sessions.id AS "sessionId", push_tokens.token,
        CASE push_tokens.apns_environment
          WHEN 'production' THEN 'apns' WHEN 'sandbox' THEN 'apnsSandbox' ELSE 'fcm'
        END AS service
      FROM sessions
      JOIN push_tokens ON push_tokens.session_id = sessions.id
      JOIN notifications ON notifications.id = ${notificationId}
      WHERE sessions.user_id = ${userId} AND sessions.expires_at > ${now}
        AND sessions.id <> ALL (notifications.delivered_session_ids)`,
  );
}

export async function recordDelivery(db: Database, notificationId: string, sessionId: string) {
  await executeStatement(
    db,
    sql`
      UPDATE notifications
      SET delivered_session_ids = array_append(delivered_session_ids, ${sessionId})
      WHERE id = ${notificationId}`,
  );
}
