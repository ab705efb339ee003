import { add, differenceInSeconds, type Duration } from "date-fns";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { createKeyedHash } from "../../../keyedHash.ts";
import { incrementUseCount } from "./queries.ts";

/** A limit that all server processes share, measured with the injected clock. */
export interface Throttle {
  name: string;
  maxUseCount: number;
  window: Duration;
}

/**
 * Counts one use by `subject`, and throws `rateLimited` past `maxUseCount`. A rollback would undo
 * the count, so call this outside a transaction.
 */
export async function consumeThrottle(
  context: Context,
  { name, maxUseCount, window }: Throttle,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const keyHash = createKeyedHash(context, `throttle.${name}`, subject);
  const usage = await incrementUseCount(context.db, keyHash, now, add(now, window));
  if (usage.useCount <= maxUseCount) return;

  throw new ApiError("rateLimited", `throttle ${name} allows ${maxUseCount} uses in its window`, {
    retryAfterSeconds: differenceInSeconds(usage.expiresAt, now, { roundingMethod: "ceil" }),
  });
}
