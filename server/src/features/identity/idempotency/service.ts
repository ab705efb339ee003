import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { createKeyedHash } from "../../../keyedHash.ts";
import {
  claimIdempotencyKey,
  getFirstAttempt,
  storeResponse,
  type IdempotencyScope,
} from "./queries.ts";

/**
 * Runs `write` once for a scope. A repeat with the same `input` returns the first response, and one
 * with another `input` is refused. `context.db` must be the transaction of the write, so that a
 * failed write releases the key.
 */
export async function runIdempotentWrite(
  context: Context,
  { input, ...scope }: IdempotencyScope & { input: object },
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { db, clock } = context;
  const inputHash = createKeyedHash(context, "idempotentInput", JSON.stringify(input));
  if (await claimIdempotencyKey(db, scope, inputHash, clock.now())) {
    const response = await write();
    if (response !== undefined) await storeResponse(db, scope, response);
    return response;
  }

  const firstAttempt = await getFirstAttempt(db, scope);
  if (firstAttempt.inputHash && !firstAttempt.inputHash.equals(inputHash)) {
    throw new ApiError(
      "idempotencyKeyReused",
      `Idempotency-Key ${scope.key} was used with other parameters or another body`,
    );
  }
  return firstAttempt.response;
}
