import { addSeconds } from "date-fns/addSeconds";
import { t } from "i18next";
import type { Schemas } from "../api/types";
import { formatAge, formatInstant, getSeoulTime } from "./dates";

/** A phone that is off reports no stop, so an older alarm is not described as sounding. */
const SOUNDING_MAX_AGE_SECONDS = 5 * 60;

type Alarm = Schemas["Alarm"];
type ChildDay = Schemas["ChildAttendanceDay"];

/** An alarm that has not loaded counts as active. */
export function getAlarmPhase(alarm: Alarm | null): "active" | "stopped" | "safe" {
  if (!alarm?.stoppedAt) return "active";
  return alarm.isSafe ? "safe" : "stopped";
}

/** Returns "4:01 PM · 1 min ago · Still sounding" or "5 min ago · Stopped at 4:02 PM". */
export function formatAlarmSummary({ startedAt, ageSeconds, stoppedAt }: Alarm): string {
  const age = formatAge(startedAt, addSeconds(startedAt, ageSeconds));
  if (stoppedAt) {
    return `${age} · ${t("alarm.guardian.stoppedAt", { time: formatInstant(stoppedAt, "time") })}`;
  }
  const isSounding = ageSeconds < SOUNDING_MAX_AGE_SECONDS;
  const sirenState = t(isSounding ? "alarm.guardian.sounding" : "alarm.guardian.noStopReported");
  return `${formatInstant(startedAt, "time")} · ${age} · ${sirenState}`;
}

/** Returns one child's latest arrival or departure, at any academy. */
export function findLastRecord(days: ChildDay[]) {
  return days
    .flatMap(({ academyName, events }) => events.map((event) => ({ ...event, academyName })))
    .sort((first, second) => first.at.localeCompare(second.at))
    .at(-1);
}

/** A class that has started still counts while the child has not arrived for it. */
function listExpectedClasses({ classes, events, isClosed, isExcused }: ChildDay, time: string) {
  if (isClosed || isExcused) return [];
  const latestEvent = events.at(-1);
  const hasAttended = (start: string) =>
    latestEvent !== undefined &&
    (latestEvent.kind === "in" || getSeoulTime(latestEvent.at) > start);
  return classes.filter(({ start, end }) => time < start || (time < end && !hasAttended(start)));
}

/** Returns the class where one child is expected next at `time` (HH:mm). */
export function findNextClass(days: ChildDay[], time: string) {
  return days
    .flatMap((day) =>
      listExpectedClasses(day, time).map(({ start }) => ({ start, academyName: day.academyName })),
    )
    .sort((first, second) => first.start.localeCompare(second.start))
    .at(0);
}
