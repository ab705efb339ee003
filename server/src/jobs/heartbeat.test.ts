import { afterEach, describe, expect, it, vi } from "vitest";
import { setUpTestApi } from "../../test/testApi.ts";
import { createHeartbeat } from "./heartbeat.ts";

const api = setUpTestApi();

// setUpTestApi deletes only unlocked jobs between tests.
afterEach(() => api.pool.query("SELECT graphile_worker.force_unlock_workers('{other-pool}')"));

/** graphile-worker has no public function that backdates a lock. */
async function createLockedJob({ lockAge, heartbeatAge }) {
  const { rows } = await api.pool.query(
    "SELECT id FROM graphile_worker.add_job('importDirectory')",
  );
  await api.pool.query(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = 'other-pool', locked_at = now() - $1::interval WHERE id = $2`,
    [lockAge, rows[0].id],
  );
  if (heartbeatAge) {
    await api.pool.query(
      "INSERT INTO worker_pool_heartbeats VALUES ('other-pool', now() - $1::interval)",
      [heartbeatAge],
    );
  }
  return rows[0].id;
}

async function getLockOwner(jobId) {
  const { rows } = await api.pool.query(
    "SELECT locked_by FROM graphile_worker.jobs WHERE id = $1",
    [jobId],
  );
  return rows[0].locked_by;
}

function setUpHeartbeat(livePoolIds = []) {
  const db = { query: vi.fn((statement) => api.pool.query(statement)) };
  const sendHeartbeat = createHeartbeat(db, api.logger, new Set(livePoolIds));
  async function sendHeartbeats(count) {
    for (let index = 0; index < count; index++) await sendHeartbeat();
  }
  return { db, sendHeartbeats };
}

describe("heartbeat", () => {
  it.each([
    { lockAge: "61 seconds", heartbeatAge: "61 seconds", expectedOwner: null },
    { lockAge: "61 seconds", heartbeatAge: null, expectedOwner: null },
    { lockAge: "3 hours", heartbeatAge: "5 seconds", expectedOwner: "other-pool" },
    { lockAge: "5 seconds", heartbeatAge: null, expectedOwner: "other-pool" },
  ])(
    "leaves locked_by $expectedOwner for lockAge $lockAge and heartbeatAge $heartbeatAge",
    async ({ expectedOwner, ...ages }) => {
      const jobId = await createLockedJob(ages);

      await setUpHeartbeat().sendHeartbeats(3);

      expect(await getLockOwner(jobId)).toBe(expectedOwner);
    },
  );

  it("renews the heartbeat of a live pool", async () => {
    const jobId = await createLockedJob({ lockAge: "1 hour", heartbeatAge: "1 hour" });

    await setUpHeartbeat(["other-pool"]).sendHeartbeats(3);

    expect(await getLockOwner(jobId)).toBe("other-pool");
  });

  it("releases no lock in the first two heartbeats after a database outage", async () => {
    const { db, sendHeartbeats } = setUpHeartbeat();
    await sendHeartbeats(3);
    db.query.mockRejectedValueOnce(new Error("ECONNREFUSED"));
    await sendHeartbeats(1);
    const jobId = await createLockedJob({ lockAge: "5 minutes", heartbeatAge: "5 minutes" });

    await sendHeartbeats(2);

    expect(await getLockOwner(jobId)).toBe("other-pool");
  });
});
