import { getDaysInMonth, parseISO } from "date-fns";
import type { AttendanceEvent, AttendanceSummary, CalendarDay } from "./schemas.ts";

/** What is stored about one student's month. Dates are YYYY-MM-DD. */
export interface MonthRecords {
  /** No class is expected before this date. */
  firstDate: string;
  /** No class is expected from this date on. Null for an open account. */
  accountClosedOn: string | null;
  /** Absences are known only between these dates. Null when there is no event. */
  firstTrackedDate: string | null;
  lastTrackedDate: string | null;
  currentSlots: { weekday: number; end: string }[];
  /** Oldest first. */
  weeklySchedules: { fromDate: string; weekdays: number[] }[];
  closedDates: string[];
  excusedDates: string[];
  eventsByDate: Partial<Record<string, AttendanceEvent[]>>;
}

/** The wall clock in Seoul: YYYY-MM-DD and HH:mm. */
interface LocalTime {
  date: string;
  time: string;
}

function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

function isClassDay(records: MonthRecords, date: string, today: string): boolean {
  if (date < records.firstDate) return false;
  if (records.accountClosedOn && date >= records.accountClosedOn) return false;
  const weekday = getWeekday(date);
  const schedule = records.weeklySchedules.findLast(({ fromDate }) => fromDate <= date);
  if (schedule && date < today) return schedule.weekdays.includes(weekday);
  return records.currentSlots.some((slot) => slot.weekday === weekday);
}

function haveClassesEnded(records: MonthRecords, date: string, now: LocalTime): boolean {
  if (date !== now.date) return date < now.date;
  const weekday = getWeekday(date);
  return !records.currentSlots.some((slot) => slot.weekday === weekday && slot.end > now.time);
}

function isTracked({ firstTrackedDate, lastTrackedDate }: MonthRecords, date: string): boolean {
  if (firstTrackedDate === null || lastTrackedDate === null) return false;
  return firstTrackedDate <= date && date <= lastTrackedDate;
}

function getDayStatus(
  records: MonthRecords,
  date: string,
  now: LocalTime,
): CalendarDay["status"] | null {
  const isScheduled = isClassDay(records, date, now.date);
  const isClosed = records.closedDates.includes(date);
  if (records.eventsByDate[date]) return isScheduled && !isClosed ? "present" : "extraVisit";
  if (!isScheduled) return null;
  if (isClosed) return "closed";
  if (records.excusedDates.includes(date)) return "excused";
  if (!haveClassesEnded(records, date, now)) return "upcoming";
  return isTracked(records, date) ? "absent" : "untracked";
}

/** Returns the days of `month` (YYYY-MM) that have a class or a visit. */
export function listCalendarDays(
  records: MonthRecords,
  month: string,
  now: LocalTime,
): CalendarDay[] {
  const dates = Array.from(
    { length: getDaysInMonth(parseISO(month)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`,
  );
  return dates.flatMap((date) => {
    const status = getDayStatus(records, date, now);
    return status ? [{ date, status, events: records.eventsByDate[date] ?? [] }] : [];
  });
}

export function summarizeDays(days: CalendarDay[]): AttendanceSummary {
  const countDays = (status: CalendarDay["status"]) =>
    days.filter((day) => day.status === status).length;
  const attendedCount = countDays("present");
  const absentCount = countDays("absent");
  const scheduledCount = attendedCount + absentCount;
  return {
    scheduledCount,
    attendedCount,
    absentCount,
    excusedCount: countDays("excused"),
    extraVisitCount: countDays("extraVisit"),
    ratePercent: scheduledCount > 0 ? Math.round((100 * attendedCount) / scheduledCount) : null,
  };
}
