import { shiftDate, shiftMonth } from "../../../time/seoulTime.ts";
import type { DateRange } from "./schemas.ts";

export function getDayRange(date: string): DateRange {
  return { startDate: date, endDate: date };
}

/** `month` is YYYY-MM. */
export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: shiftDate(`${shiftMonth(month, 1)}-01`, -1) };
}
