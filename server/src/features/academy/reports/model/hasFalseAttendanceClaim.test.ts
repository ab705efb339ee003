import { expect, it } from "vitest";
import { hasFalseAttendanceClaim } from "./hasFalseAttendanceClaim.ts";

it.each([
  [true, "이번 달에는 개근했어요.", 3],
  [true, "Attendance was perfect.", 3],
  [false, "이번 달에는 개근했어요.", 0],
  [false, "수업 2회에 출석했어요.", 3],
])("returns %s for %j with unrecordedCount %i", (expected, text, unrecordedCount) => {
  expect(hasFalseAttendanceClaim(text, { absentCount: 0, unrecordedCount })).toBe(expected);
});
