import { calculateRefund, type TeachingPeriod } from "../../../domain/refund.ts";
import { getDayInMonth, listDates, shiftDate, shiftMonth } from "../../../time/seoulTime.ts";
import type { CreditWorking } from "./feeSchemas.ts";
import {
  countDays,
  isOneTimeItem,
  isSettlementItem,
  sumKnownAmounts,
  type LedgerInvoice,
  type NewItem,
  type Period,
} from "./ledger.ts";
import type { InvoiceLine, Proration } from "./schemas.ts";

const REFUND_DEADLINE_DAYS = 5;
const MAX_MONTH_DAY_COUNT = 31;

export function getRefundDeadline(lastActiveDate: string): string {
  return shiftDate(lastActiveDate, REFUND_DEADLINE_DAYS);
}

/** The statute covers tuition and extras, and not a textbook or arrears. */
export function sumTeachingFee(items: InvoiceLine[]): number {
  const feeItems = items.filter((item) => !isOneTimeItem(item) && !isSettlementItem(item));
  return Math.max(0, sumKnownAmounts(feeItems));
}

/** The share of `feeKRW` for the sessions on the billed dates, rounded down to the won. */
function prorateFee(feeKRW: number, period: TeachingPeriod, isBilled: (date: string) => boolean) {
  const hasSessions = period.sessions.length > 0;
  const dates = hasSessions
    ? period.sessions.map(({ date }) => date)
    : listDates(period.startDate, period.endDate);
  const billedCount = dates.filter(isBilled).length;
  return {
    basis: hasSessions ? ("sessions" as const) : ("calendarDays" as const),
    billedCount,
    totalCount: dates.length,
    amountKRW: Math.floor((feeKRW * billedCount) / dates.length),
  };
}

/** Null when a student who starts on `firstDate` misses nothing. */
export function calculateProration(
  items: InvoiceLine[],
  period: TeachingPeriod,
  firstDate: string,
): Proration | null {
  const feeKRW = sumTeachingFee(items);
  const { amountKRW, ...counts } = prorateFee(feeKRW, period, (date) => date >= firstDate);
  return amountKRW < feeKRW ? { ...counts, firstDate, reductionKRW: feeKRW - amountKRW } : null;
}

export function buildProrationItem({ billedCount, totalCount, reductionKRW }: Proration): NewItem {
  return { kind: "proration", label: `${billedCount}/${totalCount}`, amountKRW: -reductionKRW };
}

/** The last day before the student's first pause or withdrawal inside `period`. */
export function findStopDate(activeDates: string[], period: Period): string | undefined {
  return activeDates.find(
    (date, index) => date < period.endDate && activeDates[index + 1] !== shiftDate(date, 1),
  );
}

/** The part of `period` from `startDate` on. */
export function trimPeriod(period: TeachingPeriod, startDate: string): TeachingPeriod {
  const sessions = period.sessions.filter(({ date }) => date >= startDate);
  return { startDate, endDate: period.endDate, sessions };
}

/**
 * The statute refunds a period of over a month by the month: a share of the month that contains
 * `date`, and all of the rest, `laterKRW`. The fee is divided by calendar days.
 */
export function getRunningMonth(feeKRW: number, period: TeachingPeriod, date: string) {
  const dayCount = countDays(period);
  if (dayCount <= MAX_MONTH_DAY_COUNT) return { period, feeKRW, laterKRW: 0 };

  const { startDate } = period;
  const nextMonth = shiftMonth(startDate.slice(0, 7), 1);
  const rest = trimPeriod(period, getDayInMonth(nextMonth, Number(startDate.slice(-2))));
  const restKRW = Math.floor((feeKRW * countDays(rest)) / dayCount);
  if (date >= rest.startDate) return { period: rest, feeKRW: restKRW, laterKRW: 0 };

  const endDate = shiftDate(rest.startDate, -1);
  const sessions = period.sessions.filter((session) => session.date <= endDate);
  return { period: { startDate, endDate, sessions }, feeKRW: feeKRW - restKRW, laterKRW: restKRW };
}

/**
 * The statutory share of the fee, counted from the student's first active day. A student who returns
 * in the same period pays for the remaining sessions. Null when the student does not stop in it.
 */
export function calculateCredit(
  items: InvoiceLine[],
  fullPeriod: TeachingPeriod,
  activeDates: string[],
): CreditWorking | null {
  const [startDate] = activeDates;
  const lastDate = findStopDate(activeDates, fullPeriod);
  if (!startDate || !lastDate) return null;

  const period = trimPeriod(fullPeriod, startDate);
  const periodFeeKRW = sumTeachingFee(items);
  const { period: month, feeKRW, laterKRW } = getRunningMonth(periodFeeKRW, period, lastDate);
  const { refundKRW: shareKRW, ...working } = calculateRefund(feeKRW, month, lastDate);
  const refundKRW = shareKRW + laterKRW;
  const isResumed = (date: string) => date > lastDate && activeDates.includes(date);
  const resumedKRW = Math.min(refundKRW, prorateFee(periodFeeKRW, period, isResumed).amountKRW);
  return { ...working, lastDate, feeKRW, laterKRW, resumedKRW, creditKRW: refundKRW - resumedKRW };
}

export function listCreditItems(working: CreditWorking | null): NewItem[] {
  if (!working || working.creditKRW === 0) return [];
  const refundDueOn = getRefundDeadline(working.lastDate);
  return [{ kind: "credit", label: null, amountKRW: -working.creditKRW, refundDueOn }];
}

/** Cancels everything but arrears and the one-time charges from the student's active days. */
export function listVoidItems(invoice: LedgerInvoice, lastActiveDate: string): NewItem[] {
  const voidedItems = invoice.items.filter((item) => {
    if (item.kind === "charge") return item.createdOn > lastActiveDate;
    return item.kind !== "arrears" && !isSettlementItem(item);
  });
  const knownKRW = sumKnownAmounts(voidedItems);
  const owesUnknownAmount =
    invoice.balanceKRW === null ||
    invoice.items.some(({ kind, amountKRW }) => kind === "void" && amountKRW === null);

  const item = {
    kind: "void",
    label: null,
    refundDueOn: getRefundDeadline(lastActiveDate),
  } as const;
  return [
    ...(knownKRW > 0 ? [{ ...item, amountKRW: -knownKRW }] : []),
    ...(owesUnknownAmount ? [{ ...item, amountKRW: null }] : []),
  ];
}
