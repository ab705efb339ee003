import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { formatDate, formatInstant, formatTimeOfDay } from "../dates";
import { joinParts } from "../joinParts";
import { preventLineBreaks } from "../preventLineBreaks";
import type { ChildStatus } from "./presence";

type ClassSession = Schemas["ClassSession"];

const formatUnbrokenTime = (time: string) => preventLineBreaks(formatTimeOfDay(time));

export function formatClassName({ className, isAllDay }: ClassSession): string {
  return isAllDay ? t("classCalendar.session.unnamed") : className;
}

export function formatClassTime({ start, end, isAllDay }: ClassSession): string {
  return isAllDay
    ? t("classCalendar.session.noTime")
    : `${formatUnbrokenTime(start)} – ${formatUnbrokenTime(end)}`;
}

/** Returns "1월 8일 금요일 · 오후 4:00". */
export function formatSessionStart({ date, start }: ClassSession): string {
  return `${formatDate(date, "monthDayWeekday")} · ${formatUnbrokenTime(start)}`;
}

/** Returns "오후 3:58 등원" or "In 3:58 PM". */
export function formatEvent(
  { kind, at }: Schemas["AttendanceEvent"],
  timeStyle: "time" | "clockTime" = "time",
): string {
  return t(`attendance.eventTime.${kind}`, { time: formatInstant(at, timeStyle) });
}

/** Returns "결석 · 아파요 · 열이 나요". */
export function formatAbsenceReport({ kind, reason, note }: Schemas["AbsenceReport"]): string {
  return joinParts([t(`absenceReports.kind.${kind}`), t(`absenceReports.reason.${reason}`), note]);
}

/** Returns the academy with the time of the status's session or event. */
export function describeChildStatus({
  day: { academyName, events },
  classSession,
}: ChildStatus): string {
  if (classSession && !classSession.isAllDay) {
    return `${academyName} · ${t("attendance.today.classStart", { time: formatUnbrokenTime(classSession.start) })}`;
  }
  const latestEvent = events.at(-1);
  if (!latestEvent) return academyName;
  return `${academyName} · ${preventLineBreaks(formatInstant(latestEvent.at, "time"))}`;
}
