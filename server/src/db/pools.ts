import type { Pool } from "pg";
import type { Database } from "./query.ts";

/** Work on one pool never waits for a connection that work on another holds. */
export interface Pools {
  pool: Pool;
  /** For an alarm, from its request's session lookup to its push. */
  alarmPool: Pool;
  /** For the reads that need no sign-in, such as searches. */
  publicReadPool: Pool;
}

/** Returns a context whose statements and transactions all run on the named pool. */
export function createPoolContext<Dependencies extends Pools>(
  dependencies: Dependencies,
  poolName: keyof Pools,
): Dependencies & { db: Database } {
  const pool: Pool = dependencies[poolName];
  return { ...dependencies, pool, db: pool };
}

export async function closePools({ pool, alarmPool, publicReadPool }: Pools): Promise<void> {
  await Promise.all([pool.end(), alarmPool.end(), publicReadPool.end()]);
}
