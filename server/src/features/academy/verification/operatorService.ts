import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { grantOwnership, rejectVerification } from "./decisions.ts";
import { insertStudyRoom } from "./ownershipQueries.ts";
import { findPendingVerificationForUpdate } from "./queries.ts";

async function requirePendingVerification(db: Database, verificationId: string) {
  const verification = await findPendingVerificationForUpdate(db, verificationId);
  if (!verification)
    throw new OperatorError(`No pending verification has the id ${verificationId}.`);
  return verification;
}

/** Makes the applicant the owner, and publishes the listing if the verification adds a study room. */
export function approveVerification(
  { pool, clock }: OperatorContext,
  verificationId: string,
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const verification = await requirePendingVerification(db, verificationId);
    const academyId = verification.studyRoom
      ? await insertStudyRoom(db, verification.studyRoom, clock.now())
      : verification.academyId;
    const owner =
      academyId && (await grantOwnership({ db, clock }, "operator", verification, academyId));
    if (!owner) {
      throw new OperatorError(`${verification.academyName} has an owner. Revoke that one first.`);
    }
    await recordAuditEvent({ db, clock }, "operator", {
      action: "verificationApproved",
      accountId: owner.accountId,
      subjectId: verificationId,
      subjectName: verification.academyName,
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
