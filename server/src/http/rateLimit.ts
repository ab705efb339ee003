import type { RequestHandler } from "express";
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible";
import { ApiError } from "../errors/ApiError.ts";

/** Counts one use of `key`, and throws `rateLimited` past the limiter's allowance. */
async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const detail = `limit of ${limiter.points} requests in ${limiter.duration} s exceeded`;
    throw new ApiError("rateLimited", detail, {
      retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
    });
  }
}

/** The general limit for each client address, counted in this process's memory. */
export function createRateLimit(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, _response, next) => {
    await consumeRateLimit(limiter, request.ip ?? "");
    next();
  };
}
