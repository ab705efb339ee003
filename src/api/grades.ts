import { callApi } from "./client";

export function listAssessments(
  academyId: string,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  return callApi("listAssessments", { path: { academyId }, query: { cursor } }, { signal });
}

export function listStudentGrades(academyId: string, rosterEntryId: string, signal: AbortSignal) {
  return callApi("listStudentGrades", { path: { academyId, rosterEntryId } }, { signal });
}

export function listRecentScores(childId: string, signal: AbortSignal) {
  return callApi("listRecentScores", { path: { childId } }, { signal });
}
