import type { Database } from "../../../db/query.ts";
import type { AcademyType } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { parseRoad } from "../../../importer/parsers/address.ts";
import { assertKnownNeighborhood } from "../../directory/regions/service.ts";
import type { ListingAddress } from "./schemas.ts";

/** A study room is usually a home, so everything after its building number is discarded. */
export async function normalizeAddress<Address extends ListingAddress>(
  db: Database,
  type: AcademyType,
  address: Address,
): Promise<Address> {
  await assertKnownNeighborhood(db, address);
  const road = parseRoad(address.roadAddress);
  if (!road)
    throw new ApiError("invalidRoadAddress", "roadAddress has no road and building number");
  if (type !== "studyRoom") return address;
  return { ...address, roadAddress: `${road.name} ${road.buildingNumber}` };
}

export function formatListingAddress({ sido, sigungu, roadAddress }: ListingAddress): string {
  return [sido, sigungu, roadAddress].filter(Boolean).join(" ");
}
