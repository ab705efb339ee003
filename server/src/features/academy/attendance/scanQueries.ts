import sql from "sql-template-tag";
import { queryOptionalRow, queryRow, type Database } from "../../../db/query.ts";
import type { Point } from "../entrance/schemas.ts";
import { selectStatusOn } from "../rosterEntries/sqlFragments.ts";
import type { AttendanceEvent, AttendanceKind } from "./schemas.ts";
import { EVENT_JSON } from "./sqlFragments.ts";

interface ScanTarget extends Point {
  accountId: string;
  academyId: string;
  academyName: string;
  nonce: string;
  childId: string;
  childName: string;
  /** Null when the child is not an active student of the academy. */
  rosterEntryId: string | null;
}

/** The lock on the roster entry serializes the events of one student at one academy. */
export function findScanTargetForUpdate(
  db: Database,
  academyId: string,
  childId: string,
  date: string,
) {
  return queryOptionalRow<ScanTarget>(
    db,
    sql`
      SELECT academy.id AS "academyId", academy.name AS "academyName", academy.lat, academy.lng,
        account.id AS "accountId", code.nonce, child.id AS "childId", child.name AS "childName",
        (SELECT id FROM roster_entries AS entry
          WHERE child_id = child.id AND account_id = account.id AND ${selectStatusOn(date)} = 'active'
          FOR NO KEY UPDATE) AS "rosterEntryId"
      FROM entrance_codes AS code
      JOIN academy_accounts AS account ON account.id = code.account_id AND account.closed_at IS NULL
      JOIN academies AS academy
        ON academy.id = account.academy_id AND academy.position_precision = 'entrance'
      JOIN children AS child ON child.id = ${childId}
      WHERE account.academy_id = ${academyId}`,
  );
}

interface NewScan extends Point {
  accountId: string;
  rosterEntryId: string;
  childId: string;
  studentUserId: string;
  kind: AttendanceKind;
  at: Date;
  distanceM: number;
  accepted: boolean;
}

/** The latest accepted event within a day of `date`. Lock the roster entry first. */
export function findLatestEvent(db: Database, rosterEntryId: string, date: string) {
  return queryOptionalRow<{ event: AttendanceEvent; studentUserId: string | null }>(
    db,
    sql`
      SELECT ${EVENT_JSON} AS event, student_user_id AS "studentUserId"
      FROM attendance_events AS event
      WHERE roster_entry_id = ${rosterEntryId} AND accepted
        AND date BETWEEN ${date}::date - 1 AND ${date}::date + 1
      ORDER BY at DESC LIMIT 1`,
  );
}

/** Inserts the event and its position, and returns the event. */
export async function insertScan(db: Database, scan: NewScan): Promise<AttendanceEvent> {
  const { event } = await queryRow<{ event: AttendanceEvent }>(
    db,
    sql`
      WITH event AS (
        INSERT INTO attendance_events
          (account_id, roster_entry_id, student_user_id, kind, at, distance_m, accepted)
        VALUES (${scan.accountId}, ${scan.rosterEntryId}, ${scan.studentUserId}, ${scan.kind},
          ${scan.at}, ${scan.distanceM}, ${scan.accepted})
        RETURNING *
      ), scan_position AS (
        INSERT INTO scan_positions (event_id, student_user_id, child_id, lat, lng, scanned_at)
        SELECT id, student_user_id, ${scan.childId}, ${scan.lat}, ${scan.lng}, at FROM event
      )
      SELECT ${EVENT_JSON} AS event FROM event`,
  );
  return event;
}
