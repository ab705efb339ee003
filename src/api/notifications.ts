import { callApi } from "./client";
import type { RequestBody, Schemas } from "./types";

export function listNotifications(cursor: string | undefined, signal: AbortSignal) {
  return callApi("listNotifications", { query: { cursor } }, { signal });
}

export function countUnreadNotifications(signal: AbortSignal) {
  return callApi("countUnreadNotifications", {}, { signal });
}

export function markNotificationsRead(body: RequestBody<"markNotificationsRead">) {
  return callApi("markNotificationsRead", { body });
}

export function listNotificationSettings(signal: AbortSignal) {
  return callApi("listNotificationSettings", {}, { signal });
}

export function updateNotificationSetting(topic: Schemas["NotificationTopic"], isEnabled: boolean) {
  return callApi("updateNotificationSetting", { path: { topic }, body: { isEnabled } });
}

export function registerPushToken(body: RequestBody<"registerPushToken">) {
  return callApi("registerPushToken", { body });
}
