import { subMinutes } from "date-fns";
import type { DatabaseContext } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { ClassSessionKey } from "../classes/schemas.ts";
import { assertSessionHeld, getSessionPeriod } from "../classes/sessionRules.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import { saveDecision } from "./absenceDecisionService.ts";
import { alertGuardians } from "./alertService.ts";
import {
  deleteRollCallArrivals,
  insertRollCallArrivals,
  saveMarks,
  type RollCallKey,
} from "./markQueries.ts";
import { notifyEventDeleted, notifyMarkedPresent } from "./notifications.ts";
import { getSessionParticipants } from "./participantService.ts";
import { listInstructorNames } from "./rollCallQueries.ts";
import type { MarkEdit, RollCall, RollCallEdit } from "./sessionSchemas.ts";
import { getAttendanceStatus } from "./statusRules.ts";
import { findLinkedStudent, type Participant } from "./studentDays.ts";

/** From this long before a session until its end, a present mark means that the student is there now. */
const EARLY_MARK_MINUTES = 30;

export async function getRollCall(
  context: DatabaseContext,
  key: ClassSessionKey,
): Promise<RollCall> {
  const { classSession, participantsById, visitorEntryIds } = await getSessionParticipants(
    context,
    key,
  );
  const students = [...participantsById.values()].map((participant) => ({
    id: participant.student.rosterEntryId,
    name: participant.student.studentName,
    status: participant.status,
    unmarkedStatus: getAttendanceStatus({ ...participant, mark: null }, context.clock.now()),
    isMarked: participant.mark !== null,
    markedByName: participant.mark?.markedByName ?? null,
    isVisitor: visitorEntryIds.includes(participant.student.rosterEntryId),
    arrival: participant.arrival,
    report: participant.report,
  }));
  const instructorNames = await listInstructorNames(context.db, classSession.classId);
  return { classSession, instructorNames, students };
}

function hasRecord({ mark, arrival, report }: Participant): boolean {
  return mark !== null || arrival !== null || report !== null;
}

/** Pairs each mark with its participant. See `keepsRecords` for the marks that are skipped. */
function listMarkChanges(edit: RollCallEdit, participantsById: Map<string, Participant>) {
  return edit.marks.flatMap((mark) => {
    const participant = participantsById.get(mark.rosterEntryId);
    if (edit.keepsRecords && (!participant || hasRecord(participant))) return [];
    if (!participant) {
      throw new ApiError(
        "studentNotInClass",
        `rosterEntryId ${mark.rosterEntryId} is not in the session`,
      );
    }
    return { mark, participant };
  });
}

export async function updateRollCall(
  context: DatabaseContext,
  key: RollCallKey,
  edit: RollCallEdit,
) {
  const { db } = context;
  const now = context.clock.now();
  const rosterEntryIds = edit.marks.map(({ rosterEntryId }) => rosterEntryId);
  await lockRosterEntries(db, { accountId: key.accountId, classIds: null }, rosterEntryIds);
  const { classSession, participantsById } = await getSessionParticipants(
    context,
    key,
    rosterEntryIds,
  );
  assertSessionHeld(classSession);
  if (
    key.date > formatSeoulDate(now) &&
    edit.marks.some(({ status }) => status && status !== "excused")
  ) {
    throw new ApiError("attendanceInFuture", `status must be excused or null on ${key.date}`);
  }

  const changes = listMarkChanges(edit, participantsById);
  await saveMarks(
    db,
    key,
    changes.map(({ mark }) => mark),
  );

  const listMarkedAs = (...statuses: MarkEdit["status"][]) =>
    changes
      .filter(({ mark }) => statuses.includes(mark.status))
      .map(({ participant }) => participant);
  const { startsAt, endsAt } = getSessionPeriod(classSession);
  await withdrawArrivals(context, key, listMarkedAs("absent", "excused", null));
  if (now >= subMinutes(startsAt, EARLY_MARK_MINUTES) && now < endsAt) {
    await recordArrivals(context, key, listMarkedAs("present", "late"));
  }
  if (now >= startsAt && now < endsAt) await alertGuardians(context, listMarkedAs("absent"));
  for (const participant of listMarkedAs("excused"))
    await saveDecision(context, participant, "excused");
  for (const participant of listMarkedAs("absent").filter(hasExcusedAbsence))
    await saveDecision(context, participant, "unexcused");
}

function hasExcusedAbsence({ report }: Participant): boolean {
  return report?.kind === "absent" && report.decision === "excused";
}

function indexStudents(participants: Participant[]) {
  return new Map(participants.map(({ student }) => [student.rosterEntryId, student]));
}

function hasRecordedVisit({ arrival, isMarkedEarlier }: Participant): boolean {
  return arrival !== null || isMarkedEarlier;
}

/** The arrival notifies the guardians, and makes the student's check-in after class a departure. */
async function recordArrivals(
  context: DatabaseContext,
  key: RollCallKey,
  participants: Participant[],
) {
  if (participants.length === 0) return;
  const studentsById = indexStudents(participants.filter((other) => !hasRecordedVisit(other)));
  const rows = await insertRollCallArrivals(
    context.db,
    key,
    [...studentsById.keys()],
    context.clock.now(),
  );
  const students = rows.flatMap(({ rosterEntryId }) => studentsById.get(rosterEntryId) ?? []);
  // The last push for these students was the not-arrived alert of the absent mark.
  const correctedStudents = participants
    .filter((other) => hasRecordedVisit(other) && other.mark?.status === "absent")
    .map(({ student }) => student);
  await notifyMarkedPresent(
    context,
    [...students, ...correctedStudents].flatMap((student) => findLinkedStudent(student) ?? []),
  );
}

async function withdrawArrivals(
  context: DatabaseContext,
  key: RollCallKey,
  participants: Participant[],
) {
  if (participants.length === 0) return;
  const studentsById = indexStudents(participants);
  for (const event of await deleteRollCallArrivals(context.db, key, [...studentsById.keys()])) {
    const student = studentsById.get(event.rosterEntryId);
    const linkedStudent =
      student && event.at >= (student.readableFrom ?? "") && findLinkedStudent(student);
    if (linkedStudent) await notifyEventDeleted(context, linkedStudent, event);
  }
}
