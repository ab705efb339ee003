import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { Schemas } from "../../api/types";
import type { FeeItemValues } from "../../types/household";
import { sumFeeItems, type FeeItem } from "./fees";

export const MAX_FEE_ITEM_COUNT = fieldLimits.saveFeeChange.items;
export const MAX_FEE_LABEL_LENGTH = fieldLimits.saveFeeChange["items.label"];

export function createFeeItemValues(label: string): FeeItemValues {
  return { label, amountKRW: null, recurrence: "monthly", isDiscount: false };
}

export function convertToValues(items: FeeItem[], oneTimeCosts: FeeItem[] = []): FeeItemValues[] {
  return [...items, ...oneTimeCosts].map(({ label, amountKRW, isDiscount }, index) => ({
    label,
    amountKRW,
    isDiscount,
    recurrence: index < items.length ? "monthly" : "oneTime",
  }));
}

/** A course that is not regular is priced for its whole period, so it is charged once. */
export function convertCourseToItems(
  course: Pick<Schemas["Course"], "extras" | "isRegular"> & { monthlyFeeKRW: number | null },
): FeeItemValues[] {
  const tuition = { label: t("family.fees.tuition"), amountKRW: course.monthlyFeeKRW };
  return [tuition, ...course.extras].slice(0, MAX_FEE_ITEM_COUNT).map(({ label, amountKRW }) => ({
    label: label.slice(0, MAX_FEE_LABEL_LENGTH),
    amountKRW,
    recurrence: course.isRegular ? "monthly" : "oneTime",
    isDiscount: false,
  }));
}

/** Returns the items of one recurrence, without those whose amount is empty or unreadable. */
export function parseFeeItems(
  values: FeeItemValues[],
  recurrence: FeeItemValues["recurrence"],
): FeeItem[] {
  return values
    .filter((value) => value.recurrence === recurrence)
    .flatMap(({ label, amountKRW, isDiscount }) =>
      amountKRW === null || Number.isNaN(amountKRW)
        ? []
        : [{ label: label.trim(), amountKRW, isDiscount }],
    );
}

/** Separates the monthly items from the one-time ones, which become new records of `month`. */
export function splitFeeItems(values: FeeItemValues[], month: string) {
  return {
    items: parseFeeItems(values, "monthly"),
    oneTimeCosts: parseFeeItems(values, "oneTime").map((item) => ({
      ...item,
      id: randomUUID(),
      month,
    })),
  };
}

function isSameItem(first: Omit<FeeItemValues, "recurrence">, second?: FeeItem): boolean {
  return (
    first.label === second?.label &&
    first.amountKRW === second.amountKRW &&
    first.isDiscount === second.isDiscount
  );
}

export function areSameItems(first: FeeItem[], second: FeeItem[]): boolean {
  return (
    first.length === second.length && first.every((item, index) => isSameItem(item, second[index]))
  );
}

/**
 * Applies what the user changed in `values`, which started as `baseItems`, to `targetItems`. An
 * untouched item never carries one month's amount into another.
 */
export function rebaseFeeItems(
  values: FeeItemValues[],
  baseItems: FeeItem[],
  targetItems: FeeItem[],
): FeeItemValues[] {
  const isUntouched = (value: FeeItemValues, item: FeeItem) =>
    value.recurrence === "monthly" && isSameItem(value, item);
  const enteredValues = values.filter(
    (value) => !baseItems.some((item) => isUntouched(value, item)),
  );
  const replacedLabels = [
    ...baseItems.filter((item) => !values.some((value) => isUntouched(value, item))),
    ...enteredValues.filter(({ recurrence }) => recurrence === "monthly"),
  ].map(({ label }) => label);
  const keptItems = targetItems.filter(({ label }) => !replacedLabels.includes(label));
  return [...convertToValues(keptItems), ...enteredValues];
}

export function validateDiscounts(values: FeeItemValues[]): string | undefined {
  const monthlyKRW = sumFeeItems(parseFeeItems(values, "monthly"));
  const firstMonthKRW = monthlyKRW + sumFeeItems(parseFeeItems(values, "oneTime"));
  return Math.min(monthlyKRW, firstMonthKRW) < 0 ? t("family.fees.discountTooLarge") : undefined;
}

export function validateEndMonth(endMonth: string, { startMonth }: { startMonth: string }) {
  return endMonth < startMonth ? t("family.enrollment.endBeforeStart") : undefined;
}
