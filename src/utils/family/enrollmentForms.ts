import { t } from "i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { Schemas } from "../../api/types";
import { filterMonthlyItems, sumFeeItems, type FeeItem } from "./fees";

export const MAX_FEE_ITEM_COUNT = fieldLimits.saveFeeChange.items;
export const MAX_FEE_LABEL_LENGTH = fieldLimits.saveFeeChange["items.label"];

/** A fee item in a form. `amountKRW` is the value of a MoneyField. */
export type FeeItemValues = Omit<FeeItem, "amountKRW"> & { amountKRW: number | null };

export function createFeeItemValues(label: string): FeeItemValues {
  return { label, amountKRW: null, recurrence: "monthly", isDiscount: false };
}

/** A course that is not regular is priced for its whole period, so it is charged once. */
export function convertCourseToItems(course: Schemas["Course"]): FeeItem[] {
  const tuition = { label: t("family.fees.tuition"), amountKRW: course.monthlyFeeKRW };
  return [tuition, ...course.extras].map(({ label, amountKRW }) => ({
    label: label.slice(0, MAX_FEE_LABEL_LENGTH),
    amountKRW,
    recurrence: course.isRegular ? "monthly" : "oneTime",
    isDiscount: false,
  }));
}

/** Omits items whose amount is still empty or unreadable. */
export function parseFeeItems(values: FeeItemValues[]): FeeItem[] {
  return values.flatMap(({ label, amountKRW, recurrence, isDiscount }) =>
    amountKRW === null || Number.isNaN(amountKRW)
      ? []
      : [{ label: label.trim(), amountKRW, recurrence, isDiscount }],
  );
}

export function validateDiscounts(values: FeeItemValues[]): string | undefined {
  const items = parseFeeItems(values);
  const lowestTotalKRW = Math.min(sumFeeItems(items), sumFeeItems(filterMonthlyItems(items)));
  return lowestTotalKRW < 0 ? t("family.fees.discountTooLarge") : undefined;
}

export function validateEndMonth(endMonth: string, { startMonth }: { startMonth: string }) {
  return endMonth < startMonth ? t("family.enrollment.endBeforeStart") : undefined;
}
