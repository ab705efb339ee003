import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import {
  insertInboxItems,
  lockRecipients,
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
  await enqueueNotifications(
    context,
    kind,
    items.map((item) => ({
      ...createPushText(item),
      recipients: kind === "notice" ? "family" : "guardians",
      childId: item.childId,
      academyId: item.academyId,
      recordId: item.id,
    })),
  );
}
