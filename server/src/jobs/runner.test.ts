import { once } from "node:events";
import pg from "pg";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { getDatabaseName, replaceDatabaseName } from "../../dev/databases.ts";
import { createNotification } from "../../dev/factories/notifications.ts";
import { createUser } from "../../dev/factories/users.ts";
import { setUpTestApi } from "../../test/testApi.ts";
import { runWithConnection } from "../db/connect.ts";
import { handleConnectionErrors } from "../db/pool.ts";
import { createLogger } from "../logger.ts";
import { defineJob } from "./defineJob.ts";
import { enqueueJob } from "./queries.ts";
import { createRunnerOptions, startJobRunner } from "./runner.ts";
import { superviseWorkerPool } from "./superviseWorkerPool.ts";

const api = setUpTestApi();
const POLL_OPTIONS = { timeout: 15_000 };

/** Starts the runner with a PushSender that blocks on `blockedKind` until `unblockPushes` is called. */
function startRunner(blockedKind = "notice") {
  const controller = new AbortController();
  const unblocked = once(controller.signal, "abort");
  const unblockPushes = () => controller.abort();
  const sentKinds = [];
  const logLines = [];
  const stopRunner = startJobRunner({
    ...api,
    logger: createLogger("error", { write: (line) => logLines.push(line) }),
    pushSender: {
      async send(_userId, _title, _body, { kind }) {
        sentKinds.push(kind);
        if (kind === blockedKind) await unblocked;
      },
    },
  });
  onTestFinished(() => {
    unblockPushes();
    return stopRunner();
  });
  return { sentKinds, logLines, unblockPushes };
}

async function isDatabaseIdle(client, databaseName) {
  const { rows } = await client.query(
    `SELECT bool_and(state IS NOT DISTINCT FROM 'idle' AND state_change < now() - interval '100 ms') AS "isIdle"
     FROM pg_stat_activity WHERE datname = $1 AND usename = user`,
    [databaseName],
  );
  return rows[0].isIdle;
}

/** Ends and refuses connections to this file's database while `callback` runs. */
async function runDuringOutage(callback) {
  const { DATABASE_URL } = api.settings;
  const name = getDatabaseName(DATABASE_URL);
  await runWithConnection(replaceDatabaseName(DATABASE_URL, "postgres"), async (client) => {
    // New workers fetch at once, and graphile-worker prints a stack trace for an interrupted fetch.
    await vi.waitUntil(() => isDatabaseIdle(client, name), POLL_OPTIONS);
    await client.query(`ALTER DATABASE "${name}" ALLOW_CONNECTIONS false`);
    try {
      await client.query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user",
        [name],
      );
      await callback();
    } finally {
      await client.query(`ALTER DATABASE "${name}" ALLOW_CONNECTIONS true`);
    }
  });
}

describe("startJobRunner", { timeout: 40_000 }, () => {
  it.each(["notice", "attendance"])("sends an alarm while %s pushes are blocked", async (kind) => {
    const user = await createUser(api);
    for (let index = 0; index < 40; index++) await createNotification(api, user.id, kind);
    const { sentKinds } = startRunner(kind);
    await vi.waitUntil(() => sentKinds.includes(kind), POLL_OPTIONS);

    await createNotification(api, user.id, "alarm");

    await expect.poll(() => sentKinds, POLL_OPTIONS).toContain("alarm");
  });

  it("resumes after a database outage in which a job ended", async () => {
    const user = await createUser(api);
    await createNotification(api, user.id, "notice");
    const { sentKinds, logLines, unblockPushes } = startRunner();
    await vi.waitUntil(() => sentKinds.includes("notice"), POLL_OPTIONS);
    await runDuringOutage(async () => {
      unblockPushes();
      await vi.waitUntil(() => logLines.join().includes("failed to start"), POLL_OPTIONS);
    });

    await createNotification(api, user.id, "grade");

    await expect.poll(() => sentKinds, POLL_OPTIONS).toContain("grade");
  });
});

describe("superviseWorkerPool", { timeout: 40_000 }, () => {
  /** Returns once `jobCount` jobs are running. Each ends when its entry in `jobFinishers` is called. */
  async function startBlockedJobs(jobCount) {
    const jobFinishers = [];
    const job = defineJob({
      name: "block",
      payload: z.object({}),
      run: () => new Promise((resolve) => jobFinishers.push(resolve)),
    });
    for (let index = 0; index < jobCount; index++) await enqueueJob(api.db, job, {});

    const logLines = [];
    const logger = createLogger("error", { write: (line) => logLines.push(line) });
    const livePoolIds = new Set();
    const controller = new AbortController();
    // As in startJobRunner: graphile-worker removes its own pool's error listener when it stops.
    const pgPool = new pg.Pool({ connectionString: api.settings.DATABASE_URL });
    handleConnectionErrors(pgPool, (error) => logger.warn(error));
    const supervisor = superviseWorkerPool(
      {
        ...createRunnerOptions({ ...api, logger }, [job]),
        pgPool,
        concurrency: jobCount,
        parsedCronItems: [],
      },
      { logger, livePoolIds, signal: controller.signal },
    );
    onTestFinished(async () => {
      controller.abort();
      await supervisor;
      await pgPool.end();
    });
    await vi.waitUntil(() => jobFinishers.length === jobCount, POLL_OPTIONS);
    return { jobFinishers, livePoolIds, logLines };
  }

  it("stops reporting a pool whose jobs ended one by one during an outage", async () => {
    const { jobFinishers, livePoolIds, logLines } = await startBlockedJobs(5);
    const [poolId] = livePoolIds;

    await runDuringOutage(async () => {
      for (const finishJob of jobFinishers) {
        logLines.length = 0;
        finishJob();
        await vi.waitUntil(() => logLines.join().includes("Failed to complete"), POLL_OPTIONS);
      }
    });

    await expect.poll(() => livePoolIds.has(poolId), POLL_OPTIONS).toBe(false);
  });
});
