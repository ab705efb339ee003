import { randomUUID } from "node:crypto";
import { addDays, addMinutes, addSeconds, differenceInMilliseconds, max } from "date-fns";
import { z } from "zod";
import { runInTransaction } from "../../../db/transaction.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { enqueueJob } from "../../../jobs/queries.ts";
import { findOpenAccountForShare } from "../accounts/queries.ts";
import { getListingIdentity } from "../listingChanges/queries.ts";
import { notifyTuitionChangeJob } from "./notifyTuitionChangeJob.ts";
import {
  getTuitionBatchForUpdate,
  hasFavoriteHolder,
  saveTuitionBatch,
} from "./tuitionBatchQueries.ts";
import { describeAmountChanges, mergeAmountChanges, type AmountChange } from "./tuitionChanges.ts";

const DEBOUNCE_SECONDS = 10;
const MIN_INTERVAL_MINUTES = 10;
const MAX_DAILY_NOTIFICATION_COUNT = 3;

/** `notificationTimes` is newest first. */
export function getNextNotificationTime(notificationTimes: string[], now: Date): Date {
  const [latestTime] = notificationTimes;
  const dayStartTime = notificationTimes[MAX_DAILY_NOTIFICATION_COUNT - 1];
  return max([
    addSeconds(now, DEBOUNCE_SECONDS),
    latestTime ? addMinutes(latestTime, MIN_INTERVAL_MINUTES) : now,
    dayStartTime ? addDays(dayStartTime, 1) : now,
  ]);
}

export const flushTuitionChangesJob = defineJob({
  name: "flushTuitionChanges",
  maxAttempts: 10,
  payload: z.object({ accountId: z.uuid() }),
  run: ({ accountId }, { pool, clock }) =>
    runInTransaction(pool, async (db) => {
      const account = await findOpenAccountForShare(db, accountId);
      const { pendingChanges, notificationTimes } = await getTuitionBatchForUpdate(db, accountId);
      if (!pendingChanges) return;

      if (account && pendingChanges.length > 0) {
        await enqueueJob(db, notifyTuitionChangeJob, {
          changeId: randomUUID(),
          academyId: account.academyId,
          academyName: (await getListingIdentity(db, account.academyId)).name,
          body: describeAmountChanges(pendingChanges),
        });
        notificationTimes.unshift(clock.now().toISOString());
      }
      await saveTuitionBatch(db, accountId, {
        pendingChanges: null,
        notificationTimes: notificationTimes.slice(0, MAX_DAILY_NOTIFICATION_COUNT),
      });
    }),
});

/** Adds `changes` to the academy's next notification. Call it while the academy is locked. */
export async function enqueueTuitionChanges(
  { db, clock }: DatabaseContext,
  { accountId, academyId }: AcademyMember,
  changes: AmountChange[],
) {
  // A change that concerns nobody must not delay the first one that does.
  if (!(await hasFavoriteHolder(db, academyId))) return;

  const { pendingChanges, notificationTimes } = await getTuitionBatchForUpdate(db, accountId);
  await saveTuitionBatch(db, accountId, {
    pendingChanges: mergeAmountChanges(pendingChanges ?? [], changes),
    notificationTimes,
  });

  const now = clock.now();
  const delayMs = differenceInMilliseconds(getNextNotificationTime(notificationTimes, now), now);
  const jobKey = `${flushTuitionChangesJob.name} ${accountId}`;
  await enqueueJob(db, flushTuitionChangesJob, { accountId }, { delayMs, jobKey });
}
