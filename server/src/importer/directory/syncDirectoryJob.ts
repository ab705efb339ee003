import { addHours } from "date-fns";
import { z } from "zod";
import { runWithMaintenancePool } from "../../db/maintenancePool.ts";
import { OperatorError } from "../../errors/OperatorError.ts";
import { NeisUnavailableError } from "../../integrations/neis/neisClient.ts";
import { defineJob } from "../../jobs/defineJob.ts";
import { syncDirectory } from "./syncDirectory.ts";
import { deleteSyncFailure, recordSyncFailure } from "./syncStatusQueries.ts";

/** With exponential backoff, ten attempts span a little less than this. */
const RETRY_PERIOD_HOURS = 4;

export const syncDirectoryJob = defineJob({
  name: "syncDirectory",
  payload: z.object({}),
  // Tuesday 03:00 in Seoul. NEIS refreshes the data on Sundays.
  schedule: "0 18 * * 1",
  maxAttempts: 10,
  async run(_payload, { db, settings, logger, clock }) {
    if (!settings.NEIS_API_KEY) return deleteSyncFailure(db);

    const neis = { apiUrl: settings.NEIS_API_URL, apiKey: settings.NEIS_API_KEY };
    const showProgress = (message: string) => logger.debug(message);
    try {
      const { rowCount, academies, warnings } = await runWithMaintenancePool(
        settings.DATABASE_URL,
        (pool) => syncDirectory({ pool, clock, showProgress }, neis),
      );
      logger.info({ rowCount, academies }, "directory synchronized");
      for (const warning of warnings) logger.warn(warning);
    } catch (error) {
      // A retry cannot fix a refused key or a mass closure, and would use up the daily quota.
      const isPermanent =
        error instanceof OperatorError && !(error instanceof NeisUnavailableError);
      await recordSyncFailure(db, addHours(clock.now(), isPermanent ? 0 : RETRY_PERIOD_HOURS));
      if (!isPermanent) throw error;
      logger.error({ err: error }, "directory synchronization stopped");
    }
  },
});
