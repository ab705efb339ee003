import { getSeoulDate } from "../../utils/dates";
import { useNow } from "./useNow";

/** Returns the date in Seoul as YYYY-MM-DD. */
export function useToday(): string {
  return getSeoulDate(useNow());
}
