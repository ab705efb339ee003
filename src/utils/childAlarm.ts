import { addSeconds } from "date-fns/addSeconds";
import { t } from "i18next";
import type { Schemas } from "../api/types";
import { isUnchecked } from "./attendance/rollCall";
import { formatAge, formatInstant } from "./dates";
import { excludeCancelled, type FamilyClassSession } from "./family/classSessions";
import { isSameLink } from "./family/fees";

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
  const age = formatAge(stoppedAt ?? startedAt, addSeconds(startedAt, ageSeconds));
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
function listExpectedClasses({ classSessions }: ChildDay, time: string) {
  return classSessions.filter(
    ({ end, status, report }) => time < end && isUnchecked(status) && report?.kind !== "absent",
  );
}

/** Returns the class where one child is expected next at `time` (HH:mm). */
export function findNextClass(
  days: ChildDay[],
  time: string,
  plannedSessions: FamilyClassSession[] = [],
) {
  const linkedClasses = days.flatMap((day) =>
    listExpectedClasses(day, time).map(({ start }) => ({ start, academyName: day.academyName })),
  );
  // An academy that is not linked records no arrival, so its class counts until it ends.
  const otherClasses = excludeCancelled(plannedSessions)
    .filter((planned) => time < planned.end && !days.some((day) => isSameLink(day, planned)))
    .map(({ start, label }) => ({ start, academyName: label }));
  return [...linkedClasses, ...otherClasses]
    .sort((first, second) => first.start.localeCompare(second.start))
    .at(0);
}
