import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { upsertCancellation } from "../classes/changeQueries.ts";
import { getSessionPeriod } from "../classes/sessionRules.ts";
import { listClassSessions } from "../classes/sessionService.ts";
import { insertClosedDays, type ClosedAccount } from "./queries.ts";

const CANCELLATION = { isCancelled: true, isReopened: false, note: "" };

/**
 * Nobody could check in between `closedAt` and now, so no session that started then may count as an
 * absence. Call it after the account is marked open, because a closed one has no later sessions.
 */
export async function excludeClosedPeriod(
  { db, clock }: DatabaseContext,
  { accountId, closedAt }: ClosedAccount,
): Promise<void> {
  const closingTime = new Date(closedAt);
  const now = clock.now();
  const range = { startDate: formatSeoulDate(closingTime), endDate: formatSeoulDate(now) };
  await insertClosedDays(db, accountId, range);

  const rosters = await listClassSessions(db, { accountId, classIds: null }, range);
  for (const { classSession } of rosters) {
    const { startsAt } = getSessionPeriod(classSession);
    if (classSession.state === "scheduled" && startsAt >= closingTime && startsAt < now) {
      await upsertCancellation(db, classSession, CANCELLATION);
    }
  }
}
