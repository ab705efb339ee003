import { subDays, subYears } from "date-fns";

export const REOPENING_WINDOW_DAYS = 30;
const LEDGER_RETENTION_YEARS = 5;

/** An account that closed at or after the returned instant can be reopened. An earlier one is erased. */
export function getReopeningCutoff(now: Date): Date {
  return subDays(now, REOPENING_WINDOW_DAYS);
}

export function getLedgerCutoff(now: Date): Date {
  return subYears(now, LEDGER_RETENTION_YEARS);
}
