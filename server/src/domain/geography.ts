export const EARTH_RADIUS_M = 6_371_000;

/** The only sido that has no sigungu. */
export const SEJONG = "세종특별자치시";

interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function isInsideBounds({ lat, lng }: Point, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

const KOREA_BOUNDS = { south: 33, west: 124.5, north: 38.7, east: 132 };

/** Whether the WGS84 position is inside South Korea's bounding box. */
export function isInsideKorea(point: Point): boolean {
  return isInsideBounds(point, KOREA_BOUNDS);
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
