import { getDayInMonth, listDates, shiftDate, shiftMonth } from "../../../time/seoulTime.ts";
import { isActiveOn } from "../rosterEntries/isActiveOn.ts";
import { getFeeInMonth, listFeeLines } from "./feeRules.ts";
import type { BillingEntry, InvoiceDraft, Period } from "./ledger.ts";

/** A first period also covers the days between the enrollment and the payment day. */
export function getTeachingPeriod(entry: BillingEntry, month: string): Period {
  const startDay = entry.periodKind === "paymentDay" ? entry.paymentDay : 1;
  const startDate = getDayInMonth(month, startDay);
  const startsEarly = entry.enrolledOn.startsWith(month) && entry.enrolledOn < startDate;
  return {
    startDate: startsEarly ? entry.enrolledOn : startDate,
    endDate: shiftDate(getDayInMonth(shiftMonth(month, 1), startDay), -1),
  };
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
  const items = listFeeLines(getFeeInMonth(entry, month));
  if (!firstDate || items.length === 0) return null;

  const paymentDate = getDayInMonth(month, entry.paymentDay);
  const dueOn = paymentDate < firstDate ? firstDate : paymentDate;
  return { rosterEntryId: entry.id, month, dueOn, ...period, items };
}
