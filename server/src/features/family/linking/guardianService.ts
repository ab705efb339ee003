import type { Context } from "../../../dependencies.ts";
import { appendHonorific } from "../../../domain/localizedText.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { getUser } from "../../identity/users/queries.ts";
import type { LockedChild } from "../children/queries.ts";
import { enforceChildLimit, lockChild } from "../children/service.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { deleteGuardian, insertGuardian, revokeIssuedStudentAccess } from "./childLinkQueries.ts";
import { withdrawConsents } from "./consentQueries.ts";
import { redeemLinkCode } from "./linkCodeService.ts";

export function acceptGuardianInvite(context: Context, code: string, userId: string) {
  const entry = { kind: "guardianInvite", code, throttleSubject: userId } as const;
  return redeemLinkCode(context, entry, async (transactionContext, { child }) => {
    // Before the insert, so that only the existing guardians are recipients.
    await notifyNewGuardian(transactionContext, child, userId);
    if (!(await insertGuardian(transactionContext.db, child.id, userId, context.clock.now()))) {
      throw new ApiError("alreadyGuardian", `user is already a guardian of childId ${child.id}`);
    }
    await enforceChildLimit(transactionContext.db, userId);
    return { childId: child.id, childName: child.name };
  });
}

/** The primary guardian removes any other guardian; the others can only remove themselves. */
export async function removeGuardian(
  context: Context,
  actorId: string,
  { childId, guardianId }: { childId: string; guardianId: string },
) {
  const { parentId } = await lockChild(context, childId);
  if (actorId !== parentId && actorId !== guardianId) {
    throw new ApiError("forbidden", `user is not parentId of childId ${childId}`);
  }
  if (guardianId === parentId) {
    throw new ApiError("primaryGuardianNotRemovable", `guardianId ${guardianId} is the parentId`);
  }
  await revokeGuardianAccess(context, childId, guardianId);
}

/** The guardian's codes and notifications for the child are deleted by their foreign keys. */
export async function revokeGuardianAccess(
  { db, clock }: Context,
  childId: string,
  userId: string,
) {
  await revokeIssuedStudentAccess(db, childId, userId);
  await withdrawConsents(db, { childId, userId }, clock.now());
  await deleteGuardian(db, childId, userId);
}

async function notifyNewGuardian(context: Context, child: LockedChild, userId: string) {
  const { displayName } = await getUser(context.db, userId);
  await enqueueNotification(context, {
    kind: "familyLinkChange",
    recipients: "guardians",
    childId: child.id,
    sourceUserId: userId,
    title: { ko: "새 보호자가 연결됐어요", en: "Guardian added" },
    body: {
      ko: `${appendHonorific(displayName)}이 ${child.name} 학생의 보호자가 되었어요.`,
      en: `${displayName} is now a guardian of ${child.name}.`,
    },
  });
}
