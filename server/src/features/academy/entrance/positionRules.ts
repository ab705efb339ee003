import { calculateDistanceM, isInsideBounds } from "../../../domain/geography.ts";
import { BOUNDS_BY_SIDO } from "../../../domain/provinceBounds.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { Point } from "./schemas.ts";

const LIMITS = {
  building: { maxDistanceM: 300, errorCode: "entranceFarFromBuilding" },
  dong: { maxDistanceM: 5000, errorCode: "entranceFarFromDong" },
} as const;

/** Where public data locates an address. No entrance affects it, so small moves cannot shift it. */
export type AddressPosition =
  (Point & { precision: keyof typeof LIMITS }) | { precision: "sido"; sido: string };

function findProvinceRefusal(entrance: Point, sido: string) {
  const bounds = BOUNDS_BY_SIDO[sido];
  if (!bounds || isInsideBounds(entrance, bounds)) return null;
  return new ApiError(
    "entranceOutsideProvince",
    `lat ${entrance.lat}, lng ${entrance.lng} is outside sido ${sido}`,
  );
}

/** Returns null for an entrance near its address. */
export function findEntranceRefusal(entrance: Point, addressPosition: AddressPosition) {
  if (addressPosition.precision === "sido") {
    return findProvinceRefusal(entrance, addressPosition.sido);
  }
  const { maxDistanceM, errorCode } = LIMITS[addressPosition.precision];
  const distanceM = calculateDistanceM(addressPosition, entrance);
  if (distanceM <= maxDistanceM) return null;
  return new ApiError(
    errorCode,
    `distanceM must be at most ${maxDistanceM}, received ${distanceM}`,
  );
}
