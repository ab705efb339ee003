import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { formatInstant, formatTimeOfDay } from "../dates";

export function formatClassTime({ start, end }: Schemas["ScheduledClass"]): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

/** Returns "오후 3:58 등원" or "In 3:58 PM". */
export function formatEvent({ kind, at }: Schemas["AttendanceEvent"]): string {
  return t(`attendance.eventTime.${kind}`, { time: formatInstant(at, "time") });
}

/** Returns the academy with the time of the day's latest event, or else of its first class. */
export function describeChildDay({
  academyName,
  events,
  classes,
}: Schemas["ChildAttendanceDay"]): string {
  const latestEvent = events.at(-1);
  const [firstClass] = classes;
  if (latestEvent) {
    const nonBreakingTime = formatInstant(latestEvent.at, "time").replace(" ", "\u00a0");
    return `${academyName} · ${nonBreakingTime}`;
  }
  if (!firstClass) return academyName;
  return `${academyName} · ${t("attendance.today.classStart", { time: formatTimeOfDay(firstClass.start) })}`;
}
