import { differenceInMinutes } from "date-fns";
import type { Database } from "../../../db/query.ts";
import type { TeachingPeriod } from "../../../domain/refund.ts";
import { getSessionPeriod } from "../classes/sessionRules.ts";
import { listClassSessions } from "../classes/sessionService.ts";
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
  const sessions = (await listClassSessions(db, { classIds }, { startDate, endDate }))
    .filter(
      ({ classSession }) => classSession.state === "scheduled" && classSession.kind !== "makeUp",
    )
    .map(({ classSession }) => {
      const { startsAt, endsAt } = getSessionPeriod(classSession);
      return { date: classSession.date, minutes: differenceInMinutes(endsAt, startsAt) };
    });
  return { startDate, endDate, sessions };
}
