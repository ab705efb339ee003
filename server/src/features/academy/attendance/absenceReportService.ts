import type { DatabaseContext } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate, shiftDate } from "../../../time/seoulTime.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import {
  assertSessionHeld,
  compareSessionTimes,
  getSessionPeriod,
} from "../classes/sessionRules.ts";
import { notifyAbsenceReported, notifyReportWithdrawn } from "./absenceNotifications.ts";
import { deleteReport, insertReport, lockChildEntries } from "./absenceReportQueries.ts";
import type { AbsenceReportInput, ChildSession } from "./sessionSchemas.ts";
import { isAttended } from "./statusRules.ts";
import { createStudentSession, listParticipants } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

const MAX_ADVANCE_DAY_COUNT = 30;

/** A child's class session, and the guardian who reports. */
interface ChildSessionKey {
  userId: string;
  childId: string;
  date: string;
  classSessionId: string;
}

export function getLastReportableDate(now: Date): string {
  return shiftDate(formatSeoulDate(now), MAX_ADVANCE_DAY_COUNT);
}

/** The sessions that a guardian can report on, in order of time. */
export async function listUpcomingSessions(
  context: DatabaseContext,
  childIds: string[],
): Promise<ChildSession[]> {
  const now = context.clock.now();
  const range = { startDate: formatSeoulDate(now), endDate: getLastReportableDate(now) };
  return listParticipants(await listStudentAttendance(context, { childIds }, range))
    .filter(({ classSession, status }) => classSession.state === "scheduled" && !isAttended(status))
    .filter(({ classSession }) => getSessionPeriod(classSession).endsAt > now)
    .flatMap((participant) => {
      const { child, academyName } = participant.student;
      return child ? { ...createStudentSession(participant), ...child, academyName } : [];
    })
    .sort(compareSessionTimes);
}

async function lockReportableSession(context: DatabaseContext, key: ChildSessionKey) {
  const { childId, date, classSessionId } = key;
  const now = context.clock.now();
  await lockChildEntries(context.db, childId);
  const students = await listStudentAttendance(context, { childIds: [childId] }, getDayRange(date));
  const participant = listParticipants(students).find(
    ({ classSession }) => classSession.id === classSessionId,
  );
  if (!participant || date > getLastReportableDate(now)) {
    throw new ApiError(
      "notFound",
      `childId ${childId} has no reportable classSessionId ${classSessionId} on ${date}`,
    );
  }
  const { classSession } = participant;
  assertSessionHeld(classSession);
  if (getSessionPeriod(classSession).endsAt <= now) {
    throw new ApiError(
      "classSessionEnded",
      `classSessionId ${classSessionId} ended at ${classSession.end} on ${date}`,
    );
  }
  return participant;
}

/** A changed report replaces the earlier one, and needs a new decision. */
export async function reportAbsence(
  context: DatabaseContext,
  key: ChildSessionKey,
  input: AbsenceReportInput,
) {
  const participant = await lockReportableSession(context, key);
  const { report, student } = participant;
  if (report?.kind === input.kind && report.reason === input.reason && report.note === input.note)
    return;

  const recordKey = { ...key, rosterEntryId: student.rosterEntryId };
  await deleteReport(context.db, recordKey);
  await insertReport(context.db, { ...recordKey, ...input }, context.clock.now());
  await notifyAbsenceReported(context, participant, input.kind);
}

export async function withdrawAbsenceReport(context: DatabaseContext, key: ChildSessionKey) {
  const participant = await lockReportableSession(context, key);
  if (!participant.report) return;
  await deleteReport(context.db, { ...key, rosterEntryId: participant.student.rosterEntryId });
  await notifyReportWithdrawn(context, participant);
}
