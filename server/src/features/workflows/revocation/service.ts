import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { findOpenAccountId } from "../../academy/accounts/queries.ts";
import { closeAcademyAccount } from "../../academy/closing/service.ts";
import { rejectVerification } from "../../academy/verification/decisions.ts";
import { findRequestedAcademy } from "../../academy/verification/ownershipQueries.ts";
import { findOwnerVerification } from "../../academy/verification/queries.ts";
import { hideOwnerReplies } from "../../community/posts/queries.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { countAffectedUsers, insertRevokedListing } from "./queries.ts";

async function requireAcademy(db: Database, academyId: string) {
  const academy = await findRequestedAcademy(db, academyId);
  if (!academy) throw new OperatorError(`No academy has the id ${academyId}.`);
  return academy;
}

/** Describes what `revokeOwnership` would change. */
export async function describeRevocation(db: Database, academyId: string): Promise<string> {
  const academy = await requireAcademy(db, academyId);
  const { memberCount, familyCount } = await countAffectedUsers(
    db,
    await findOpenAccountId(db, academyId),
  );
  return [
    `Academy: ${academy.name}. Owner: ${academy.ownerEmail ?? "none"}.`,
    "Revoking closes the academy account. Its private records are kept.",
    `  Members who lose access: ${memberCount}`,
    `  Families who are notified: ${familyCount}`,
    "It hides the owner's replies, and deletes their profile edits, courses, instructors and entrance position.",
    academy.sourceId ? "The server then restores the public data." : "The listing is unpublished.",
  ].join("\n");
}

/** Closes the academy's account, and sends every later verification to the operator. */
export function revokeOwnership(
  { pool, clock }: OperatorContext,
  academyId: string,
  operatorNote: string,
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const context = { db, clock };
    const academy = await requireAcademy(db, academyId);
    const accountId = await findOpenAccountId(db, academyId);
    await insertRevokedListing(db, academyId);
    await recordAuditEvent(context, "operator", {
      action: "ownerRevoked",
      accountId: accountId ?? undefined,
      subjectId: academyId,
      subjectName: academy.name,
      details: { reason: operatorNote },
    });

    const verification = await findOwnerVerification(db, academyId);
    if (verification)
      await rejectVerification(context, { ...verification, operatorNote }, "revoked");
    if (accountId) {
      await hideOwnerReplies(db, accountId, clock.now());
      await closeAcademyAccount(context, "operator", accountId);
    }
  });
}
