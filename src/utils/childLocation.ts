import { addSeconds } from "date-fns/addSeconds";
import { t } from "i18next";
import type { Schemas } from "../api/types";
import { formatAge, formatInstant } from "./dates";
import { formatDistance } from "./distance";

const STALE_AFTER_SECONDS = 3 * 60;

type ChildLocation = Schemas["ChildLocation"];

export interface LocatedState {
  status: "live" | "stale" | "paused";
  position: NonNullable<ChildLocation["position"]>;
  remainingSeconds: number;
}

export type UnlocatedStatus = "unpaired" | "notSharing" | "waiting" | "noAccess" | "ended";

export type ShareStatus = LocatedState["status"] | "waiting";

/**
 * `elapsedSeconds` is the time since the response arrived. Only durations are compared, so a wrong
 * clock has no effect, and a position ages and expires while the guardian is offline.
 * Returns null when the share has expired.
 */
export function getShareStatus(
  { remainingSeconds, isPaused, positionAgeSeconds }: Schemas["LocationShareSummary"],
  elapsedSeconds = 0,
): ShareStatus | null {
  if (remainingSeconds <= elapsedSeconds) return null;
  if (isPaused) return "paused";
  if (positionAgeSeconds === null) return "waiting";
  return positionAgeSeconds + elapsedSeconds >= STALE_AFTER_SECONDS ? "stale" : "live";
}

export function getLiveMapState(
  location: ChildLocation,
  elapsedSeconds: number,
): LocatedState | { status: UnlocatedStatus } {
  if (!location.isPaired) return { status: "unpaired" };
  const { remainingSeconds, isPaused, position, endedAt } = location;
  if (remainingSeconds === null) return { status: endedAt === null ? "notSharing" : "ended" };

  const positionAgeSeconds = position?.ageSeconds ?? null;
  const status = getShareStatus({ remainingSeconds, isPaused, positionAgeSeconds }, elapsedSeconds);
  if (status === null) return { status: "ended" };
  if (status === "waiting") return { status };
  if (!position) return { status: "noAccess" };
  return {
    status,
    position: { ...position, ageSeconds: position.ageSeconds + elapsedSeconds },
    remainingSeconds: remainingSeconds - elapsedSeconds,
  };
}

export function formatPositionTime({ at, ageSeconds }: LocatedState["position"]): string {
  return t("safety.liveMap.receivedAt", {
    time: formatInstant(at, "time"),
    age: formatAge(at, addSeconds(at, ageSeconds)),
  });
}

export function formatAccuracy({ accuracyM }: LocatedState["position"]): string {
  if (accuracyM === null) return t("safety.liveMap.unknownAccuracy");
  return t("safety.liveMap.accuracy", { distance: formatDistance(accuracyM) });
}

/** Five decimal places are about one meter. */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
