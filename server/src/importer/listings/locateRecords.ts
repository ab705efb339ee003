import { appendToGroup } from "../collections.ts";
import type { DirectoryRecord } from "../directory/directoryRecord.ts";
import {
  createAcademyMatchKey,
  createBuildingKey,
  formatAddress,
  parseAddress,
  type Address,
} from "../parsers/address.ts";
import type { RegionName } from "../regions/queries.ts";
import { RegionIndex } from "./RegionIndex.ts";

export interface LocatedRecord {
  record: DirectoryRecord;
  address: Address;
  addressText: string;
  region: RegionName | null;
  buildingKey: string | null;
  matchKey: string | null;
}

interface Neighbor {
  region: RegionName;
  buildingNumber: string;
}

function locateRecord(record: DirectoryRecord, regionIndex: RegionIndex): LocatedRecord | null {
  const { name = "", address: roadAddress = "", addressDetail = "" } = record.fields;
  // The building number is sometimes the start of the detail.
  const address = parseAddress(`${roadAddress} ${addressDetail}`);
  if (!address) return null;

  const addressText = formatAddress(roadAddress, addressDetail);
  return {
    record,
    address,
    addressText,
    region: regionIndex.findRegion(address, addressText),
    buildingKey: createBuildingKey(address),
    matchKey: createAcademyMatchKey(name, address),
  };
}

/** Building numbers increase along a road, so the closest number is the closest building. */
function findNearestRegion(buildingNumber: string, neighbors: Neighbor[]): RegionName | null {
  const getDistance = (neighbor: Neighbor) =>
    neighbor.buildingNumber === buildingNumber
      ? 0
      : 1 + Math.abs(parseInt(neighbor.buildingNumber) - parseInt(buildingNumber));
  const getRegionKey = ({ region }: Neighbor) => `${region.sigungu} ${region.dong}`;

  // The name breaks ties, so that the order of the records does not affect the result.
  const [nearest] = neighbors.toSorted(
    (first, second) =>
      getDistance(first) - getDistance(second) ||
      getRegionKey(first).localeCompare(getRegionKey(second)),
  );
  return nearest?.region ?? null;
}

/**
 * Finds the legal dong of each record of one province. An address that names none takes the dong
 * of the nearest academy on the same road.
 */
export function locateRecords(records: DirectoryRecord[], regions: RegionName[]): LocatedRecord[] {
  const regionIndex = new RegionIndex(regions);
  const locatedRecords = records.flatMap((record) => locateRecord(record, regionIndex) ?? []);

  const neighborsByRoad = new Map<string, Neighbor[]>();
  for (const { region, address } of locatedRecords) {
    if (!region || !address.road) continue;
    const { name, buildingNumber } = address.road;
    appendToGroup(neighborsByRoad, name, { region, buildingNumber });
  }

  return locatedRecords.map((located) => {
    const { road, district } = located.address;
    if (located.region || !road) return located;
    const neighbors = (neighborsByRoad.get(road.name) ?? []).filter(({ region }) =>
      regionIndex.isCompatible(region, district),
    );
    return { ...located, region: findNearestRegion(road.buildingNumber, neighbors) };
  });
}
