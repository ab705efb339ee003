import type { Schemas } from "../../api/types";
import { getSeoulTime } from "../dates";

export type DayRecords = Omit<Schemas["AttendanceCalendarDay"], "isExtraVisit">;

export type DayMark = Schemas["AttendanceStatus"] | "extraVisit";

/** A month lists only the days with a session or a visit. */
export function getDayRecords({ days }: Schemas["AttendanceMonth"], date: string): DayRecords {
  return days.find((day) => day.date === date) ?? { date, classSessions: [], events: [] };
}

export function listDayMarks({
  classSessions,
  isExtraVisit,
}: Schemas["AttendanceCalendarDay"]): DayMark[] {
  const statuses = classSessions.map(({ status }) => status);
  return isExtraVisit ? [...statuses, "extraVisit"] : statuses;
}

/** Today's event defaults to the current time, and an earlier day's to the time of its classes. */
export function getDefaultEventTime(
  { date, classSessions }: DayRecords,
  kind: Schemas["AttendanceKind"],
  today: string,
): string {
  const timedSessions = date === today ? [] : classSessions.filter(({ isAllDay }) => !isAllDay);
  return (kind === "in" ? timedSessions[0]?.start : timedSessions.at(-1)?.end) ?? getSeoulTime();
}
