import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import { getLanguage } from "../locales/i18n";
import type { formats } from "../locales/ko";

type DateStyle = keyof typeof formats.datePatterns;

// Korea has no daylight saving time.
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
const REFERENCE_SUNDAY = "2023-01-01";

/** Sunday to Saturday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

/** Returns the Seoul wall-clock time of `instant` as YYYY-MM-DDTHH:mm, whatever the phone's zone. */
function getSeoulDateTime(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns YYYY-MM-DD. */
export function getSeoulDate(instant: Date | string = new Date()): string {
  return getSeoulDateTime(instant).slice(0, 10);
}

/** Returns YYYY-MM. */
export function getSeoulMonth(instant: Date | string = new Date()): string {
  return getSeoulDateTime(instant).slice(0, 7);
}

/** Returns HH:mm. */
export function getSeoulTime(instant: Date | string = new Date()): string {
  return getSeoulDateTime(instant).slice(11);
}

/** Adds `dayCount` days to `date` (YYYY-MM-DD). */
export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

/** Adds `monthCount` months to `month` (YYYY-MM). */
export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), "yyyy-MM");
}

/** Formats a value that has no zone: YYYY-MM, YYYY-MM-DD or YYYY-MM-DDTHH:mm. */
export function formatDate(date: string, style: DateStyle): string {
  const locale = getLanguage() === "ko" ? ko : enUS;
  return format(parseISO(date), t(`formats.datePatterns.${style}`), { locale });
}

/** Formats `instant` in Seoul time. */
export function formatInstant(instant: Date | string, style: DateStyle): string {
  return formatDate(getSeoulDateTime(instant), style);
}

/** Formats `time` (HH:mm), by default as "오후 4:00" or "4:00 PM". */
export function formatTimeOfDay(time: string, style: DateStyle = "time"): string {
  return formatDate(`${REFERENCE_SUNDAY}T${time}`, style);
}

/** Formats `weekday` (0 is Sunday) as "일" or "Sun". */
export function formatWeekday(weekday: number): string {
  return formatDate(shiftDate(REFERENCE_SUNDAY, weekday), "weekday");
}

/** Returns "방금", "5분 전", "3시간 전", "어제", or the date. */
export function formatAge(instant: Date | string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return t("formats.justNow");
  if (minuteCount < 60) return t("formats.minutesAgo", { count: minuteCount });

  const date = getSeoulDate(instant);
  const today = getSeoulDate(now);
  if (date === today) return t("formats.hoursAgo", { count: Math.floor(minuteCount / 60) });
  if (date === shiftDate(today, -1)) return t("formats.yesterday");
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "monthDay" : "fullDate");
}
