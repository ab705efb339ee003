import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function listReports(academyId: string, period: string, options: RequestOptions) {
  return callApi("listReports", { path: { academyId }, query: { period } }, options);
}

export function listStudentReports(
  academyId: string,
  rosterEntryId: string,
  options: RequestOptions,
) {
  return callApi("listStudentReports", { path: { academyId, rosterEntryId } }, options);
}

export function listOutdatedReportDrafts(
  academyId: string,
  period: string,
  options: RequestOptions,
) {
  return callApi("listOutdatedReportDrafts", { path: { academyId }, query: { period } }, options);
}

export function countReportDrafts(academyId: string, options: RequestOptions) {
  return callApi("countReportDrafts", { path: { academyId } }, options);
}

export function getReport(academyId: string, reportId: string, options: RequestOptions) {
  return callApi("getReport", { path: { academyId, reportId } }, options);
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

export function correctReport(
  academyId: string,
  reportId: string,
  body: RequestBody<"correctReport">,
  options: RequestOptions,
) {
  return callApi("correctReport", { path: { academyId, reportId }, body }, options);
}
