import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import type { ClassSessionKey, DateRange } from "../classes/schemas.ts";
import type { SessionRow } from "../classes/sessionQueries.ts";
import {
  createClassSession,
  createSessionRosters,
  getSessionWithDayRows,
  listClassSessions,
} from "../classes/sessionService.ts";
import { createStudentAttendance, groupSessionsByStudent } from "./attendanceRules.ts";
import { listRollCallStudents } from "./recordQueries.ts";
import { listEntryIdsInScope } from "./rollCallQueries.ts";
import { listParticipants } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

/** Whether a session offers a student who enrolled after it depends on the whole class. */
async function listRequiredStudents(
  db: Database,
  scope: AccountScope,
  row: SessionRow,
  rosterEntryIds?: string[],
) {
  const students = await listRollCallStudents(db, scope, row, rosterEntryIds);
  const needsWholeClass =
    rosterEntryIds && students.some(({ enrolledOn }) => enrolledOn > row.date);
  return needsWholeClass ? listRollCallStudents(db, scope, row) : students;
}

/**
 * Returns a member's class session, and its students by rosterEntryId in order of name. With
 * `rosterEntryIds`, it may omit the other students.
 */
export async function getSessionParticipants(
  context: DatabaseContext,
  key: ClassSessionKey,
  rosterEntryIds?: string[],
) {
  const now = context.clock.now();
  const { row, dayRows } = await getSessionWithDayRows(context.db, key);
  const students = await listRequiredStudents(context.db, key, row, rosterEntryIds);
  // A student's arrival can be for an earlier session of the day.
  const rosters = createSessionRosters(dayRows, students);
  const sessionsByEntryId = groupSessionsByStudent(rosters, students, { now, isRollCall: true });
  const attendances = students.map((student) => {
    const classSessions = sessionsByEntryId.get(student.rosterEntryId) ?? [];
    return createStudentAttendance(student, classSessions, getDayRange(key.date), now);
  });
  const participants = listParticipants(attendances).filter(
    ({ classSession }) => classSession.id === row.id,
  );
  return {
    classSession: createClassSession(row),
    visitorEntryIds: row.visitorEntryIds,
    participantsById: new Map(
      participants.map((participant) => [participant.student.rosterEntryId, participant]),
    ),
  };
}

/** Returns the visitors of a member's sessions who are not among the member's own students. */
export async function listVisitorParticipants(
  context: DatabaseContext,
  scope: AccountScope,
  range: DateRange,
) {
  if (scope.classIds === null) return [];
  const rosters = await listClassSessions(context.db, scope, range);
  const visitorIdsBySessionId = new Map(
    rosters.map(({ classSession, visitorEntryIds }) => [classSession.id, visitorEntryIds]),
  );
  const visitorIds = [...visitorIdsBySessionId.values()].flat();
  const ownIds = await listEntryIdsInScope(context.db, scope, visitorIds);
  const rosterEntryIds = visitorIds.filter((id) => !ownIds.includes(id));
  return listParticipants(await listStudentAttendance(context, { rosterEntryIds }, range)).filter(
    ({ classSession, student }) =>
      visitorIdsBySessionId.get(classSession.id)?.includes(student.rosterEntryId),
  );
}
