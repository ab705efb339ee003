import type { Schemas } from "../api/types";
import { shiftMonth } from "./dates";

const LAST_DAY_FOR_PREVIOUS_MONTH = 20;

/**
 * Reports are written around the end of a month, so a month starts with the previous one as the
 * default, unless none of `entries` was enrolled then. `today` is YYYY-MM-DD.
 */
export function getDefaultReportPeriod(today: string, entries: { enrolledOn: string }[]): string {
  const month = today.slice(0, 7);
  const isEarlyInMonth = Number(today.slice(8)) <= LAST_DAY_FOR_PREVIOUS_MONTH;
  const hadStudents = entries.some(({ enrolledOn }) => enrolledOn < `${month}-01`);
  return isEarlyInMonth && hadStudents ? shiftMonth(month, -1) : month;
}

export function isSendable({ status, isLinked }: Schemas["ReportSummary"]): boolean {
  return status === "draft" && isLinked;
}
