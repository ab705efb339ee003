import { groupItems } from "../../../collections.ts";
import type { Database } from "../../../db/query.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { isActiveOn } from "../rosterEntries/isActiveOn.ts";
import { getDayRange } from "./dateRanges.ts";
import type { ClassSession, ClassSessionKey, DateRange } from "./schemas.ts";
import { listSessionRows, type SessionRow, type SessionScope } from "./sessionQueries.ts";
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

function createSessionRoster(row: SessionRow, students: SessionStudent[]): SessionRoster {
  const { id, classId, className, date, start, end, isAllDay, kind, originalDate } = row;
  const state = getSessionState(row);
  const note = state === "closed" ? (row.closureNote ?? "") : row.note;
  return {
    classSession: {
      id,
      classId,
      className,
      date,
      start,
      end,
      isAllDay,
      kind,
      state,
      originalDate,
      note,
    },
    rosterEntryIds: students
      .filter((student) => isActiveForSession(student, row))
      .map((student) => student.id),
    laterEntryIds: students
      .filter(({ enrolledOn }) => enrolledOn > date)
      .map((student) => student.id),
    visitorEntryIds: row.visitorEntryIds,
  };
}

/** Gives each session the class's students on its date, and its visitors. */
function createSessionRosters(rows: SessionRow[], students: SessionStudent[]): SessionRoster[] {
  const studentsById = new Map(students.map((student) => [student.id, student]));
  const membershipsByClassId = groupItems(
    students.flatMap(({ memberships }) => memberships),
    ({ classId }) => classId,
  );
  return rows.map((row) => {
    const startDateTime = `${row.date} ${row.start}`;
    const classEntryIds = (membershipsByClassId.get(row.classId) ?? [])
      .filter(
        ({ fromDateTime, untilDateTime }) =>
          fromDateTime <= startDateTime && startDateTime < untilDateTime,
      )
      .map(({ rosterEntryId }) => rosterEntryId)
      .filter((id) => row.selectedEntryIds?.includes(id) ?? true);
    const entryIds = new Set([...classEntryIds, ...row.visitorEntryIds]);
    return createSessionRoster(
      row,
      [...entryIds].flatMap((id) => studentsById.get(id) ?? []),
    );
  });
}

/**
 * The only source of class sessions, in order of time. A session is held when its state is
 * "scheduled", and a student is expected at it when `rosterEntryIds` has their id.
 */
export async function listClassSessions(
  db: Database,
  scope: SessionScope,
  range: DateRange,
): Promise<SessionRoster[]> {
  const rows = await listSessionRows(db, scope, range);
  if (rows.length === 0) return [];
  const studentScope = "rosterEntryIds" in scope ? scope : { sessionRows: rows };
  return createSessionRosters(rows, await listSessionStudents(db, studentScope, range));
}

export async function getClassSession(db: Database, key: ClassSessionKey): Promise<SessionRoster> {
  const { accountId, classIds, date, classSessionId } = key;
  const range = getDayRange(date);
  const dayRows = await listSessionRows(db, { accountId, classIds }, range);
  const sessionRows = dayRows.filter(({ id }) => id === classSessionId);
  const students = await listSessionStudents(db, { sessionRows }, range);
  const [roster] = createSessionRosters(sessionRows, students);
  if (roster) return roster;
  throw new ApiError("notFound", `classSessionId ${classSessionId} is not in scope on ${date}`);
}
