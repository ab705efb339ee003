import { josa } from "es-hangul";
import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { getLanguage } from "../../locales/i18n";
import { formatInstant, formatTimeOfDay } from "../dates";

/** In Korean, adds the particle to a name that ends in Hangul. Other names stay as they are. */
export function appendParticle(name: string, particle: "이/가" | "아/야"): string {
  return getLanguage() === "ko" && /[가-힣]$/.test(name) ? josa(name, particle) : name;
}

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
