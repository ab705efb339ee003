import { getSeoulMonth } from "../../utils/dates";
import { useNow } from "./useNow";

/** Returns the month in Seoul as YYYY-MM. */
export function useCurrentMonth(): string {
  return getSeoulMonth(useNow());
}
