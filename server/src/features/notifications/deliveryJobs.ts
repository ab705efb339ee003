import { z } from "zod";
import type { Context } from "../../dependencies.ts";
import { PushError } from "../../integrations/push/PushError.ts";
import { defineJob, type Job, type WorkerPoolName } from "../../jobs/defineJob.ts";
import { enqueueJob } from "../../jobs/queries.ts";
import { listPendingPushes, type PendingPush } from "./deliveryQueries.ts";
import { isTopicEnabled, NOTIFICATION_KINDS } from "./kinds.ts";

const RETRY_DELAYS_MS = [3000, 30_000, 300_000];

/** The queue's own attempts cover a killed process or a database outage, not a failed push. */
const MAX_JOB_ATTEMPTS = 25;

const payloadSchema = z.object({
  notificationIds: z.array(z.string()),
  retryCount: z.int().default(0),
});

type DeliveryJob = Job<z.output<typeof payloadSchema>>;

/** A failed push is enqueued again by itself, so its retry repeats no other push of the batch. */
async function deliverPush(
  { db, logger, pushSender }: Context,
  { title, body, data }: PendingPush,
  { job, retryCount }: { job: DeliveryJob; retryCount: number },
): Promise<void> {
  const { notificationId, userId } = data;
  try {
    await pushSender.send(userId, title, body, data);
  } catch (error) {
    const backoffMs = RETRY_DELAYS_MS[retryCount];
    if (backoffMs === undefined) {
      logger.error({ err: error, notificationId }, "push failed on its last retry");
      return;
    }
    logger.warn({ err: error, notificationId, retryCount }, "push failed");
    await enqueueJob(
      db,
      job,
      { notificationIds: [notificationId], retryCount: retryCount + 1 },
      { delayMs: Math.max(backoffMs, error instanceof PushError ? error.retryAfterMs : 0) },
    );
  }
}

function defineDeliveryJob(name: string, workerPool: WorkerPoolName): DeliveryJob {
  const job: DeliveryJob = defineJob({
    name,
    workerPool,
    maxAttempts: MAX_JOB_ATTEMPTS,
    payload: payloadSchema,
    async run({ notificationIds, retryCount }, context) {
      const pushes = await listPendingPushes(context.db, notificationIds);
      const enabledPushes = pushes.filter(({ data, storedSettings }) =>
        isTopicEnabled(NOTIFICATION_KINDS[data.kind].topic, storedSettings),
      );
      await Promise.all(
        enabledPushes.map((push) => deliverPush(context, push, { job, retryCount })),
      );
    },
  });
  return job;
}

export const deliverUrgentPushesJob = defineDeliveryJob("deliverUrgentPushes", "urgent");
export const deliverPushesJob = defineDeliveryJob("deliverPushes", "push");
