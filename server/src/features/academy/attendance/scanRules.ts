import { ApiError } from "../../../errors/ApiError.ts";
import type { Scan } from "./schemas.ts";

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

/** A student corrects a scan once, from its result card. Later corrections are the director's. */
export function isScanCorrectable(event: { at: string; isCorrected: boolean }, now: Date): boolean {
  return !event.isCorrected && now.getTime() - Date.parse(event.at) <= CORRECTION_WINDOW_MS;
}
