import type { DatabaseContext } from "../../../dependencies.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { notifyLinkedFamilies } from "../accounts/notifyLinkedFamilies.ts";
import type { NamedAccount } from "../accounts/queries.ts";

export function notifySuccessor(
  context: DatabaseContext,
  { academyId, academyName }: NamedAccount,
  userId: string,
) {
  return enqueueNotification(context, {
    kind: "verificationResult",
    recipients: [userId],
    academyId,
    title: { ko: "새 원장으로 지정되었어요", en: "You were named as the next owner" },
    body: {
      ko: `사업자 인증을 마치면 ${academyName}의 원장이 돼요.`,
      en: `Verify your business to become the owner of ${academyName}.`,
    },
  });
}

export function notifyOfCancellation(
  context: DatabaseContext,
  { academyId, academyName }: NamedAccount,
  userId: string,
) {
  return enqueueNotification(context, {
    kind: "verificationResult",
    recipients: [userId],
    academyId,
    title: { ko: "학원 넘기기가 취소되었어요", en: "The transfer was cancelled" },
    body: {
      ko: `${academyName}의 원장은 바뀌지 않아요.`,
      en: `${academyName} keeps its current owner.`,
    },
  });
}

/** Notifies the families, the members and the former owner. */
export async function notifyOfNewOwner(
  context: DatabaseContext,
  { accountId, academyId, academyName }: NamedAccount,
  formerOwnerId: string,
) {
  const title = { ko: `${academyName} 원장님이 바뀌었어요`, en: `${academyName} has a new owner` };
  await notifyLinkedFamilies(context, accountId, {
    title,
    body: {
      ko: "출결, 성적, 납부 기록은 그대로이고 이제 새 원장님이 볼 수 있어요. 원하지 않으면 학원 연결을 끊을 수 있어요.",
      en: "Attendance, grades and payments stay, and the new owner can now see them. You can unlink from the academy at any time.",
    },
  });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: "members",
    accountId,
    permission: "readRoster",
    academyId,
    title,
    body: { ko: "학생과 기록은 그대로 남아 있어요.", en: "Every student and record stays." },
  });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: [formerOwnerId],
    title,
    body: {
      ko: "학원을 넘겼어요. 이제 이 학원의 학생과 기록을 볼 수 없어요.",
      en: "The transfer is complete. You no longer have access to its students and records.",
    },
  });
}
