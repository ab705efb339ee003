import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { listApprovalDoubts } from "./approvalDoubts.ts";
import { grantOwnership, rejectVerification } from "./decisions.ts";
import { findRequestedAcademy, insertNewListing } from "./ownershipQueries.ts";
import { findPendingVerificationForUpdate } from "./queries.ts";

export async function requireAcademy(db: Database, academyId: string) {
  const academy = await findRequestedAcademy(db, academyId);
  if (!academy) throw new OperatorError(`No academy has the id ${academyId}.`);
  return academy;
}

async function requirePendingVerification(db: Database, verificationId: string) {
  const verification = await findPendingVerificationForUpdate(db, verificationId);
  if (!verification)
    throw new OperatorError(`No pending verification has the id ${verificationId}.`);
  return verification;
}

/** Makes the applicant the owner, and publishes the listing if the verification adds one. */
export function approveVerification(
  { pool, clock }: OperatorContext,
  verificationId: string,
  { isConfirmed = false } = {},
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const verification = await requirePendingVerification(db, verificationId);
    const doubts = await listApprovalDoubts({ db, clock }, verification);
    if (doubts.length > 0 && !isConfirmed) {
      throw new OperatorError([...doubts, "Nothing changed. Add --confirm to approve."].join("\n"));
    }

    const academyId = verification.newListing
      ? await insertNewListing(db, verification.newListing, clock.now())
      : verification.academyId;
    const owner =
      academyId && (await grantOwnership({ db, clock }, "operator", verification, academyId));
    if (!owner) {
      throw new OperatorError(
        `${verification.academyName} has an owner. Run transfer-academy to keep its records, or revoke-owner first for an empty account.`,
      );
    }
    await recordAuditEvent({ db, clock }, "operator", {
      action: "verificationApproved",
      accountId: owner.accountId,
      subjectId: verificationId,
      subjectName: verification.academyName,
      details: { confirmedDoubts: doubts },
    });
    await refreshSearchIndex(db, [owner.academyId]);
  });
}

export function declineVerification(
  { pool, clock }: OperatorContext,
  verificationId: string,
  operatorNote: string,
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const verification = await requirePendingVerification(db, verificationId);
    await rejectVerification({ db, clock }, { ...verification, operatorNote }, "declined");
    await recordAuditEvent({ db, clock }, "operator", {
      action: "verificationDeclined",
      subjectId: verificationId,
      subjectName: verification.academyName,
      details: { reason: operatorNote },
    });
  });
}
