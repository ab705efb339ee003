import { useEffect, useState } from "react";
import { useAppResume } from "../device/useAppResume";

/** Returns the current time, updated every `intervalMs` and when the app resumes. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  // Android's timers do not count the time that the phone sleeps.
  useAppResume(() => setNow(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
