import type { Logger } from "pino";
import type { Database } from "../db/query.ts";
import { recordHeartbeats, releaseStaleLocks } from "./queries.ts";

export const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = 60_000;

/** After a database outage every heartbeat is old, and live processes need time to renew theirs. */
const MIN_CONSECUTIVE_HEARTBEATS = 3;

/**
 * graphile-worker keeps the lock of a killed process for four hours. A lock's age cannot distinguish a
 * killed process from a long job, so each process records which of its worker pools are alive, and
 * unlocks the jobs of pools that no process reports. Call the result every HEARTBEAT_INTERVAL_MS.
 */
export function createHeartbeat(db: Database, logger: Logger, livePoolIds: ReadonlySet<string>) {
  let consecutiveCount = 0;
  return async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeats(db, [...livePoolIds]);
      consecutiveCount += 1;
      if (consecutiveCount >= MIN_CONSECUTIVE_HEARTBEATS) {
        await releaseStaleLocks(db, HEARTBEAT_TIMEOUT_MS);
      }
    } catch (error) {
      consecutiveCount = 0;
      logger.warn({ err: error }, "job heartbeat failed");
    }
  };
}
