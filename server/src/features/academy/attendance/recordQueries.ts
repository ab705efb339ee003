import sql, { type Sql } from "sql-template-tag";
import { bindArray } from "../../../db/bindArray.ts";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import { hasRows, queryRows, type Database } from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import type { Subject } from "../../../domain/enums.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import type { DateRange } from "../classes/schemas.ts";
import type { SessionRow } from "../classes/sessionQueries.ts";
import {
  matchSessionStudents,
  selectSessionStudentColumns,
  type SessionStudent,
} from "../classes/sessionStudentQueries.ts";
import {
  FAMILY_READABLE_FROM,
  JOIN_ENTRY_ACADEMY,
  matchEntriesInScope,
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
}

export interface RecordKey {
  rosterEntryId: string;
  date: string;
  classSessionId: string;
}

export type SessionKey = Omit<RecordKey, "rosterEntryId">;

/** A student with the records of a date range. */
export interface StudentRow extends Student, SessionStudent {
  isAccountClosed: boolean;
  /** The latest scan or kiosk entry before the range. */
  lastCheckInAt: string | null;
  /** In order of time. */
  events: (AttendanceEvent & { date: string })[];
  marks: (SessionKey & { status: MarkStatus; markedByName: string | null })[];
  reports: (SessionKey & AbsenceReport)[];
}

function matchStudents(scope: StudentScope): Sql {
  if ("childIds" in scope) return sql`entry.child_id = ANY (${bindArray(scope.childIds)})`;
  const isInAccount = "accountId" in scope ? matchEntriesInScope(scope) : sql`true`;
  return scope.rosterEntryIds
    ? sql`${isInAccount} AND entry.id = ANY (${bindArray(scope.rosterEntryIds)})`
    : isInAccount;
}

/** The records of a StudentRow, for the roster_entries row aliased `entry`. */
function selectRecordColumns({ startDate, endDate }: DateRange): Sql {
  const isInRange = sql`roster_entry_id = entry.id AND date BETWEEN ${startDate} AND ${endDate}`;
  const events = sql`
    SELECT date, ${EVENT_COLUMNS} FROM attendance_events AS event
    WHERE ${isInRange} AND accepted ORDER BY event.date, event.at`;
  const marks = sql`
    SELECT date, class_session_id AS "classSessionId", status,
      (SELECT coalesce(member.name, users.display_name) FROM users
        LEFT JOIN academy_members AS member
          ON member.user_id = users.id AND member.account_id = entry.account_id
        WHERE users.id = marked_by_user_id) AS "markedByName"
    FROM attendance_marks WHERE ${isInRange}`;
  const reports = sql`
    SELECT date, class_session_id AS "classSessionId", kind, reason, coalesce(note, '') AS note,
      decision, ${formatInstantColumn(sql`reported_at`)} AS "reportedAt"
    FROM absence_reports LEFT JOIN absence_report_notes ON report_id = id WHERE ${isInRange}`;
  return sql`
    ${selectJsonArray(events)} AS events, ${selectJsonArray(marks)} AS marks,
    ${selectJsonArray(reports)} AS reports,
    (SELECT at FROM attendance_events
      WHERE roster_entry_id = entry.id AND date < ${startDate} AND accepted
        AND source IN ('scan', 'kiosk')
      ORDER BY date DESC, at DESC LIMIT 1) AS "lastCheckInAt"`;
}

function listStudentRows(db: Database, condition: Sql, range: DateRange) {
  return queryRows<StudentRow>(
    db,
    sql`
      SELECT entry.name AS "studentName", account.id AS "accountId",
        account.closed_at IS NOT NULL AS "isAccountClosed", academy.id AS "academyId",
        academy.name AS "academyName", coalesce(academy.subjects[1], 'other') AS subject,
        (SELECT json_build_object('childId', id, 'childName', name) FROM children
          WHERE id = entry.child_id) AS child,
        nullif(${FAMILY_READABLE_FROM}, '-infinity') AS "readableFrom",
        ${selectSessionStudentColumns(range)}, ${selectRecordColumns(range)}
      FROM roster_entries AS entry ${JOIN_ENTRY_ACADEMY}
      WHERE ${condition}
      ORDER BY entry.name COLLATE "C", entry.id`,
  );
}

export function listStudents(db: Database, scope: StudentScope, range: DateRange) {
  return listStudentRows(db, matchStudents(scope), range);
}

/** The session's instructor also takes the roll of its visitors, who are in other classes. */
export function listRollCallStudents(
  db: Database,
  scope: AccountScope,
  row: SessionRow,
  rosterEntryIds?: string[],
) {
  const range = getDayRange(row.date);
  const isRequested = rosterEntryIds ? matchStudents({ rosterEntryIds }) : sql`true`;
  const isReadable = sql`${matchEntriesInScope(scope)} OR entry.id = ANY (${row.visitorEntryIds})`;
  const condition = sql`${matchSessionStudents([row], range)} AND ${isRequested} AND (${isReadable})`;
  return listStudentRows(db, condition, range);
}

export function hasEntranceCode(db: Database, accountId: string): Promise<boolean> {
  return hasRows(db, sql`SELECT 1 FROM entrance_codes WHERE account_id = ${accountId}`);
}
