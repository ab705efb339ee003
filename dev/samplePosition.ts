import type { Position } from "../src/services/location";

const SAMPLE_ACADEMY_ENTRANCE = { lat: 37.4994, lng: 127.0605 };
const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns an accurate position `distanceM` north of `origin`. */
export function createPositionAtDistance(
  distanceM: number,
  origin = SAMPLE_ACADEMY_ENTRANCE,
): Position {
  const lat = origin.lat + distanceM / METERS_PER_LATITUDE_DEGREE;
  return { lat, lng: origin.lng, accuracyM: 10, isMocked: false };
}
