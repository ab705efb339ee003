import { sumBy } from "../../../collections.ts";
import { getDayInMonth, getWeekday } from "../../../time/seoulTime.ts";
import type { EnrollmentSchedule, EnrollmentSlot, FeeItem, StoredEnrollment } from "./schemas.ts";

/** Only the current week and teaching period read the schedules, so the oldest can be dropped. */
const MAX_SCHEDULE_COUNT = 40;

const PAYMENT_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

export type EnrollmentPeriod = Pick<StoredEnrollment, "startMonth" | "endMonth">;

export function isActiveInMonth({ startMonth, endMonth }: EnrollmentPeriod, month: string) {
  return month >= startMonth && (endMonth === null || month <= endMonth);
}

function sumFeeItems(items: FeeItem[]): number {
  return sumBy(items, ({ isDiscount, amountKRW }) => (isDiscount ? -amountKRW : amountKRW));
}

/** Excludes one-time costs. */
export function calculateMonthlyFee(enrollment: StoredEnrollment, month: string): number {
  if (!isActiveInMonth(enrollment, month)) return 0;
  const latestChange = enrollment.feeChanges.findLast((change) => change.month <= month);
  return sumFeeItems((latestChange ?? enrollment).items);
}

export function calculateMonthTotal(enrollment: StoredEnrollment, month: string): number {
  if (!isActiveInMonth(enrollment, month)) return 0;
  const costs = enrollment.oneTimeCosts.filter((cost) => cost.month === month);
  return calculateMonthlyFee(enrollment, month) + sumFeeItems(costs);
}

/** Returns a month in which the discounts exceed the fees. */
export function findNegativeMonth(enrollment: StoredEnrollment): string | undefined {
  const { startMonth, feeChanges, oneTimeCosts } = enrollment;
  const months = [startMonth, ...[...feeChanges, ...oneTimeCosts].map(({ month }) => month)];
  return months.find(
    (month) =>
      calculateMonthlyFee(enrollment, month) < 0 || calculateMonthTotal(enrollment, month) < 0,
  );
}

/** Days 29 to 31 fall on the last day of a shorter month. */
export function listPaymentDaysOn(date: string): number[] {
  return PAYMENT_DAYS.filter((day) => getDayInMonth(date.slice(0, 7), day) === date);
}

export function appendSchedule(schedules: EnrollmentSchedule[], schedule?: EnrollmentSchedule) {
  if (!schedule) return schedules;
  const earlierSchedules = schedules.filter(({ fromDate }) => fromDate < schedule.fromDate);
  return [...earlierSchedules, schedule].slice(-MAX_SCHEDULE_COUNT);
}

export function getSlotsOnDate(schedules: EnrollmentSchedule[], date: string): EnrollmentSlot[] {
  const schedule = schedules.findLast(({ fromDate }) => fromDate <= date) ?? schedules[0];
  const weekday = getWeekday(date);
  return schedule?.slots.filter((slot) => slot.weekday === weekday) ?? [];
}
