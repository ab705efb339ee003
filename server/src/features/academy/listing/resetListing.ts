import type { DatabaseContext } from "../../../dependencies.ts";
import { enqueueJob } from "../../../jobs/queries.ts";
import { eraseOwnerEdits } from "./queries.ts";
import { restorePublicDataJob } from "./restorePublicDataJob.ts";

/**
 * Returns a listing that has lost its owner to its public data, or unpublishes it if it has none.
 * The caller refreshes the search index.
 */
export async function resetListing(
  { db, clock }: DatabaseContext,
  academyId: string,
): Promise<void> {
  await eraseOwnerEdits(db, academyId, clock.now());
  await enqueueJob(db, restorePublicDataJob, { academyId });
}
