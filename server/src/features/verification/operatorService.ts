import type { Database } from "../../db/query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { Dependencies } from "../../dependencies.ts";
import { OperatorError } from "../../errors/OperatorError.ts";
import { ImportReport } from "../../importer/ImportReport.ts";
import { publishProvince } from "../../importer/listings/publishListings.ts";
import { findProvinceByName } from "../../importer/parsers/provinces.ts";
import { prepareImportTransaction } from "../../importer/queries.ts";
import type { ImportContext } from "../../importer/runImport.ts";
import { refreshSearchIndex } from "../academies/searchIndex.ts";
import { eraseOwnerEdits } from "../listing/queries.ts";
import { grantOwnership, rejectVerification } from "./decisions.ts";
import {
  countPrivateRecords,
  deleteOwner,
  findClaimedAcademy,
  insertRevokedListing,
  insertStudyRoom,
} from "./ownershipQueries.ts";
import { findOwnerVerification, findPendingVerificationForUpdate } from "./queries.ts";

type OperatorContext = Pick<Dependencies, "pool" | "clock">;

async function requirePendingVerification(db: Database, claimId: string) {
  const verification = await findPendingVerificationForUpdate(db, claimId);
  if (!verification) throw new OperatorError(`No pending claim has the id ${claimId}.`);
  return verification;
}

async function requireAcademy(db: Database, academyId: string) {
  const academy = await findClaimedAcademy(db, academyId);
  if (!academy) throw new OperatorError(`No academy has the id ${academyId}.`);
  return academy;
}

/** Makes the claimant the owner, and publishes the listing if the claim adds a study room. */
export function approveClaim({ pool, clock }: OperatorContext, claimId: string): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const verification = await requirePendingVerification(db, claimId);
    const academyId = verification.studyRoom
      ? await insertStudyRoom(db, verification.studyRoom, clock.now())
      : verification.academyId;
    if (!academyId || !(await grantOwnership({ db, clock }, verification, academyId))) {
      throw new OperatorError(`${verification.academyName} has an owner. Revoke that one first.`);
    }
    await refreshSearchIndex(db, [academyId]);
  });
}

export function rejectClaim(
  { pool, clock }: OperatorContext,
  claimId: string,
  operatorNote: string,
): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const verification = await requirePendingVerification(db, claimId);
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
    academy.sourceId ? "The listing returns to its public data." : "The listing is unpublished.",
  ].join("\n");
}

/**
 * Removes the owner and everything that an owner wrote in the listing. It also accepts an academy
 * with no owner, because some edits remain after an owner deletes their account.
 */
export function revokeOwnership(context: ImportContext, academyId: string, operatorNote: string) {
  return runInTransaction(context.pool, async (db) => {
    await prepareImportTransaction(db);
    const startedAt = context.clock.now();
    const academy = await requireAcademy(db, academyId);
    await deleteOwner(db, academyId);
    await insertRevokedListing(db, academyId);
    await eraseOwnerEdits(db, academyId, startedAt);

    const verification = await findOwnerVerification(db, academyId);
    if (verification) {
      await rejectVerification({ ...context, db }, { ...verification, operatorNote }, "revoked");
    }

    const writtenAcademyIds = [academyId];
    const province = findProvinceByName(academy.sido);
    if (academy.sourceId && province) {
      const report = new ImportReport(context.showProgress);
      await publishProvince({ db, startedAt, report, writtenAcademyIds }, province);
    }
    await refreshSearchIndex(db, [...new Set(writtenAcademyIds)]);
  });
}
