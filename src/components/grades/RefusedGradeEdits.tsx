import { useNavigation } from "@react-navigation/native";
import { ASSESSMENT_OPERATION_IDS } from "../../utils/grades/edits";
import { RefusedEdits } from "../edits/RefusedEdits";

export function RefusedGradeEdits() {
  const navigation = useNavigation();
  return (
    <RefusedEdits
      operationIds={ASSESSMENT_OPERATION_IDS}
      getReopenAction={(edit) => {
        if (edit.operationId !== "saveAssessment") return undefined;
        const assessment = { ...edit.input.body, id: edit.input.path.assessmentId };
        return () => navigation.navigate("GradeForm", { assessment, refusedEditId: edit.id });
      }}
    />
  );
}
