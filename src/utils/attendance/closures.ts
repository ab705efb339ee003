import type { Schemas } from "../../api/types";
import { shiftDate } from "../dates";

/** Returns the consecutive days around `date` that have its closure, within `days`. */
export function findClosureRange(days: Schemas["AcademyCalendarDay"][], date: string) {
  const note = days.find((day) => day.date === date)?.closureNote;
  const closedDates = days.filter(({ closureNote }) => closureNote === note).map((day) => day.date);
  let startDate = date;
  let endDate = date;
  while (closedDates.includes(shiftDate(startDate, -1))) startDate = shiftDate(startDate, -1);
  while (closedDates.includes(shiftDate(endDate, 1))) endDate = shiftDate(endDate, 1);
  return { startDate, endDate };
}

export function getClosureReason({
  closureNote,
  holidayName,
}: Schemas["AcademyCalendarDay"]): string | undefined {
  return [closureNote, holidayName].find(Boolean) ?? undefined;
}
