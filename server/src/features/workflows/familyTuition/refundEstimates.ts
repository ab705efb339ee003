import { listRefundSteps } from "../../../domain/refund.ts";
import { getDayInMonth, listDates, shiftDate, shiftMonth } from "../../../time/seoulTime.ts";
import { calculateMonthlyFee, getSlotsOnDate } from "../../family/enrollments/rules.ts";
import type { StoredEnrollment } from "../../family/enrollments/schemas.ts";
import type { LinkedSchedule } from "../familySchedule/schemas.ts";
import type { RefundEstimate } from "./schemas.ts";

/** A phone that is offline this long still has an estimate for the period that has begun. */
const LOOKAHEAD_DAYS = 14;

type Period = Pick<RefundEstimate, "month" | "periodKind" | "startDate" | "endDate">;

/** Lists the teaching period that contains `today`, and the next if it starts soon. */
function listPeriods(startDay: number, today: string): Period[] {
  const lastStartDate = shiftDate(today, LOOKAHEAD_DAYS);
  return [-1, 0, 1]
    .map((offset): Period => {
      const month = shiftMonth(today.slice(0, 7), offset);
      const startDate = getDayInMonth(month, startDay);
      const endDate = shiftDate(getDayInMonth(shiftMonth(month, 1), startDay), -1);
      const periodKind = startDay === 1 ? "calendarMonth" : "paymentDay";
      return { month, periodKind, startDate, endDate };
    })
    .filter(({ startDate, endDate }) => endDate >= today && startDate <= lastStartDate);
}

/** An academy counts from the first of the month or from the payment day, so both are estimated. */
export function listEstimatedPeriods({ paymentDay }: StoredEnrollment, today: string): Period[] {
  return [...new Set([1, paymentDay ?? 1])].flatMap((startDay) => listPeriods(startDay, today));
}

/** A `linkedSchedule` replaces the enrollment's weekly times. */
export function estimateRefund(
  enrollment: StoredEnrollment,
  period: Period,
  linkedSchedule: LinkedSchedule | undefined,
): RefundEstimate {
  const { startDate, endDate } = period;
  const classSessions =
    linkedSchedule?.classSessions.filter(
      ({ date, status }) => date >= startDate && date <= endDate && status !== "cancelled",
    ) ??
    listDates(startDate, endDate).flatMap((date) =>
      getSlotsOnDate(enrollment.schedules, date).map(({ start, end }) => ({
        date,
        start,
        end,
        isAllDay: false,
      })),
    );
  // When one session's times are unknown, all count equally.
  const hasUnknownTimes = classSessions.some(({ isAllDay }) => isAllDay);
  const sessions = classSessions.map(({ date, start, end }) => ({
    date,
    minutes: hasUnknownTimes ? 1 : convertToMinutes(end) - convertToMinutes(start),
  }));
  const amountKRW = calculateMonthlyFee(enrollment, period.month);
  return {
    enrollmentId: enrollment.id,
    invoiceId: null,
    ...period,
    amountKRW,
    laterKRW: 0,
    balanceKRW: 0,
    sessionDates: sessions.map(({ date }) => date),
    steps: listRefundSteps(amountKRW, { startDate, endDate, sessions }),
  };
}

function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
