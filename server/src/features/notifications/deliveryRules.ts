import { isAlarmKind, type NotificationKind } from "./kinds.ts";

const RETRY_DELAYS_MS = [10_000, 300_000, 900_000];

/** A worker finds a due job within 2 s, so an alarm's attempts start at most 15 s apart. */
const ALARM_RETRY_INTERVAL_MS = 13_000;
/** A stop that arrives right after its alarm fails once, until the device has accepted the alarm. */
const FIRST_ALARM_RETRY_INTERVAL_MS = 1000;
const ALARM_RETRY_WINDOW_MS = 1_800_000;

/** The later kinds that make a push untrue. Nothing supersedes an alarm, not even its stop. */
const SUPERSEDING_KINDS: Partial<Record<NotificationKind, NotificationKind[]>> = {
  locationSharingStarted: ["locationSharingEnded"],
  locationSharingEnded: ["locationSharingStarted", "alarm"],
  alarmStopped: ["alarm", "alarmStopped"],
  notArrived: ["attendance"],
};

export function isSuperseded(kind: NotificationKind, laterKinds: NotificationKind[]): boolean {
  return laterKinds.some((laterKind) => SUPERSEDING_KINDS[kind]?.includes(laterKind));
}

interface FailedAttempt {
  kind: NotificationKind;
  retryCount: number;
  durationMs: number;
  notificationAgeMs: number;
  /** The wait that the push service asked for. An alarm does not honor it. */
  retryAfterMs: number;
}

/** Returns null when the push is given up. */
export function getRetryDelayMs(attempt: FailedAttempt): number | null {
  if (isAlarmKind(attempt.kind)) {
    if (attempt.notificationAgeMs >= ALARM_RETRY_WINDOW_MS) return null;
    const intervalMs =
      attempt.retryCount === 0 ? FIRST_ALARM_RETRY_INTERVAL_MS : ALARM_RETRY_INTERVAL_MS;
    return Math.max(intervalMs - attempt.durationMs, 0);
  }
  const backoffMs = RETRY_DELAYS_MS[attempt.retryCount];
  return backoffMs === undefined ? null : Math.max(backoffMs, attempt.retryAfterMs);
}
