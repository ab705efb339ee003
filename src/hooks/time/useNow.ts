import { useEffect, useState } from "react";
import { useAppResume } from "../device/useAppResume";

/**
 * Returns the current time, updated when the app resumes and at each multiple of `intervalMs`, so
 * that all components change their date together at midnight.
 */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  // Android's timers do not count the time that the phone sleeps.
  useAppResume(() => setNow(new Date()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate() {
      timer = setTimeout(
        () => {
          setNow(new Date());
          scheduleUpdate();
        },
        intervalMs - (Date.now() % intervalMs),
      );
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [intervalMs]);
  return now;
}
