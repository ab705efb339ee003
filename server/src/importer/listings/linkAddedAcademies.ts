import { groupItems } from "../../collections.ts";
import type { Database } from "../../db/query.ts";
import { createBuildingKey, parseAddress } from "../parsers/address.ts";
import { assignSourceId, listAddedAcademies } from "./academyQueries.ts";
import type { Listing } from "./listing.ts";
import type { LocatedRecord } from "./locateRecords.ts";

/** A director often omits the suffix of the registered name. */
function normalizeName(name: string): string {
  return name
    .replaceAll(" ", "")
    .replace(/(학원|교습소)$/, "")
    .toLowerCase();
}

/**
 * Gives each listing that a director added the source id of the open record with its name and
 * building, so that the import updates that listing instead of inserting a copy.
 */
export async function linkAddedAcademies(
  db: Database,
  sido: string,
  records: LocatedRecord[],
  buildListing: (record: LocatedRecord) => Listing,
): Promise<void> {
  const recordsByBuilding = groupItems(records, ({ buildingKey }) => buildingKey ?? "");

  for (const added of await listAddedAcademies(db, sido)) {
    const address = parseAddress(added.address);
    const buildingKey = address && createBuildingKey(address);
    if (!buildingKey) continue;

    const publicAcademy = (recordsByBuilding.get(buildingKey) ?? [])
      .filter(({ record }) => normalizeName(record.fields.name ?? "") === normalizeName(added.name))
      .map((record) => buildListing(record).academy)
      .find(({ status }) => status === "open");
    if (publicAcademy) await assignSourceId(db, added.id, publicAcademy);
  }
}
