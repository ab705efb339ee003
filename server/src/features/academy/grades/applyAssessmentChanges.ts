import { hasResult, type AssessmentChanges, type AssessmentInput } from "./schemas.ts";

export function applyAssessmentChanges(
  assessment: AssessmentInput,
  { grades: gradeChanges = [], ...fieldChanges }: AssessmentChanges,
): AssessmentInput {
  const gradesByEntryId = new Map(assessment.grades.map((grade) => [grade.rosterEntryId, grade]));
  for (const change of gradeChanges) {
    const grade = gradesByEntryId.get(change.rosterEntryId) ?? { score: null, comment: "" };
    gradesByEntryId.set(change.rosterEntryId, { ...grade, ...change });
  }
  return {
    ...assessment,
    ...fieldChanges,
    grades: [...gradesByEntryId.values()].filter(hasResult),
  };
}
