import { z } from "zod";
import { runWithMaintenancePool } from "../../../db/maintenancePool.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { ImportReport } from "../../../importer/ImportReport.ts";
import { publishListing } from "../../../importer/listings/publishListings.ts";
import { findProvinceByName } from "../../../importer/parsers/provinces.ts";
import { prepareImportTransaction } from "../../../importer/queries.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { findImportedListing } from "./queries.ts";

/** A job, because it reads a whole province's records and waits for any running import. */
export const restorePublicDataJob = defineJob({
  name: "restorePublicData",
  maxAttempts: 10,
  payload: z.object({ academyId: z.uuid() }),
  async run({ academyId }, { settings, pool, clock, logger }) {
    const listing = await findImportedListing(pool, academyId);
    const province = listing && findProvinceByName(listing.sido);
    if (!listing || !province) return;

    await runWithMaintenancePool(settings.DATABASE_URL, (maintenancePool) =>
      runInTransaction(maintenancePool, async (db) => {
        await prepareImportTransaction(db);
        const report = new ImportReport((message) => logger.debug(message));
        const changedAcademyIds: string[] = [];
        const transaction = { db, startedAt: clock.now(), report, changedAcademyIds };
        await publishListing(transaction, province, listing.registrationNumber);
        await refreshSearchIndex(db, changedAcademyIds);
      }),
    );
  },
});
