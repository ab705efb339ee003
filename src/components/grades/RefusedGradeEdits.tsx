import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "../../api/types";
import { useStoredAssessments } from "../../hooks/api/useGrades";
import { useRefusedEdits } from "../../hooks/api/useQueuedEdits";
import { applyAssessmentChanges } from "../../utils/grades/changes";
import { ASSESSMENT_OPERATION_IDS, type AssessmentEdit } from "../../utils/grades/edits";
import { RefusedEdits } from "../edits/RefusedEdits";

/** A deletion and an edit of a deleted assessment have no form to reopen. */
function getFormParams(edit: AssessmentEdit, assessments: Schemas["Assessment"][]) {
  const { assessmentId } = edit.input.path;
  if (edit.operationId === "deleteAssessment") return undefined;
  if (edit.operationId === "saveAssessment") {
    return { initialValues: { ...edit.input.body, id: assessmentId } };
  }
  const assessment = assessments.find(({ id }) => id === assessmentId);
  if (!assessment) return undefined;
  return { assessment, initialValues: applyAssessmentChanges(assessment, edit.input.body) };
}

export function RefusedGradeEdits() {
  const navigation = useNavigation();
  const assessments = useStoredAssessments(useRefusedEdits(ASSESSMENT_OPERATION_IDS));

  function getReopenAction(edit: AssessmentEdit) {
    const params = getFormParams(edit, assessments);
    return (
      params && (() => navigation.navigate("GradeForm", { ...params, refusedEditId: edit.id }))
    );
  }

  return <RefusedEdits operationIds={ASSESSMENT_OPERATION_IDS} getReopenAction={getReopenAction} />;
}
