import type { DatabaseContext } from "../../dependencies.ts";
import { deliverPushesJob, deliverUrgentPushesJob } from "./deliveryJobs.ts";
import { insertNotificationsWithJobs, type NotificationContent } from "./enqueueQueries.ts";
import { NOTIFICATION_KINDS, type NotificationKind } from "./kinds.ts";

/**
 * Stores each of `contents` for its recipients, in their language, and enqueues the pushes. It is
 * one statement on `context.db`, so it commits with the caller's transaction. The time grows with
 * the recipient count: call it from a job when that count is unbounded.
 */
export async function enqueueNotifications(
  { db, clock }: DatabaseContext,
  kind: NotificationKind,
  contents: NotificationContent[],
): Promise<void> {
  const isUrgent = NOTIFICATION_KINDS[kind].priority === "high";
  const job = isUrgent ? deliverUrgentPushesJob : deliverPushesJob;
  await insertNotificationsWithJobs(db, { kind, contents, job, createdAt: clock.now() });
}

/** `enqueueNotifications` for one text. */
export function enqueueNotification(
  context: DatabaseContext,
  { kind, ...content }: NotificationContent & { kind: NotificationKind },
): Promise<void> {
  return enqueueNotifications(context, kind, [content]);
}
