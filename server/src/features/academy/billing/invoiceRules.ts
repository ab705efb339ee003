import { getDayInMonth, listDates, shiftDate, shiftMonth } from "../../../time/seoulTime.ts";
import { isActiveOn } from "../rosterEntries/isActiveOn.ts";
import { getFeeInMonth, listPeriodFeeLines } from "./feeRules.ts";
import {
  countDays,
  type BillingEntry,
  type InvoiceDraft,
  type InvoicePeriod,
  type Period,
} from "./ledger.ts";

/** A first period also covers the days between the enrollment and the payment day. */
export function getRegularPeriod(entry: BillingEntry, month: string): Period {
  const startDay = entry.periodKind === "paymentDay" ? entry.paymentDay : 1;
  const startDate = getDayInMonth(month, startDay);
  const isFirst = entry.invoicedPeriods.every((period) => period.month >= month);
  const startsEarly = isFirst && entry.enrolledOn.startsWith(month) && entry.enrolledOn < startDate;
  return {
    startDate: startsEarly ? entry.enrolledOn : startDate,
    endDate: shiftDate(getDayInMonth(shiftMonth(month, 1), startDay), -1),
  };
}

/**
 * The start of a period that follows no invoice. A return before `regularStartDate` belongs to the
 * previous month's period, so the next invoice covers it when that month has been skipped.
 */
function getStartDateAfterGap(entry: BillingEntry, month: string, regularStartDate: string) {
  if (month !== entry.nextInvoiceMonth) return regularStartDate;
  const earlyReturn = entry.statusChanges.find(
    ({ status, fromDate }) =>
      status === "active" && fromDate.startsWith(month) && fromDate < regularStartDate,
  );
  return earlyReturn?.fromDate ?? regularStartDate;
}

/**
 * The period of the month's invoice. A new one adjoins the invoices of the months before and after
 * it, so that each day is billed once. After a change of periodKind or paymentDay, that makes one
 * transition period longer or shorter than the regular one.
 */
export function getTeachingPeriod(entry: BillingEntry, month: string): InvoicePeriod {
  const [previous, invoiced, next] = [shiftMonth(month, -1), month, shiftMonth(month, 1)].map(
    (otherMonth) => entry.invoicedPeriods.find((period) => period.month === otherMonth),
  );
  if (invoiced) return invoiced;

  const regular = getRegularPeriod(entry, month);
  const startDate = previous
    ? shiftDate(previous.endDate, 1)
    : getStartDateAfterGap(entry, month, regular.startDate);
  const endDate = next ? shiftDate(next.startDate, -1) : regular.endDate;
  const isRegular = startDate === regular.startDate && endDate === regular.endDate;
  return { startDate, endDate, regularDayCount: isRegular ? null : countDays(regular) };
}

/** Whether the student is enrolled, and neither paused nor withdrawn. */
export function listActiveDates(entry: BillingEntry, { startDate, endDate }: Period): string[] {
  return listDates(startDate, endDate).filter((date) => isActiveOn(entry, date));
}

export function findFirstActiveDate(entry: BillingEntry, { startDate, endDate }: Period) {
  return [startDate, entry.enrolledOn, ...entry.statusChanges.map(({ fromDate }) => fromDate)]
    .sort()
    .find((date) => date >= startDate && date <= endDate && isActiveOn(entry, date));
}

/** Null when the student has no active day or no fee. It is never due before the first active day. */
export function draftMonthlyInvoice(entry: BillingEntry, month: string): InvoiceDraft | null {
  if (month < entry.addedMonth || month < entry.enrolledOn.slice(0, 7)) return null;
  const period = getTeachingPeriod(entry, month);
  const firstDate = findFirstActiveDate(entry, period);
  const items = listPeriodFeeLines(getFeeInMonth(entry, month), period);
  if (!firstDate || items.length === 0) return null;

  const paymentDate = getDayInMonth(month, entry.paymentDay);
  const dueOn = paymentDate < firstDate ? firstDate : paymentDate;
  return { rosterEntryId: entry.id, month, dueOn, ...period, items };
}
