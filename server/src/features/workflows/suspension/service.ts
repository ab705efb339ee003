import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import type { KeyContext } from "../../../keyedHash.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { hashMailbox } from "../../identity/suspensions/mailbox.ts";
import {
  deleteSuspensions,
  insertSuspension,
  isSuspended,
} from "../../identity/suspensions/queries.ts";
import { findUserByEmail, getUser, lockUser } from "../../identity/users/queries.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";

export function suspendUser(
  operatorContext: OperatorContext & KeyContext,
  email: string,
  reason: string,
) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db } = context;
    const user = await findUserByEmail(db, email);
    if (!user || !(await lockUser(db, user.id))) {
      throw new OperatorError(`No user has the address ${email}.`);
    }
    const mailboxUser = { userId: user.id, mailboxHash: hashMailbox(context, email) };
    if (await isSuspended(db, mailboxUser))
      throw new OperatorError(`${email} is already suspended.`);

    await insertSuspension(db, mailboxUser);
    await recordAuditEvent(context, "operator", {
      action: "userSuspended",
      subjectName: (await getUser(db, user.id)).displayName,
      details: { reason },
    });
    await enqueueNotification(context, {
      kind: "moderation",
      recipients: [user.id],
      title: {
        ko: "글쓰기, 문의, 신고가 제한되었어요",
        en: "Your posts, inquiries and reports are suspended",
      },
      body: {
        ko: `사유: ${reason}\n출결, 안전 알림을 비롯한 다른 기능은 그대로 쓸 수 있어요.`,
        en: `Reason: ${reason}\nAttendance, safety alerts and everything else work as before.`,
      },
    });
  });
}

/** Also lifts the suspension of an address whose account was deleted. */
export function unsuspendUser(operatorContext: OperatorContext & KeyContext, email: string) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db } = context;
    const user = await findUserByEmail(db, email);
    const rowCount = await deleteSuspensions(db, hashMailbox(context, email), user?.id ?? null);
    if (rowCount === 0) throw new OperatorError(`${email} is not suspended.`);

    await recordAuditEvent(context, "operator", {
      action: "userUnsuspended",
      subjectName: user ? (await getUser(db, user.id)).displayName : undefined,
    });
    if (!user) return;
    await enqueueNotification(context, {
      kind: "moderation",
      recipients: [user.id],
      title: { ko: "이용 제한이 풀렸어요", en: "Your suspension has ended" },
      body: {
        ko: "다시 글을 쓰고 문의와 신고를 보낼 수 있어요.",
        en: "You can post, inquire and report again.",
      },
    });
  });
}
