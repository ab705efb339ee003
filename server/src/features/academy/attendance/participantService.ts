import type { DatabaseContext } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import type { ClassSessionKey, DateRange } from "../classes/schemas.ts";
import { getClassSession, listClassSessions } from "../classes/sessionService.ts";
import { listEntryIdsInScope } from "./rollCallQueries.ts";
import { listParticipants } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

/** Returns a member's class session, and its students by rosterEntryId in order of name. */
export async function getSessionParticipants(context: DatabaseContext, key: ClassSessionKey) {
  const { classSession, rosterEntryIds, laterEntryIds, visitorEntryIds } = await getClassSession(
    context.db,
    key,
  );
  const ownIds = await listEntryIdsInScope(context.db, key, [...rosterEntryIds, ...laterEntryIds]);
  // The session's instructor also takes the roll of its visitors, who are in other classes.
  const scope = { rosterEntryIds: [...ownIds, ...visitorEntryIds] };
  const students = await listStudentAttendance(context, scope, getDayRange(key.date), {
    isRollCall: true,
  });
  const participants = listParticipants(students).filter(
    (other) => other.classSession.id === classSession.id,
  );
  return {
    classSession,
    visitorEntryIds,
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
