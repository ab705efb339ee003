import type { DatabaseContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { appendHonorific } from "../../../domain/localizedText.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { describeAssignment, getAssignment } from "./assignment.ts";
import type { ChangedMember, MemberKey } from "./queries.ts";
import type { LockedMember } from "./staffQueries.ts";

function notifyOwner(
  context: DatabaseContext,
  { accountId, memberId }: MemberKey,
  message: { title: LocalizedText; body: LocalizedText },
) {
  return enqueueNotification(context, {
    kind: "staffChange",
    recipients: "members",
    accountId,
    permission: "manageMembers",
    recordId: memberId,
    ...message,
  });
}

export function notifyOwnerOfBankAccountChange(context: DatabaseContext, manager: MemberKey) {
  return notifyOwner(context, manager, {
    title: { ko: "입금 계좌가 바뀌었어요", en: "The bank account changed" },
    body: {
      ko: "실장님이 청구서에 나오는 계좌를 바꿨어요. 수납 설정에서 확인해 주세요.",
      en: "A manager changed the account that invoices show. Check it in the billing settings.",
    },
  });
}

export function notifyOwnerOfJoining(
  context: DatabaseContext,
  member: ChangedMember,
  academyName: string,
) {
  return notifyOwner(context, member, {
    title: { ko: "초대를 수락했어요", en: "Invite accepted" },
    body: {
      ko: `${appendHonorific(member.displayName)}이 이제 ${academyName}에서 함께 일해요.`,
      en: `${member.displayName} joined ${academyName}.`,
    },
  });
}

export function notifyOwnerOfLeaving(
  context: DatabaseContext,
  member: ChangedMember,
  academyName: string,
) {
  return notifyOwner(context, member, {
    title: { ko: "함께 일하던 분이 나갔어요", en: "A staff member left" },
    body: {
      ko: `${appendHonorific(member.displayName)}이 ${academyName}에서 나갔어요. 남긴 기록은 그대로 있어요.`,
      en: `${member.displayName} left ${academyName}. What they recorded stays.`,
    },
  });
}

export function notifyMemberOfAssignment(context: DatabaseContext, member: LockedMember) {
  const { userId, academyId, academyName } = member;
  const assignment = describeAssignment(getAssignment(member));
  return enqueueNotification(context, {
    kind: "membershipChange",
    recipients: [userId],
    academyId,
    title: {
      ko: `${academyName}에서 맡은 일이 바뀌었어요`,
      en: `Your role at ${academyName} changed`,
    },
    body: { ko: `지금 맡은 일: ${assignment.ko}`, en: `You are now: ${assignment.en}` },
  });
}

export function notifyMemberOfRemoval(
  context: DatabaseContext,
  { userId, academyName }: LockedMember,
) {
  return enqueueNotification(context, {
    kind: "membershipChange",
    recipients: [userId],
    title: { ko: `${academyName} 소속이 끝났어요`, en: `You were removed from ${academyName}` },
    body: {
      ko: "이제 이 학원의 학생과 기록을 볼 수 없어요.",
      en: "You no longer have access to its students and records.",
    },
  });
}
