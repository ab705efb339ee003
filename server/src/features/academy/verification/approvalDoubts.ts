import type { DatabaseContext } from "../../../dependencies.ts";
import { listFormerAccounts } from "../closing/queries.ts";
import { getReopeningCutoff } from "../closing/retention.ts";
import { findClosedAccount } from "./decisions.ts";
import { listSimilarListings } from "./ownershipQueries.ts";
import type { StoredVerification } from "./queries.ts";

async function listNewListingDoubts(
  { db, clock }: DatabaseContext,
  { userId, newListing }: StoredVerification,
): Promise<string[]> {
  if (!newListing) return [];
  const similarListings = await listSimilarListings(db, newListing);
  const formerAccounts = await listFormerAccounts(db, userId, getReopeningCutoff(clock.now()));
  return [
    ...similarListings.map(
      ({ id, name }) =>
        `It may duplicate ${JSON.stringify(name)} (${id}), which has the same district and the same name or registration number.`,
    ),
    ...formerAccounts.map(
      ({ academyId, academyName }) =>
        `The applicant owned ${JSON.stringify(academyName)} (${academyId}), which transfer-academy reopens with its records.`,
    ),
  ];
}

async function listClosedAccountDoubts(
  context: DatabaseContext,
  { userId, academyId }: StoredVerification,
): Promise<string[]> {
  const closedAccount = academyId === null ? null : await findClosedAccount(context, academyId);
  if (!closedAccount) return [];
  return closedAccount.formerOwnerId === userId
    ? ["Approving reopens the applicant's closed account, with its records."]
    : ["Approving opens an empty account. transfer-academy reopens the closed one."];
}

/** Returns one sentence for each reason why the operator must confirm the approval. */
export async function listApprovalDoubts(
  context: DatabaseContext,
  verification: StoredVerification,
): Promise<string[]> {
  return [
    ...(verification.checkedAt ? [] : ["The tax service has never checked this business."]),
    ...(await listNewListingDoubts(context, verification)),
    ...(await listClosedAccountDoubts(context, verification)),
  ];
}
