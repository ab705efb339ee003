import { differenceInMinutes } from "date-fns";
import type { Database } from "../../../db/query.ts";
import type { TeachingPeriod } from "../../../domain/refund.ts";
import { listSessionRows } from "../classes/sessionQueries.ts";
import { getSessionPeriod, getSessionState } from "../classes/sessionRules.ts";
import { listClassIdsOn } from "./entryQueries.ts";
import type { BillingEntry, Period } from "./ledger.ts";

/**
 * The period's sessions of the classes that the student is in on `date`, whatever their status. A
 * make-up session replaces teaching that was paid for elsewhere, so it does not count.
 */
export async function loadTeachingPeriod(
  db: Database,
  entry: BillingEntry,
  { startDate, endDate }: Period,
  date: string,
): Promise<TeachingPeriod> {
  const classIds = await listClassIdsOn(db, entry.id, date);
  const rows = await listSessionRows(db, { classIds }, { startDate, endDate });
  const sessions = rows
    .filter((row) => getSessionState(row) === "scheduled" && row.kind !== "makeUp")
    .map((row) => {
      const { startsAt, endsAt } = getSessionPeriod(row);
      return { date: row.date, minutes: differenceInMinutes(endsAt, startsAt) };
    });
  return { startDate, endDate, sessions };
}
