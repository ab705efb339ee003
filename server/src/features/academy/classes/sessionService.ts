import { appendToGroup } from "../../../collections.ts";
import type { Database } from "../../../db/query.ts";
import { isClassInScope, type AccountScope } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { isActiveOn } from "../rosterEntries/isActiveOn.ts";
import { getDayRange } from "./dateRanges.ts";
import type { ClassSession, ClassSessionKey, DateRange } from "./schemas.ts";
import { listSessionRows, type SessionRow } from "./sessionQueries.ts";
import { listSessionStudents, type SessionStudent } from "./sessionStudentQueries.ts";
import { getSessionState } from "./sessionRules.ts";

export interface SessionRoster {
  classSession: ClassSession;
  /** The class's students and the visitors who are enrolled and active on the session's date. */
  rosterEntryIds: string[];
  /** The class's students whose enrollment date is after the session's. */
  laterEntryIds: string[];
  /** The students who were added to this session as their make-up. */
  visitorEntryIds: string[];
}

/** A status change does not apply to a session that had ended when it was saved that day. */
function isActiveForSession(student: SessionStudent, { date, end }: SessionRow): boolean {
  const statusChanges = student.statusChanges.filter(
    ({ fromDate, fromTime }) => fromDate !== date || fromTime < end,
  );
  return isActiveOn({ enrolledOn: student.enrolledOn, statusChanges }, date);
}

export function createClassSession(row: SessionRow): ClassSession {
  const { id, classId, className, date, start, end, isAllDay, kind, originalDate } = row;
  const state = getSessionState(row);
  const note = state === "closed" ? (row.closureNote ?? "") : row.note;
  return { id, classId, className, date, start, end, isAllDay, kind, state, originalDate, note };
}

/** Whether the student is a visitor, or is in the class when the session starts and is selected. */
function isInSession({ rosterEntryId, memberships }: SessionStudent, row: SessionRow): boolean {
  if (row.visitorEntryIds.includes(rosterEntryId)) return true;
  const startDateTime = `${row.date} ${row.start}`;
  const isInClass = memberships.some(
    ({ classId, fromDateTime, untilDateTime }) =>
      classId === row.classId && fromDateTime <= startDateTime && startDateTime < untilDateTime,
  );
  return isInClass && (row.selectedEntryIds?.includes(rosterEntryId) ?? true);
}

function createSessionRoster(row: SessionRow, candidates: SessionStudent[]): SessionRoster {
  const students = candidates.filter((student) => isInSession(student, row));
  return {
    classSession: createClassSession(row),
    rosterEntryIds: students
      .filter((student) => isActiveForSession(student, row))
      .map(({ rosterEntryId }) => rosterEntryId),
    laterEntryIds: students
      .filter(({ enrolledOn }) => enrolledOn > row.date)
      .map(({ rosterEntryId }) => rosterEntryId),
    visitorEntryIds: row.visitorEntryIds,
  };
}

/** Gives each session those of `students` who are in it. */
export function createSessionRosters(
  rows: SessionRow[],
  students: SessionStudent[],
): SessionRoster[] {
  const studentsById = new Map(students.map((student) => [student.rosterEntryId, student]));
  const studentsByClassId = new Map<string, SessionStudent[]>();
  for (const student of students) {
    for (const { classId } of student.memberships)
      appendToGroup(studentsByClassId, classId, student);
  }
  return rows.map((row) => {
    const classStudents = studentsByClassId.get(row.classId) ?? [];
    const visitors = row.visitorEntryIds.flatMap((id) => studentsById.get(id) ?? []);
    return createSessionRoster(row, [...new Set([...classStudents, ...visitors])]);
  });
}

/**
 * Lists the classes' sessions in order of time. A session is held when its state is "scheduled",
 * and a student is expected at it when `rosterEntryIds` has their id.
 */
export async function listClassSessions(
  db: Database,
  scope: AccountScope | { classIds: string[] },
  range: DateRange,
): Promise<SessionRoster[]> {
  const rows = await listSessionRows(db, scope, range);
  if (rows.length === 0) return [];
  return createSessionRosters(rows, await listSessionStudents(db, rows, range));
}

/** `listClassSessions` for the classes of `students`. The rosters hold no other student. */
export async function listStudentClassSessions(
  db: Database,
  students: SessionStudent[],
  range: DateRange,
): Promise<SessionRoster[]> {
  if (students.length === 0) return [];
  const rosterEntryIds = students.map(({ rosterEntryId }) => rosterEntryId);
  return createSessionRosters(await listSessionRows(db, { rosterEntryIds }, range), students);
}

/** Returns the row of a member's session, and every row of the account on the same day. */
export async function getSessionWithDayRows(db: Database, key: ClassSessionKey) {
  const { accountId, date, classSessionId } = key;
  const dayRows = await listSessionRows(db, { accountId, classIds: null }, getDayRange(date));
  const row = dayRows.find(({ id }) => id === classSessionId);
  if (row && isClassInScope(key, row.classId)) return { row, dayRows };
  throw new ApiError("notFound", `classSessionId ${classSessionId} is not in scope on ${date}`);
}

export async function getClassSession(db: Database, key: ClassSessionKey): Promise<SessionRoster> {
  const { row } = await getSessionWithDayRows(db, key);
  const students = await listSessionStudents(db, [row], getDayRange(key.date));
  return createSessionRoster(row, students);
}
