import type { DatabaseContext } from "../../../dependencies.ts";
import { findReopenableAccount } from "../closing/queries.ts";
import { getReopeningCutoff } from "../closing/retention.ts";
import { findOpenAccountId } from "../accounts/queries.ts";
import { listSimilarListings } from "./ownershipQueries.ts";
import type { StoredVerification } from "./queries.ts";

/** Returns one sentence for each reason why the operator must confirm the approval. */
export async function listApprovalDoubts(
  { db, clock }: DatabaseContext,
  { academyId, newListing, checkedAt }: StoredVerification,
): Promise<string[]> {
  const doubts: string[] = [];
  if (checkedAt === null) doubts.push("The tax service has never checked this business.");

  for (const { id, name } of newListing ? await listSimilarListings(db, newListing) : []) {
    doubts.push(
      `It may duplicate ${JSON.stringify(name)} (${id}), which has the same district and the same name or registration number.`,
    );
  }

  if (academyId && !(await findOpenAccountId(db, academyId))) {
    const account = await findReopenableAccount(db, academyId, getReopeningCutoff(clock.now()));
    if (account) {
      doubts.push("Approving opens an empty account. transfer-academy reopens the closed one.");
    }
  }
  return doubts;
}
