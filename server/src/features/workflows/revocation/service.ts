import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { DatabaseContext, OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import {
  findOpenAccountForUpdate,
  getOwner,
  type NamedAccount,
} from "../../academy/accounts/queries.ts";
import { getClosingPreview } from "../../academy/closing/queries.ts";
import { REOPENING_WINDOW_DAYS } from "../../academy/closing/retention.ts";
import { closeAcademyAccount } from "../../academy/closing/service.ts";
import { rejectVerification, REVOCATION_TITLE } from "../../academy/verification/decisions.ts";
import { requireAcademy } from "../../academy/verification/operatorService.ts";
import { findOwnerVerification } from "../../academy/verification/queries.ts";
import { hideOwnerReplies } from "../../community/posts/queries.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { insertRevokedListing } from "./queries.ts";

async function requireOwnedAcademy(db: Database, academyId: string) {
  const account = await findOpenAccountForUpdate(db, academyId);
  const academy = await requireAcademy(db, academyId);
  if (!account) throw new OperatorError(`${academy.name} has no owner. Nothing changed.`);
  return { academy, account };
}

/** Describes what `revokeOwnership` would change. */
export async function describeRevocation(db: Database, academyId: string): Promise<string> {
  const { academy, account } = await requireOwnedAcademy(db, academyId);
  const { staffCount, familyCount } = await getClosingPreview(db, account.accountId);
  return [
    `Academy: ${academy.name}. Owner: ${academy.ownerEmail ?? "none"}.`,
    `Revoking closes the academy account. transfer-academy can reopen it for ${REOPENING_WINDOW_DAYS} days.`,
    `  Members who lose access: ${staffCount + 1}`,
    `  Families who are notified: ${familyCount}`,
    "It hides the owner's replies, and removes their profile edits, courses, instructors and entrance position.",
    academy.sourceId ? "The server then restores the public data." : "The listing is unpublished.",
  ].join("\n");
}

/** An owner whom `transfer-academy` appointed has no verification that could show the reason. */
async function notifyOwner(context: DatabaseContext, account: NamedAccount, operatorNote: string) {
  const verification = await findOwnerVerification(context.db, account.academyId);
  if (verification)
    return rejectVerification(context, { ...verification, operatorNote }, "revoked");

  const { userId } = await getOwner(context.db, account.accountId);
  const text = `${account.academyName}: ${operatorNote}`;
  return enqueueNotification(context, {
    kind: "verificationResult",
    recipients: [userId],
    title: REVOCATION_TITLE,
    body: { ko: text, en: text },
  });
}

/** Closes the academy's account, and sends every later verification to the operator. */
export function revokeOwnership(
  { pool, clock }: OperatorContext,
  academyId: string,
  operatorNote: string,
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const context = { db, clock };
    const { account } = await requireOwnedAcademy(db, academyId);
    const { accountId, academyName } = account;
    await insertRevokedListing(db, academyId);
    await recordAuditEvent(context, "operator", {
      action: "ownerRevoked",
      accountId,
      subjectId: academyId,
      subjectName: academyName,
      details: { reason: operatorNote },
    });

    await notifyOwner(context, account, operatorNote);
    await hideOwnerReplies(db, accountId, clock.now());
    await closeAcademyAccount(context, "operator", accountId);
    await refreshSearchIndex(db, [academyId]);
  });
}
