import type { Context } from "../../../dependencies.ts";
import { deliverToInboxes, requireRecipients } from "../inboxDelivery/service.ts";
import { insertNotice } from "./queries.ts";
import type { NoticeInput } from "./schemas.ts";

export async function sendNotice(context: Context, academyId: string, input: NoticeInput) {
  const recipients = await requireRecipients(context.db, academyId, input.rosterEntryIds);
  const { id } = await insertNotice(context.db, academyId, input, context.clock.now());
  await deliverToInboxes(context, {
    kind: "notice",
    records: recipients.map(({ rosterEntryId }) => ({ rosterEntryId, recordId: id })),
    createPushText: ({ academyName, childName }) => ({
      title: {
        ko: `${academyName} 공지 · ${childName}`,
        en: `Notice from ${academyName} · ${childName}`,
      },
      body: { ko: input.title, en: input.title },
    }),
  });
  return { id, deliveredCount: recipients.filter(({ isLinked }) => isLinked).length };
}
