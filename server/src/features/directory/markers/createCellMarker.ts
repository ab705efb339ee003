import type { GridCell } from "./queries.ts";
import type { Marker } from "./schemas.ts";

/** A grid cell shows its only academy, its only building, or a cluster. */
export function createCellMarker(cell: GridCell): Marker {
  const { academyCount, academy, lowestMonthlyTotalKRW, lat, lng, ...bounds } = cell;
  if (academy) {
    const monthlyTotalKRW = lowestMonthlyTotalKRW;
    return { kind: "academy", lat, lng, academyCount, ...academy, monthlyTotalKRW };
  }
  const { south, west, north, east } = bounds;
  if (south === north && west === east) {
    // The building's list needs the exact position, and the mean can have a rounding error.
    return { kind: "building", lat: south, lng: west, academyCount, lowestMonthlyTotalKRW };
  }
  return { kind: "cluster", lat, lng, academyCount, areaNames: [], bounds };
}
