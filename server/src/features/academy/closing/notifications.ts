import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { notifyAccessChanges } from "../../family/accessChanges/notifyAccessChanges.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import type { ChangedMember } from "../members/queries.ts";
import { listLinkedChildren, type ClosedAccount } from "./queries.ts";

function createTitle({ academyName }: ClosedAccount): LocalizedText {
  return { ko: `${academyName} 계정이 닫혔어요`, en: `${academyName}'s account is closed` };
}

export async function notifyFamiliesOfClosing(context: DatabaseContext, account: ClosedAccount) {
  const children = await listLinkedChildren(context.db, account.accountId);
  const message = {
    title: createTitle(account),
    body: {
      ko: "이 학원의 등·하원 알림과 소식은 더 오지 않아요. 지금까지 받은 내용은 계속 볼 수 있어요.",
      en: "You will no longer get its attendance alerts or news. You can still read what you received.",
    },
  };
  await notifyAccessChanges(
    context,
    children.map(({ childId }) => ({ childId, guardianMessage: message, studentMessage: message })),
  );
}

export function notifyStaffOfClosing(
  context: DatabaseContext,
  account: ClosedAccount,
  members: ChangedMember[],
) {
  return enqueueNotification(context, {
    kind: "verificationResult",
    recipients: members.filter(({ role }) => role !== "owner").map(({ userId }) => userId),
    title: createTitle(account),
    body: {
      ko: "이제 이 학원의 학생과 기록을 볼 수 없어요.",
      en: "You no longer have access to its students and records.",
    },
  });
}
