import { callApi, type RequestOptions } from "./client";
import type { RequestBody, Schemas } from "./types";

export function listNotifications(cursor: string | undefined, options: RequestOptions) {
  return callApi("listNotifications", { query: { cursor } }, options);
}

export function countUnreadNotifications(options: RequestOptions) {
  return callApi("countUnreadNotifications", {}, options);
}

export function markNotificationsRead(body: RequestBody<"markNotificationsRead">) {
  return callApi("markNotificationsRead", { body });
}

export function listNotificationSettings(options: RequestOptions) {
  return callApi("listNotificationSettings", {}, options);
}

export function updateNotificationSetting(topic: Schemas["NotificationTopic"], isEnabled: boolean) {
  return callApi("updateNotificationSetting", { path: { topic }, body: { isEnabled } });
}

export function registerPushToken(body: RequestBody<"registerPushToken">) {
  return callApi("registerPushToken", { body });
}

export function unregisterPushToken() {
  return callApi("unregisterPushToken", {});
}
