import type { Logger } from "pino";
import { createPool } from "./db/pool.ts";
import { createReportGenerator } from "./features/academy/reports/model/reportGenerator.ts";
import type { ServerSettings } from "./settings.ts";
import { systemClock } from "./time/clock.ts";

/** An import locks the academies that it changes until it commits, which can take a minute. */
const LOCK_TIMEOUT_MS = 3000;

/** The dependencies that every entry point shares. Each adds its own integrations. */
export function createCoreDependencies(settings: ServerSettings, logger: Logger) {
  const pool = createPool({
    databaseUrl: settings.DATABASE_URL,
    size: settings.DATABASE_POOL_SIZE,
    lockTimeoutMs: LOCK_TIMEOUT_MS,
    // Planning a search or a page of a list takes longer than running it.
    planCacheMode: "force_generic_plan",
    onConnectionError: (error) => logger.warn({ err: error }, "database connection lost"),
  });
  return {
    settings,
    logger,
    pool,
    clock: systemClock,
    reportGenerator: createReportGenerator(settings),
  };
}
