import sql, { type Sql } from "sql-template-tag";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../../db/query.ts";
import type { PositionUpdate, SharingStatus } from "./schemas.ts";

export interface EndedShare {
  childId: string;
  childName: string;
  endedAt: string;
  hasExpired: boolean;
}

interface NewShare {
  childId: string;
  consentId: string;
  sessionId: string;
  expiresAt: Date;
}

/** Every read of a position uses this subquery, so expiry does not depend on the job. */
export function selectActiveShare(childId: Sql | string, now: Date): Sql {
  return sql`
    SELECT share.id, lat, lng, accuracy_m, received_at, is_paused,
      greatest(0, floor(extract(epoch FROM ${now} - received_at))) AS age_seconds,
      ceil(extract(epoch FROM share.expires_at - ${now}))::integer AS remaining_seconds
    FROM location_shares AS share JOIN shared_positions ON share_id = share.id
    WHERE share.child_id = ${childId} AND share.ended_at IS NULL AND share.expires_at > ${now}`;
}

export function getSharingStatus(db: Database, childId: string, now: Date) {
  return queryRow<SharingStatus>(
    db,
    sql`
      SELECT
        (
          SELECT consented_at FROM location_consents
          WHERE child_id = ${childId} AND withdrawn_at IS NULL
        ) AS "consentedAt",
        (
          SELECT json_build_object('id', id, 'remainingSeconds', remaining_seconds)
          FROM (${selectActiveShare(childId, now)}) AS active_share
        ) AS "activeShare"`,
  );
}

export function insertShare(db: Database, share: NewShare, now: Date) {
  return queryRow<{ id: string }>(
    db,
    sql`
      WITH share AS (
        INSERT INTO location_shares (child_id, consent_id, started_at, expires_at)
        VALUES (${share.childId}, ${share.consentId}, ${now}, ${share.expiresAt})
        RETURNING id
      )
      INSERT INTO shared_positions (share_id, session_id) SELECT id, ${share.sessionId} FROM share
      RETURNING share_id AS id`,
  );
}

/** Returns null when `sessionId` has no active share. */
export function renewShare(db: Database, { sessionId, expiresAt }: NewShare, now: Date) {
  return queryOptionalRow<{ id: string }>(
    db,
    sql`
      UPDATE location_shares SET expires_at = ${expiresAt}
      FROM shared_positions
      WHERE share_id = id AND session_id = ${sessionId} AND ended_at IS NULL AND expires_at > ${now}
      RETURNING id`,
  );
}

/** Returns false unless `shareId` is the active share of `sessionId`. */
export async function updatePosition(
  db: Database,
  { shareId, sessionId }: { shareId: string; sessionId: string },
  { lat, lng, accuracyM }: PositionUpdate,
  now: Date,
) {
  const rowCount = await executeStatement(
    db,
    sql`
      UPDATE shared_positions
      SET lat = ${lat}, lng = ${lng}, accuracy_m = ${accuracyM}, received_at = ${now},
        is_paused = false
      FROM location_shares AS share
      WHERE share_id = ${shareId} AND session_id = ${sessionId}
        AND share.id = share_id AND share.expires_at > ${now}`,
  );
  return rowCount === 1;
}

export async function markSharePaused(
  db: Database,
  { shareId, sessionId }: { shareId: string; sessionId: string },
) {
  await executeStatement(
    db,
    sql`
      UPDATE shared_positions SET is_paused = true
      WHERE share_id = ${shareId} AND session_id = ${sessionId}`,
  );
}

/** Ends the shares that match `condition` and erases their positions. */
function endShares(db: Database, condition: Sql, now: Date) {
  return queryRows<EndedShare>(
    db,
    sql`
      WITH ended AS (
        UPDATE location_shares AS share SET ended_at = least(expires_at, ${now})
        WHERE ended_at IS NULL AND (${condition})
        RETURNING id, child_id, ended_at, expires_at
      ), erased AS (
        DELETE FROM shared_positions USING ended WHERE share_id = ended.id
      )
      SELECT children.id AS "childId", children.name AS "childName", ended_at AS "endedAt",
        ended_at = expires_at AS "hasExpired"
      FROM ended JOIN children ON children.id = ended.child_id`,
  );
}

export function endChildShares(db: Database, childId: string, now: Date) {
  return endShares(db, sql`child_id = ${childId}`, now);
}

export function endShareById(db: Database, childId: string, shareId: string, now: Date) {
  return endShares(db, sql`child_id = ${childId} AND id = ${shareId}`, now);
}

/** Ends the shares that have expired or whose session was deleted. */
export function endInactiveShares(db: Database, now: Date) {
  return endShares(
    db,
    sql`expires_at <= ${now} OR NOT EXISTS (SELECT FROM shared_positions WHERE share_id = share.id)`,
    now,
  );
}

export async function deleteChildShares(db: Database, childId: string) {
  await executeStatement(db, sql`DELETE FROM location_shares WHERE child_id = ${childId}`);
}
