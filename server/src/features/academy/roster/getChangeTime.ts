import { formatSeoulDate, formatSeoulTime } from "../../../time/seoulTime.ts";

/** Returns the time (HH:mm) on `fromDate` from which a change that is saved at `now` applies. */
export function getChangeTime(fromDate: string, now: Date): string {
  return fromDate === formatSeoulDate(now) ? formatSeoulTime(now) : "00:00";
}
