import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { hasRows, queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import type { Subject } from "../../../domain/enums.ts";
import type { DateRange } from "../classes/schemas.ts";
import {
  FAMILY_READABLE_FROM,
  JOIN_ENTRY_ACADEMY,
  matchActiveOn,
  matchEntriesInScope,
  selectStatusOn,
} from "../rosterEntries/sqlFragments.ts";
import type { AttendanceEvent } from "./schemas.ts";
import type { AbsenceReport, MarkStatus } from "./sessionSchemas.ts";
import { EVENT_COLUMNS } from "./sqlFragments.ts";

/** A family's children, a member's students (all, or those of `rosterEntryIds`), or a job's. */
export type StudentScope =
  | { childIds: string[] }
  | (AccountScope & { rosterEntryIds?: string[]; isFamilyView?: boolean })
  | { rosterEntryIds: string[] };

export interface Student {
  rosterEntryId: string;
  studentName: string;
  accountId: string;
  academyId: string;
  academyName: string;
  subject: Subject;
  child: { childId: string; childName: string } | null;
  /** Null when the family reads every record. */
  readableFrom: string | null;
  /** On the range's first day. */
  isActive: boolean;
  /** Withdrawn on the range's first day, or in a closed account. */
  hasLeft: boolean;
  /** The latest scan or kiosk entry before the range. */
  lastCheckInAt: string | null;
}

export interface DayKey {
  rosterEntryId: string;
  date: string;
}

export interface RecordKey extends DayKey {
  classSessionId: string;
}

function matchStudents(scope: StudentScope): Sql {
  if ("childIds" in scope) return sql`entry.child_id = ANY (${bindArray(scope.childIds)})`;
  const isInAccount = "accountId" in scope ? matchEntriesInScope(scope) : sql`true`;
  return scope.rosterEntryIds
    ? sql`${isInAccount} AND entry.id = ANY (${bindArray(scope.rosterEntryIds)})`
    : isInAccount;
}

export function listStudents(db: Database, scope: StudentScope, { startDate }: DateRange) {
  return queryRows<Student>(
    db,
    sql`
      SELECT entry.id AS "rosterEntryId", entry.name AS "studentName", account.id AS "accountId",
        academy.id AS "academyId", academy.name AS "academyName",
        coalesce(academy.subjects[1], 'other') AS subject,
        (SELECT json_build_object('childId', id, 'childName', name) FROM children
          WHERE id = entry.child_id) AS child,
        nullif(${FAMILY_READABLE_FROM}, '-infinity') AS "readableFrom",
        ${matchActiveOn(startDate)} AS "isActive",
        account.closed_at IS NOT NULL OR ${selectStatusOn(startDate)} = 'withdrawn' AS "hasLeft",
        (SELECT at FROM attendance_events
          WHERE roster_entry_id = entry.id AND date < ${startDate} AND accepted
            AND source IN ('scan', 'kiosk')
          ORDER BY date DESC, at DESC LIMIT 1) AS "lastCheckInAt"
      FROM roster_entries AS entry ${JOIN_ENTRY_ACADEMY}
      WHERE ${matchStudents(scope)}
      ORDER BY entry.name COLLATE "C", entry.id`,
  );
}

function matchRecords(rosterEntryIds: string[], { startDate, endDate }: DateRange): Sql {
  return sql`roster_entry_id = ANY (${bindArray(rosterEntryIds)}) AND date BETWEEN ${startDate} AND ${endDate}`;
}

const RECORD_KEY_COLUMNS = sql`roster_entry_id AS "rosterEntryId", date, class_session_id AS "classSessionId"`;

export function listEvents(db: Database, rosterEntryIds: string[], range: DateRange) {
  return queryRows<DayKey & AttendanceEvent>(
    db,
    sql`
      SELECT roster_entry_id AS "rosterEntryId", date, ${EVENT_COLUMNS} FROM attendance_events AS event
      WHERE ${matchRecords(rosterEntryIds, range)} AND accepted ORDER BY at`,
  );
}

export function listMarks(db: Database, rosterEntryIds: string[], range: DateRange) {
  return queryRows<RecordKey & { status: MarkStatus; markedByName: string | null }>(
    db,
    sql`
      SELECT ${RECORD_KEY_COLUMNS}, status,
        (SELECT display_name FROM users WHERE id = marked_by_user_id) AS "markedByName"
      FROM attendance_marks WHERE ${matchRecords(rosterEntryIds, range)}`,
  );
}

export function listReports(db: Database, rosterEntryIds: string[], range: DateRange) {
  return queryRows<RecordKey & AbsenceReport>(
    db,
    sql`
      SELECT ${RECORD_KEY_COLUMNS}, kind, reason, coalesce(note, '') AS note, decision,
        reported_at AS "reportedAt"
      FROM absence_reports LEFT JOIN absence_report_notes ON report_id = id
      WHERE ${matchRecords(rosterEntryIds, range)}`,
  );
}

export function hasEntranceCode(db: Database, accountId: string): Promise<boolean> {
  return hasRows(db, sql`SELECT 1 FROM entrance_codes WHERE account_id = ${accountId}`);
}
