import { z } from "zod";
import type { Context } from "../../dependencies.ts";
import { defineJob, type Job, type WorkerPoolName } from "../../jobs/defineJob.ts";
import { enqueueJob } from "../../jobs/queries.ts";
import { deletePendingAlarmPush } from "./alarmQueries.ts";
import { attemptPush } from "./attemptPush.ts";
import { listPendingPushes, type PendingPush } from "./deliveryQueries.ts";
import { isSuperseded } from "./deliveryRules.ts";
import { isTopicEnabled, NOTIFICATION_KINDS } from "./kinds.ts";

/** The queue's own attempts cover a killed process or a database outage, not a failed push. */
const MAX_JOB_ATTEMPTS = 25;

const payloadSchema = z.object({
  notificationIds: z.array(z.string()),
  retryCount: z.int().default(0),
});

type DeliveryJob = Job<z.output<typeof payloadSchema>>;

function shouldSendPush({ data: { kind }, storedSettings, laterKinds }: PendingPush): boolean {
  const isEnabled = isTopicEnabled(NOTIFICATION_KINDS[kind].topic, storedSettings);
  return isEnabled && !isSuperseded(kind, laterKinds);
}

/** A failed push is enqueued again by itself, so its retry repeats no other push of the batch. */
async function deliverPush(
  context: Context,
  push: PendingPush,
  { job, retryCount }: { job: DeliveryJob; retryCount: number },
): Promise<void> {
  const { notificationId, kind } = push.data;
  const delayMs = await attemptPush(context, push, retryCount);
  if (delayMs !== null) {
    const payload = { notificationIds: [notificationId], retryCount: retryCount + 1 };
    await enqueueJob(context.db, job, payload, { delayMs, priority: 1 });
  } else if (kind === "alarm") {
    await deletePendingAlarmPush(context.db, notificationId);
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
      await Promise.all(
        pushes
          .filter(shouldSendPush)
          .map((push) => deliverPush(context, push, { job, retryCount })),
      );
    },
  });
  return job;
}

export const deliverAlarmPushesJob = defineDeliveryJob("deliverAlarmPushes", "alarm");
export const deliverUrgentPushesJob = defineDeliveryJob("deliverUrgentPushes", "urgent");
export const deliverPushesJob = defineDeliveryJob("deliverPushes", "push");
