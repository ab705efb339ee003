import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { Language } from "../../../domain/enums.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { hasLinkedRecords, insertUser, lockUser } from "../../identity/users/queries.ts";
import type { IssuedSession } from "../../identity/signIn/schemas.ts";
import type { Client } from "../../identity/signIn/service.ts";
import type { LockedChild } from "../children/queries.ts";
import { lockChild } from "../children/service.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import type { Session } from "../../identity/sessions/queries.ts";
import { createSession } from "../../identity/sessions/service.ts";
import { isPairedByEmail, setLinkedStudent } from "./childLinkQueries.ts";
import { insertConsent, withdrawConsents } from "./consentQueries.ts";
import { deletePairingCodes } from "./linkCodeQueries.ts";
import { issueLinkCode, redeemLinkCode } from "./linkCodeService.ts";

const PAIRING_CONSENT = {
  scopes: ["personalData", "location"],
  textVersion: TERMS_VERSION,
  method: "inAppCheckbox",
};

/** A pairing code must never open a session of an account that signs in by mail. */
async function assertNotPairedByEmail({ db }: Context, child: LockedChild) {
  if (await isPairedByEmail(db, child)) {
    throw new ApiError("childAlreadyPaired", `childId ${child.id} is paired with a mail account`);
  }
}

export function issuePairingCode(context: Context, childId: string, userId: string) {
  return runWithTransactionContext(context, async (transactionContext) => {
    const child = await lockChild(transactionContext, childId);
    await assertNotPairedByEmail(transactionContext, child);
    await insertConsent(
      transactionContext.db,
      { ...PAIRING_CONSENT, childId, userId },
      context.clock.now(),
    );
    return issueLinkCode(transactionContext, { kind: "pairing", childId, issuedByUserId: userId });
  });
}

/** A child's next phone gets the same user, which keeps the child's history. */
export function signInWithPairingCode(context: Context, code: string, client: Client) {
  const entry = { kind: "pairing", code, throttleSubject: client.clientAddress } as const;
  return redeemLinkCode<IssuedSession>(
    context,
    entry,
    async (transactionContext, { child, issuedByUserId }) => {
      await assertNotPairedByEmail(transactionContext, child);
      const userId =
        child.studentUserId ??
        (await createLinkedStudent(transactionContext, child, client.language));
      await notifyPairing(transactionContext, child);
      const token = await createSession(transactionContext, userId, issuedByUserId);
      return { token, userId, role: "student" };
    },
  );
}

export function pairSignedInStudent(context: Context, code: string, student: Session) {
  const entry = { kind: "pairing", code, throttleSubject: student.userId } as const;
  return redeemLinkCode(context, entry, async (transactionContext, { child, issuedByUserId }) => {
    const { db } = transactionContext;
    const user = await lockUser(db, student.userId);
    if (user?.role !== "student") {
      throw new ApiError("forbidden", "role changed from student during the request");
    }
    if (await hasLinkedRecords(db, student.userId)) {
      throw new ApiError("studentAlreadyPaired", `userId ${student.userId} is paired with a child`);
    }
    await assertNotPairedByEmail(transactionContext, child);
    await setLinkedStudent(db, child.id, student.userId, issuedByUserId);
    await notifyPairing(transactionContext, child);
  });
}

export async function unpairStudent({ db, clock }: Context, childId: string) {
  await setLinkedStudent(db, childId, null);
  await deletePairingCodes(db, childId);
  await withdrawConsents(db, { childId }, clock.now());
}

/** Guardians who expect attendance pushes must learn that the student ended the pairing. */
export async function endOwnPairing(context: Context, childId: string, userId: string) {
  const { name, studentUserId } = await lockChild(context, childId);
  // A concurrent request has ended or replaced the pairing.
  if (studentUserId !== userId) return;

  await unpairStudent(context, childId);
  await enqueueNotification(context, {
    kind: "familyLinkChange",
    recipients: "guardians",
    childId,
    title: { ko: "아이 휴대폰 연결이 해제됐어요", en: "Phone unpaired" },
    body: {
      ko: `${name} 학생이 연결을 해제했어요. 다시 연결할 때까지 QR 출석과 위치 공유를 쓸 수 없어요.`,
      en: `${name} ended the pairing. QR attendance and location sharing stop until you pair again.`,
    },
  });
}

async function createLinkedStudent({ db, clock }: Context, child: LockedChild, language: Language) {
  const student = await insertUser(
    db,
    { email: null, role: "student", displayName: child.name, language, termsVersion: null },
    clock.now(),
  );
  await setLinkedStudent(db, child.id, student.id);
  return student.id;
}

function notifyPairing(context: Context, child: LockedChild) {
  return enqueueNotification(context, {
    kind: "familyLinkChange",
    recipients: "guardians",
    childId: child.id,
    title: { ko: "아이 휴대폰이 연결됐어요", en: "Phone paired" },
    body: {
      ko: `${child.name} 학생의 연결 코드가 사용됐어요. 모르는 연결이라면 바로 해제해 주세요.`,
      en: `${child.name}'s pairing code was used. If you didn't expect this, unpair the phone.`,
    },
  });
}
