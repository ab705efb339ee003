import { runInTransaction, runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { lockChild } from "../../family/children/service.ts";
import { generateCode, hashCode, throttleCodeEntry } from "../../identity/codes/singleUseCodes.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { invalidateDrafts } from "../reports/draftQueries.ts";
import { deleteInviteCode, findInvite, replaceInviteCode } from "./inviteQueries.ts";
import { deleteRosterLink, insertRosterLink, type RosterLinkKey } from "./queries.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import type { RosterInvite } from "./schemas.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";

const INVITE_LIFETIME = { days: 7 };

interface CodeEntry {
  code: string;
  userId: string;
}

export function issueRosterInvite(context: Context, key: RosterEntryKey) {
  return runInTransaction(context.pool, async (db) => {
    const { id, childId } = await lockRosterEntry(db, key);
    if (childId) throw new ApiError("rosterEntryAlreadyLinked", `rosterEntryId ${id} is linked`);

    const { code, codeHash, expiresAt } = generateCode(context, INVITE_LIFETIME);
    await replaceInviteCode(db, id, codeHash, expiresAt);
    return { code, expiresAt };
  });
}

export async function revokeRosterInvite({ db }: Context, key: RosterEntryKey): Promise<void> {
  const { id } = await lockRosterEntry(db, key);
  await deleteInviteCode(db, id);
}

async function getInvite(context: Context, code: string) {
  const invite = await findInvite(context.db, hashCode(context, code), context.clock.now());
  if (!invite) throw new ApiError("invalidRosterInviteCode", "code is unknown, expired or used");
  return invite;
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
    linkChild(transactionContext, childId, code),
  );
}

async function linkChild(context: Context, childId: string, code: string): Promise<void> {
  const { db, clock } = context;
  await lockChild(context, childId);
  await lockRosterEntry(db, await getInvite(context, code));
  // Read again under the lock: a concurrent request may have used or replaced the code.
  const { academyId, rosterEntryId, studentName, ownerId } = await getInvite(context, code);

  const link = await insertRosterLink(db, { rosterEntryId, childId }, clock.now());
  if (!link) {
    throw new ApiError("childAlreadyOnRoster", `childId ${childId} is linked to ${academyId}`);
  }
  // The drafts summarize the earlier family's records.
  if (link.hasFamilyChanged) await invalidateDrafts(db, rosterEntryId);
  await deleteInviteCode(db, rosterEntryId);
  await enqueueNotification(context, {
    kind: "rosterLinkChange",
    recipients: [ownerId],
    academyId,
    recordId: rosterEntryId,
    title: { ko: "보호자가 연결됐어요", en: "Family linked" },
    body: {
      ko: `${studentName} 학생의 보호자가 초대를 수락했어요.`,
      en: `${studentName}'s guardian accepted your invite.`,
    },
  });
}

export async function unlinkAsDirector(context: Context, key: RosterEntryKey): Promise<void> {
  const { id: rosterEntryId, childId } = await lockRosterEntry(context.db, key);
  const link = childId && (await deleteRosterLink(context.db, { rosterEntryId, childId }));
  if (!link) return;

  await enqueueNotification(context, {
    kind: "rosterLinkChange",
    recipients: "guardians",
    childId,
    title: { ko: "학원 연결이 해제됐어요", en: "Academy unlinked" },
    body: {
      ko: `${link.academyName}에서 연결을 해제했어요. 이 학원의 등·하원 알림과 소식은 더 오지 않아요.`,
      en: `${link.academyName} removed the link. You will no longer get its attendance alerts or news.`,
    },
  });
}

export async function unlinkAsGuardian(context: Context, key: RosterLinkKey): Promise<void> {
  const link = await deleteRosterLink(context.db, key);
  if (!link) return;

  await enqueueNotification(context, {
    kind: "rosterLinkChange",
    recipients: [link.ownerId],
    academyId: link.academyId,
    recordId: key.rosterEntryId,
    title: { ko: "보호자 연결이 해제됐어요", en: "Family unlinked" },
    body: {
      ko: `${link.studentName} 학생의 보호자가 연결을 해제했어요.`,
      en: `${link.studentName}'s guardian removed the link.`,
    },
  });
}
