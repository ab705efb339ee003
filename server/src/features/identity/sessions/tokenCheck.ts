import { setTimeout } from "node:timers/promises";
import type { DatabaseContext } from "../../../dependencies.ts";
import { listValidTokenHashes } from "./queries.ts";
import { hashToken } from "./tokens.ts";

const BATCH_INTERVAL_MS = 20;

/**
 * Returns a function that checks whether a token belongs to a session or a kiosk. Calls within
 * BATCH_INTERVAL_MS share one query, so the database load does not grow with the number of calls.
 */
export function createBatchedTokenCheck({ db, clock }: DatabaseContext) {
  const pendingHashes: Buffer[] = [];
  let nextBatch: Promise<Buffer[]> | null = null;

  async function queryNextBatch(): Promise<Buffer[]> {
    await setTimeout(BATCH_INTERVAL_MS);
    nextBatch = null;
    return listValidTokenHashes(db, pendingHashes.splice(0), clock.now());
  }

  return async function isValidToken(token: string): Promise<boolean> {
    const tokenHash = hashToken(token);
    pendingHashes.push(tokenHash);
    nextBatch ??= queryNextBatch();
    const validHashes = await nextBatch;
    return validHashes.some((validHash) => validHash.equals(tokenHash));
  };
}
