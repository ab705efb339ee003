import type { Database } from "../../../db/query.ts";
import type { Bounds } from "../regions/schemas.ts";
import { findNearestDistrict, listVisibleDistricts } from "./enclosingRegionQueries.ts";
import type { EnclosingRegion } from "./schemas.ts";

/** Uses the academies and dongs in `bounds`, or else the nearest academy or dong. */
export async function getEnclosingRegion(db: Database, bounds: Bounds): Promise<EnclosingRegion> {
  const districts = await listVisibleDistricts(db, bounds);
  const district = districts[0] ?? (await findNearestDistrict(db, bounds));
  if (!district || districts.some(({ sido }) => sido !== district.sido)) {
    return { sido: null, sigungu: null };
  }
  const isOneDistrict = districts.length <= 1 && district.sigungu !== "";
  return { sido: district.sido, sigungu: isOneDistrict ? district.sigungu : null };
}
