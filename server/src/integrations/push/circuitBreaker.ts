import type { PushClient } from "./PushClient.ts";
import { PushError } from "./PushError.ts";

export const FAILURE_THRESHOLD = 5;

/**
 * After FAILURE_THRESHOLD consecutive requests without a response, allows one request at a time
 * and fails the others at once. Timeouts of one service then cannot occupy the workers that the
 * other services need. An alarm has its own workers, and is always sent.
 */
export function addCircuitBreaker(client: PushClient): PushClient {
  let failureCount = 0;
  let activeRequestCount = 0;
  return {
    async send(token, message) {
      const isOpen = failureCount >= FAILURE_THRESHOLD && activeRequestCount > 0;
      if (isOpen && !message.isAlarm) {
        throw new Error(`circuit is open after ${failureCount} requests without a response`);
      }
      activeRequestCount += 1;
      try {
        const result = await client.send(token, message);
        failureCount = 0;
        return result;
      } catch (error) {
        failureCount = error instanceof PushError ? 0 : failureCount + 1;
        throw error;
      } finally {
        activeRequestCount -= 1;
      }
    },
  };
}
