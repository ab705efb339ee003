export const EARTH_RADIUS_M = 6_371_000;

/** The only sido that has no sigungu. */
export const SEJONG = "세종특별자치시";

const KOREA_BOUNDS = { south: 33, west: 124.5, north: 38.7, east: 132 };

/** Whether the WGS84 position is inside South Korea's bounding box. */
export function isInsideKorea({ lat, lng }: { lat: number; lng: number }): boolean {
  const { south, west, north, east } = KOREA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
