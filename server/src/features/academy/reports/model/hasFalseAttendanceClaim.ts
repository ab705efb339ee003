import type { AttendanceFigures } from "../schemas.ts";

const FULL_ATTENDANCE_PATTERN =
  /개근|빠짐\s?없이|모든 수업|(perfect|full) attendance|attendance was perfect|every class/i;

/** Whether `text` claims full attendance although a session was missed or is unrecorded. */
export function hasFalseAttendanceClaim(text: string, attendance: AttendanceFigures): boolean {
  const { absentCount, excusedCount = 0, unrecordedCount = 0 } = attendance;
  return absentCount + excusedCount + unrecordedCount > 0 && FULL_ATTENDANCE_PATTERN.test(text);
}
