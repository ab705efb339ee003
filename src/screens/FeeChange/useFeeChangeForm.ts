import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import { confirmDeletion } from "../../state/dialog";
import type { EditRequest } from "../../state/queuedEdits";
import type { Enrollment, FeeItemValues } from "../../types/household";
import type { RootStackParamList } from "../../types/navigation";
import { formatDate, getSeoulMonth } from "../../utils/dates";
import {
  areSameItems,
  convertToValues,
  createFeeItemValues,
  rebaseFeeItems,
  splitFeeItems,
} from "../../utils/family/enrollmentForms";
import {
  clampMonth,
  getFeePeriods,
  getMonthlyItems,
  isActiveInMonth,
  sumFeeItems,
} from "../../utils/family/fees";

interface FeeChangeValues {
  month: string;
  items: FeeItemValues[];
}

export function useFeeChangeForm(enrollment: Enrollment, params: RootStackParamList["FeeChange"]) {
  const { t } = useTranslation();
  const { previousMonth, refusedEditId } = params;
  // A refetch does not change the inputs, so they are compared with the fees that they came from.
  const [initialEnrollment] = useState(enrollment);
  const getStoredItems = (month: string) =>
    getMonthlyItems(initialEnrollment, clampMonth(initialEnrollment, month));
  const ensureOneItem = (items: FeeItemValues[]) =>
    items.length > 0 ? items : [createFeeItemValues(t("family.fees.tuition"))];

  const initialMonth = params.month ?? previousMonth ?? clampMonth(enrollment, getSeoulMonth());
  const form = useForm<FeeChangeValues>({
    defaultValues: {
      month: initialMonth,
      items: ensureOneItem(params.items ?? convertToValues(getStoredItems(initialMonth))),
    },
  });
  const submitEdit = useSubmitEdit(form.formState.isDirty, refusedEditId);
  const month = useWatch({ control: form.control, name: "month" });
  const isMoving = previousMonth !== undefined && month !== previousMonth;
  const path = { childId: params.childId, enrollmentId: enrollment.id };
  const { label } = enrollment;

  /** A stored change moves whole. Otherwise the user's edits apply to the selected month's own fees. */
  function selectMonth(selectedMonth: string) {
    if (previousMonth === undefined) {
      const items = rebaseFeeItems(
        form.getValues("items"),
        getStoredItems(month),
        getStoredItems(selectedMonth),
      );
      form.setValue("items", ensureOneItem(items));
    }
    form.setValue("month", selectedMonth, { shouldValidate: true });
  }

  function validateMonth(value: string): string | undefined {
    if (!isActiveInMonth(enrollment, value)) return t("family.fees.monthOutside");
    if (previousMonth === undefined || value === previousMonth) return undefined;
    const isTaken = getFeePeriods(enrollment).some((period) => period.month === value);
    return isTaken ? t("family.fees.monthTaken") : undefined;
  }

  function saveChange(values: FeeChangeValues) {
    const { items, oneTimeCosts } = splitFeeItems(values.items, month);
    const expectedFeeKRW = sumFeeItems(getStoredItems(previousMonth ?? month));
    const input = { path: { ...path, month }, body: { items, previousMonth, expectedFeeKRW } };
    const costEdits = oneTimeCosts.map((body): EditRequest => ({
      operationId: "saveOneTimeCost",
      input: { path, body },
      label,
    }));
    // A stored copy of unchanged fees would undo a raise that is later dated before it.
    const isChanged =
      isMoving || refusedEditId !== undefined || !areSameItems(items, getStoredItems(month));
    if (isChanged) submitEdit({ operationId: "saveFeeChange", input, label }, ...costEdits);
    else submitEdit(...costEdits);
  }

  async function removeChange() {
    const isConfirmed = await confirmDeletion({
      title: t("family.fees.removeChangeTitle", { month: formatDate(month, "yearMonth") }),
      message: t("family.fees.removeChangeMessage"),
    });
    if (!isConfirmed) return;
    submitEdit({ operationId: "deleteFeeChange", input: { path: { ...path, month } }, label });
  }

  return {
    form,
    month,
    isMoving,
    selectMonth,
    validateMonth,
    saveChange: form.handleSubmit(saveChange),
    removeChange,
  };
}
