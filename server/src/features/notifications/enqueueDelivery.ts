import { splitIntoBatches } from "../../collections.ts";
import type { Database } from "../../db/query.ts";
import { enqueueJob } from "../../jobs/queries.ts";
import { insertPendingAlarmPushes } from "./alarmQueries.ts";
import { deliverAlarmPushesJob, deliverPushesJob, deliverUrgentPushesJob } from "./deliveryJobs.ts";
import { isAlarmKind, NOTIFICATION_KINDS, type NotificationKind } from "./kinds.ts";
import { mailAlarmJob } from "./mailAlarmJob.ts";

const NOTIFICATIONS_PER_JOB = 20;
const ALARM_MAIL_DELAY_MS = 60_000;

const JOBS_BY_PRIORITY = {
  alarm: deliverAlarmPushesJob,
  high: deliverUrgentPushesJob,
  normal: deliverPushesJob,
};

/** Jobs after the first run later, so that a fan-out does not delay a push to a few users. */
async function enqueuePushJobs(db: Database, kind: NotificationKind, ids: string[]) {
  const job = JOBS_BY_PRIORITY[NOTIFICATION_KINDS[kind].priority];
  const batches = [...splitIntoBatches(ids, NOTIFICATIONS_PER_JOB)];
  for (const [index, notificationIds] of batches.entries()) {
    const priority = index === 0 ? 0 : 1;
    await enqueueJob(db, job, { notificationIds, retryCount: 0 }, { priority });
  }
}

/** Each mail has its own job, so the retry of one repeats no other. */
async function enqueueMailJobs(db: Database, ids: string[]) {
  const options = { delayMs: ALARM_MAIL_DELAY_MS, priority: 1 };
  for (const notificationId of ids) await enqueueJob(db, mailAlarmJob, { notificationId }, options);
}

/** Enqueues the jobs that deliver the stored notifications `ids`. */
export async function enqueueDelivery(db: Database, kind: NotificationKind, ids: string[]) {
  if (kind === "alarm") await insertPendingAlarmPushes(db, ids);
  await enqueuePushJobs(db, kind, ids);
  if (isAlarmKind(kind)) await enqueueMailJobs(db, ids);
}
