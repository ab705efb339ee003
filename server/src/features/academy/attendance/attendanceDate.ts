import {
  formatSeoulDate,
  formatSeoulTime,
  parseSeoulDateTime,
  shiftDate,
} from "../../../time/seoulTime.ts";

/** An earlier time belongs to the evening before. attendance_events.date applies the same rule. */
const DAY_START_TIME = "04:00";

export function getAttendanceDate(instant: Date): string {
  const date = formatSeoulDate(instant);
  return formatSeoulTime(instant) < DAY_START_TIME ? shiftDate(date, -1) : date;
}

/** Returns the instant of `time` (HH:mm) in the attendance day `date`. */
export function parseAttendanceTime(date: string, time: string): Date {
  return parseSeoulDateTime(time < DAY_START_TIME ? shiftDate(date, 1) : date, time);
}
