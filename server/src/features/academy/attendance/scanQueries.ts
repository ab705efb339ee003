import sql from "sql-template-tag";
import { queryOptionalRow, queryRow, type Database } from "../../../db/query.ts";
import type { Point } from "../entrance/schemas.ts";
import { DUPLICATE_SCAN_WINDOW_MS } from "./scanRules.ts";
import type { AttendanceEvent } from "./schemas.ts";
import { EVENT_JSON } from "./sqlFragments.ts";

interface ScanTarget extends Point {
  academyId: string;
  academyName: string;
  nonce: string;
  childId: string;
  childName: string;
  /** Null when the child is not an active student of the academy. */
  rosterEntryId: string | null;
}

/** The lock on the roster entry serializes the events of one student at one academy. */
export function findScanTargetForUpdate(db: Database, academyId: string, childId: string) {
  return queryOptionalRow<ScanTarget>(
    db,
    sql`
      SELECT academy.id AS "academyId", academy.name AS "academyName", academy.lat, academy.lng,
        code.nonce, child.id AS "childId", child.name AS "childName",
        (SELECT id FROM roster_entries
          WHERE child_id = child.id AND academy_id = academy.id AND status = 'active'
          FOR NO KEY UPDATE) AS "rosterEntryId"
      FROM entrance_codes AS code
      JOIN academies AS academy
        ON academy.id = code.academy_id AND academy.position_precision = 'entrance'
      JOIN children AS child ON child.id = ${childId}
      WHERE code.academy_id = ${academyId}`,
  );
}

interface NewScan extends Point {
  academyId: string;
  rosterEntryId: string;
  childId: string;
  studentUserId: string;
  at: Date;
  distanceM: number;
  accepted: boolean;
}

interface SavedScan {
  event: AttendanceEvent;
  studentUserId: string | null;
  isDuplicate: boolean;
}

/**
 * Inserts the scan with the kind that follows the day's latest accepted event. Inside the duplicate
 * window it inserts nothing and returns that event. The roster entry must be locked by an earlier
 * statement, so that this statement's snapshot includes a concurrent scan.
 */
export function insertScanUnlessDuplicate(db: Database, scan: NewScan) {
  const windowStart = new Date(scan.at.getTime() - DUPLICATE_SCAN_WINDOW_MS);
  const scanDate = sql`(${scan.at}::timestamptz AT TIME ZONE 'Asia/Seoul')::date`;
  return queryRow<SavedScan>(
    db,
    sql`
      WITH latest AS (
        SELECT * FROM attendance_events
        WHERE roster_entry_id = ${scan.rosterEntryId} AND accepted
          AND date BETWEEN ${scanDate} - 1 AND ${scanDate} + 1
        ORDER BY at DESC LIMIT 1
      ), duplicated AS (
        SELECT * FROM latest WHERE at >= ${windowStart}
      ), inserted AS (
        INSERT INTO attendance_events
          (academy_id, roster_entry_id, student_user_id, at, distance_m, accepted, kind)
        SELECT ${scan.academyId}, ${scan.rosterEntryId}, ${scan.studentUserId}, ${scan.at},
          ${scan.distanceM}, ${scan.accepted},
          CASE WHEN EXISTS (SELECT FROM latest WHERE date = ${scanDate} AND kind = 'in')
            THEN 'out' ELSE 'in' END
        WHERE NOT EXISTS (SELECT FROM duplicated)
        RETURNING *
      ), scan_position AS (
        INSERT INTO scan_positions (event_id, student_user_id, child_id, lat, lng, scanned_at)
        SELECT id, student_user_id, ${scan.childId}, ${scan.lat}, ${scan.lng}, at FROM inserted
      )
      SELECT ${EVENT_JSON} AS event, student_user_id AS "studentUserId",
        EXISTS (SELECT FROM duplicated) AS "isDuplicate"
      FROM (TABLE inserted UNION ALL TABLE duplicated) AS event`,
  );
}
