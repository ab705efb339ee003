import { focusManager, onlineManager } from "@tanstack/react-query";
import { hasErrorCode, isTransientError } from "../api/errors";
import { sendAlarmAlert, stopAlarm } from "../api/safety";
import { invalidateQueries } from "../cache/queryClient";
import { OWN_LOCATION_QUERIES } from "../cache/queryNames";
import type { DeviceLocation } from "../services/location";
import { endAlarm, raiseAlert, updateAlert, useAlarmStore, type OwnAlert } from "../state/alarm";
import { useSessionStore } from "../state/session";
import { isAlertPending, shouldRequestShare } from "../utils/alarmAlert";
import { countSeconds } from "../utils/durations";
import { startSendingPositions, storeShare } from "./locationShareSync";
import { canReadPosition } from "./positionUpdates";

const RETRY_DELAY_MS = 3000;

async function sendAlert(location: DeviceLocation, alert: OwnAlert, userId: string) {
  const hasLocationAccess =
    shouldRequestShare(alert, Date.now()) && (await canReadPosition(location).catch(() => false));
  const elapsedSeconds = countSeconds(alert.startedAtMs, Date.now());
  const { share } = await sendAlarmAlert(
    { id: alert.id, elapsedSeconds, hasLocationAccess },
    { idempotencyKey: alert.id },
  );

  // Stored first, because an accepted alert without a share stops the position updates.
  if (share) storeShare(userId, share);
  updateAlert(alert.id, { delivery: "accepted" });
  void startSendingPositions(location);
  void invalidateQueries(OWN_LOCATION_QUERIES);
}

async function sendStop(alertId: string, stop: NonNullable<OwnAlert["stop"]>) {
  const elapsedSeconds = countSeconds(stop.atMs, Date.now());
  await stopAlarm(alertId, { elapsedSeconds, isSafe: stop.isSafe });
  // "I'm safe" replaces the stop, and needs its own request.
  if (useAlarmStore.getState().alert?.stop !== stop) return;
  updateAlert(alertId, { stop: { ...stop, isConfirmed: true } });
}

function hasUnsentChange(alert: OwnAlert): boolean {
  if (alert.delivery === "accepted") return alert.stop?.isConfirmed === false;
  return isAlertPending(alert);
}

/** Resolves to false when the request must be repeated. */
async function sendChange(location: DeviceLocation, alert: OwnAlert, userId: string) {
  try {
    if (isAlertPending(alert)) await sendAlert(location, alert, userId);
    else if (alert.stop) await sendStop(alert.id, alert.stop);
  } catch (error) {
    if (isTransientError(error)) {
      if (alert.delivery === "sending") updateAlert(alert.id, { delivery: "retrying" });
      return false;
    }
    updateAlert(alert.id, { delivery: hasErrorCode(error, "forbidden") ? "unpaired" : "refused" });
  }
  return true;
}

function clearOtherAccountAlarm(): void {
  const { userId } = useAlarmStore.getState();
  if (userId === null || userId === useSessionStore.getState().session?.userId) return;
  useAlarmStore.setState(useAlarmStore.getInitialState());
}

/** Sends the stored alert and its stop until the server has them. Call it after the restoration. */
export function startAlarmSync(location: DeviceLocation): () => void {
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendChanges(): Promise<void> {
    const { alert, userId } = useAlarmStore.getState();
    if (isSending || !alert || userId === null || !hasUnsentChange(alert)) return;

    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await sendChange(location, alert, userId);
    isSending = false;
    if (isSettled) await sendChanges();
    else retryTimer = setTimeout(() => void sendChanges(), RETRY_DELAY_MS);
  }

  clearOtherAccountAlarm();
  // An alarm whose process was terminated was not cancelled, and its siren has stopped.
  raiseAlert();
  endAlarm();

  const unsubscribeCallbacks = [
    useSessionStore.subscribe(clearOtherAccountAlarm),
    useAlarmStore.subscribe(() => void sendChanges()),
    focusManager.subscribe(() => void sendChanges()),
    // Android stops timers while the phone is locked or in a call, but still delivers these events.
    onlineManager.subscribe(() => void sendChanges()),
    location.subscribeToUpdates(sendChanges),
  ];
  void sendChanges();

  return function stopAlarmSync() {
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}
