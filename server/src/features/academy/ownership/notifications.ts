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
      ko: "출결, 성적, 납부 기록은 그대로이고 이제 새 원장님이 볼 수 있어요. 학원비를 보내기 전에 입금 계좌를 다시 확인해 주세요. 원하지 않으면 학원 연결을 끊을 수 있어요.",
      en: "Attendance, grades and payments stay, and the new owner can now see them. Confirm the bank account before you pay. You can unlink from the academy at any time.",
    },
  });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: "members",
    accountId,
    permission: "readRoster",
    classIds: null,
    academyId,
    title,
    body: { ko: "학생과 기록은 그대로 남아 있어요.", en: "Every student and record stays." },
  });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: "members",
    accountId,
    permission: "manageAccount",
    academyId,
    title: { ko: "입금 계좌를 등록해 주세요", en: "Add your bank account" },
    body: {
      ko: `이전 원장님의 계좌는 ${academyName} 청구서에 나오지 않아요. 수납 설정에서 새 계좌를 등록하고, 출석 기기도 확인해 주세요.`,
      en: `${academyName}'s invoices do not show the former owner's account. Add yours in the billing settings, and check the kiosks.`,
    },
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
