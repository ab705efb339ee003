import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import type { Point } from "../entrance/schemas.ts";
import { selectStatusOn } from "../rosterEntries/sqlFragments.ts";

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

interface ScanPosition extends Point {
  eventId: string;
  childId: string;
  studentUserId: string;
  scannedAt: Date;
}

export async function insertScanPosition(db: Database, position: ScanPosition) {
  await executeStatement(
    db,
    sql`
      INSERT INTO scan_positions (event_id, student_user_id, child_id, lat, lng, scanned_at)
      VALUES (${position.eventId}, ${position.studentUserId}, ${position.childId}, ${position.lat},
        ${position.lng}, ${position.scannedAt})`,
  );
}
