import type { Schemas } from "../api/types";
import type { OwnAlert } from "../state/alarm";

const MINUTE_MS = 60_000;
const SHARE_REQUEST_WINDOW_MS = 30 * MINUTE_MS;
const STOP_NOTICE_DURATION_MS = 30 * MINUTE_MS;

export function isAlertPending({ delivery }: OwnAlert): boolean {
  return delivery === "sending" || delivery === "retrying";
}

/** A delayed alert must not start a share that the student no longer expects. */
export function shouldRequestShare({ stop }: OwnAlert, nowMs: number): boolean {
  return !stop || (!stop.isSafe && nowMs - stop.atMs < SHARE_REQUEST_WINDOW_MS);
}

/** `accepted` means that only the server has the alert; `sent`, that a push was accepted too. */
export type AlertStatus = OwnAlert["delivery"] | "sent" | "opened";

export function getAlertStatus(alert: OwnAlert, receipt?: Schemas["AlarmReceipt"]): AlertStatus {
  if (!receipt) return alert.delivery;
  if (receipt.openerName !== null) return "opened";
  return receipt.isPushAccepted ? "sent" : alert.delivery;
}

type StopStatus = "alertPending" | "refused" | "stopPending" | "stopped" | "safe";

/** Returns what to show the student after the siren has stopped, or null. */
export function getStopStatus(alert: OwnAlert, nowMs: number): StopStatus | null {
  const { stop, delivery } = alert;
  if (!stop) return null;
  if (isAlertPending(alert)) return "alertPending";
  if (delivery === "accepted" && !stop.isConfirmed) return "stopPending";
  if (nowMs - stop.atMs >= STOP_NOTICE_DURATION_MS) return null;
  if (delivery !== "accepted") return "refused";
  return stop.isSafe ? "safe" : "stopped";
}
