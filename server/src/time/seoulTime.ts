import { tz } from "@date-fns/tz";
import { addMonths, format } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { ko } from "date-fns/locale/ko";
import type { LocalizedText } from "../domain/enums.ts";

/** The date-fns option that makes a function compute in Asia/Seoul. */
const IN_SEOUL = { in: tz("Asia/Seoul") };

/** Seoul has had no daylight saving time since 1988. */
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;

const SHORTEST_MONTH_DAY_COUNT = 28;

/** Returns YYYY-MM-DDTHH:mm. A time zone lookup would take a tenth of a small request's time. */
function formatSeoulDateTime(instant: Date): string {
  return new Date(instant.getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns YYYY-MM-DD. */
export function formatSeoulDate(instant: Date): string {
  return formatSeoulDateTime(instant).slice(0, 10);
}

/** Returns YYYY-MM. */
export function formatSeoulMonth(instant: Date): string {
  return formatSeoulDateTime(instant).slice(0, 7);
}

/** Returns HH:mm. */
export function formatSeoulTime(instant: Date): string {
  return formatSeoulDateTime(instant).slice(11);
}

/** Formats `instant` for a notification, by default as "오후 4:00" and "4:00 PM". */
export function formatLocalizedTime(
  instant: Date | string,
  patterns: LocalizedText = { ko: "a h:mm", en: "h:mm a" },
): LocalizedText {
  return {
    ko: format(instant, patterns.ko, { ...IN_SEOUL, locale: ko }),
    en: format(instant, patterns.en, IN_SEOUL),
  };
}

/** Returns the instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Asia/Seoul. */
export function parseSeoulDateTime(date: string, time = "00:00"): Date {
  return new Date(`${date}T${time}+09:00`);
}

/** Returns the weekday of `date` (YYYY-MM-DD), where 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Adds `dayCount` days to `date` (YYYY-MM-DD). */
export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Adds `monthCount` months to `month` (YYYY-MM). */
export function shiftMonth(month: string, monthCount: number): string {
  // The 15th is in the same month in every time zone, so this needs no slow time zone lookup.
  return formatSeoulMonth(addMonths(parseSeoulDateTime(`${month}-15`), monthCount));
}

/** Lists every YYYY-MM-DD from `startDate` to `endDate`, inclusive. */
export function listDates(startDate: string, endDate: string): string[] {
  const startMs = Date.parse(startDate);
  const dayCount = (Date.parse(endDate) - startMs) / millisecondsInDay + 1;
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(startMs + index * millisecondsInDay).toISOString().slice(0, 10),
  );
}

/** Lists every YYYY-MM from `firstMonth` to `lastMonth`, inclusive. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

/** Returns the date of `day` in `month` (YYYY-MM), or the last day of a shorter month. */
export function getDayInMonth(month: string, day: number): string {
  const date = `${month}-${String(day).padStart(2, "0")}`;
  if (day <= SHORTEST_MONTH_DAY_COUNT) return date;
  const lastDate = shiftDate(`${shiftMonth(month, 1)}-01`, -1);
  return date < lastDate ? date : lastDate;
}
