import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { BusinessRegistryError } from "../../../integrations/businessRegistry/BusinessRegistry.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { findClosedAccount, grantOwnership, rejectVerification } from "./decisions.ts";
import { findRequestedAcademy, hasDuplicateName } from "./ownershipQueries.ts";
import {
  findPendingVerificationForUpdate,
  updateVerification,
  type StoredVerification,
} from "./queries.ts";
import type { RejectionReason } from "./schemas.ts";

type CheckResult =
  | { outcome: "verified"; academyId: string }
  | { outcome: "rejected"; reason: RejectionReason }
  | { outcome: "operatorReview" };

async function queryRegistry(
  { db, businessRegistry }: Context,
  { academyId, businessNo, representativeName, openingDate }: StoredVerification,
  timeoutMs: number,
): Promise<CheckResult> {
  const status = await businessRegistry.getStatus(businessNo, timeoutMs);
  if (status !== "active") return { outcome: "rejected", reason: status };

  const business = { businessNo, representativeName, openingDate };
  if (!(await businessRegistry.matchRegistration(business, timeoutMs))) {
    return { outcome: "rejected", reason: "mismatch" };
  }

  // A valid business proves ownership only if its name and district identify this one listing.
  const academy = academyId === null ? null : await findRequestedAcademy(db, academyId);
  if (
    academy?.status !== "open" ||
    academy.hasRevokedOwner ||
    (await hasDuplicateName(db, academy))
  ) {
    return { outcome: "operatorReview" };
  }
  const district = `${academy.sido} ${academy.sigungu}`.trim();
  const isListingMatch = await businessRegistry.matchRegistration(
    { ...business, tradeName: academy.name, district },
    timeoutMs,
  );
  return isListingMatch
    ? { outcome: "verified", academyId: academy.id }
    : { outcome: "operatorReview" };
}

/** Returns false when the operator must decide. */
async function grantWithoutReview(
  context: Context,
  verification: StoredVerification,
  academyId: string,
): Promise<boolean> {
  const { userId } = verification;
  const closedAccount = await findClosedAccount(context, academyId);
  // A new account would prevent the reopening of the other user's closed one.
  if (closedAccount && closedAccount.formerOwnerId !== userId) return false;

  if (!(await grantOwnership(context, { userId }, verification, academyId))) return false;
  await refreshSearchIndex(context.db, [academyId]);
  return true;
}

async function saveResult(context: Context, verificationId: string, result: CheckResult) {
  const pending = await findPendingVerificationForUpdate(context.db, verificationId);
  // The verification was withdrawn, replaced or decided during the registry calls.
  if (pending?.reason !== "registryCheck") return;

  const verification = { ...pending, checkedAt: context.clock.now().toISOString() };
  if (result.outcome === "rejected") {
    await rejectVerification(context, verification, result.reason);
    return;
  }
  const isGranted =
    result.outcome === "verified" &&
    (await grantWithoutReview(context, verification, result.academyId));
  if (!isGranted) {
    await updateVerification(context.db, { ...verification, reason: "operatorReview" });
  }
}

/**
 * Makes up to three registry calls of `timeoutMs` each, and saves the result. Returns false when
 * the registry is unavailable, which leaves the verification pending. Call it outside a transaction.
 */
export async function checkVerification(
  context: Context,
  verification: StoredVerification,
  timeoutMs: number,
): Promise<boolean> {
  const verificationId = verification.id;
  try {
    const result = await queryRegistry(context, verification, timeoutMs);
    await runWithTransactionContext(context, (transactionContext) =>
      saveResult(transactionContext, verificationId, result),
    );
    return true;
  } catch (error) {
    if (!(error instanceof BusinessRegistryError)) throw error;
    context.logger.warn({ err: error, verificationId }, "business registry check failed");
    return false;
  }
}
