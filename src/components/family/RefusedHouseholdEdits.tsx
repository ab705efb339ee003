import { useNavigation } from "@react-navigation/native";
import type { Action } from "../../hooks/useAction";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { HOUSEHOLD_OPERATION_IDS, type HouseholdEdit } from "../../utils/family/householdEdits";
import { RefusedEdits } from "../edits/RefusedEdits";
import { ChildFormSheet, type ChildFormTarget } from "./ChildFormSheet";

/** The refused edits of children and enrollments. Each reopens in the form that made it. */
export function RefusedHouseholdEdits() {
  const navigation = useNavigation();
  const childSheet = useRecordSheet<ChildFormTarget>();

  function getReopenAction(edit: HouseholdEdit): Action | undefined {
    const { operationId, input, id: refusedEditId } = edit;
    switch (operationId) {
      case "createChild":
      case "updateChild":
        return () => childSheet.open({ ...input.path, initialValues: input.body, refusedEditId });
      case "createEnrollment":
      case "updateEnrollment":
        return () =>
          navigation.navigate("EnrollmentForm", {
            ...input.path,
            initialValues: input.body,
            refusedEditId,
          });
      case "saveFeeChange":
        return () =>
          navigation.navigate("FeeChange", { ...input.path, ...input.body, refusedEditId });
      case "deleteChild":
      case "deleteEnrollment":
      case "deleteFeeChange":
        return undefined;
    }
  }

  return (
    <>
      <RefusedEdits operationIds={HOUSEHOLD_OPERATION_IDS} getReopenAction={getReopenAction} />
      <ChildFormSheet {...childSheet.record} {...childSheet.props} />
    </>
  );
}
