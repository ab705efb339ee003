import sql, { type Sql } from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import type { PairedStudent } from "../../identity/sessions/queries.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import { matchEntriesInScope, matchFamilyReadable } from "../rosterEntries/sqlFragments.ts";
import type { LinkedStudent } from "./notifications.ts";
import type { AttendanceKind, BookEntryKey, EventKey } from "./schemas.ts";

export interface StoredEvent {
  id: string;
  kind: AttendanceKind;
  at: string;
  date: string;
  isCorrected: boolean;
  linkedStudent: LinkedStudent | null;
}

export interface EventFields {
  kind: AttendanceKind;
  at: Date;
}

/** The LinkedStudent of the row aliased `entry`, or NULL when no family may read a record of `instant`. */
function selectLinkedStudent(instant: Sql | Date): Sql {
  return sql`(
    SELECT json_build_object('childId', child.id, 'childName', child.name,
      'academyId', academy.id, 'academyName', academy.name)
    FROM children AS child, academy_accounts AS account, academies AS academy
    WHERE child.id = entry.child_id AND account.id = entry.account_id
      AND academy.id = account.academy_id AND ${matchFamilyReadable(instant)})`;
}

/** Takes the lock that serializes scans. */
export function findEntryForUpdate(db: Database, key: RosterEntryKey, instant: Date) {
  return queryOptionalRow<{ linkedStudent: LinkedStudent | null }>(
    db,
    sql`
      SELECT ${selectLinkedStudent(instant)} AS "linkedStudent" FROM roster_entries AS entry
      WHERE ${matchEntriesInScope(key)} AND id = ${key.rosterEntryId}
      FOR NO KEY UPDATE`,
  );
}

function findEventForUpdate(db: Database, eventId: string, scopeCondition: Sql) {
  return queryOptionalRow<StoredEvent>(
    db,
    sql`
      SELECT event.id, event.kind, event.at, event.date, event.is_corrected AS "isCorrected",
        ${selectLinkedStudent(sql`event.at`)} AS "linkedStudent"
      FROM roster_entries AS entry
      JOIN attendance_events AS event ON event.roster_entry_id = entry.id
      WHERE event.id = ${eventId} AND event.accepted AND ${scopeCondition}
      FOR NO KEY UPDATE`,
  );
}

export function findAcademyEventForUpdate(db: Database, key: EventKey) {
  return findEventForUpdate(db, key.eventId, matchEntriesInScope(key));
}

export function findOwnScanForUpdate(db: Database, student: PairedStudent, eventId: string) {
  const isOwnScan = sql`
    event.student_user_id = ${student.userId} AND entry.child_id = ${student.linkedChildId}
    AND EXISTS (SELECT FROM academy_accounts WHERE id = entry.account_id AND closed_at IS NULL)`;
  return findEventForUpdate(db, eventId, isOwnScan);
}

/** Returns false when the student has an event of that kind in the same minute. */
export async function insertManualEvent(
  db: Database,
  key: BookEntryKey,
  { kind, at }: EventFields,
) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO attendance_events (account_id, roster_entry_id, source, kind, at, accepted)
      SELECT ${key.accountId}, ${key.rosterEntryId}, 'member', ${kind}, ${at}, true
      WHERE NOT EXISTS (
        SELECT FROM attendance_events
        WHERE roster_entry_id = ${key.rosterEntryId} AND date = ${key.date} AND accepted
          AND kind = ${kind} AND date_trunc('minute', at) = date_trunc('minute', ${at}::timestamptz))`,
  );
  return rowCount === 1;
}

export async function updateEvent(db: Database, eventId: string, { kind, at }: EventFields) {
  await executeStatement(
    db,
    sql`UPDATE attendance_events SET kind = ${kind}, at = ${at}, is_corrected = true WHERE id = ${eventId}`,
  );
}

export async function deleteEvent(db: Database, eventId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM attendance_events WHERE id = ${eventId}`);
}
