import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { notifyLinkedFamilies } from "../accounts/notifyLinkedFamilies.ts";
import type { NamedAccount } from "../accounts/queries.ts";
import type { ChangedMember } from "../members/queries.ts";

function createTitle({ academyName }: NamedAccount): LocalizedText {
  return { ko: `${academyName} 계정이 닫혔어요`, en: `${academyName}'s account is closed` };
}

export async function notifyFamiliesOfClosing(context: DatabaseContext, account: NamedAccount) {
  await notifyLinkedFamilies(context, account.accountId, {
    title: createTitle(account),
    body: {
      ko: "이 학원의 등·하원 알림과 소식은 더 오지 않아요. 지금까지 받은 내용은 계속 볼 수 있어요.",
      en: "You will no longer get its attendance alerts or news. You can still read what you received.",
    },
  });
}

export function notifyStaffOfClosing(
  context: DatabaseContext,
  account: NamedAccount,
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

export async function notifyOfReopening(context: DatabaseContext, account: NamedAccount) {
  const { accountId, academyId, academyName } = account;
  const title = {
    ko: `${academyName} 계정이 다시 열렸어요`,
    en: `${academyName}'s account is open again`,
  };
  await notifyLinkedFamilies(context, accountId, {
    title,
    body: {
      ko: "인증된 원장님이 이전 기록을 볼 수 있고, 알림과 소식도 다시 와요. 원하지 않으면 학원 연결을 끊을 수 있어요.",
      en: "Its verified owner can see the earlier records, and alerts and news resume. You can unlink from the academy at any time.",
    },
  });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: "members",
    accountId,
    permission: "manageAccount",
    academyId,
    title,
    body: {
      ko: "학원 정보와 입구 위치를 확인해 주세요. 입금 계좌와 출석 기기는 다시 등록하고, 함께 일하는 분은 다시 초대해야 해요.",
      en: "Check the listing and the entrance position. Add the bank account and kiosks again, and invite your staff again.",
    },
  });
}
