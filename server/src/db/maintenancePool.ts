import type { Pool } from "pg";
import { createPool } from "./pool.ts";

const STATEMENT_TIMEOUT_MS = 1_800_000;

/**
 * Runs an import or an operator command on a pool of its own. Their statements can cover the whole
 * directory or wait for another import, so they must not have the API's timeouts or connections.
 */
export async function runWithMaintenancePool<Result>(
  databaseUrl: string,
  callback: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool({
    databaseUrl,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
    // A statement on the failed connection rejects, which reports the error to the caller.
    onConnectionError: () => undefined,
  });
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
}
