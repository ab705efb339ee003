import type { Database } from "../../../db/query.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { extractFloor, extractRoad } from "../academies/address.ts";
import { findPublishedAddress, listAcademiesByAddress } from "./queries.ts";
import type { BuildingAcademy } from "./schemas.ts";

/** A building is a road and a number. A position would miss the academies that have none. */
export async function listBuildingAcademies(
  db: Database,
  academyId: string,
): Promise<BuildingAcademy[]> {
  const academy = await findPublishedAddress(db, academyId);
  if (!academy) throw new ApiError("notFound", `no published academy has academyId ${academyId}`);
  const road = extractRoad(academy.address);
  if (road === null) return [];

  const candidates = await listAcademiesByAddress(db, academy.dongKey, road);
  return candidates
    .filter(({ id, address }) => id !== academyId && extractRoad(address) === road)
    .map(({ address, ...fields }) => ({ ...fields, floor: extractFloor(address) }));
}
