import { useEffect } from "react";
import { AppState } from "react-native";
import { ALERT_DELAY_SECONDS } from "../../constants/safety";
import { endAlarm, raiseAlert, startCountdown } from "../../state/alarm";

/** Raises a student's alert ALERT_DELAY_SECONDS after the caller mounts, and ends it at unmount. */
export function useAlarmCountdown(): void {
  useEffect(() => {
    startCountdown();
    const timer = setTimeout(raiseAlert, ALERT_DELAY_SECONDS * 1000);
    // Timers stop when the phone is locked, which must not cancel the alert.
    const subscription = AppState.addEventListener("change", (appStatus) => {
      if (appStatus === "background") raiseAlert();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
      endAlarm();
    };
  }, []);
}
