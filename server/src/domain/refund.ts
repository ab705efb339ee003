import { z } from "zod";
import { shiftDate } from "../time/seoulTime.ts";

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
  const basis = period.sessions.length > 0 ? "sessions" : "calendarDays";
  const units = basis === "sessions" ? period.sessions : listCalendarDays(period);
  const elapsedUnits = units.filter(({ date }) => date <= noticeDate);
  const share = getRefundShare(sumMinutes(elapsedUnits), sumMinutes(units));
  return {
    refundKRW: Math.ceil((amountKRW * SIXTHS_BY_SHARE[share]) / 6),
    share,
    basis,
    elapsedCount: elapsedUnits.length,
    totalCount: units.length,
  };
}

function getRefundShare(elapsedMinutes: number, totalMinutes: number): RefundShare {
  if (elapsedMinutes === 0) return "all";
  if (elapsedMinutes * 3 < totalMinutes) return "twoThirds";
  return elapsedMinutes * 2 < totalMinutes ? "half" : "none";
}

function listCalendarDays({ startDate, endDate }: TeachingPeriod): TeachingPeriod["sessions"] {
  const days = [];
  for (let date = startDate; date <= endDate; date = shiftDate(date, 1)) {
    days.push({ date, minutes: 24 * 60 });
  }
  return days;
}

function sumMinutes(units: TeachingPeriod["sessions"]): number {
  return units.reduce((total, { minutes }) => total + minutes, 0);
}
