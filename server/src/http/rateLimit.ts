import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";
import { createPoolContext } from "../db/pools.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../errors/ApiError.ts";
import { createBatchedTokenCheck } from "../features/identity/sessions/tokenCheck.ts";
import { hashToken } from "../features/identity/sessions/tokens.ts";

const WINDOW_S = 60;

export type RateLimit = ReturnType<typeof createRateLimit>;

/**
 * The general limit, counted in this process's memory. Each token has an allowance, and so has each
 * client address, for its guests and unknown tokens.
 */
export function createRateLimit(dependencies: Dependencies) {
  const limit = dependencies.settings.RATE_LIMIT_PER_MINUTE;
  const limiter = new RateLimiterMemory({ points: limit, duration: WINDOW_S });
  // An alarm can be among the checked requests, so the check must not wait for another pool.
  const isValidToken = createBatchedTokenCheck(createPoolContext(dependencies, "alarmPool"));

  function createLimitError(retryAfterMs: number): ApiError {
    return new ApiError("rateLimited", `limit of ${limit} requests in ${WINDOW_S} s exceeded`, {
      retryAfterSeconds: Math.ceil(retryAfterMs / 1000),
    });
  }

  async function consumeAllowance(key: string): Promise<void> {
    try {
      await limiter.consume(key);
    } catch (error) {
      throw error instanceof RateLimiterRes ? createLimitError(error.msBeforeNext) : error;
    }
  }

  return {
    consumeTokenAllowance: (token: string) =>
      consumeAllowance(`token:${hashToken(token).toString("base64")}`),

    consumeAddressAllowance: (clientAddress: string) =>
      consumeAllowance(`address:${clientAddress}`),

    /** Only a valid token passes once `clientAddress` has used its allowance. */
    async assertAddressAllowsToken(clientAddress: string, token: string): Promise<void> {
      const usage = await limiter.get(`address:${clientAddress}`);
      if (!usage || usage.remainingPoints > 0) return;
      if (!(await isValidToken(token))) throw createLimitError(usage.msBeforeNext);
    },
  };
}
