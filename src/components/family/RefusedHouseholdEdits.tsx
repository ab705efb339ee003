import { useNavigation } from "@react-navigation/native";
import { useHousehold } from "../../hooks/api/useHousehold";
import type { Action } from "../../hooks/useAction";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { getEnrollmentDetails } from "../../utils/family/fees";
import { HOUSEHOLD_OPERATION_IDS, type HouseholdEdit } from "../../utils/family/householdEdits";
import { RefusedEdits } from "../edits/RefusedEdits";
import { ChildFormSheet, type ChildFormTarget } from "./ChildFormSheet";

/** The refused edits of children and enrollments. Each reopens in the form that made it. */
export function RefusedHouseholdEdits() {
  const navigation = useNavigation();
  const childSheet = useRecordSheet<ChildFormTarget>();
  const { household } = useHousehold();
  const findChild = (childId: string) => household?.children.find(({ id }) => id === childId);

  function getReopenAction(edit: HouseholdEdit): Action | undefined {
    const { operationId, input, id: refusedEditId } = edit;
    switch (operationId) {
      case "createChild":
        return () => childSheet.open({ initialValues: input.body, refusedEditId });
      case "updateChild": {
        const child = findChild(input.path.childId);
        if (!child) return undefined;
        return () => childSheet.open({ child, initialValues: input.body, refusedEditId });
      }
      case "createEnrollment":
        return () =>
          navigation.navigate("EnrollmentForm", {
            ...input.path,
            initialValues: input.body,
            refusedEditId,
          });
      case "updateEnrollment": {
        const { childId, enrollmentId } = input.path;
        const enrollment = findChild(childId)?.enrollments.find(({ id }) => id === enrollmentId);
        if (!enrollment) return undefined;
        return () =>
          navigation.navigate("EnrollmentForm", {
            ...input.path,
            savedValues: getEnrollmentDetails(enrollment),
            initialValues: input.body,
            refusedEditId,
          });
      }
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
