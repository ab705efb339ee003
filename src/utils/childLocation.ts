import type { Schemas } from "../api/types";

const STALE_AFTER_SECONDS = 3 * 60;

type ChildLocation = Schemas["ChildLocation"];

export interface LocatedState {
  status: "live" | "stale";
  position: NonNullable<ChildLocation["position"]>;
  remainingSeconds: number;
}

export type UnlocatedStatus = "unpaired" | "notSharing" | "waiting" | "ended";

/**
 * `elapsedSeconds` is the time since the response arrived. Only durations are compared, so a wrong
 * clock has no effect, and a position ages and expires while the guardian is offline.
 */
export function getLiveMapState(
  location: ChildLocation,
  elapsedSeconds: number,
): LocatedState | { status: UnlocatedStatus } {
  if (!location.isPaired) return { status: "unpaired" };
  if (location.remainingSeconds === null) {
    return { status: location.endedAt === null ? "notSharing" : "ended" };
  }
  const remainingSeconds = location.remainingSeconds - elapsedSeconds;
  if (remainingSeconds <= 0) return { status: "ended" };
  if (!location.position) return { status: "waiting" };

  const ageSeconds = location.position.ageSeconds + elapsedSeconds;
  return {
    status: ageSeconds >= STALE_AFTER_SECONDS ? "stale" : "live",
    position: { ...location.position, ageSeconds },
    remainingSeconds,
  };
}

/** Five decimal places are about one meter. */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
