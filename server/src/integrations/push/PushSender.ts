import type { NotificationKind } from "../../features/notifications/kinds.ts";

/** What the app needs to open a tapped push. */
export interface PushData {
  notificationId: string;
  /** The recipient. The app ignores a tap while another account is signed in. */
  userId: string;
  kind: NotificationKind;
  childId?: string;
  academyId?: string;
  recordId?: string;
}

/** Features call `enqueueNotification`; only the delivery jobs call this. */
export interface PushSender {
  /** Rejects when the push should be retried. */
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}
