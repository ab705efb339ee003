import { callApi, type RequestOptions } from "./client";
import type { RequestInput } from "./types";

export function listUpcomingClassSessions(options: RequestOptions) {
  return callApi("listUpcomingClassSessions", {}, options);
}

export function reportAbsence(input: RequestInput<"reportAbsence">) {
  return callApi("reportAbsence", input);
}

export function withdrawAbsenceReport(input: RequestInput<"withdrawAbsenceReport">) {
  return callApi("withdrawAbsenceReport", input);
}

export function listAbsenceReports(academyId: string, options: RequestOptions) {
  return callApi("listAbsenceReports", { path: { academyId } }, options);
}

export function decideAbsenceReport(input: RequestInput<"decideAbsenceReport">) {
  return callApi("decideAbsenceReport", input);
}
