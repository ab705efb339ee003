import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context, DatabaseContext } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { hashCode } from "../../identity/codes/singleUseCodes.ts";
import { getUser } from "../../identity/users/queries.ts";
import {
  describeGuardianDeletion,
  describeGuardianRemoval,
  describeNewGuardian,
  describeNewPrimaryGuardian,
} from "../accessChanges/guardianChanges.ts";
import { notifyAccessChanges } from "../accessChanges/notifyAccessChanges.ts";
import { findChildForUpdate, listOtherGuardians, type LockedChild } from "../children/queries.ts";
import {
  enforceChildLimit,
  lockChild,
  lockChildAsPrimaryGuardian,
  removeChild,
} from "../children/service.ts";
import { deleteGuardian, insertGuardian, setPrimaryGuardian } from "./childLinkQueries.ts";
import { withdrawConsents } from "./consentQueries.ts";
import { findAcceptedGuardianInvite, setAcceptedInvite } from "./linkCodeQueries.ts";
import { issueLinkCode, redeemLinkCode } from "./linkCodeService.ts";
import { revokeIssuedPairing } from "./unpairingService.ts";

export function issueGuardianInvite(context: Context, childId: string, userId: string) {
  return runWithTransactionContext(context, async (transactionContext) => {
    await lockChildAsPrimaryGuardian(transactionContext, childId, userId);
    return issueLinkCode(transactionContext, {
      kind: "guardianInvite",
      childId,
      issuedByUserId: userId,
    });
  });
}

export async function acceptGuardianInvite(context: Context, code: string, userId: string) {
  const codeHash = hashCode(context, code);
  const acceptedInvite = await findAcceptedGuardianInvite(context.db, userId, codeHash);
  // This is a retry after a lost response.
  if (acceptedInvite) return acceptedInvite;

  const entry = { kind: "guardianInvite", code, throttleSubject: userId } as const;
  return redeemLinkCode(context, entry, async (transactionContext, { child }) => {
    const { db, clock } = transactionContext;
    if (!(await insertGuardian(db, child.id, userId, clock.now()))) {
      throw new ApiError("alreadyGuardian", `user is already a guardian of childId ${child.id}`);
    }
    await enforceChildLimit(db, userId);
    await setAcceptedInvite(db, { childId: child.id, userId }, codeHash);
    const guardian = await getUser(db, userId);
    await notifyAccessChanges(transactionContext, [describeNewGuardian(child, guardian)]);
    return { childId: child.id, childName: child.name };
  });
}

/** The primary guardian removes any other guardian; the others can only remove themselves. */
export async function removeGuardian(
  context: Context,
  actorId: string,
  { childId, guardianId }: { childId: string; guardianId: string },
) {
  const child = await lockChild(context, childId);
  if (actorId !== child.parentId && actorId !== guardianId) {
    throw new ApiError("primaryGuardianRequired", `user is not parentId of childId ${childId}`);
  }
  if (guardianId === child.parentId) {
    throw new ApiError("primaryGuardianNotRemovable", `guardianId ${guardianId} is the parentId`);
  }
  const invitedGuardians = await listOtherGuardians(context.db, childId, child.parentId);
  const guardian = invitedGuardians.find(({ id }) => id === guardianId);
  if (!guardian) return;

  await revokeGuardianAccess(context, child, guardianId);
  await notifyAccessChanges(context, [describeGuardianRemoval(child, guardian)]);
}

/** For the deletion of `userId`'s account: the child passes to another guardian, or is deleted. */
export async function removeDeletedGuardian(
  context: DatabaseContext,
  childId: string,
  userId: string,
) {
  const child = await findChildForUpdate(context.db, childId);
  if (!child) return;
  const [successor] = await listOtherGuardians(context.db, childId, userId);
  if (!successor) return removeChild(context, userId, childId);

  await revokeGuardianAccess(context, child, userId);
  await notifyAccessChanges(context, [describeGuardianDeletion(child)]);
  if (child.parentId === userId) {
    await setPrimaryGuardian(context.db, childId, successor.id);
    await notifyAccessChanges(context, [describeNewPrimaryGuardian(child, successor)]);
  }
}

/** The guardian's codes and notifications for the child are deleted by their foreign keys. */
async function revokeGuardianAccess(context: DatabaseContext, child: LockedChild, userId: string) {
  await withdrawConsents(context.db, { childId: child.id, userId }, context.clock.now());
  await deleteGuardian(context.db, child.id, userId);
  await revokeIssuedPairing(context, child, userId);
}
