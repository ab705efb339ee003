import type { Logger } from "pino";
import { createPool } from "./db/pool.ts";
import { createReportGenerator } from "./features/reports/model/reportGenerator.ts";
import type { ServerSettings } from "./settings.ts";
import { systemClock } from "./time/clock.ts";

/** The dependencies that every entry point shares. Each adds its own integrations. */
export function createCoreDependencies(settings: ServerSettings, logger: Logger) {
  const pool = createPool({
    databaseUrl: settings.DATABASE_URL,
    size: settings.DATABASE_POOL_SIZE,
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
