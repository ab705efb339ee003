import { onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { hasErrorCode, isTransientError } from "../../api/errors";
import { useSendAlarmAlert } from "../../hooks/api/useLocationSharing";
import { useSessionStore } from "../../state/session";

export const ALERT_DELAY_SECONDS = 5;
const RETRY_DELAY_MS = 3000;

export type AlertStatus =
  "countdown" | "sending" | "sent" | "sentWithLocation" | "retrying" | "unpaired" | "refused";

/** Alerts a student's guardians after ALERT_DELAY_SECONDS. `status` is null for other users. */
export function useAlarmAlert() {
  const { session, hasExpired } = useSessionStore();
  const isStudent = session?.role === "student";
  const [lastError, setLastError] = useState<Error | null>(null);
  const alert = useSendAlarmAlert();
  const canRetry = isTransientError(alert.error);

  function sendAlert(): void {
    if (isStudent && (alert.isIdle || canRetry)) alert.mutate(undefined, { onError: setLastError });
  }
  const handleTrigger = useEffectEvent(sendAlert);

  useEffect(() => {
    const timer = setTimeout(() => handleTrigger(), ALERT_DELAY_SECONDS * 1000);
    // Timers stop when the phone is locked, which must not cancel the alert.
    const subscription = AppState.addEventListener("change", (appStatus) => {
      if (appStatus === "background") handleTrigger();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  useEffect(() => {
    if (!isTransientError(lastError)) return undefined;
    const timer = setTimeout(() => handleTrigger(), RETRY_DELAY_MS);
    // Android stops the timer while the phone is locked or in a call, but still delivers events.
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (isOnline) handleTrigger();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lastError]);

  function getStatus(): AlertStatus {
    if (alert.isSuccess) return alert.data.isSharing ? "sentWithLocation" : "sent";
    if (hasExpired) return "refused";
    if (!lastError) return alert.isIdle ? "countdown" : "sending";
    if (isTransientError(lastError)) return "retrying";
    return hasErrorCode(lastError, "forbidden") ? "unpaired" : "refused";
  }

  return { status: isStudent ? getStatus() : null, sendAlert };
}
