import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { Language } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { hasLinkedRecords, insertUser, lockUser } from "../../identity/users/queries.ts";
import type { IssuedSession } from "../../identity/signIn/schemas.ts";
import type { Client } from "../../identity/signIn/service.ts";
import type { LockedChild } from "../children/queries.ts";
import { lockChild } from "../children/service.ts";
import { notifyAccessChanges } from "../accessChanges/notifyAccessChanges.ts";
import { describePairing } from "../accessChanges/phoneChanges.ts";
import {
  deleteOtherSessions,
  deleteUserSessions,
  type Session,
} from "../../identity/sessions/queries.ts";
import { createSession, findSession } from "../../identity/sessions/service.ts";
import { isPairedByEmail, setLinkedStudent } from "./childLinkQueries.ts";
import { lockChildAsConsentingGuardian } from "./consentService.ts";
import { issueLinkCode, redeemLinkCode } from "./linkCodeService.ts";

/** A pairing code must never open a session of an account that signs in by mail. */
async function assertNotPairedByEmail({ db }: Context, child: LockedChild) {
  if (await isPairedByEmail(db, child)) {
    throw new ApiError("childAlreadyPaired", `childId ${child.id} is paired with a mail account`);
  }
}

export function issuePairingCode(context: Context, childId: string, userId: string) {
  return runWithTransactionContext(context, async (transactionContext) => {
    const child = await lockChildAsConsentingGuardian(transactionContext, { childId, userId });
    await assertNotPairedByEmail(transactionContext, child);
    return issueLinkCode(transactionContext, { kind: "pairing", childId, issuedByUserId: userId });
  });
}

/**
 * A child's next phone gets the same user, which keeps the child's history. The earlier phone loses
 * its session, and with it its location share.
 */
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
      await deleteUserSessions(transactionContext.db, userId);
      await notifyAccessChanges(transactionContext, [describePairing(child)]);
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
    await deleteOtherSessions(db, student);
    await notifyAccessChanges(transactionContext, [describePairing(child)]);
  });
}

/** After a paired student signs in by mail, makes the session of `token` the child's only one. */
export function replacePairedPhone(context: Context, token: string) {
  return runWithTransactionContext(context, async (transactionContext) => {
    const childId = (await findSession(transactionContext, token))?.linkedChildId;
    if (!childId) return;
    const child = await lockChild(transactionContext, childId);
    // Read again under the lock: a concurrent sign-in may have ended this session.
    const session = await findSession(transactionContext, token);
    if (session?.linkedChildId !== childId) return;

    await deleteOtherSessions(transactionContext.db, session);
    await notifyAccessChanges(transactionContext, [describePairing(child)]);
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
