import type { RequestBody, Schemas } from "../../api/types";
import type { Enrollment } from "../../types/household";
import { sumBy } from "../collections";

export type FeeItem = Schemas["FeeItem"];

/** The fees from `month` until the next period. One-time items are charged in `month` only. */
export type FeePeriod = Schemas["FeeChange"];

export function getEnrollmentDetails(
  enrollment: Enrollment,
): Required<RequestBody<"updateEnrollment">> {
  const { academyId, label, subject, startMonth, endMonth } = enrollment;
  return { academyId, label, subject, startMonth, endMonth };
}

/** Returns the month of the enrollment that is nearest to `month`. `endMonth` is inclusive. */
export function clampMonth({ startMonth, endMonth }: Enrollment, month: string): string {
  if (month < startMonth) return startMonth;
  return endMonth !== null && month > endMonth ? endMonth : month;
}

export function isActiveInMonth(enrollment: Enrollment, month: string): boolean {
  return clampMonth(enrollment, month) === month;
}

export function hasEndedBefore(enrollment: Enrollment, month: string): boolean {
  return clampMonth(enrollment, month) < month;
}

/** Returns the periods in month order. */
export function getFeePeriods(enrollment: Enrollment): FeePeriod[] {
  const changes = enrollment.feeChanges.filter(({ month }) => isActiveInMonth(enrollment, month));
  return [{ month: enrollment.startMonth, items: enrollment.items }, ...changes];
}

export function filterMonthlyItems(items: FeeItem[]): FeeItem[] {
  return items.filter((item) => item.recurrence === "monthly");
}

export function getItemsInMonth(enrollment: Enrollment, month: string): FeeItem[] {
  const period = getFeePeriods(enrollment)
    .filter((candidate) => candidate.month <= month)
    .at(-1);
  if (!period || !isActiveInMonth(enrollment, month)) return [];
  return period.month === month ? period.items : filterMonthlyItems(period.items);
}

export function getSignedAmount({ amountKRW, isDiscount }: FeeItem): number {
  return isDiscount ? -amountKRW : amountKRW;
}

export function sumFeeItems(items: FeeItem[]): number {
  return sumBy(items, getSignedAmount);
}
