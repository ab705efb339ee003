import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { JOIN_ENTRY_ACADEMY } from "../rosterEntries/sqlFragments.ts";
import type { Cancellation, ClassSession, MakeUp, SessionMove } from "./schemas.ts";

interface Reopening {
  isReopened: boolean;
}

export interface LinkedChild {
  rosterEntryId: string;
  childId: string;
  childName: string;
  academyId: string;
  academyName: string;
}

export async function upsertCancellation(
  db: Database,
  { id, classId }: ClassSession,
  { isCancelled, isReopened, note }: Cancellation & Reopening,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO class_session_changes (class_session_id, class_id, is_cancelled, is_reopened, note)
      VALUES (${id}, ${classId}, ${isCancelled}, ${isReopened}, ${note})
      ON CONFLICT (class_session_id) DO UPDATE
      SET is_cancelled = excluded.is_cancelled, is_reopened = excluded.is_reopened, note = excluded.note`,
  );
}

export async function upsertMove(
  db: Database,
  { id, classId }: ClassSession,
  move: SessionMove & Reopening & Pick<ClassSession, "originalDate">,
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO class_session_changes
        (class_session_id, class_id, is_reopened, note, date, start_time, end_time, original_date)
      VALUES (${id}, ${classId}, ${move.isReopened}, ${move.note}, ${move.date}, ${move.start},
        ${move.end}, ${move.originalDate})
      ON CONFLICT (class_session_id) DO UPDATE
      SET is_cancelled = false, is_reopened = excluded.is_reopened, note = excluded.note,
        date = excluded.date, start_time = excluded.start_time, end_time = excluded.end_time,
        original_date = excluded.original_date`,
  );
}

/** Returns null when the class is deleted or belongs to another account. */
export function insertMakeUp(db: Database, accountId: string, makeUp: MakeUp & Reopening) {
  return queryOptionalRow<{ classSessionId: string }>(
    db,
    sql`
      INSERT INTO class_session_changes
        (class_session_id, class_id, is_reopened, note, date, start_time, end_time, roster_entry_ids)
      SELECT gen_random_uuid(), id, ${makeUp.isReopened}, ${makeUp.note}, ${makeUp.date},
        ${makeUp.start}, ${makeUp.end}, ${makeUp.rosterEntryIds}
      FROM classes WHERE id = ${makeUp.classId} AND account_id = ${accountId} AND deleted_at IS NULL
      RETURNING class_session_id AS "classSessionId"`,
  );
}

export async function upsertVisitors(
  db: Database,
  { id, classId }: ClassSession,
  visitorEntryIds: string[],
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO class_session_changes (class_session_id, class_id, visitor_entry_ids)
      VALUES (${id}, ${classId}, ${visitorEntryIds})
      ON CONFLICT (class_session_id) DO UPDATE SET visitor_entry_ids = excluded.visitor_entry_ids`,
  );
}

export async function clearReopenings(db: Database, classSessionIds: string[]) {
  await executeStatement(
    db,
    sql`
      UPDATE class_session_changes SET is_reopened = false
      WHERE class_session_id = ANY (${classSessionIds})`,
  );
}

export function listLinkedChildren(db: Database, rosterEntryIds: string[]) {
  return queryRows<LinkedChild>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", child.id AS "childId", child.name AS "childName",
        academy.id AS "academyId", academy.name AS "academyName"
      FROM roster_entries AS entry JOIN children AS child ON child.id = entry.child_id
      ${JOIN_ENTRY_ACADEMY}
      WHERE entry.id = ANY (${rosterEntryIds})`,
  );
}
