import { add, compareDesc, differenceInSeconds, type Duration } from "date-fns";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { ErrorCode } from "../../../errors/catalog.ts";
import { createKeyedHash } from "../../../keyedHash.ts";
import { decrementUseCount, incrementUseCount } from "./queries.ts";

/** A limit that all server processes share, measured with the injected clock. */
export interface Throttle {
  name: string;
  maxUseCount: number;
  window: Duration;
  /** Replaces `rateLimited` with an error whose message states this limit. */
  errorCode?: ErrorCode;
}

/** One subject's count under a throttle. */
export interface Allowance {
  throttle: Throttle;
  subject: string;
}

function hashAllowance(context: Context, { throttle, subject }: Allowance): Buffer {
  return createKeyedHash(context, `throttle.${throttle.name}`, subject);
}

/**
 * Adds `useCount` to each allowance, and throws `rateLimited` with the longest wait among those
 * that it exceeds. Inside a transaction, the rollback leaves a refused request uncounted.
 */
export async function consumeAllowances(context: Context, allowances: Allowance[], useCount = 1) {
  const now = context.clock.now();
  const exceededWindows = [];
  for (const allowance of allowances) {
    const { throttle } = allowance;
    const times = { now, nextExpiresAt: add(now, throttle.window) };
    const keyHash = hashAllowance(context, allowance);
    const usage = await incrementUseCount(context.db, keyHash, useCount, times);
    if (usage.useCount > throttle.maxUseCount) exceededWindows.push({ ...throttle, ...usage });
  }
  const [longest] = exceededWindows.toSorted((a, b) => compareDesc(a.expiresAt, b.expiresAt));
  if (!longest) return;

  const names = exceededWindows.map(({ name }) => name).join(", ");
  throw new ApiError(
    longest.errorCode ?? "rateLimited",
    `maxUseCount exceeded for throttle ${names}`,
    {
      retryAfterSeconds: differenceInSeconds(longest.expiresAt, now, { roundingMethod: "ceil" }),
      limit: longest.maxUseCount,
    },
  );
}

export async function refundAllowances(context: Context, allowances: Allowance[], useCount = 1) {
  for (const allowance of allowances) {
    await decrementUseCount(context.db, hashAllowance(context, allowance), useCount);
  }
}

/**
 * Counts one use by `subject`, and throws `rateLimited` past `maxUseCount`. A rollback would undo
 * the count, so call this outside a transaction.
 */
export function consumeThrottle(context: Context, throttle: Throttle, subject: string) {
  return consumeAllowances(context, [{ throttle, subject }]);
}
