import { groupItems, splitIntoBatches } from "../../collections.ts";
import type { Database } from "../../db/query.ts";
import type { DatabaseContext } from "../../dependencies.ts";
import { enqueueJob } from "../../jobs/queries.ts";
import { deliverPushesJob, deliverUrgentPushesJob } from "./deliveryJobs.ts";
import {
  insertNotifications,
  lockFamilyUsers,
  type NewNotification,
  type NotificationContent,
} from "./enqueueQueries.ts";
import { NOTIFICATION_KINDS, type NotificationKind } from "./kinds.ts";
import { listRecipientIds } from "./recipients.ts";

const NOTIFICATIONS_PER_JOB = 20;

/** Returns one notification for each recipient of each of `contents`. */
async function addressNotifications(
  db: Database,
  contents: NotificationContent[],
): Promise<NewNotification[]> {
  const childIds = contents.flatMap(({ childId }) => childId ?? []);
  const familiesByChildId = groupItems(await lockFamilyUsers(db, childIds), (user) => user.childId);

  return contents.flatMap((content) => {
    const { recipients, ...fields } = content;
    const family = familiesByChildId.get(content.childId ?? "") ?? [];
    return listRecipientIds(content, family).map((userId) => ({ ...fields, userId }));
  });
}

/** Jobs after the first run later, so that a fan-out does not delay a push to a few users. */
async function enqueuePushJobs(db: Database, kind: NotificationKind, ids: string[]) {
  const isUrgent = NOTIFICATION_KINDS[kind].priority === "high";
  const job = isUrgent ? deliverUrgentPushesJob : deliverPushesJob;
  const batches = [...splitIntoBatches(ids, NOTIFICATIONS_PER_JOB)];
  for (const [index, notificationIds] of batches.entries()) {
    await enqueueJob(
      db,
      job,
      { notificationIds, retryCount: 0 },
      { priority: index === 0 ? 0 : 1 },
    );
  }
}

/**
 * Stores each of `contents` for its recipients, in their language, and enqueues the pushes. Call it
 * inside the transaction of the write that causes them. The time grows with the recipient count:
 * call it from a job when that count is unbounded.
 */
export async function enqueueNotifications(
  { db, clock }: DatabaseContext,
  kind: NotificationKind,
  contents: NotificationContent[],
): Promise<void> {
  const notifications = await addressNotifications(db, contents);
  const notificationIds = await insertNotifications(db, kind, notifications, clock.now());
  await enqueuePushJobs(db, kind, notificationIds);
}

/** `enqueueNotifications` for one text. */
export function enqueueNotification(
  context: DatabaseContext,
  { kind, ...content }: NotificationContent & { kind: NotificationKind },
): Promise<void> {
  return enqueueNotifications(context, kind, [content]);
}
