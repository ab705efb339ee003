import type { Database } from "../../db/query.ts";
import { splitIntoBatches } from "../collections.ts";
import { listBuildingPositions } from "../coordinates/queries.ts";
import type { DirectoryRecord } from "../directory/directoryRecord.ts";
import { listDirectoryRecords } from "../directory/queries.ts";
import type { Province } from "../parsers/provinces.ts";
import { listRegionNames } from "../regions/queries.ts";
import type { ImportTransaction } from "../runImport.ts";
import { listTuitionSchedules } from "../tuition/queries.ts";
import { buildListing } from "./buildListing.ts";
import { locateRecords, type LocatedRecord } from "./locateRecords.ts";
import { saveListings } from "./saveListings.ts";

async function buildListings(db: Database, sido: string, records: LocatedRecord[]) {
  const matchKeys = records.flatMap((record) => record.matchKey ?? []);
  const schedules = await listTuitionSchedules(db, sido, matchKeys);
  const schedulesByKey = new Map(schedules.map((schedule) => [schedule.matchKey, schedule]));

  const buildingKeys = records.flatMap((record) => record.buildingKey ?? []);
  const positions = await listBuildingPositions(db, sido, buildingKeys);
  const positionsByKey = new Map(positions.map((position) => [position.buildingKey, position]));

  return records.map((record) =>
    buildListing(
      record,
      schedulesByKey.get(record.matchKey ?? ""),
      positionsByKey.get(record.buildingKey ?? ""),
    ),
  );
}

/** Brings a province's academies up to date. `records` must be all of its directory records. */
export async function publishRecords(
  transaction: ImportTransaction,
  { sido }: Province,
  records: DirectoryRecord[],
): Promise<LocatedRecord[]> {
  if (records.length === 0) return [];
  const { db, report } = transaction;
  report.showProgress(`Updating the academies of ${sido}`);

  const regions = await listRegionNames(db);
  if (!regions.some((region) => region.sido === sido)) {
    report.warnings.push(`Academies in ${sido} have no dong until import-regions has run.`);
  }

  const locatedRecords = locateRecords(records, regions);
  for (const batch of splitIntoBatches(locatedRecords)) {
    await saveListings(transaction, await buildListings(db, sido, batch));
  }
  return locatedRecords;
}

/** Brings a province's academies up to date after its regions, tuition or positions changed. */
export async function publishProvince(transaction: ImportTransaction, province: Province) {
  const records = await listDirectoryRecords(transaction.db, province.officeCodes);
  return publishRecords(transaction, province, records);
}

/** Brings one academy up to date. Its dong can depend on any other record of its province. */
export async function publishListing(
  transaction: ImportTransaction,
  { sido, officeCodes }: Province,
  registrationNumber: string,
): Promise<void> {
  const { db } = transaction;
  const provinceRecords = await listDirectoryRecords(db, officeCodes);
  const matchingRecords = locateRecords(provinceRecords, await listRegionNames(db)).filter(
    ({ record }) => record.registrationNumber === registrationNumber,
  );
  await saveListings(transaction, await buildListings(db, sido, matchingRecords));
}
