import { subYears } from "date-fns";

const LEDGER_RETENTION_YEARS = 5;

export function getLedgerCutoff(now: Date): Date {
  return subYears(now, LEDGER_RETENTION_YEARS);
}
