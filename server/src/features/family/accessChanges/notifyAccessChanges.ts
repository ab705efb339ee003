import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import type { NotificationContent } from "../../notifications/enqueueQueries.ts";

export interface AccessMessage {
  title: LocalizedText;
  body: LocalizedText;
  /** A user whom the text names. The notification is deleted with that account. */
  sourceUserId?: string;
}

/** A change in who can see a child, or the end of the child's alarms or attendance alerts. */
export interface AccessChange {
  childId: string;
  /** Null only when the child no longer exists. */
  guardianMessage: AccessMessage | null;
  studentMessage?: AccessMessage;
  /** For the users whose link to the child the change ended. */
  formerUserMessages?: (AccessMessage & { userId: string })[];
}

function addressGuardians({ childId, guardianMessage }: AccessChange): NotificationContent[] {
  return guardianMessage ? [{ ...guardianMessage, childId, recipients: "guardians" }] : [];
}

function addressStudent({ childId, studentMessage }: AccessChange): NotificationContent[] {
  return studentMessage ? [{ ...studentMessage, childId, recipients: "student" }] : [];
}

function addressFormerUsers({ formerUserMessages = [] }: AccessChange): NotificationContent[] {
  return formerUserMessages.map(({ userId, ...message }) => ({ ...message, recipients: [userId] }));
}

/**
 * Notifies every guardian and the people affected, whatever their settings. Call it after the
 * changes, in their transaction.
 */
export async function notifyAccessChanges(context: DatabaseContext, changes: AccessChange[]) {
  await enqueueNotifications(context, "familyLinkChange", changes.flatMap(addressGuardians));
  await enqueueNotifications(context, "ownLinkChange", [
    ...changes.flatMap(addressStudent),
    ...changes.flatMap(addressFormerUsers),
  ]);
}
