import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import type { RootStackParamList } from "../../types/navigation";
import { confirmDeletion } from "../../state/dialog";
import type { Enrollment } from "../../types/household";
import { formatDate, getSeoulMonth } from "../../utils/dates";
import {
  createFeeItemValues,
  parseFeeItems,
  type FeeItemValues,
} from "../../utils/family/enrollmentForms";
import { clampMonth, getItemsInMonth } from "../../utils/family/fees";

interface FeeChangeValues {
  month: string;
  items: FeeItemValues[];
}

export function useFeeChangeForm(enrollment: Enrollment, params: RootStackParamList["FeeChange"]) {
  const { t } = useTranslation();

  function getStoredItems(month: string): FeeItemValues[] {
    const items = getItemsInMonth(enrollment, clampMonth(enrollment, month));
    return items.length > 0 ? items : [createFeeItemValues(t("family.fees.tuition"))];
  }

  const initialMonth = params.month ?? clampMonth(enrollment, getSeoulMonth());
  const form = useForm<FeeChangeValues>({
    defaultValues: { month: initialMonth, items: params.items ?? getStoredItems(initialMonth) },
  });
  const { isDirty } = form.formState;
  const submitEdit = useSubmitEdit(isDirty, params.refusedEditId);
  const month = useWatch({ control: form.control, name: "month" });
  const path = { childId: params.childId, enrollmentId: enrollment.id, month };
  const { label } = enrollment;

  /** Shows the selected month's own fees, unless that would replace what the user has entered. */
  function selectMonth(selectedMonth: string) {
    if (isDirty || params.items) form.setValue("month", selectedMonth, { shouldValidate: true });
    else form.reset({ month: selectedMonth, items: getStoredItems(selectedMonth) });
  }

  function saveChange({ items }: FeeChangeValues) {
    const body = { items: parseFeeItems(items) };
    submitEdit({ operationId: "saveFeeChange", input: { path, body }, label });
  }

  async function removeChange() {
    const isConfirmed = await confirmDeletion({
      title: t("family.fees.removeChangeTitle", { month: formatDate(month, "yearMonth") }),
      message: t("family.fees.removeChangeMessage"),
    });
    if (isConfirmed) submitEdit({ operationId: "deleteFeeChange", input: { path }, label });
  }

  return { form, month, selectMonth, saveChange: form.handleSubmit(saveChange), removeChange };
}
