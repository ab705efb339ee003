import type { Context } from "../../../dependencies.ts";
import {
  claimIdempotencyKey,
  getStoredResponse,
  storeResponse,
  type IdempotencyScope,
} from "./queries.ts";

/**
 * Runs `write` once for `scope`; a repeat returns the first response. `db` must be the transaction
 * of the write, so that a failed write releases the key.
 */
export async function runIdempotentWrite(
  { db, clock }: Context,
  scope: IdempotencyScope,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const isFirstAttempt = await claimIdempotencyKey(db, scope, clock.now());
  if (!isFirstAttempt) return getStoredResponse(db, scope);

  const response = await write();
  if (response !== undefined) await storeResponse(db, scope, response);
  return response;
}
