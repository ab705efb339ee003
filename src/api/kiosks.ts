import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function listKiosks(academyId: string, options: RequestOptions) {
  return callApi("listKiosks", { path: { academyId } }, options);
}

export function createKiosk(academyId: string, body: RequestBody<"createKiosk">) {
  return callApi("createKiosk", { path: { academyId }, body });
}

export function revokeKiosk(academyId: string, kioskId: string) {
  return callApi("revokeKiosk", { path: { academyId, kioskId } });
}

export function reissueAttendanceNumber(
  academyId: string,
  rosterEntryId: string,
  options: RequestOptions,
) {
  return callApi("reissueAttendanceNumber", { path: { academyId, rosterEntryId } }, options);
}

export function getKioskSession(options: RequestOptions) {
  return callApi("getKioskSession", {}, options);
}

export function endKioskSession(options: RequestOptions) {
  return callApi("endKioskSession", {}, options);
}

export function previewKioskCheckIn(attendanceNumber: number, options: RequestOptions) {
  return callApi("previewKioskCheckIn", { body: { attendanceNumber } }, options);
}

export function recordKioskCheckIn(attendanceNumber: number, options: RequestOptions) {
  return callApi("recordKioskCheckIn", { body: { attendanceNumber } }, options);
}
