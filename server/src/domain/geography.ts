export const EARTH_RADIUS_M = 6_371_000;

/** The only sido that has no sigungu. */
export const SEJONG = "세종특별자치시";

interface Point {
  lat: number;
  lng: number;
}

const KOREA_BOUNDS = { south: 33, west: 124.5, north: 38.7, east: 132 };

/** Whether the WGS84 position is inside South Korea's bounding box. */
export function isInsideKorea({ lat, lng }: Point): boolean {
  const { south, west, north, east } = KOREA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The haversine distance, rounded to a meter. */
export function calculateDistanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}
