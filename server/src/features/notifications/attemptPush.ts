import { differenceInMilliseconds } from "date-fns";
import type { Context } from "../../dependencies.ts";
import { PushError } from "../../integrations/push/PushError.ts";
import type { PendingPush } from "./deliveryQueries.ts";
import { getRetryDelayMs } from "./deliveryRules.ts";
import { recordFailedPush } from "./failedPushQueries.ts";

/** Returns the delay of the next attempt in ms, or null when the push is sent or given up. */
export async function attemptPush(
  context: Context,
  push: PendingPush,
  retryCount: number,
): Promise<number | null> {
  const { db, clock, logger, pushSender } = context;
  const { notificationId, userId, kind } = push.data;
  const startedAt = clock.now();
  try {
    await pushSender.send(userId, push.title, push.body, push.data);
    return null;
  } catch (error) {
    const failedAt = clock.now();
    const delayMs = getRetryDelayMs({
      kind,
      retryCount,
      durationMs: differenceInMilliseconds(failedAt, startedAt),
      notificationAgeMs: differenceInMilliseconds(failedAt, push.createdAt),
      retryAfterMs: error instanceof PushError ? error.retryAfterMs : 0,
    });
    if (delayMs === null) {
      logger.error({ err: error, notificationId, kind }, "push failed on its last retry");
      await recordFailedPush(db, { notificationId, reason: String(error) }, failedAt);
    } else {
      logger.warn({ err: error, notificationId, kind, retryCount }, "push failed");
    }
    return delayMs;
  }
}
