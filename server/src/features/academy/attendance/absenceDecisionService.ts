import type { DatabaseContext } from "../../../dependencies.ts";
import { isClassInScope, type AccountScope } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate, shiftDate } from "../../../time/seoulTime.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import { notifyDecision } from "./absenceNotifications.ts";
import { listReportedEntryIds, updateDecision } from "./absenceReportQueries.ts";
import { getLastReportableDate } from "./absenceReportService.ts";
import { saveMarks, type RollCallKey } from "./markQueries.ts";
import { getSessionParticipants, listVisitorParticipants } from "./participantService.ts";
import type { MarkStatus, ReportedAbsence } from "./sessionSchemas.ts";
import { listParticipants, type Participant } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

type Decision = "excused" | "unexcused";

const LOOKBACK_DAY_COUNT = 14;

/** A mark wins over a decision, so a decision rewrites an earlier mark that contradicts it. */
const DECIDED_MARKS: Record<Decision, Partial<Record<MarkStatus, MarkStatus>>> = {
  excused: { absent: "excused", late: "present" },
  unexcused: { excused: "absent" },
};

/** The reports for the member's held sessions, from two weeks ago on, newest first. */
export async function listReportedAbsences(
  context: DatabaseContext,
  scope: AccountScope,
): Promise<ReportedAbsence[]> {
  const now = context.clock.now();
  const startDate = shiftDate(formatSeoulDate(now), -LOOKBACK_DAY_COUNT);
  const rosterEntryIds = await listReportedEntryIds(context.db, scope, startDate);
  const range = { startDate, endDate: getLastReportableDate(now) };
  const students = await listStudentAttendance(context, { ...scope, rosterEntryIds }, range);
  const visitors = await listVisitorParticipants(context, scope, range);
  return [...listParticipants(students), ...visitors]
    .filter(
      ({ classSession }) =>
        classSession.state === "scheduled" && isClassInScope(scope, classSession.classId),
    )
    .flatMap(({ student: { rosterEntryId, studentName }, classSession, report }) =>
      report ? { rosterEntryId, studentName, classSession, report } : [],
    )
    .sort((first, second) => second.report.reportedAt.localeCompare(first.report.reportedAt));
}

/** Stores the decision and notifies the guardians. Does nothing for a student without a report. */
export async function saveDecision(
  context: DatabaseContext,
  participant: Participant,
  decision: Decision,
) {
  const { student, classSession, report } = participant;
  if (!report || report.decision === decision) return;
  const key = {
    rosterEntryId: student.rosterEntryId,
    date: classSession.date,
    classSessionId: classSession.id,
  };
  await updateDecision(context.db, key, decision);
  await notifyDecision(context, participant, { ...report, decision });
}

export async function decideAbsenceReport(
  context: DatabaseContext,
  key: RollCallKey & { rosterEntryId: string },
  decision: Decision,
) {
  const { rosterEntryId } = key;
  await lockRosterEntries(context.db, { accountId: key.accountId, classIds: null }, [
    rosterEntryId,
  ]);
  const { participantsById } = await getSessionParticipants(context, key, [rosterEntryId]);
  const participant = participantsById.get(rosterEntryId);
  if (!participant?.report) {
    throw new ApiError("notFound", `rosterEntryId ${rosterEntryId} has no report for the session`);
  }
  await saveDecision(context, participant, decision);
  const status = participant.mark && DECIDED_MARKS[decision][participant.mark.status];
  if (status) await saveMarks(context.db, key, [{ rosterEntryId, status }]);
}
