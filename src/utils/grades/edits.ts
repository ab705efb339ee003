import type { Schemas } from "../../api/types";
import type { QueuedEdit } from "../../state/queuedEdits";
import { applyAssessmentChanges } from "./changes";

export const ASSESSMENT_OPERATION_IDS = [
  "saveAssessment",
  "updateAssessment",
  "deleteAssessment",
] as const;

export type AssessmentEdit = QueuedEdit<(typeof ASSESSMENT_OPERATION_IDS)[number]>;

export type ListedAssessment = Schemas["Assessment"] & { hasPendingEdit?: boolean };

function applyEdit(assessments: ListedAssessment[], edit: AssessmentEdit): ListedAssessment[] {
  const { assessmentId } = edit.input.path;
  const otherAssessments = assessments.filter(({ id }) => id !== assessmentId);
  if (edit.operationId === "deleteAssessment") return otherAssessments;

  const hasPendingEdit = edit.status === "pending";
  if (edit.operationId === "saveAssessment") {
    return [
      { ...edit.input.body, id: assessmentId, isShared: false, hasPendingEdit },
      ...otherAssessments,
    ];
  }
  return assessments.map((assessment) =>
    assessment.id === assessmentId
      ? { ...applyAssessmentChanges(assessment, edit.input.body), hasPendingEdit }
      : assessment,
  );
}

/** Returns `assessments` with `edits` applied, newest first. */
export function applyAssessmentEdits(
  assessments: Schemas["Assessment"][],
  edits: AssessmentEdit[],
): ListedAssessment[] {
  return edits
    .reduce(applyEdit, [...assessments])
    .sort((first, second) => second.date.localeCompare(first.date));
}
