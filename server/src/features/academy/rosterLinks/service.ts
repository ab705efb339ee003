import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { getGradeOnDate } from "../../../domain/schoolGrade.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { lockChild } from "../../family/children/service.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { hashCode, throttleCodeEntry } from "../../identity/codes/singleUseCodes.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { invalidateDrafts } from "../reports/draftQueries.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import { getReadableFrom, isFamilyChange } from "./familyRules.ts";
import { deleteInviteCodes, findInvite } from "./inviteQueries.ts";
import { issueRosterInvites, type InviteIssuer } from "./inviteService.ts";
import { notifyLinkedFamily } from "./notifyLinkedFamily.ts";
import { getLinkHistory, insertRosterLink } from "./queries.ts";
import type { RosterInvite } from "./schemas.ts";

interface CodeEntry {
  code: string;
  userId: string;
}

export async function issueRosterInvite(context: Context, key: RosterEntryKey & InviteIssuer) {
  const { id } = await lockRosterEntry(context.db, key);
  const [invite] = await issueRosterInvites(context, key, [id]);
  if (!invite) throw new ApiError("rosterEntryAlreadyLinked", `rosterEntryId ${id} is linked`);
  return { code: invite.code, expiresAt: invite.expiresAt };
}

export async function revokeRosterInvite({ db }: Context, key: RosterEntryKey): Promise<void> {
  const { id } = await lockRosterEntry(db, key);
  await deleteInviteCodes(db, id);
}

async function getInvite(context: Context, code: string) {
  const invite = await findInvite(context.db, hashCode(context, code), context.clock.now());
  if (!invite) throw new ApiError("invalidRosterInviteCode", "code is unknown, expired or used");
  const { grade, gradeSchoolYear } = invite;
  const today = formatSeoulDate(context.clock.now());
  return { ...invite, grade: grade && getGradeOnDate(grade, gradeSchoolYear, today).grade };
}

export async function previewRosterInvite(
  context: Context,
  { code, userId }: CodeEntry,
): Promise<RosterInvite> {
  await throttleCodeEntry(context, userId);
  const { academyId, academyName, subjects, studentName, grade, amountKRW } = await getInvite(
    context,
    code,
  );
  return { academyId, academyName, subjects, studentName, grade, amountKRW };
}

export async function acceptRosterInvite(
  context: Context,
  childId: string,
  { code, userId }: CodeEntry,
) {
  await throttleCodeEntry(context, userId);
  await runWithTransactionContext(context, (transactionContext) =>
    linkChild(transactionContext, childId, { code, userId }),
  );
}

async function linkChild(
  context: Context,
  childId: string,
  { code, userId }: CodeEntry,
): Promise<void> {
  const { db, clock } = context;
  await lockChild(context, childId);
  await lockRosterEntry(db, { ...(await getInvite(context, code)), classIds: null });
  // Read again under the lock: a concurrent request may have used or revoked the code.
  const { accountId, academyId, rosterEntryId, studentName } = await getInvite(context, code);

  const key = { rosterEntryId, childId };
  const history = await getLinkHistory(db, key);
  const linkedAt = clock.now();
  const readableFrom = getReadableFrom(history, linkedAt);
  if (!(await insertRosterLink(db, key, { linkedAt, readableFrom }))) {
    throw new ApiError("childAlreadyOnRoster", `childId ${childId} is linked to ${academyId}`);
  }
  // The drafts summarize the earlier family's records.
  if (isFamilyChange(history)) await invalidateDrafts(db, rosterEntryId);
  await deleteInviteCodes(db, rosterEntryId);
  await recordAuditEvent(
    context,
    { userId },
    { action: "familyLinked", accountId, subjectId: rosterEntryId, subjectName: studentName },
  );
  await notifyLinkedFamily(context, { childId, academyId }, "linked");
  await enqueueNotification(context, {
    kind: "rosterLinkChange",
    recipients: "members",
    accountId,
    permission: "manageRoster",
    academyId,
    recordId: rosterEntryId,
    title: { ko: "보호자가 연결됐어요", en: "Family linked" },
    body: {
      ko: `${studentName} 학생의 보호자가 초대를 수락했어요.`,
      en: `${studentName}'s guardian accepted your invite.`,
    },
  });
}
