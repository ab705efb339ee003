import { randomBytes } from "node:crypto";
import { createServer } from "node:http";
import { runOnce } from "graphile-worker";
import pg from "pg";
import supertest from "supertest";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";
import { createStandIns } from "../dev/createStandIns.ts";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from "../dev/databases.ts";
import { createApp } from "../src/app.ts";
import { createCoreDependencies } from "../src/createCoreDependencies.ts";
import { handleConnectionErrors } from "../src/db/pool.ts";
import { closePools } from "../src/db/pools.ts";
import type { Route } from "../src/http/defineRoute.ts";
import { createRunnerOptions } from "../src/jobs/runner.ts";
import { createLogger } from "../src/logger.ts";
import { parseSettings, serverSettingsSchema } from "../src/settings.ts";
import { listenOnLoopback } from "./listenOnLoopback.ts";
import { TEST_START_TIME, TestClock } from "./TestClock.ts";

// DELETE is several times faster than TRUNCATE on nearly empty tables.
const DELETE_ALL_ROWS = `
  DO $$ DECLARE table_name text; BEGIN
    FOR table_name IN
      SELECT relname FROM pg_class
      WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'migrations'
        AND pg_relation_size(oid) > 0
      ORDER BY oid DESC
    LOOP EXECUTE format('DELETE FROM %I', table_name); END LOOP;
    PERFORM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
  END $$`;

/**
 * Serves the API on a database of this test file's own. Each test starts with empty tables, reset
 * stand-ins and the clock at TEST_START_TIME. The result is also a Context for factories.
 */
export function setUpTestApi(routes?: Route[]) {
  const templateUrl = inject("templateDatabaseUrl");
  const templateName = getDatabaseName(templateUrl);
  const databaseUrl = replaceDatabaseName(
    templateUrl,
    `${templateName}_${randomBytes(6).toString("hex")}`,
  );
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString("hex"),
    SUPPORT_EMAIL: "support@example.com",
    // A test chooses its client address with X-Forwarded-For.
    TRUSTED_PROXY_COUNT: "1",
    // The tests of a file share one limiter.
    RATE_LIMIT_PER_MINUTE: "1000000",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
  });
  const core = createCoreDependencies(settings, createLogger(settings.LOG_LEVEL));
  // Given a connection string, runOnce would connect again in each call.
  const queuePool = new pg.Pool({ connectionString: databaseUrl });
  handleConnectionErrors(queuePool, (error) => core.logger.warn(error));
  const server = createServer();
  const standIns = createStandIns();

  const api = {
    ...core,
    ...standIns,
    db: core.pool,
    clock: new TestClock(),
    guest: supertest(server),
    /** Returns a client that sends the user's bearer token. */
    as: (user: { token: string }) => supertest.agent(server).auth(user.token, { type: "bearer" }),
    /** Runs every job that is due, including the jobs that those enqueue. */
    async runJobs(): Promise<void> {
      await runOnce({ ...createRunnerOptions(api), pgPool: queuePool });
    },
  };

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl, templateName);
    server.on("request", createApp(api, routes));
    await listenOnLoopback(server);
  });

  beforeEach(async () => {
    await api.pool.query(DELETE_ALL_ROWS);
    // The routes hold these objects, so their state is replaced in place.
    const { mailer, pushSender, businessRegistry } = createStandIns();
    Object.assign(standIns.mailer, mailer);
    Object.assign(standIns.pushSender, pushSender);
    Object.assign(standIns.businessRegistry, businessRegistry);
    Object.assign(api, standIns, { reportGenerator: null });
    api.clock.setTime(TEST_START_TIME);
  });

  afterAll(async () => {
    server.close();
    await Promise.all([closePools(api), queuePool.end()]);
    await dropDatabase(databaseUrl);
  });

  return api;
}

export type TestApi = ReturnType<typeof setUpTestApi>;
