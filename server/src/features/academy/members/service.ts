import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { listPermissions, type AcademyMember } from "../../../domain/academyRoles.ts";
import type { AuditActor } from "../../identity/audit/events.ts";
import { recordAuditEvents } from "../../identity/audit/queries.ts";
import { insertAccount } from "../accounts/queries.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { refreshPostCounts } from "../postCounts/queries.ts";
import {
  deleteMember,
  insertMember,
  insertMemberClasses,
  listMembershipRows,
  type ChangedMember,
  type MemberKey,
  type NewMember,
} from "./queries.ts";
import type { Membership } from "./schemas.ts";

export async function listMemberships(db: Database, userId: string): Promise<Membership[]> {
  const rows = await listMembershipRows(db, userId);
  return rows.map((row) => ({ ...row, permissions: listPermissions(row.role) }));
}

/**
 * Follows every start and end of a membership. It records the change, and recounts the academy's
 * reviews, because a member's review is not counted. That also refreshes its search entry.
 */
export async function recordMembershipChanges(
  context: DatabaseContext,
  actor: AuditActor,
  action: "memberAdded" | "memberRemoved" | "memberLeft",
  members: ChangedMember[],
): Promise<void> {
  const events = members.map(({ accountId, memberId, displayName, role }) => ({
    action,
    accountId,
    subjectId: memberId,
    subjectName: displayName,
    details: { role },
  }));
  await recordAuditEvents(context, actor, events);
  await refreshPostCounts(context.db, [...new Set(members.map(({ academyId }) => academyId))]);
}

/** Returns null, and changes nothing, when the user is already a member. */
export async function addAcademyMember(
  context: DatabaseContext,
  actor: AuditActor,
  newMember: NewMember,
) {
  const { db, clock } = context;
  await lockOpenAccount(db, newMember.accountId);
  const member = await insertMember(db, newMember, clock.now());
  if (!member) return null;
  if (newMember.classIds) await insertMemberClasses(db, member.memberId, newMember.classIds);
  await recordMembershipChanges(context, actor, "memberAdded", [member]);
  return member;
}

/**
 * Also deletes the member's notifications about the academy. Returns null when there is no such
 * member. A transaction that removes the owner must add another.
 */
export async function removeAcademyMember(
  context: DatabaseContext,
  actor: AuditActor,
  key: MemberKey,
) {
  const member = await deleteMember(context.db, key);
  if (member) await recordMembershipChanges(context, actor, "memberRemoved", [member]);
  return member;
}

/** Returns the owner, or null, with no change, when the academy already has an open account. */
export async function openAcademyAccount(
  context: DatabaseContext,
  actor: AuditActor,
  { academyId, userId }: Pick<AcademyMember, "academyId" | "userId">,
) {
  const account = await insertAccount(context.db, academyId, context.clock.now());
  return account && addAcademyMember(context, actor, { ...account, userId, role: "owner" });
}
