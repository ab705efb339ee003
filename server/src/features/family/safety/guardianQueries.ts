import { subHours } from "date-fns";
import sql, { type Sql } from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { selectJsonRow } from "../../../db/jsonArray.ts";
import { hasRows, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import type { ChildLocation, ChildSafetyStatus } from "./schemas.ts";
import { selectActiveShare } from "./shareQueries.ts";

/** How long a guardian's screens show an alarm or the end of a share. */
const RECENT_EVENT_HOURS = 2;

/** The start of the child's latest alarm, if it is recent and has not stopped. */
function selectActiveAlarmTime(now: Date): Sql {
  return sql`(
    SELECT CASE WHEN stopped_at IS NULL THEN alarms.started_at END FROM alarms
    WHERE alarms.child_id = children.id
      AND alarms.received_at > ${subHours(now, RECENT_EVENT_HOURS)}
    ORDER BY alarms.received_at DESC LIMIT 1)`;
}

function selectIsPaired(now: Date): Sql {
  return sql`EXISTS (
    SELECT FROM sessions
    WHERE sessions.user_id = children.linked_student_user_id AND sessions.expires_at > ${now})`;
}

/** The end of the child's latest share, if it is recent. A share that is active ends `now`. */
function selectRecentShareEnd(childId: string, now: Date): Sql {
  return sql`
    SELECT ended_at FROM (
      SELECT least(ended_at, expires_at, ${now}) AS ended_at FROM location_shares
      WHERE child_id = ${childId} ORDER BY started_at DESC LIMIT 1
    ) AS last_share
    WHERE ended_at > ${subHours(now, RECENT_EVENT_HOURS)}`;
}

const SHARED_POSITION = sql`
  SELECT lat, lng, accuracy_m AS "accuracyM", ${formatInstantColumn(sql`received_at`)} AS at,
    age_seconds AS "ageSeconds"
  FROM active_share WHERE received_at IS NOT NULL`;

/** The only query that returns a shared position. The same statement writes its audit record. */
export function discloseChildLocation(
  db: Database,
  { childId, guardianId }: { childId: string; guardianId: string },
  now: Date,
) {
  const insertView = sql`
    INSERT INTO location_views (share_id, viewer_user_id, position_received_at, viewed_at)
    SELECT id, ${guardianId}, received_at, ${now} FROM active_share WHERE received_at IS NOT NULL
    ON CONFLICT DO NOTHING`;
  return queryOptionalRow<ChildLocation>(
    db,
    sql`
      WITH active_share AS (${selectActiveShare(childId, now)}), audit AS (${insertView})
      SELECT children.name AS "childName", ${selectIsPaired(now)} AS "isPaired",
        ${selectActiveAlarmTime(now)} AS "alarmAt",
        remaining_seconds AS "remainingSeconds", is_paused IS TRUE AS "isPaused",
        CASE WHEN active_share.id IS NULL THEN (${selectRecentShareEnd(childId, now)}) END AS "endedAt",
        ${selectJsonRow(SHARED_POSITION)} AS position
      FROM children LEFT JOIN active_share ON true
      WHERE children.id = ${childId}`,
  );
}

export function listChildSafetyStatuses(db: Database, guardianId: string, now: Date) {
  return queryRows<ChildSafetyStatus>(
    db,
    sql`
      SELECT children.id AS "childId", children.name AS "childName",
        ${selectIsPaired(now)} AS "isPaired",
        (
          SELECT json_build_object(
            'remainingSeconds', remaining_seconds, 'isPaused', is_paused,
            'positionAgeSeconds', CASE WHEN received_at IS NOT NULL THEN age_seconds END)
          FROM (${selectActiveShare(sql`children.id`, now)}) AS active_share
        ) AS share,
        ${selectActiveAlarmTime(now)} AS "alarmAt"
      FROM guardians JOIN children ON children.id = guardians.child_id
      WHERE guardians.user_id = ${guardianId}
      ORDER BY children.created_at, children.id`,
  );
}

export function isChildPaired(db: Database, childId: string, now: Date) {
  return hasRows(db, sql`SELECT 1 FROM children WHERE id = ${childId} AND ${selectIsPaired(now)}`);
}
