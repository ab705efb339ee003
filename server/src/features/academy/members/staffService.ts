import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { hasPermission, type AcademyMember } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { getAssignedClassIds, getAssignment, hasLostAccess } from "./assignment.ts";
import {
  notifyMemberOfAssignment,
  notifyMemberOfRemoval,
  notifyOwnerOfLeaving,
} from "./notifications.ts";
import { deleteMember, insertMemberClasses, type MemberKey } from "./queries.ts";
import type { MemberFields } from "./schemas.ts";
import { recordMembershipChanges, removeAcademyMember } from "./service.ts";
import {
  deleteIssuedRosterInvites,
  deleteMemberNotifications,
  deleteOtherMemberClasses,
  findMemberForUpdate,
  listAssignableClasses,
  listInviteRows,
  listMemberRows,
  updateMemberRow,
} from "./staffQueries.ts";

export async function listMembers({ db, clock }: DatabaseContext, viewer: AcademyMember) {
  const canInvite = hasPermission(viewer.role, "manageMembers");
  return {
    members: await listMemberRows(db, viewer),
    invites: canInvite ? await listInviteRows(db, viewer.accountId, clock.now()) : [],
    classes: await listAssignableClasses(db, viewer.accountId),
  };
}

/** Throws for the owner, whose membership ends only with a transfer or a closing. */
async function lockStaffMember(db: Database, key: MemberKey) {
  await lockOpenAccount(db, key.accountId);
  const member = await findMemberForUpdate(db, key);
  if (!member) throw new ApiError("notFound", `memberId ${key.memberId} does not exist`);
  if (member.role === "owner") {
    throw new ApiError("ownerMembershipFixed", `memberId ${key.memberId} is the owner`);
  }
  return member;
}

export async function updateStaffMember(
  context: DatabaseContext,
  owner: AcademyMember,
  memberId: string,
  changes: Partial<MemberFields>,
): Promise<void> {
  const { db } = context;
  const key = { accountId: owner.accountId, memberId };
  const previous = await lockStaffMember(db, key);
  const classIds = getAssignedClassIds(
    changes.role ?? previous.role,
    changes.classIds ?? previous.classes.map(({ id }) => id),
  );
  await updateMemberRow(db, memberId, changes);
  await deleteOtherMemberClasses(db, memberId, classIds);
  await insertMemberClasses(db, memberId, classIds);

  const member = await lockStaffMember(db, key);
  if (isDeepStrictEqual(member, previous)) return;
  if (hasLostAccess(previous, member)) await deleteMemberNotifications(db, memberId);
  if (!hasPermission(member.role, "manageRoster")) await deleteIssuedRosterInvites(db, memberId);
  await recordAuditEvent(context, owner, {
    action: "memberChanged",
    accountId: owner.accountId,
    subjectId: memberId,
    subjectName: member.name,
    details: {
      ...getAssignment(member),
      previous: { ...getAssignment(previous), name: previous.name },
    },
  });
  if (!isDeepStrictEqual(getAssignment(member), getAssignment(previous))) {
    await notifyMemberOfAssignment(context, member);
  }
}

export async function removeStaffMember(
  context: DatabaseContext,
  owner: AcademyMember,
  memberId: string,
): Promise<void> {
  const key = { accountId: owner.accountId, memberId };
  const member = await lockStaffMember(context.db, key);
  await notifyMemberOfRemoval(context, member);
  await removeAcademyMember(context, owner, key);
}

export async function leaveAcademy(context: DatabaseContext, actor: AcademyMember): Promise<void> {
  const { academyName } = await lockStaffMember(context.db, actor);
  const member = await deleteMember(context.db, actor);
  if (!member) return;
  await notifyOwnerOfLeaving(context, member, academyName);
  await recordMembershipChanges(context, actor, "memberLeft", [member]);
}
