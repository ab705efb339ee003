import { tz } from "@date-fns/tz";
import { addDays, addMonths, format } from "date-fns";
import { ko } from "date-fns/locale/ko";
import type { LocalizedText } from "../domain/enums.ts";

/** The date-fns option that makes a function compute in Asia/Seoul. */
const IN_SEOUL = { in: tz("Asia/Seoul") };

/** Returns YYYY-MM-DD. */
export function formatSeoulDate(instant: Date): string {
  return format(instant, "yyyy-MM-dd", IN_SEOUL);
}

/** Returns YYYY-MM. */
export function formatSeoulMonth(instant: Date): string {
  return format(instant, "yyyy-MM", IN_SEOUL);
}

/** Returns HH:mm. */
export function formatSeoulTime(instant: Date): string {
  return format(instant, "HH:mm", IN_SEOUL);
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

/** Adds `dayCount` days to `date` (YYYY-MM-DD). */
export function shiftDate(date: string, dayCount: number): string {
  return formatSeoulDate(addDays(parseSeoulDateTime(date), dayCount, IN_SEOUL));
}

/** Adds `monthCount` months to `month` (YYYY-MM). */
export function shiftMonth(month: string, monthCount: number): string {
  return formatSeoulMonth(addMonths(parseSeoulDateTime(`${month}-01`), monthCount, IN_SEOUL));
}
