import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { AuditActor } from "../../identity/audit/events.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { findOpenAccountForUpdate, getOwner, type NamedAccount } from "../accounts/queries.ts";
import { lockOwnedAccount } from "../accounts/service.ts";
import { clearBankAccount } from "../billing/settingsQueries.ts";
import { addAcademyMember, removeAcademyMember } from "../members/service.ts";
import { notifyOfCancellation, notifyOfNewOwner, notifySuccessor } from "./notifications.ts";
import {
  deleteUserVerification,
  deleteTransfer,
  findSuccessorMember,
  insertTransfer,
  promoteToOwner,
} from "./queries.ts";

/** Ends a waiting transfer, if there is one, and notifies the party other than `actor`. */
async function cancelTransfer(
  context: DatabaseContext,
  actor: { userId: string },
  account: NamedAccount,
): Promise<void> {
  const { db } = context;
  const { accountId, academyId } = account;
  const successor = await findSuccessorMember(db, accountId);
  if (!successor) return;

  await deleteTransfer(db, accountId);
  await deleteUserVerification(db, academyId, successor.userId);
  await recordAuditEvent(context, actor, {
    action: "transferCancelled",
    accountId,
    subjectId: successor.memberId,
    subjectName: successor.displayName,
  });
  const recipient = actor.userId === successor.userId ? await getOwner(db, accountId) : successor;
  await notifyOfCancellation(context, account, recipient.userId);
}

/** Replaces an earlier successor. */
export async function nameSuccessor(
  context: DatabaseContext,
  owner: AcademyMember,
  memberId: string,
): Promise<void> {
  const { db, clock } = context;
  const { accountId } = owner;
  const account = await lockOwnedAccount(db, owner);
  if ((await findSuccessorMember(db, accountId))?.memberId === memberId) return;

  await cancelTransfer(context, owner, account);
  await insertTransfer(db, { accountId, memberId }, clock.now());
  const successor = await findSuccessorMember(db, accountId);
  if (!successor) {
    throw new ApiError("notFound", `memberId ${memberId} is not staff of accountId ${accountId}`);
  }
  await recordAuditEvent(context, owner, {
    action: "successorNamed",
    accountId,
    subjectId: memberId,
    subjectName: successor.displayName,
  });
  await notifySuccessor(context, account, successor.userId);
}

export async function withdrawTransfer(context: DatabaseContext, owner: AcademyMember) {
  await cancelTransfer(context, owner, await lockOwnedAccount(context.db, owner));
}

/** Locks and returns the academy's open account if its owner named `userId`. */
export async function findOfferedAccount(
  { db }: DatabaseContext,
  academyId: string,
  userId: string,
) {
  const account = await findOpenAccountForUpdate(db, academyId);
  const successor = account && (await findSuccessorMember(db, account.accountId));
  return successor?.userId === userId ? account : null;
}

export async function declineOffer(context: DatabaseContext, academyId: string, userId: string) {
  const account = await findOfferedAccount(context, academyId, userId);
  if (account) await cancelTransfer(context, { userId }, account);
}

/** Ends the owner's membership and makes `userId` the owner. Lock the account first. */
export async function replaceOwner(
  context: DatabaseContext,
  actor: AuditActor,
  account: NamedAccount,
  userId: string,
): Promise<void> {
  const { db } = context;
  const { accountId } = account;
  const formerOwner = await getOwner(db, accountId);
  await deleteTransfer(db, accountId);
  await removeAcademyMember(context, actor, { accountId, memberId: formerOwner.memberId });
  await clearBankAccount(db, accountId);
  await deleteUserVerification(db, account.academyId, formerOwner.userId);
  if (!(await promoteToOwner(db, accountId, userId))) {
    await addAcademyMember(context, actor, { accountId, userId, role: "owner" });
  }

  const owner = await getOwner(db, accountId);
  await recordAuditEvent(context, actor, {
    action: "ownershipTransferred",
    accountId,
    subjectId: owner.memberId,
    subjectName: owner.displayName,
    details: { formerOwnerName: formerOwner.displayName },
  });
  await notifyOfNewOwner(context, account, formerOwner.userId);
}
