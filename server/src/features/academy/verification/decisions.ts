import type { DatabaseContext } from "../../../dependencies.ts";
import type { AuditActor } from "../../identity/audit/events.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { findOpenAccountId } from "../accounts/queries.ts";
import { findReopenableAccount } from "../closing/queries.ts";
import { getReopeningCutoff } from "../closing/retention.ts";
import { reopenAcademyAccount } from "../closing/service.ts";
import { openAcademyAccount } from "../members/service.ts";
import { findOfferedAccount, replaceOwner } from "../ownership/service.ts";
import { updateVerification, type StoredVerification } from "./queries.ts";
import type { RejectionReason } from "./schemas.ts";

export const REVOCATION_TITLE = {
  ko: "학원 인증이 취소되었어요",
  en: "Your verification was revoked",
};

/** Returns the new account's id, or null when the academy has an open account. */
async function openVerifiedAccount(
  context: DatabaseContext,
  actor: AuditActor,
  { userId, academyName }: StoredVerification,
  academyId: string,
) {
  const owner = await openAcademyAccount(context, actor, { academyId, userId });
  if (!owner) return null;

  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: "members",
    accountId: owner.accountId,
    permission: "manageAccount",
    academyId,
    title: { ko: "학원 인증이 끝났어요", en: "Your academy is verified" },
    body: {
      ko: `이제 ${academyName} 정보를 직접 관리할 수 있어요.`,
      en: `You can now manage ${academyName}.`,
    },
  });
  return owner.accountId;
}

/** Locks and returns the account that can be reopened, unless the academy has an open one. */
export async function findClosedAccount({ db, clock }: DatabaseContext, academyId: string) {
  const account = await findReopenableAccount(db, academyId, getReopeningCutoff(clock.now()));
  return (await findOpenAccountId(db, academyId)) ? null : account;
}

/** Returns the id of the account that the applicant now owns, or null when it has another owner. */
async function assignAccount(
  context: DatabaseContext,
  actor: AuditActor,
  verification: StoredVerification,
  academyId: string,
) {
  const { userId } = verification;
  const offeredAccount = await findOfferedAccount(context, academyId, userId);
  if (offeredAccount) {
    await replaceOwner(context, actor, offeredAccount, userId);
    return offeredAccount.accountId;
  }

  const closedAccount = await findClosedAccount(context, academyId);
  if (closedAccount?.formerOwnerId === userId) {
    await reopenAcademyAccount(context, actor, closedAccount, userId);
    return closedAccount.accountId;
  }

  return openVerifiedAccount(context, actor, verification, academyId);
}

/**
 * Makes the applicant the owner. The transaction must end with `refreshSearchIndex`.
 * Returns null, and changes nothing, if the academy has an owner who did not name them.
 */
export async function grantOwnership(
  context: DatabaseContext,
  actor: AuditActor,
  verification: StoredVerification,
  academyId: string,
) {
  const accountId = await assignAccount(context, actor, verification, academyId);
  if (!accountId) return null;

  await updateVerification(context.db, {
    ...verification,
    academyId,
    newListing: null,
    status: "verified",
    reason: null,
  });
  return { accountId, academyId };
}

export async function rejectVerification(
  context: DatabaseContext,
  verification: StoredVerification,
  reason: RejectionReason,
): Promise<void> {
  const { userId, academyName } = verification;
  await updateVerification(context.db, { ...verification, status: "rejected", reason });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: [userId],
    title:
      reason === "revoked"
        ? REVOCATION_TITLE
        : { ko: "학원을 인증하지 못했어요", en: "We couldn't verify your academy" },
    body: {
      ko: `${academyName}: 우리 학원 탭에서 이유를 확인해 주세요.`,
      en: `${academyName}: open My Academy to see why.`,
    },
  });
}
