import { useEffect, useRef, useState } from "react";

export const READY_TIMEOUT_MS = 20_000;
const CRASH_LOOP_WINDOW_MS = 10_000;

/** Tracks whether the page runs. `mountKey` changes each time the WebView must be recreated. */
export function usePageLifecycle() {
  const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading");
  const [mountKey, setMountKey] = useState(0);
  const lastTerminationTimeRef = useRef(-Infinity);

  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setStatus("failed"), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, mountKey]);

  function remountPage() {
    setStatus("loading");
    setMountKey((key) => key + 1);
  }

  // The system routinely ends a background WebView's process; only a quick repeat is a failure.
  function handleTermination() {
    const isCrashLoop = Date.now() - lastTerminationTimeRef.current < CRASH_LOOP_WINDOW_MS;
    lastTerminationTimeRef.current = Date.now();
    if (isCrashLoop) setStatus("failed");
    else remountPage();
  }

  return { status, setStatus, mountKey, remountPage, handleTermination };
}
