import { randomUUID } from "expo-crypto";
import { createPersistedStore } from "./createPersistedStore";
import { useSessionStore } from "./session";

/** What the server must learn about a student's alarm. The alarm sync sends it. */
export interface OwnAlert {
  id: string;
  startedAtMs: number;
  delivery: "sending" | "retrying" | "accepted" | "unpaired" | "refused";
  /** Null while the siren sounds. `isConfirmed` is true once the server has this stop. */
  stop: { atMs: number; isSafe: boolean; isConfirmed: boolean } | null;
}

interface AlarmState {
  userId: string | null;
  /** Set during the seconds in which the student can still cancel the alarm. */
  countdownStartedAtMs: number | null;
  /** The latest alert. It replaces an earlier one, which it makes redundant. */
  alert: OwnAlert | null;
}

export const useAlarmStore = createPersistedStore<AlarmState>(
  { name: "alarm", version: 1 },
  { userId: null, countdownStartedAtMs: null, alert: null },
);

/** Only a student's alarm alerts anyone. */
export function startCountdown(): void {
  const { session } = useSessionStore.getState();
  if (session?.role !== "student") return;
  useAlarmStore.setState({ userId: session.userId, countdownStartedAtMs: Date.now() });
}

/** Ends a running countdown with an alert. */
export function raiseAlert(): void {
  const startedAtMs = useAlarmStore.getState().countdownStartedAtMs;
  if (startedAtMs === null) return;
  useAlarmStore.setState({
    countdownStartedAtMs: null,
    alert: { id: randomUUID(), startedAtMs, delivery: "sending", stop: null },
  });
}

/** Does nothing when a later alert has replaced `alertId`. */
export function updateAlert(alertId: string, changes: Partial<OwnAlert>): void {
  const { alert } = useAlarmStore.getState();
  if (alert?.id === alertId) useAlarmStore.setState({ alert: { ...alert, ...changes } });
}

/** Cancels a running countdown, or else records the stop of the alert. */
export function endAlarm(): void {
  const { countdownStartedAtMs, alert } = useAlarmStore.getState();
  if (countdownStartedAtMs !== null) useAlarmStore.setState({ countdownStartedAtMs: null });
  else if (alert && !alert.stop) {
    updateAlert(alert.id, { stop: { atMs: Date.now(), isSafe: false, isConfirmed: false } });
  }
}

export function declareSafe(): void {
  const { alert } = useAlarmStore.getState();
  if (!alert?.stop) return;
  updateAlert(alert.id, { stop: { ...alert.stop, isSafe: true, isConfirmed: false } });
}
