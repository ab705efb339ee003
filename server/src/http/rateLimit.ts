import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../errors/ApiError.ts";
import type { Caller } from "./authenticate.ts";

export type RateLimit = ReturnType<typeof createRateLimit>;
type LimitedCaller = Omit<Caller, "invalidToken">;

function getLimitKey({ session, kiosk, clientAddress }: LimitedCaller): string {
  if (session) return `session:${session.sessionId}`;
  return kiosk ? `kiosk:${kiosk.kioskId}` : `guest:${clientAddress}`;
}

/**
 * The general limit, counted in this process's memory. A caller without a valid session shares the
 * allowance of its address, whatever token it sends.
 */
export function createRateLimit(requestsPerMinute: number) {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  return async function consumeRateLimit(caller: LimitedCaller): Promise<void> {
    try {
      await limiter.consume(getLimitKey(caller));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError("rateLimited", `limit of ${requestsPerMinute} requests in 60 s exceeded`, {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
      });
    }
  };
}
