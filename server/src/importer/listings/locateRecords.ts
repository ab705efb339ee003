import { appendToGroup } from "../../collections.ts";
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
  /** More than one when the address omits or predates the 구 that distinguishes two dongs. */
  candidateRegions: RegionName[];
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
  const candidateRegions = regionIndex.findRegions(address, addressText);
  return {
    record,
    address,
    addressText,
    region: candidateRegions.length === 1 ? (candidateRegions[0] ?? null) : null,
    candidateRegions,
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

  const minDistance = Math.min(...neighbors.map(getDistance));
  // The name breaks ties, so that the order of the records does not affect the result.
  const [nearest] = neighbors
    .filter((neighbor) => getDistance(neighbor) === minDistance)
    .sort((first, second) => getRegionKey(first).localeCompare(getRegionKey(second)));
  return nearest?.region ?? null;
}

/** A side street is named after its junction: 배움로96번길 starts at 배움로 96. */
function findJunction({ road }: Address): Address["road"] {
  const [, name, buildingNumber] = /^(.+로)(\d+)번길$/.exec(road?.name ?? "") ?? [];
  return name && buildingNumber ? { name, buildingNumber } : null;
}

/** Prefers the district in which most addresses with the same written district turn out to be. */
function findLikeliestCandidate(located: LocatedRecord, records: LocatedRecord[]) {
  const countRecords = ({ sigungu }: RegionName) =>
    records.filter(
      ({ address, region }) =>
        address.district === located.address.district && region?.sigungu === sigungu,
    ).length;
  const [likeliest] = located.candidateRegions.toSorted(
    (first, second) => countRecords(second) - countRecords(first),
  );
  return likeliest ?? null;
}

function groupNeighborsByRoad(records: LocatedRecord[]): Map<string, Neighbor[]> {
  const neighborsByRoad = new Map<string, Neighbor[]>();
  for (const { region, address } of records) {
    if (!region || !address.road) continue;
    const { name, buildingNumber } = address.road;
    appendToGroup(neighborsByRoad, name, { region, buildingNumber });
  }
  return neighborsByRoad;
}

/** The region of the nearest academy on the road of `address`, or else near its junction. */
function findNeighborRegion(
  address: Address,
  neighborsByRoad: Map<string, Neighbor[]>,
  regionIndex: RegionIndex,
): RegionName | null {
  for (const road of [address.road, findJunction(address)]) {
    if (!road) continue;
    const neighbors = (neighborsByRoad.get(road.name) ?? []).filter(({ region }) =>
      regionIndex.canContain(region, address),
    );
    if (neighbors.length > 0) return findNearestRegion(road.buildingNumber, neighbors);
  }
  return null;
}

function inferRegion(
  located: LocatedRecord,
  neighborRegion: RegionName | null,
  records: LocatedRecord[],
): RegionName | null {
  if (located.candidateRegions.length === 0) return neighborRegion;
  return (
    located.candidateRegions.find(({ sigungu }) => sigungu === neighborRegion?.sigungu) ??
    findLikeliestCandidate(located, records)
  );
}

/**
 * Finds the legal dong of each record of one province. An address that names none takes the dong
 * of the nearest academy on the same road.
 */
export function locateRecords(records: DirectoryRecord[], regions: RegionName[]): LocatedRecord[] {
  const regionIndex = new RegionIndex(regions);
  const locatedRecords = records.flatMap((record) => locateRecord(record, regionIndex) ?? []);
  const neighborsByRoad = groupNeighborsByRoad(locatedRecords);

  return locatedRecords.map((located) => {
    if (located.region) return located;
    const neighborRegion = findNeighborRegion(located.address, neighborsByRoad, regionIndex);
    return { ...located, region: inferRegion(located, neighborRegion, locatedRecords) };
  });
}
