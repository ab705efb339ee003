import { isDeepStrictEqual } from "node:util";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { generateCode, hashCode, throttleCodeEntry } from "../../identity/codes/singleUseCodes.ts";
import { consumeThrottle, type Throttle } from "../../identity/throttles/service.ts";
import { lockUser } from "../../identity/users/queries.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { getAssignedClassIds, getAssignment } from "../members/assignment.ts";
import { notifyOwnerOfJoining } from "../members/notifications.ts";
import type { MemberFields, MemberInvite } from "../members/schemas.ts";
import { addAcademyMember } from "../members/service.ts";
import { listInviteRows } from "../members/staffQueries.ts";
import {
  deleteInvite,
  deleteInviteByCode,
  findAcceptedInvite,
  findInviteByCode,
  saveAcceptedCode,
  updateInviteCode,
  upsertInvite,
} from "./queries.ts";
import type { MemberInvitePreview } from "./schemas.ts";

const INVITE_LIFETIME = { days: 7 };

export const MEMBER_INVITE_THROTTLE: Throttle = {
  name: "memberInvite",
  maxUseCount: 60,
  window: { days: 1 },
};

function recordInviteEvent(
  context: Context,
  owner: AcademyMember,
  action: "memberInvited" | "memberInviteRevoked",
  invite: MemberInvite,
) {
  return recordAuditEvent(context, owner, {
    action,
    accountId: owner.accountId,
    subjectId: invite.id,
    subjectName: invite.name,
    details: getAssignment(invite),
  });
}

function hasSameFields(first: MemberInvite, second: MemberInvite): boolean {
  return isDeepStrictEqual({ ...first, expiresAt: null }, { ...second, expiresAt: null });
}

/** A repeated `id` replaces that invite and its code. */
export async function issueMemberInvite(
  context: Context,
  owner: AcademyMember,
  fields: MemberFields & { id: string },
) {
  const { code, codeHash, expiresAt } = generateCode(context, INVITE_LIFETIME);
  const classIds = getAssignedClassIds(fields.role, fields.classIds);

  await runWithTransactionContext(context, async (transactionContext) => {
    const { db } = transactionContext;
    await lockOpenAccount(db, owner.accountId);
    // Inside the transaction, so that only a stored invite counts.
    await consumeThrottle(transactionContext, MEMBER_INVITE_THROTTLE, owner.accountId);
    const earlierInvites = await listInviteRows(db, owner.accountId, context.clock.now());
    const invite = await upsertInvite(db, owner, { ...fields, classIds, codeHash, expiresAt });
    if (!invite) throw new ApiError("notFound", `inviteId ${fields.id} belongs to another academy`);
    // This is a retry after a lost response.
    if (earlierInvites.some((earlier) => hasSameFields(earlier, invite))) return;
    await recordInviteEvent(transactionContext, owner, "memberInvited", invite);
  });
  return { code, expiresAt };
}

export async function replaceMemberInviteCode(context: Context, owner: AcademyMember, id: string) {
  const { code, codeHash, expiresAt } = generateCode(context, INVITE_LIFETIME);
  const rowCount = await updateInviteCode(context.db, owner.accountId, { id, codeHash, expiresAt });
  if (rowCount === 0) throw new ApiError("memberInviteNotFound", `inviteId ${id} does not exist`);
  return { code, expiresAt };
}

export async function revokeMemberInvite(context: Context, owner: AcademyMember, inviteId: string) {
  const invite = await deleteInvite(context.db, owner.accountId, inviteId);
  if (!invite) throw new ApiError("memberInviteNotFound", `inviteId ${inviteId} does not exist`);
  await recordInviteEvent(context, owner, "memberInviteRevoked", invite);
}

function createInvalidCodeError(): ApiError {
  return new ApiError("invalidMemberInviteCode", "code is unknown, expired or used");
}

/** Counts one attempt by `userId`, so call it outside a transaction. */
async function getInviteByCode(context: Context, userId: string, code: string) {
  const { db, clock } = context;
  await throttleCodeEntry(context, userId);
  const codeHash = hashCode(context, code);
  const invite =
    (await findInviteByCode(db, codeHash, clock.now())) ??
    (await findAcceptedInvite(db, userId, codeHash));
  if (!invite) throw createInvalidCodeError();
  return invite;
}

export async function previewMemberInvite(
  context: Context,
  userId: string,
  code: string,
): Promise<MemberInvitePreview> {
  const invite = await getInviteByCode(context, userId, code);
  const { academyName, academyAddress, name, role, classes } = invite;
  return { academyName, academyAddress, name, role, classes };
}

/** A retry by the user who accepted the code returns the same result. */
export async function acceptMemberInvite(context: Context, userId: string, code: string) {
  const { accountId, academyName } = await getInviteByCode(context, userId, code);

  return runWithTransactionContext(context, async (transactionContext) => {
    const { db } = transactionContext;
    const user = await lockUser(db, userId);
    if (!user || user.role === "student") {
      throw new ApiError("forbidden", `userId ${userId} is no longer an adult's account`);
    }
    const { academyId } = await lockOpenAccount(db, accountId);
    const codeHash = hashCode(context, code);
    if (await findAcceptedInvite(db, userId, codeHash)) return { academyId };

    const invite = await deleteInviteByCode(db, codeHash);
    if (!invite) throw createInvalidCodeError();

    const { name, role, classes } = invite;
    const newMember = { accountId, userId, name, role, classIds: classes.map(({ id }) => id) };
    const member = await addAcademyMember(transactionContext, { userId }, newMember);
    if (!member) throw new ApiError("alreadyMember", `userId ${userId} is already a member`);
    await saveAcceptedCode(db, member.memberId, codeHash);
    await notifyOwnerOfJoining(transactionContext, member, academyName);
    return { academyId };
  });
}
