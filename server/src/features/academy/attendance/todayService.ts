import type { DatabaseContext } from "../../../dependencies.ts";
import { getDayRange } from "../classes/dateRanges.ts";
import { getAttendanceDate } from "./attendanceDate.ts";
import type { TodayAttendance } from "./daySchemas.ts";
import { describeDay, findLinkedStudent } from "./studentDays.ts";
import { listStudentAttendance } from "./studentService.ts";

export async function getTodayAttendance(
  context: DatabaseContext,
  childIds: string[],
): Promise<TodayAttendance> {
  const date = getAttendanceDate(context.clock.now());
  const students = await listStudentAttendance(context, { childIds }, getDayRange(date));
  const items = students.flatMap((student) => {
    const linkedStudent = findLinkedStudent(student);
    if (!linkedStudent || student.hasLeft) return [];
    return { ...linkedStudent, subject: student.subject, ...describeDay(student.days[0]) };
  });
  return { date, items };
}
