import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function getLocationSharingStatus(options: RequestOptions) {
  return callApi("getLocationSharingStatus", {}, options);
}

export function giveLocationConsent() {
  return callApi("giveLocationConsent", {});
}

export function withdrawLocationConsent() {
  return callApi("withdrawLocationConsent", {});
}

export function listLocationShares(cursor: string | undefined, options: RequestOptions) {
  return callApi("listLocationShares", { query: { cursor } }, options);
}

export function startLocationShare() {
  return callApi("startLocationShare", {});
}

export function updateSharedPosition(shareId: string, body: RequestBody<"updateSharedPosition">) {
  return callApi("updateSharedPosition", { path: { shareId }, body });
}

export function pauseLocationShare(shareId: string) {
  return callApi("pauseLocationShare", { path: { shareId } });
}

export function endLocationShare(shareId: string) {
  return callApi("endLocationShare", { path: { shareId } });
}

export function sendAlarmAlert(body: RequestBody<"sendAlarmAlert">, options: RequestOptions) {
  return callApi("sendAlarmAlert", { body }, options);
}

export function getAlarmReceipt(alarmId: string, options: RequestOptions) {
  return callApi("getAlarmReceipt", { path: { alarmId } }, options);
}

export function stopAlarm(alarmId: string, body: RequestBody<"stopAlarm">) {
  return callApi("stopAlarm", { path: { alarmId }, body });
}

export function getChildAlarm(childId: string, options: RequestOptions) {
  return callApi("getChildAlarm", { path: { childId } }, options);
}

export function markAlarmOpened(path: { childId: string; alarmId: string }) {
  return callApi("markAlarmOpened", { path });
}

export function listChildSafetyStatuses(options: RequestOptions) {
  return callApi("listChildSafetyStatuses", {}, options);
}

export function getChildLocation(childId: string, options: RequestOptions) {
  return callApi("getChildLocation", { path: { childId } }, options);
}

export function requestLocationShare(childId: string) {
  return callApi("requestLocationShare", { path: { childId } });
}
