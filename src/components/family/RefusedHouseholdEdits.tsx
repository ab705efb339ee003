import { useNavigation } from "@react-navigation/native";
import { useHousehold } from "../../hooks/api/useHousehold";
import type { Action } from "../../hooks/useAction";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { convertToValues } from "../../utils/family/enrollmentForms";
import { getEnrollmentDetails } from "../../utils/family/fees";
import { HOUSEHOLD_OPERATION_IDS, type HouseholdEdit } from "../../utils/family/householdEdits";
import { RefusedEdits } from "../edits/RefusedEdits";
import { ChildFormSheet, type ChildFormTarget } from "./ChildFormSheet";
import { OneTimeCostSheet, type OneTimeCostTarget } from "./OneTimeCostSheet";

/** The refused edits of children and enrollments. Each reopens in the form that made it. */
export function RefusedHouseholdEdits() {
  const navigation = useNavigation();
  const childSheet = useRecordSheet<ChildFormTarget>();
  const costSheet = useRecordSheet<OneTimeCostTarget>();
  const { household } = useHousehold();
  const findChild = (childId: string) => household?.children.find(({ id }) => id === childId);
  const findEnrollment = (path: { childId: string; enrollmentId: string }) =>
    findChild(path.childId)?.enrollments.find(({ id }) => id === path.enrollmentId);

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
      case "createEnrollment": {
        const { items, oneTimeCosts, ...details } = input.body;
        const initialValues = { ...details, items: convertToValues(items, oneTimeCosts) };
        return () =>
          navigation.navigate("EnrollmentForm", { ...input.path, initialValues, refusedEditId });
      }
      case "updateEnrollment": {
        const enrollment = findEnrollment(input.path);
        if (!enrollment) return undefined;
        return () =>
          navigation.navigate("EnrollmentForm", {
            ...input.path,
            savedValues: getEnrollmentDetails(enrollment),
            initialValues: input.body,
            refusedEditId,
          });
      }
      case "saveFeeChange": {
        const { previousMonth } = input.body;
        const items = convertToValues(input.body.items, input.body.oneTimeCosts);
        return () =>
          navigation.navigate("FeeChange", { ...input.path, previousMonth, items, refusedEditId });
      }
      case "saveOneTimeCost": {
        const enrollment = findEnrollment(input.path);
        return (
          enrollment && (() => costSheet.open({ enrollment, cost: input.body, refusedEditId }))
        );
      }
      case "markMonthPaid":
      case "unmarkMonthPaid":
      case "deleteOneTimeCost":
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
      {costSheet.record && (
        <OneTimeCostSheet key={costSheet.key} {...costSheet.record} {...costSheet.props} />
      )}
    </>
  );
}
