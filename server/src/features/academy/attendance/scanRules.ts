import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { AttendanceEvent, AttendanceKind, Scan } from "./schemas.ts";

const DUPLICATE_SCAN_WINDOW_MS = 120_000;
const CORRECTION_WINDOW_MS = 600_000;
const MAX_SCAN_DISTANCE_M = 150;

/** Returns the refusal of a scan whose position does not prove presence, or null. */
export function findPositionRefusal(scan: Scan, distanceM: number): ApiError | null {
  if (scan.isMocked) return new ApiError("scanPositionMocked", "isMocked must be false");

  const accuracyM = scan.accuracyM ?? 0;
  const mayBeInRange = distanceM - accuracyM <= MAX_SCAN_DISTANCE_M;
  if (accuracyM > MAX_SCAN_DISTANCE_M && mayBeInRange) {
    const detail = `accuracyM must be at most ${MAX_SCAN_DISTANCE_M}, received ${accuracyM}`;
    return new ApiError("scanAccuracyPoor", detail);
  }
  if (distanceM > MAX_SCAN_DISTANCE_M) {
    const detail = `distanceM must be at most ${MAX_SCAN_DISTANCE_M}, received ${distanceM}`;
    return new ApiError("scanTooFar", detail);
  }
  return null;
}

export function isDuplicateScan(latestEvent: Pick<AttendanceEvent, "at">, now: Date): boolean {
  return now.getTime() - Date.parse(latestEvent.at) <= DUPLICATE_SCAN_WINDOW_MS;
}

/** Kinds alternate, and each day starts with "in". */
export function getNextScanKind(
  latestEvent: Pick<AttendanceEvent, "at" | "kind"> | undefined,
  now: Date,
): AttendanceKind {
  if (latestEvent?.kind !== "in") return "in";
  return formatSeoulDate(new Date(latestEvent.at)) === formatSeoulDate(now) ? "out" : "in";
}

/** A student corrects a scan once, from its result card. Later corrections are the director's. */
export function isScanCorrectable(event: { at: string; isCorrected: boolean }, now: Date): boolean {
  return !event.isCorrected && now.getTime() - Date.parse(event.at) <= CORRECTION_WINDOW_MS;
}
