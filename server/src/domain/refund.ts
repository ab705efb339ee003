import { z } from "zod";
import { sumBy } from "../collections.ts";
import { listDates, shiftDate } from "../time/seoulTime.ts";

export const refundShareSchema = z
  .enum(["all", "twoThirds", "half", "none"])
  .meta({ id: "RefundShare" });
export type RefundShare = z.output<typeof refundShareSchema>;

export const refundBasisSchema = z.enum(["sessions", "calendarDays"]).meta({ id: "RefundBasis" });
export type RefundBasis = z.output<typeof refundBasisSchema>;

/** The days that one payment covers. Dates are YYYY-MM-DD, and `endDate` is inclusive. */
export interface TeachingPeriod {
  startDate: string;
  endDate: string;
  /** The period's class sessions. When empty, each calendar day counts equally. */
  sessions: { date: string; minutes: number }[];
}

export interface Refund {
  refundKRW: number;
  share: RefundShare;
  basis: RefundBasis;
  /** The sessions or calendar days up to and including the notice date. */
  elapsedCount: number;
  totalCount: number;
}

const SIXTHS_BY_SHARE: Record<RefundShare, number> = { all: 6, twoThirds: 4, half: 3, none: 0 };

/** The refund of 학원법 시행령 별표 4 when a student gives notice, rounded up to the won. */
export function calculateRefund(
  amountKRW: number,
  period: TeachingPeriod,
  noticeDate: string,
): Refund {
  const units = listTeachingUnits(period);
  const elapsedUnits = units.filter(({ date }) => date <= noticeDate);
  const share = getRefundShare(sumMinutes(elapsedUnits), sumMinutes(units));
  return {
    refundKRW: applyShare(amountKRW, share),
    share,
    basis: period.sessions.length > 0 ? "sessions" : "calendarDays",
    elapsedCount: elapsedUnits.length,
    totalCount: units.length,
  };
}

/** Returns the ranges of notice dates in `period` that give the same refund, in date order. */
export function listRefundSteps(amountKRW: number, period: TeachingPeriod) {
  const units = listTeachingUnits(period).toSorted((a, b) => (a.date < b.date ? -1 : 1));
  const totalMinutes = sumMinutes(units);
  const sharesByDate = new Map<string, RefundShare>([[period.startDate, "all"]]);
  let elapsedMinutes = 0;
  for (const { date, minutes } of units) {
    elapsedMinutes += minutes;
    sharesByDate.set(date, getRefundShare(elapsedMinutes, totalMinutes));
  }

  const days = [...sharesByDate].map(([firstDate, share]) => ({ firstDate, share }));
  const steps = days.filter(({ share }, index) => share !== days[index - 1]?.share);
  return steps.map((step, index) => {
    const nextStep = steps[index + 1];
    const lastDate = nextStep ? shiftDate(nextStep.firstDate, -1) : period.endDate;
    return { ...step, lastDate, refundKRW: applyShare(amountKRW, step.share) };
  });
}

function applyShare(amountKRW: number, share: RefundShare): number {
  return Math.ceil((amountKRW * SIXTHS_BY_SHARE[share]) / 6);
}

function getRefundShare(elapsedMinutes: number, totalMinutes: number): RefundShare {
  if (elapsedMinutes === 0) return "all";
  if (elapsedMinutes * 3 < totalMinutes) return "twoThirds";
  return elapsedMinutes * 2 < totalMinutes ? "half" : "none";
}

function listTeachingUnits({ startDate, endDate, sessions }: TeachingPeriod) {
  if (sessions.length > 0) return sessions;
  return listDates(startDate, endDate).map((date) => ({ date, minutes: 24 * 60 }));
}

function sumMinutes(units: TeachingPeriod["sessions"]): number {
  return sumBy(units, ({ minutes }) => minutes);
}
