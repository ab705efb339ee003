import { hoursToSeconds, subSeconds } from "date-fns";
import type { StoredAlarm } from "./alarmSchemas.ts";

const MAX_ELAPSED_SECONDS = hoursToSeconds(30 * 24);

/** A change of the phone's clock can give any `elapsedSeconds`, so it is capped, not refused. */
export function getEventTime(now: Date, elapsedSeconds = 0): Date {
  return subSeconds(now, Math.min(elapsedSeconds, MAX_ELAPSED_SECONDS));
}

/** A stop changes an alarm once, and once more when the student later says that they are safe. */
export function isNewStop(alarm: Pick<StoredAlarm, "stoppedAt" | "isSafe">, isSafe: boolean) {
  return alarm.stoppedAt === null || (isSafe && !alarm.isSafe);
}
