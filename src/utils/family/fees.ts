import type { RequestBody, Schemas } from "../../api/types";
import type { Enrollment } from "../../types/household";
import { sumBy } from "../collections";

export type FeeItem = Schemas["FeeItem"];

/** The monthly fees from `month` until the next period. */
export type FeePeriod = Schemas["FeeChange"];

type EnrollmentPeriod = Pick<Enrollment, "startMonth" | "endMonth">;
type ChildAtAcademy = Pick<Enrollment, "childId" | "academyId">;

export function getEnrollmentDetails(enrollment: Enrollment): RequestBody<"updateEnrollment"> {
  return {
    academyId: enrollment.academyId,
    label: enrollment.label,
    subject: enrollment.subject,
    startMonth: enrollment.startMonth,
    endMonth: enrollment.endMonth,
    courseId: enrollment.courseId,
    courseName: enrollment.courseName,
    escortNote: enrollment.escortNote,
    paymentDay: enrollment.paymentDay,
    isAutoPaid: enrollment.isAutoPaid,
    schedule: enrollment.schedules.at(-1),
  };
}

/** Whether two records concern the same child at the same directory academy. */
export function isSameLink(first: ChildAtAcademy, second: ChildAtAcademy): boolean {
  return first.childId === second.childId && first.academyId === second.academyId;
}

/** Returns the month of the enrollment that is nearest to `month`. `endMonth` is inclusive. */
export function clampMonth({ startMonth, endMonth }: EnrollmentPeriod, month: string): string {
  if (month < startMonth) return startMonth;
  return endMonth !== null && month > endMonth ? endMonth : month;
}

export function isActiveInMonth(enrollment: EnrollmentPeriod, month: string): boolean {
  return clampMonth(enrollment, month) === month;
}

export function hasEndedBefore(enrollment: EnrollmentPeriod, month: string): boolean {
  return clampMonth(enrollment, month) < month;
}

/** Returns the periods in month order. */
export function getFeePeriods(enrollment: Enrollment): FeePeriod[] {
  const changes = enrollment.feeChanges.filter(({ month }) => isActiveInMonth(enrollment, month));
  return [{ month: enrollment.startMonth, items: enrollment.items }, ...changes];
}

export function getMonthlyItems(enrollment: Enrollment, month: string): FeeItem[] {
  if (!isActiveInMonth(enrollment, month)) return [];
  const latestChange = enrollment.feeChanges.filter((change) => change.month <= month).at(-1);
  return (latestChange ?? enrollment).items;
}

export function getOneTimeCosts(enrollment: Enrollment, month: string): Schemas["OneTimeCost"][] {
  if (!isActiveInMonth(enrollment, month)) return [];
  return enrollment.oneTimeCosts.filter((cost) => cost.month === month);
}

export function getSignedAmount({ amountKRW, isDiscount }: FeeItem): number {
  return isDiscount ? -amountKRW : amountKRW;
}

export function sumFeeItems(items: FeeItem[]): number {
  return sumBy(items, getSignedAmount);
}
