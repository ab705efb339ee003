import { useState } from "react";
import { countSeconds } from "../../utils/durations";
import { useNow } from "./useNow";

/** Shorter than a second, so that timer drift skips no value. */
const UPDATE_INTERVAL_MS = 250;

/** Returns the whole seconds since the caller was mounted. */
export function useElapsedSeconds(): number {
  const nowMs = useNow(UPDATE_INTERVAL_MS).getTime();
  const [startMs] = useState(nowMs);
  return countSeconds(startMs, nowMs);
}
