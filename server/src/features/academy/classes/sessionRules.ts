import { parseSeoulDateTime } from "../../../time/seoulTime.ts";
import type { DayRow } from "./calendarQueries.ts";
import { isPublicHoliday } from "./holidays.ts";
import type { ClassSession } from "./schemas.ts";

/** A public holiday is closed unless the academy opened it. */
export function isDayClosed({ date, closureNote, isHolidayOpened }: DayRow): boolean {
  return closureNote !== null || (isPublicHoliday(date) && !isHolidayOpened);
}

export function getSessionState(
  row: DayRow & { isCancelled: boolean; isReopened: boolean },
): ClassSession["state"] {
  if (row.isCancelled) return "cancelled";
  return isDayClosed(row) && !row.isReopened ? "closed" : "scheduled";
}

export function getSessionPeriod({
  date,
  start,
  end,
}: Pick<ClassSession, "date" | "start" | "end">) {
  return { startsAt: parseSeoulDateTime(date, start), endsAt: parseSeoulDateTime(date, end) };
}

export function compareSessionTimes(first: ClassSession, second: ClassSession): number {
  const getSortKey = ({ date, start, className }: ClassSession) => `${date} ${start} ${className}`;
  return getSortKey(first).localeCompare(getSortKey(second));
}
