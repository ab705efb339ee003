import { t } from "i18next";

/** Returns "1시간 58분", "2시간" or "5분", rounded up to a minute. */
export function formatDuration(secondCount: number): string {
  const minuteCount = Math.max(1, Math.ceil(secondCount / 60));
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t("safety.duration.minutes", { minutes });
  if (minutes === 0) return t("safety.duration.hours", { hours });
  return t("safety.duration.hoursAndMinutes", { hours, minutes });
}

/** Returns "00:07" or "1:59:58". */
export function formatTimer(secondCount: number): string {
  const hours = Math.floor(secondCount / 3600);
  const minutesAndSeconds = [Math.floor(secondCount / 60) % 60, secondCount % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns the whole seconds from `startMs` to `endMs`, or 0 if `endMs` is earlier. */
export function countSeconds(startMs: number, endMs: number): number {
  return Math.max(0, Math.floor((endMs - startMs) / 1000));
}
