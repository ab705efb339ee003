import { addMinutes } from "date-fns";
import { splitIntoBatches } from "../../../collections.ts";
import type { Database } from "../../../db/query.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context, DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulDate, formatSeoulTime } from "../../../time/seoulTime.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import { listSessionRows } from "../classes/sessionQueries.ts";
import { getSessionPeriod, getSessionState, type SessionTimes } from "../classes/sessionRules.ts";
import { insertAlerts, listAlertCandidateIds, listRunningClassIds } from "./alertQueries.ts";
import { notifyNotArrived } from "./notifications.ts";
import { findLinkedStudent, listParticipants, type Participant } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

const ALERT_DELAY_MINUTES = 15;

/** Sends one not-arrived alert for each student and session, unless a guardian reported the absence. */
export async function alertGuardians(context: DatabaseContext, participants: Participant[]) {
  const unreported = participants.filter(({ report }) => report?.kind !== "absent");
  if (unreported.length === 0) return;
  const linkedStudentsById = new Map(
    unreported.map(({ student }) => [student.rosterEntryId, findLinkedStudent(student)]),
  );
  const newAlerts = await insertAlerts(
    context.db,
    unreported.map(({ student, classSession }) => ({
      rosterEntryId: student.rosterEntryId,
      classStartsAt: getSessionPeriod(classSession).startsAt.toISOString(),
    })),
  );
  const lateStudents = newAlerts.flatMap(({ rosterEntryId, classStartsAt }) => {
    const linkedStudent = linkedStudentsById.get(rosterEntryId);
    return linkedStudent ? { ...linkedStudent, classStartsAt } : [];
  });
  await notifyNotArrived(context, lateStudents);
}

function isInAlertPeriod(classSession: SessionTimes, now: Date): boolean {
  const { startsAt, endsAt } = getSessionPeriod(classSession);
  return now >= addMinutes(startsAt, ALERT_DELAY_MINUTES) && now < endsAt;
}

/** "absent" covers a student whom a member marked before the session started. */
function isOverdue({ classSession, status }: Participant, now: Date): boolean {
  const isMissing = status === "notArrived" || status === "absent";
  return isMissing && isInAlertPeriod(classSession, now);
}

/** Lists every academy's held sessions whose missing students are overdue at `now`. */
async function listRunningSessions(db: Database, now: Date) {
  const today = formatSeoulDate(now);
  const classIds = await listRunningClassIds(db, today, formatSeoulTime(now));
  const rows = await listSessionRows(db, { classIds }, getDayRange(today));
  return rows
    .filter((row) => getSessionState(row) === "scheduled" && isInAlertPeriod(row, now))
    .map((row) => ({
      classId: row.classId,
      startsAt: getSessionPeriod(row).startsAt,
      visitorEntryIds: row.visitorEntryIds,
    }));
}

export async function alertMissingStudents(context: Context): Promise<void> {
  const now = context.clock.now();
  const today = formatSeoulDate(now);
  const sessions = await listRunningSessions(context.db, now);
  const candidateIds = await listAlertCandidateIds(context.db, today, sessions);
  // One statement for every student could exceed its timeout on each run, and alert nobody.
  for (const rosterEntryIds of splitIntoBatches(candidateIds)) {
    await runWithTransactionContext(context, async (transactionContext) => {
      const students = await listStudentAttendance(
        transactionContext,
        { rosterEntryIds },
        getDayRange(today),
      );
      const overdue = listParticipants(students).filter((participant) =>
        isOverdue(participant, now),
      );
      await alertGuardians(transactionContext, overdue);
    });
  }
}
