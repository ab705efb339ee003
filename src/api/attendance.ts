import { callApi, type RequestOptions } from "./client";
import type { RequestBody, RequestInput } from "./types";

export function recordScan(body: RequestBody<"recordScan">) {
  return callApi("recordScan", { body });
}

export function correctOwnScan(input: RequestInput<"correctOwnScan">) {
  return callApi("correctOwnScan", input);
}

export function getTodayAttendance(options: RequestOptions) {
  return callApi("getTodayAttendance", {}, options);
}

export function listChildAttendance(childId: string, month: string, options: RequestOptions) {
  return callApi("listChildAttendance", { path: { childId }, query: { month } }, options);
}

export function getAttendanceBook(academyId: string, date: string, options: RequestOptions) {
  return callApi("getAttendanceBook", { path: { academyId, date } }, options);
}

export function getStudentAttendance(
  input: RequestInput<"getStudentAttendance">,
  options: RequestOptions,
) {
  return callApi("getStudentAttendance", input, options);
}

export function getAttendanceOverview(academyId: string, options: RequestOptions) {
  return callApi("getAttendanceOverview", { path: { academyId } }, options);
}

export function addAttendanceEvent(
  input: RequestInput<"addAttendanceEvent">,
  options: RequestOptions,
) {
  return callApi("addAttendanceEvent", input, options);
}

export function correctAttendanceEvent(input: RequestInput<"correctAttendanceEvent">) {
  return callApi("correctAttendanceEvent", input);
}

export function deleteAttendanceEvent(
  input: RequestInput<"deleteAttendanceEvent">,
  options: RequestOptions,
) {
  return callApi("deleteAttendanceEvent", input, options);
}
