import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { deliverToInboxes, requireRecipients } from "../inboxDelivery/service.ts";
import { enforceNoticeLimits } from "./limits.ts";
import { deleteNotice, hasRecipientOutsideScope, insertNotice, type NoticeKey } from "./queries.ts";
import type { NoticeInput } from "./schemas.ts";

export async function sendNotice(context: Context, scope: AccountScope, input: NoticeInput) {
  const recipients = await requireRecipients(context.db, scope, input.rosterEntryIds);
  await enforceNoticeLimits(context, scope.accountId, recipients.length);
  const { id } = await insertNotice(context.db, scope.accountId, input, context.clock.now());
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

export async function removeNotice(db: Database, key: NoticeKey): Promise<void> {
  if (await hasRecipientOutsideScope(db, key)) {
    throw new ApiError(
      "sharedWithOtherClasses",
      `noticeId ${key.noticeId} has recipients outside the member's scope`,
    );
  }
  await deleteNotice(db, key);
}
