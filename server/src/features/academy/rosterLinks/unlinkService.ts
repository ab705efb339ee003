import type { Context, DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import type { AuditActor } from "../../identity/audit/events.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import { notifyLinkedFamily } from "./notifyLinkedFamily.ts";
import { endRosterLink, listChildLinkKeys, type RosterLinkKey } from "./queries.ts";

async function unlinkChild(context: DatabaseContext, actor: AuditActor, key: RosterLinkKey) {
  const link = await endRosterLink(context.db, key, context.clock.now());
  if (!link) return null;
  await recordAuditEvent(context, actor, {
    action: "familyUnlinked",
    accountId: link.accountId,
    subjectId: key.rosterEntryId,
    subjectName: link.studentName,
  });
  await notifyLinkedFamily(
    context,
    { childId: key.childId, academyId: link.academyId },
    "unlinked",
  );
  return link;
}

export async function unlinkAsMember(
  context: Context,
  member: AcademyMember,
  rosterEntryId: string,
): Promise<void> {
  const { childId } = await lockRosterEntry(context.db, { ...member, rosterEntryId });
  if (childId) await unlinkChild(context, member, { rosterEntryId, childId });
}

export async function unlinkAsGuardian(
  context: DatabaseContext,
  guardian: AuditActor,
  key: RosterLinkKey,
): Promise<void> {
  const link = await unlinkChild(context, guardian, key);
  if (!link) return;

  await enqueueNotification(context, {
    kind: "rosterLinkChange",
    recipients: "members",
    accountId: link.accountId,
    permission: "manageRoster",
    academyId: link.academyId,
    recordId: key.rosterEntryId,
    title: { ko: "보호자 연결이 해제됐어요", en: "Family unlinked" },
    body: {
      ko: `${link.studentName} 학생의 보호자가 연결을 해제했어요.`,
      en: `${link.studentName}'s guardian removed the link.`,
    },
  });
}

/** Call it before a child is deleted, so that the end of each link is dated and recorded. */
export async function unlinkFromAllRosters(
  context: DatabaseContext,
  guardian: AuditActor,
  childId: string,
): Promise<void> {
  for (const key of await listChildLinkKeys(context.db, childId))
    await unlinkAsGuardian(context, guardian, key);
}
