import { calculateDistanceM } from "../../../domain/geography.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { Point } from "./schemas.ts";

const LIMITS = {
  building: { maxDistanceM: 300, errorCode: "entranceFarFromBuilding" },
  dong: { maxDistanceM: 5000, errorCode: "entranceFarFromDong" },
} as const;

/** Where public data locates an address. No entrance affects it, so small moves cannot shift it. */
export interface AddressPosition extends Point {
  precision: keyof typeof LIMITS;
}

/** Returns null for an entrance near its address, or when the address has no known position. */
export function findEntranceRefusal(entrance: Point, addressPosition: AddressPosition | null) {
  if (!addressPosition) return null;
  const { maxDistanceM, errorCode } = LIMITS[addressPosition.precision];
  const distanceM = calculateDistanceM(addressPosition, entrance);
  if (distanceM <= maxDistanceM) return null;
  return new ApiError(
    errorCode,
    `distanceM must be at most ${maxDistanceM}, received ${distanceM}`,
  );
}
