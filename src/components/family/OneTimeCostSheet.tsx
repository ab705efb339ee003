import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { confirmDeletion } from "../../state/dialog";
import { enqueueEdit } from "../../sync/editQueue";
import type { Enrollment, FeeItemValues } from "../../types/household";
import { formatDate, getSeoulMonth } from "../../utils/dates";
import {
  convertToValues,
  createFeeItemValues,
  splitFeeItems,
  validateDiscounts,
} from "../../utils/family/enrollmentForms";
import {
  clampMonth,
  getMonthlyItems,
  getOneTimeCosts,
  isActiveInMonth,
} from "../../utils/family/fees";
import { FormField } from "../forms/FormField";
import { MonthField } from "../forms/MonthField";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { Button } from "../ui/Button";
import { FeeItemFields } from "./FeeItemFields";

export interface OneTimeCostTarget {
  enrollment: Enrollment;
  /** Omit this to add a cost. */
  cost?: Schemas["OneTimeCost"];
  refusedEditId?: string;
}

interface CostValues {
  month: string;
  /** One item, in the shape that FeeItemFields edits. */
  items: FeeItemValues[];
}

type OneTimeCostSheetProps = OneTimeCostTarget & Pick<SheetProps, "isOpen" | "onClose">;

export function OneTimeCostSheet({
  enrollment,
  cost,
  refusedEditId,
  ...sheetProps
}: OneTimeCostSheetProps) {
  const { t } = useTranslation();
  const form = useForm<CostValues>({
    defaultValues: {
      month: cost?.month ?? clampMonth(enrollment, getSeoulMonth()),
      items: cost
        ? convertToValues([], [cost])
        : [{ ...createFeeItemValues(""), recurrence: "oneTime" }],
    },
  });
  const path = { childId: enrollment.childId, enrollmentId: enrollment.id };
  const { label } = enrollment;

  function validateMonth(month: string, { items }: CostValues) {
    if (!isActiveInMonth(enrollment, month)) return t("family.fees.monthOutside");
    const otherCosts = getOneTimeCosts(enrollment, month).filter(({ id }) => id !== cost?.id);
    return validateDiscounts([
      ...convertToValues(getMonthlyItems(enrollment, month), otherCosts),
      ...items,
    ]);
  }

  function saveCost({ month, items }: CostValues) {
    const [newCost] = splitFeeItems(items, month).oneTimeCosts;
    // The button can be pressed again while the sheet slides out.
    if (!sheetProps.isOpen || !newCost) return;
    const body = { ...newCost, id: cost?.id ?? newCost.id };
    enqueueEdit({ operationId: "saveOneTimeCost", input: { path, body }, label }, refusedEditId);
    sheetProps.onClose();
  }

  async function deleteCost({ id: costId, label: costLabel, month }: Schemas["OneTimeCost"]) {
    const isConfirmed = await confirmDeletion({
      title: t("family.costs.deleteTitle", { label: costLabel }),
      message: t("family.costs.deleteMessage", { month: formatDate(month, "yearMonth") }),
    });
    if (!isConfirmed) return;
    enqueueEdit(
      { operationId: "deleteOneTimeCost", input: { path: { ...path, costId } }, label },
      refusedEditId,
    );
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={t(cost ? "family.costs.title" : "family.costs.add")}
      action={
        cost && { label: t("common.delete"), color: "dangerText", onPress: () => deleteCost(cost) }
      }
      isDirty={form.formState.isDirty}
      footer={<Button label={t("common.save")} onPress={form.handleSubmit(saveCost)} />}
      {...sheetProps}
    >
      <FormProvider {...form}>
        <FeeItemFields index={0} isRecurrenceFixed />
      </FormProvider>
      <FormField control={form.control} name="month" validate={validateMonth}>
        {({ value, onChange, error }) => (
          <MonthField
            label={t("family.costs.month")}
            value={value}
            error={error}
            onChange={onChange}
          />
        )}
      </FormField>
    </Sheet>
  );
}
