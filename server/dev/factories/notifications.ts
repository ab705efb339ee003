import { enqueueNotification } from "../../src/features/notifications/enqueueNotification.ts";
import type { NotificationKind } from "../../src/features/notifications/kinds.ts";
import type { FactoryContext } from "./insertRow.ts";

export const ARRIVAL_NOTIFICATION = {
  kind: "attendance",
  title: { ko: "등원 알림", en: "In" },
  body: { ko: "민준 학생이 16:00에 등원했어요.", en: "민준 arrived at 16:00." },
} as const;

/** Stores a notification for the user and enqueues its push. */
export function createNotification(
  context: FactoryContext,
  userId: string,
  kind: NotificationKind = "attendance",
): Promise<void> {
  return enqueueNotification(context, { ...ARRIVAL_NOTIFICATION, kind, recipients: [userId] });
}
