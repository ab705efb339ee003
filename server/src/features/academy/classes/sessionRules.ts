import { ApiError } from "../../../errors/ApiError.ts";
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

export function assertSessionHeld({ id, state }: ClassSession): void {
  if (state !== "scheduled") {
    throw new ApiError("classSessionNotHeld", `classSessionId ${id} is ${state}`);
  }
}

export type SessionTimes = Readonly<Pick<ClassSession, "date" | "start" | "end">>;

/** A session's period is read several times for each of its students, and parsing it is slow. */
const periodsBySession = new WeakMap<SessionTimes, { startsAt: Date; endsAt: Date }>();

export function getSessionPeriod(classSession: SessionTimes) {
  const cachedPeriod = periodsBySession.get(classSession);
  if (cachedPeriod) return cachedPeriod;
  const { date, start, end } = classSession;
  const period = {
    startsAt: parseSeoulDateTime(date, start),
    endsAt: parseSeoulDateTime(date, end),
  };
  periodsBySession.set(classSession, period);
  return period;
}

export function compareSessionTimes(first: ClassSession, second: ClassSession): number {
  const getSortKey = ({ date, start, className }: ClassSession) => `${date} ${start} ${className}`;
  return getSortKey(first).localeCompare(getSortKey(second));
}
