import type { Schemas } from "../api/types";
import { shiftMonth } from "./dates";

const LAST_DAY_FOR_PREVIOUS_MONTH = 20;

/** Reports are written around the end of a month. `today` is YYYY-MM-DD. */
export function getDefaultReportPeriod(today: string): string {
  const month = today.slice(0, 7);
  return Number(today.slice(8)) <= LAST_DAY_FOR_PREVIOUS_MONTH ? shiftMonth(month, -1) : month;
}

export function isSendable({ status, isLinked }: Schemas["ReportSummary"]): boolean {
  return status === "draft" && isLinked;
}
