import type { AssessmentInput } from "./schemas.ts";

/** Returns the students whose result changed: the score or its maximum, or a comment without a score. */
export function listCorrectedEntryIds(previous: AssessmentInput, next: AssessmentInput): string[] {
  const previousGradesById = new Map(previous.grades.map((grade) => [grade.rosterEntryId, grade]));
  return next.grades
    .filter(({ rosterEntryId, score, comment }) => {
      const previousGrade = previousGradesById.get(rosterEntryId);
      if (!previousGrade) return false;
      if (score !== previousGrade.score) return true;
      return score === null ? comment !== previousGrade.comment : next.max !== previous.max;
    })
    .map(({ rosterEntryId }) => rosterEntryId);
}
