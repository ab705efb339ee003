import { subHours } from "date-fns/subHours";
import { getSeoulDate } from "../../utils/dates";
import { useNow } from "./useNow";

const DAY_START_HOUR = 4;

/** Returns the attendance day as YYYY-MM-DD. Until 04:00 in Seoul it is still the day before. */
export function useAttendanceDate(): string {
  return getSeoulDate(subHours(useNow(), DAY_START_HOUR));
}
