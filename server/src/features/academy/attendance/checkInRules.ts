import { getAttendanceDate } from "./attendanceDate.ts";
import type { LatestEvent } from "./checkInQueries.ts";
import type { AttendanceEvent, AttendanceKind } from "./schemas.ts";

const DUPLICATE_SCAN_WINDOW_MS = 120_000;
const CONFIRMATION_WINDOW_MS = 1_800_000;

/** Whether the student recorded the event, and not a member. */
export function isCheckIn({ source }: Pick<AttendanceEvent, "source">): boolean {
  return source === "scan" || source === "kiosk";
}

/** A student's first check-in after a member recorded their arrival is that same arrival. */
export function isArrivalConfirmation(latest: LatestEvent, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(latest.at);
  return latest.kind === "in" && !isCheckIn(latest) && ageMs <= CONFIRMATION_WINDOW_MS;
}

export function isDuplicateCheckIn(latest: LatestEvent, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(latest.confirmedAt ?? latest.at);
  return ageMs <= DUPLICATE_SCAN_WINDOW_MS && !isArrivalConfirmation(latest, now);
}

/** Kinds alternate, and each attendance day starts with "in". */
export function getNextScanKind(
  latest: Pick<AttendanceEvent, "at" | "kind"> | null,
  now: Date,
): AttendanceKind {
  if (latest?.kind !== "in") return "in";
  return getAttendanceDate(new Date(latest.at)) === getAttendanceDate(now) ? "out" : "in";
}
