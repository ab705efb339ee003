import { subDays } from "date-fns";

export const REOPENING_WINDOW_DAYS = 30;

/** An account that closed at or after the returned instant can be reopened. An earlier one is erased. */
export function getReopeningCutoff(now: Date): Date {
  return subDays(now, REOPENING_WINDOW_DAYS);
}
