import { callApi, type RequestOptions } from "./client";

export function listAssessments(
  academyId: string,
  cursor: string | undefined,
  options: RequestOptions,
) {
  return callApi("listAssessments", { path: { academyId }, query: { cursor } }, options);
}

export function listStudentGrades(
  academyId: string,
  rosterEntryId: string,
  options: RequestOptions,
) {
  return callApi("listStudentGrades", { path: { academyId, rosterEntryId } }, options);
}

export function listRecentScores(childId: string, options: RequestOptions) {
  return callApi("listRecentScores", { path: { childId } }, options);
}
