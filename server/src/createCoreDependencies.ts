import type { Logger } from "pino";
import { createPool } from "./db/pool.ts";
import { createReportGenerator } from "./features/academy/reports/model/reportGenerator.ts";
import type { ServerSettings } from "./settings.ts";
import { systemClock } from "./time/clock.ts";

/** An import locks the academies that it changes until it commits, which can take a minute. */
const LOCK_TIMEOUT_MS = 3000;

const ALARM_POOL_SIZE = 3;

/** The dependencies that every entry point shares. Each adds its own integrations. */
export function createCoreDependencies(settings: ServerSettings, logger: Logger) {
  const createSizedPool = (size: number) =>
    createPool({
      databaseUrl: settings.DATABASE_URL,
      size,
      lockTimeoutMs: LOCK_TIMEOUT_MS,
      onConnectionError: (error) => logger.warn({ err: error }, "database connection lost"),
    });
  return {
    settings,
    logger,
    pool: createSizedPool(settings.DATABASE_POOL_SIZE),
    alarmPool: createSizedPool(ALARM_POOL_SIZE),
    publicReadPool: createSizedPool(settings.PUBLIC_READ_POOL_SIZE),
    clock: systemClock,
    reportGenerator: createReportGenerator(settings),
  };
}
