import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context, DatabaseContext } from "../../../dependencies.ts";
import { deleteSession } from "../../identity/sessions/queries.ts";
import { notifyAccessChanges } from "../accessChanges/notifyAccessChanges.ts";
import { describeStudentSignOut, describeUnpairing } from "../accessChanges/phoneChanges.ts";
import type { LockedChild } from "../children/queries.ts";
import { lockChild } from "../children/service.ts";
import {
  deleteExpiredStudentSessions,
  deleteIssuedSession,
  isPairedByEmail,
  isPairedByGuardian,
  setLinkedStudent,
} from "./childLinkQueries.ts";
import { withdrawConsents } from "./consentQueries.ts";
import { deletePairingCodes } from "./linkCodeQueries.ts";

export async function unpairStudent(context: DatabaseContext, childId: string) {
  await unlinkStudent(context, await lockChild(context, childId));
  await deletePairingCodes(context.db, childId);
  await withdrawConsents(context.db, { childId }, context.clock.now());
}

export async function endOwnPairing(context: DatabaseContext, childId: string, userId: string) {
  const { studentUserId } = await lockChild(context, childId);
  // A concurrent request can have ended or replaced the pairing.
  if (studentUserId === userId) await unpairStudent(context, childId);
}

/** Ends the session, or the pairing by mail, that a code of `guardianId` gave the student. */
export async function revokeIssuedPairing(
  context: DatabaseContext,
  child: LockedChild,
  guardianId: string,
) {
  if (await isPairedByGuardian(context.db, child.id, guardianId)) {
    await unlinkStudent(context, child);
  } else if (await deleteIssuedSession(context.db, child, guardianId)) {
    await notifyAccessChanges(context, [describeStudentSignOut(child)]);
  }
}

export async function endStudentSession(context: Context, child: LockedChild, sessionId: string) {
  const userId = child.studentUserId;
  if (userId && (await deleteSession(context.db, { userId, sessionId }))) {
    await notifyAccessChanges(context, [describeStudentSignOut(child)]);
  }
}

/** A guardian cannot end a session of an account that signs in by mail. */
export async function revokeStudentSession(context: Context, childId: string, sessionId: string) {
  const child = await lockChild(context, childId);
  if (await isPairedByEmail(context.db, child)) return;
  await endStudentSession(context, child, sessionId);
}

export function endExpiredStudentSessions(context: Context, now: Date) {
  return runWithTransactionContext(context, async (transactionContext) => {
    const children = await deleteExpiredStudentSessions(transactionContext.db, now);
    await notifyAccessChanges(transactionContext, children.map(describeStudentSignOut));
  });
}

async function unlinkStudent(context: DatabaseContext, child: LockedChild) {
  if (!child.studentUserId) return;
  await setLinkedStudent(context.db, child.id, null);
  await notifyAccessChanges(context, [describeUnpairing(child, child.studentUserId)]);
}
