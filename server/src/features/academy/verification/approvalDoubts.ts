import type { DatabaseContext } from "../../../dependencies.ts";
import { listFormerAccounts } from "../closing/queries.ts";
import { getReopeningCutoff } from "../closing/retention.ts";
import { findClosedAccount } from "./decisions.ts";
import { listSimilarListings } from "./ownershipQueries.ts";
import type { StoredVerification } from "./queries.ts";

/** Returns one sentence for each reason why the operator must confirm the approval. */
export async function listApprovalDoubts(
  { db, clock }: DatabaseContext,
  { userId, academyId, newListing, checkedAt }: StoredVerification,
): Promise<string[]> {
  const doubts: string[] = [];
  if (checkedAt === null) doubts.push("The tax service has never checked this business.");

  for (const { id, name } of newListing ? await listSimilarListings(db, newListing) : []) {
    doubts.push(
      `It may duplicate ${JSON.stringify(name)} (${id}), which has the same district and the same name or registration number.`,
    );
  }

  const cutoff = getReopeningCutoff(clock.now());
  for (const account of newListing ? await listFormerAccounts(db, userId, cutoff) : []) {
    doubts.push(
      `The applicant owned ${JSON.stringify(account.academyName)} (${account.academyId}), which transfer-academy reopens with its records.`,
    );
  }

  const closedAccount =
    academyId === null ? null : await findClosedAccount({ db, clock }, academyId);
  if (closedAccount && closedAccount.formerOwnerId !== userId) {
    doubts.push("Approving opens an empty account. transfer-academy reopens the closed one.");
  } else if (closedAccount) {
    doubts.push("Approving reopens the applicant's closed account, with its records.");
  }
  return doubts;
}
