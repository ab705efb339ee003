import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import {
  insertInboxItems,
  listDeliveredItems,
  lockRecipients,
  markItemsCorrected,
  type AddressedRecord,
  type DeliveredItem,
} from "./queries.ts";
import type { InboxKind } from "./schemas.ts";

interface Delivery {
  kind: InboxKind;
  records: AddressedRecord[];
  createPushText: (item: DeliveredItem) => { title: LocalizedText; body: LocalizedText };
}

/** Throws unless each of `rosterEntryIds` is in `scope`. Repeated ids count once. */
export async function requireRecipients(
  db: Database,
  scope: AccountScope,
  rosterEntryIds: string[],
) {
  const recipients = await lockRecipients(db, scope, rosterEntryIds);
  const missingCount = new Set(rosterEntryIds).size - recipients.length;
  if (missingCount > 0) {
    throw new ApiError(
      "recipientNotOnRoster",
      `${missingCount} of rosterEntryIds are not in the member's scope`,
    );
  }
  return recipients;
}

/** Adds each record to its student's inbox and notifies the linked families. */
export async function deliverToInboxes(
  context: Context,
  { kind, records, createPushText }: Delivery,
): Promise<void> {
  const items = await insertInboxItems(context.db, kind, records, context.clock.now());
  await notifyFamilies(context, { kind, createPushText }, items);
}

/** Marks each record as corrected in its inbox and notifies the families that can read it. */
export async function deliverCorrections(
  context: Context,
  { recordIds, ...delivery }: Omit<Delivery, "records"> & { recordIds: string[] },
): Promise<void> {
  const items = await markItemsCorrected(context.db, delivery.kind, recordIds, context.clock.now());
  await notifyFamilies(context, delivery, items);
}

/** Notifies the families that can read the records. Call it before the records are deleted. */
export async function notifyDeletions(
  context: Context,
  { recordIds, ...delivery }: Omit<Delivery, "records"> & { recordIds: string[] },
): Promise<void> {
  const items = await listDeliveredItems(context.db, delivery.kind, recordIds);
  await notifyFamilies(context, delivery, items, { opensItem: false });
}

async function notifyFamilies(
  context: Context,
  { kind, createPushText }: Omit<Delivery, "records">,
  items: DeliveredItem[],
  { opensItem = true } = {},
): Promise<void> {
  await enqueueNotifications(
    context,
    kind,
    items.map((item) => ({
      ...createPushText(item),
      recipients: kind === "notice" ? "family" : "guardians",
      childId: item.childId,
      academyId: item.academyId,
      recordId: opensItem ? item.id : undefined,
    })),
  );
}
