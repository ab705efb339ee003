import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import type { ClassSessionKey } from "../classes/schemas.ts";
import type { AttendanceKind } from "./schemas.ts";
import type { MarkEdit } from "./sessionSchemas.ts";

/** A class session, and the member who acts on it. */
export type RollCallKey = ClassSessionKey & { userId: string };

export async function saveMarks(
  db: Database,
  { date, classSessionId, userId }: RollCallKey,
  marks: MarkEdit[],
) {
  const clearedIds = marks.filter(({ status }) => !status).map((mark) => mark.rosterEntryId);
  await executeStatement(
    db,
    sql`
      WITH cleared AS (
        DELETE FROM attendance_marks
        WHERE roster_entry_id = ANY (${clearedIds}) AND date = ${date} AND class_session_id = ${classSessionId}
      )
      INSERT INTO attendance_marks (roster_entry_id, date, class_session_id, status, marked_by_user_id)
      SELECT "rosterEntryId", ${date}, ${classSessionId}, status, ${userId}
      FROM jsonb_to_recordset(${JSON.stringify(marks)}) AS mark ("rosterEntryId" uuid, status text)
      WHERE status IS NOT NULL
      ON CONFLICT (roster_entry_id, date, class_session_id)
      DO UPDATE SET status = excluded.status, marked_by_user_id = excluded.marked_by_user_id`,
  );
}

/** Returns the students whose arrival this roll call had not recorded before. */
export function insertRollCallArrivals(
  db: Database,
  key: ClassSessionKey,
  rosterEntryIds: string[],
  now: Date,
) {
  return queryRows<{ rosterEntryId: string }>(
    db,
    sql`
      INSERT INTO attendance_events (account_id, roster_entry_id, class_session_id, source, kind, at, accepted)
      SELECT ${key.accountId}, entry_id, ${key.classSessionId}, 'rollCall', 'in', ${now}, true
      FROM unnest(${rosterEntryIds}::uuid[]) AS entry_id
      WHERE NOT EXISTS (
        SELECT FROM attendance_events
        WHERE roster_entry_id = entry_id AND date = ${key.date} AND class_session_id = ${key.classSessionId})
      RETURNING roster_entry_id AS "rosterEntryId"`,
  );
}

/** Keeps an arrival that the student has confirmed. */
export function deleteRollCallArrivals(
  db: Database,
  key: ClassSessionKey,
  rosterEntryIds: string[],
) {
  return queryRows<{ rosterEntryId: string; kind: AttendanceKind; at: string }>(
    db,
    sql`
      DELETE FROM attendance_events
      WHERE roster_entry_id = ANY (${rosterEntryIds}) AND date = ${key.date}
        AND class_session_id = ${key.classSessionId} AND source = 'rollCall'
      RETURNING roster_entry_id AS "rosterEntryId", kind, at`,
  );
}
