import { useOwnShare, usePositionUpdateStore } from "../state/locationShare";
import { getShareStatus, type ShareStatus } from "../utils/childLocation";
import { countSeconds } from "../utils/durations";
import { useNow } from "./time/useNow";

const UPDATE_INTERVAL_MS = 10_000;

/** The state of this phone's share, or null when it has none. */
export function useOwnShareStatus(): ShareStatus | null {
  const share = useOwnShare();
  const { isPaused, lastSentAtMs, hasSendFailed } = usePositionUpdateStore();
  const nowMs = useNow(UPDATE_INTERVAL_MS).getTime();
  if (!share) return null;
  if (hasSendFailed && !isPaused) return "stale";

  return getShareStatus({
    isPaused,
    remainingSeconds: countSeconds(nowMs, share.endsAtMs),
    positionAgeSeconds: lastSentAtMs === null ? null : countSeconds(lastSentAtMs, nowMs),
  });
}
