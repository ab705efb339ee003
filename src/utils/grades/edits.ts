import type { Schemas } from "../../api/types";
import type { QueuedEdit } from "../../state/queuedEdits";

export const ASSESSMENT_OPERATION_IDS = ["saveAssessment", "deleteAssessment"] as const;

type AssessmentEdit = QueuedEdit<(typeof ASSESSMENT_OPERATION_IDS)[number]>;

export type ListedAssessment = Schemas["Assessment"] & { hasPendingEdit?: boolean };

function applyEdit(assessments: ListedAssessment[], edit: AssessmentEdit): ListedAssessment[] {
  const { assessmentId } = edit.input.path;
  const otherAssessments = assessments.filter(({ id }) => id !== assessmentId);
  if (edit.operationId === "deleteAssessment") return otherAssessments;
  return [
    { ...edit.input.body, id: assessmentId, hasPendingEdit: edit.status === "pending" },
    ...otherAssessments,
  ];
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
