import { vi } from "vitest";

import type { Database } from "../src/db/query.ts";

const TIMEOUT_MS = 20_000;

/** Waits until a connection to the test's database waits for a lock, and returns its process id. */
export function waitForBlockedProcess(db: Database): Promise<number> {
  return vi.waitUntil(async () => {
    const { rows } = await db.query<{ pid: number }>(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rows[0]?.pid;
  }, TIMEOUT_MS);
}
