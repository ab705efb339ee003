import { groupItems } from "../../collections.ts";
import type { Database } from "../../db/query.ts";
import type { DatabaseContext } from "../../dependencies.ts";
import { enqueueDelivery } from "./enqueueDelivery.ts";
import {
  insertNotifications,
  lockFamilyUsers,
  lockMemberUsers,
  type NewNotification,
  type NotificationContent,
} from "./enqueueQueries.ts";
import type { NotificationKind } from "./kinds.ts";
import {
  isMemberRecipient,
  listRecipientIds,
  type FamilyUser,
  type MemberUser,
} from "./recipients.ts";

function addressContent(
  content: NotificationContent,
  family: FamilyUser[],
  members: MemberUser[],
): NewNotification[] {
  const { recipients, ...fields } = content;
  if (content.recipients !== "members") {
    return listRecipientIds(content, family).map((userId) => ({ ...fields, userId }));
  }
  return members
    .filter((member) => isMemberRecipient(member, content))
    .map(({ userId, memberId, academyId }) => ({ ...fields, userId, memberId, academyId }));
}

/** Returns one notification for each recipient of each of `contents`. */
async function addressNotifications(
  db: Database,
  contents: NotificationContent[],
): Promise<NewNotification[]> {
  const childIds = contents.flatMap(({ childId }) => childId ?? []);
  const familiesByChildId = groupItems(await lockFamilyUsers(db, childIds), (user) => user.childId);

  const accountIds = contents.flatMap((content) =>
    content.recipients === "members" ? content.accountId : [],
  );
  const members = accountIds.length > 0 ? await lockMemberUsers(db, accountIds) : [];

  return contents.flatMap((content) =>
    addressContent(content, familiesByChildId.get(content.childId ?? "") ?? [], members),
  );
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
  await enqueueDelivery(db, kind, notificationIds);
}

/** `enqueueNotifications` for one text. */
export function enqueueNotification(
  context: DatabaseContext,
  { kind, ...content }: NotificationContent & { kind: NotificationKind },
): Promise<void> {
  return enqueueNotifications(context, kind, [content]);
}
