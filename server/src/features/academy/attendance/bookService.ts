import type { DatabaseContext } from "../../../dependencies.ts";
import { isClassInScope, type AccountScope } from "../../../domain/academyRoles.ts";
import type { Language } from "../../../domain/enums.ts";
import { shiftDate } from "../../../time/seoulTime.ts";
import { getDayRow } from "../classes/calendarQueries.ts";
import { createCalendarDay } from "../classes/calendarService.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import type { DateRange } from "../classes/schemas.ts";
import { compareSessionTimes } from "../classes/sessionRules.ts";
import { listClassesCreatedAfter } from "../classes/timetableQueries.ts";
import { listReportedAbsences } from "./absenceDecisionService.ts";
import { getAttendanceDate } from "./attendanceDate.ts";
import type { AttendanceBook, AttendanceOverview } from "./daySchemas.ts";
import { listVisitorParticipants } from "./participantService.ts";
import { hasEntranceCode } from "./recordQueries.ts";
import type { SessionSummary } from "./sessionSchemas.ts";
import { isAttended } from "./statusRules.ts";
import { describeDay, listParticipants, type StudentAttendance } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

const UNRECORDED_LOOKBACK_DAYS = 7;

/** Returns the member's sessions that have students, in order of time. */
async function summarizeSessions(
  context: DatabaseContext,
  scope: AccountScope,
  range: DateRange,
  students: StudentAttendance[],
): Promise<SessionSummary[]> {
  const visitors = await listVisitorParticipants(context, scope, range);
  const summariesById = new Map<string, SessionSummary>();
  for (const { classSession, status } of [...listParticipants(students), ...visitors]) {
    const summary = summariesById.get(classSession.id) ?? {
      ...classSession,
      studentCount: 0,
      attendedCount: 0,
      absentCount: 0,
    };
    summary.studentCount += 1;
    if (isAttended(status)) summary.attendedCount += 1;
    if (status === "absent" || status === "excused") summary.absentCount += 1;
    summariesById.set(classSession.id, summary);
  }
  return [...summariesById.values()]
    .filter(({ classId }) => isClassInScope(scope, classId))
    .sort(compareSessionTimes);
}

export async function getAttendanceBook(
  context: DatabaseContext,
  scope: AccountScope,
  date: string,
  language: Language,
): Promise<AttendanceBook> {
  const students = await listStudentAttendance(context, scope, getDayRange(date), {
    isRollCall: true,
  });
  return {
    ...createCalendarDay(await getDayRow(context.db, scope.accountId, date), language),
    classSessions: await summarizeSessions(context, scope, getDayRange(date), students),
    entries: students
      .filter(({ isActive, days }) => isActive || days.length > 0)
      .map(({ rosterEntryId, studentName, days }) => ({
        id: rosterEntryId,
        name: studentName,
        ...describeDay(days[0]),
      })),
  };
}

function isUnrecorded(summary: SessionSummary): boolean {
  const { state, isAllDay, studentCount, attendedCount, absentCount } = summary;
  return state === "scheduled" && !isAllDay && attendedCount + absentCount < studentCount;
}

export async function getAttendanceOverview(
  context: DatabaseContext,
  scope: AccountScope,
  language: Language,
): Promise<AttendanceOverview> {
  const { db, clock } = context;
  const today = getAttendanceDate(clock.now());
  const range = { startDate: shiftDate(today, -UNRECORDED_LOOKBACK_DAYS), endDate: today };
  const students = await listStudentAttendance(context, scope, range);
  const summaries = await summarizeSessions(context, scope, range, students);
  const reportedAbsences = await listReportedAbsences(context, scope);
  const newClasses = await listClassesCreatedAfter(db, scope.accountId, range.startDate);
  // A new class's timetable also describes the past, when nobody could take its roll.
  const precedesClass = ({ classId, date }: SessionSummary) =>
    newClasses.some(({ id, createdOn }) => id === classId && date < createdOn);
  return {
    ...createCalendarDay(await getDayRow(db, scope.accountId, today), language),
    classSessions: summaries.filter(({ date }) => date === today),
    unrecordedSessions: summaries
      .filter((summary) => summary.date < today && isUnrecorded(summary) && !precedesClass(summary))
      .reverse(),
    pendingReportCount: reportedAbsences.filter(({ report }) => report.decision === "pending")
      .length,
    hasEntranceCode: await hasEntranceCode(db, scope.accountId),
  };
}
