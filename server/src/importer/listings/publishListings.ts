import { groupItems, splitIntoBatches } from "../../collections.ts";
import { executeInBatches } from "../../db/executeInBatches.ts";
import { formatSeoulDate } from "../../time/seoulTime.ts";
import { listBuildingPositions } from "../coordinates/queries.ts";
import { getSourceId, type DirectoryRecord } from "../directory/directoryRecord.ts";
import { listDirectoryRecords } from "../directory/queries.ts";
import type { Province } from "../parsers/provinces.ts";
import { listRegionNames } from "../regions/queries.ts";
import type { ImportTransaction } from "../runImport.ts";
import { listTuitionSchedules } from "../tuition/queries.ts";
import { listOpenAccounts, listStoredAcademies } from "./academyQueries.ts";
import { buildListing } from "./buildListing.ts";
import { createListingInsert } from "./createListingInsert.ts";
import { linkAddedAcademies } from "./linkAddedAcademies.ts";
import { locateRecords, type LocatedRecord } from "./locateRecords.ts";
import { updateListings } from "./updateListings.ts";

/** Reads what else is known about `records`, and returns a function that builds their listings. */
async function loadListingBuilder(
  { db, startedAt }: ImportTransaction,
  sido: string,
  records: LocatedRecord[],
) {
  const schedules = await listTuitionSchedules(db, sido);
  const schedulesByKey = new Map(schedules.map((schedule) => [schedule.matchKey, schedule]));

  const buildingKeys = new Set(records.flatMap((record) => record.buildingKey ?? []));
  const positions = await listBuildingPositions(db, sido, [...buildingKeys]);
  const positionsByKey = new Map(positions.map((position) => [position.buildingKey, position]));

  const omittedRecords = records.map(({ record }) => record).filter((record) => record.isClosed);
  const openAccounts = await listOpenAccounts(db, omittedRecords.map(getSourceId));
  const keptSourceIds = new Set(openAccounts.map((account) => account.sourceId));

  const today = formatSeoulDate(startedAt);
  return (located: LocatedRecord) =>
    buildListing(located, {
      schedule: schedulesByKey.get(located.matchKey ?? ""),
      position: positionsByKey.get(located.buildingKey ?? ""),
      isKeptOpen: keptSourceIds.has(getSourceId(located.record)),
      today,
    });
}

async function saveListings(
  transaction: ImportTransaction,
  sido: string,
  records: LocatedRecord[],
) {
  const { db } = transaction;
  const buildRecordListing = await loadListingBuilder(transaction, sido, records);
  await linkAddedAcademies(db, sido, records, buildRecordListing);
  const sourceIds = records.map(({ record }) => getSourceId(record));
  const storedAcademies = await listStoredAcademies(db, sourceIds);
  const storedBySourceId = new Map(storedAcademies.map((academy) => [academy.sourceId, academy]));
  const findStoredAcademy = ({ record }: LocatedRecord) =>
    storedBySourceId.get(getSourceId(record));

  const newRecords = records.filter((record) => !findStoredAcademy(record));
  // Inserting a dong's academies together keeps their rows and index entries on few pages.
  const newRecordsByDong = groupItems(
    newRecords,
    ({ region }) => `${region?.sigungu}/${region?.dong}`,
  );
  await executeInBatches(db, [...newRecordsByDong.values()].flat(), (batch) =>
    createListingInsert(transaction, batch.map(buildRecordListing)),
  );

  for (const batch of splitIntoBatches(records)) {
    const updates = batch.flatMap((record) => {
      const stored = findStoredAcademy(record);
      return stored ? [{ stored, ...buildRecordListing(record) }] : [];
    });
    if (updates.length > 0) await updateListings(transaction, updates);
  }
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
  await saveListings(transaction, sido, locatedRecords);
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
  await saveListings(transaction, sido, matchingRecords);
}
