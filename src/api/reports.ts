import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function listReports(academyId: string, period: string, signal: AbortSignal) {
  return callApi("listReports", { path: { academyId }, query: { period } }, { signal });
}

export function listStudentReports(academyId: string, rosterEntryId: string, signal: AbortSignal) {
  return callApi("listStudentReports", { path: { academyId, rosterEntryId } }, { signal });
}

export function countReportDrafts(academyId: string, signal: AbortSignal) {
  return callApi("countReportDrafts", { path: { academyId } }, { signal });
}

export function getReport(academyId: string, reportId: string, signal: AbortSignal) {
  return callApi("getReport", { path: { academyId, reportId } }, { signal });
}

export function generateReports(academyId: string, body: RequestBody<"generateReports">) {
  return callApi("generateReports", { path: { academyId }, body });
}

export function updateReportDraft(
  academyId: string,
  reportId: string,
  body: RequestBody<"updateReportDraft">,
) {
  return callApi("updateReportDraft", { path: { academyId, reportId }, body });
}

export function deleteReportDraft(academyId: string, reportId: string) {
  return callApi("deleteReportDraft", { path: { academyId, reportId } });
}

export function sendReports(
  academyId: string,
  body: RequestBody<"sendReports">,
  options: RequestOptions,
) {
  return callApi("sendReports", { path: { academyId }, body }, options);
}
