import { setImmediate } from "node:timers/promises";
import type { DatabaseContext } from "../../../dependencies.ts";
import { getMonthRange } from "../classes/dateRanges.ts";
import type { AttendanceMonth, AttendanceSummary, MonthDay } from "./daySchemas.ts";
import type { StudentScope } from "./recordQueries.ts";
import type { AttendanceStatus } from "./sessionSchemas.ts";
import { isAttended } from "./statusRules.ts";
import { describeDay, type StudentDay } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

export function summarizeDays(days: MonthDay[]): AttendanceSummary {
  const statuses = days.flatMap((day) => day.classSessions.map(({ status }) => status));
  const countStatus = (status: AttendanceStatus) =>
    statuses.filter((other) => other === status).length;
  const attendedCount = statuses.filter(isAttended).length;
  const scheduledCount = attendedCount + countStatus("absent");
  return {
    scheduledCount,
    attendedCount,
    lateCount: countStatus("late"),
    absentCount: countStatus("absent"),
    excusedCount: countStatus("excused"),
    unrecordedCount: countStatus("unrecorded"),
    extraVisitCount: days.filter((day) => day.isExtraVisit).length,
    ratePercent: scheduledCount > 0 ? Math.round((100 * attendedCount) / scheduledCount) : null,
  };
}

function createMonthDay(day: StudentDay): MonthDay {
  const isExtraVisit =
    day.events.length > 0 && !day.attendances.some(({ status }) => isAttended(status));
  return { date: day.date, isExtraVisit, ...describeDay(day) };
}

/** Returns each student's sessions and visits in `month` (YYYY-MM), current academies first. */
export async function listAttendanceMonths(
  context: DatabaseContext,
  scope: StudentScope,
  month: string,
): Promise<AttendanceMonth[]> {
  const students = await listStudentAttendance(context, scope, getMonthRange(month));
  students.sort(
    (a, b) => Number(a.hasLeft) - Number(b.hasLeft) || a.academyName.localeCompare(b.academyName),
  );
  const months: AttendanceMonth[] = [];
  for (const { rosterEntryId, studentName, academyId, academyName, ...student } of students) {
    // Lets other requests run between the students of a large roster.
    await setImmediate();
    const days = student.days.map(createMonthDay);
    const summary = summarizeDays(days);
    months.push({ rosterEntryId, studentName, academyId, academyName, summary, days });
  }
  return months;
}
