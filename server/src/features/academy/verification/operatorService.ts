import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { resetListing } from "../listing/resetListing.ts";
import { grantOwnership, rejectVerification } from "./decisions.ts";
import {
  countPrivateRecords,
  deleteOwner,
  findRequestedAcademy,
  insertRevokedListing,
  insertStudyRoom,
} from "./ownershipQueries.ts";
import { findOwnerVerification, findPendingVerificationForUpdate } from "./queries.ts";

async function requirePendingVerification(db: Database, verificationId: string) {
  const verification = await findPendingVerificationForUpdate(db, verificationId);
  if (!verification)
    throw new OperatorError(`No pending verification has the id ${verificationId}.`);
  return verification;
}

async function requireAcademy(db: Database, academyId: string) {
  const academy = await findRequestedAcademy(db, academyId);
  if (!academy) throw new OperatorError(`No academy has the id ${academyId}.`);
  return academy;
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
    if (!academyId || !(await grantOwnership({ db, clock }, verification, academyId))) {
      throw new OperatorError(`${verification.academyName} has an owner. Revoke that one first.`);
    }
    await refreshSearchIndex(db, [academyId]);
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
  });
}

/** Describes what `revokeOwnership` would delete. */
export async function describeRevocation(db: Database, academyId: string): Promise<string> {
  const academy = await requireAcademy(db, academyId);
  const counts = await countPrivateRecords(db, academyId);
  return [
    `Academy: ${academy.name}. Owner: ${academy.ownerEmail ?? "none"}.`,
    "Revoking permanently deletes these rows and the rows that reference them:",
    ...counts.map(({ tableName, rowCount }) => `  ${tableName}: ${rowCount}`),
    "It also deletes the owner's profile edits, courses, instructors, timetable and entrance position.",
    academy.sourceId ? "The server then restores the public data." : "The listing is unpublished.",
  ].join("\n");
}

/** Removes the owner and their edits, and sends every later verification to the operator. */
export function revokeOwnership(
  { pool, clock }: OperatorContext,
  academyId: string,
  operatorNote: string,
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    await requireAcademy(db, academyId);
    await deleteOwner(db, academyId);
    await insertRevokedListing(db, academyId);
    await resetListing({ db, clock }, academyId);

    const verification = await findOwnerVerification(db, academyId);
    if (verification) {
      await rejectVerification({ db, clock }, { ...verification, operatorNote }, "revoked");
    }
    await refreshSearchIndex(db, [academyId]);
  });
}
