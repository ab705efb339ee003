import type { RequestBody, Schemas } from "../../api/types";
import { pickChangedFields } from "../pickChangedFields";

type AssessmentValues = RequestBody<"saveAssessment">;
type AssessmentChanges = RequestBody<"updateAssessment">;
type Grade = AssessmentValues["grades"][number];

function listEntryIds(grades: { rosterEntryId: string }[]): string[] {
  return [...new Set(grades.map(({ rosterEntryId }) => rosterEntryId))];
}

/** A student without a grade has no score and no comment. */
function getGrade(grades: Grade[], rosterEntryId: string): Grade {
  const grade = grades.find((candidate) => candidate.rosterEntryId === rosterEntryId);
  return grade ?? { rosterEntryId, score: null, comment: "" };
}

export function findAssessmentChanges(
  savedValues: AssessmentValues,
  { grades, ...fields }: AssessmentValues,
): AssessmentChanges {
  const gradeChanges = listEntryIds([...savedValues.grades, ...grades]).flatMap((rosterEntryId) => {
    const savedGrade = getGrade(savedValues.grades, rosterEntryId);
    const changes = pickChangedFields(savedGrade, getGrade(grades, rosterEntryId));
    return Object.keys(changes).length > 0 ? [{ ...changes, rosterEntryId }] : [];
  });
  return { ...pickChangedFields(savedValues, fields), grades: gradeChanges };
}

/** Returns `assessment` as it will be once the server has applied `changes`. */
export function applyAssessmentChanges(
  assessment: Schemas["Assessment"],
  { grades: gradeChanges = [], ...fieldChanges }: AssessmentChanges,
): Schemas["Assessment"] {
  const grades = listEntryIds([...assessment.grades, ...gradeChanges])
    .map((rosterEntryId) => ({
      ...getGrade(assessment.grades, rosterEntryId),
      ...gradeChanges.find((change) => change.rosterEntryId === rosterEntryId),
    }))
    .filter(({ score, comment }) => score !== null || comment !== "");
  return { ...assessment, ...fieldChanges, grades };
}
