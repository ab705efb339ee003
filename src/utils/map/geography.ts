import type { MapBounds, MapCamera, MapPoint } from "./messages";

export const MAP_ZOOM = { min: 6, dong: 14, neighborhood: 16, street: 17, max: 19 } as const;

/** The area that the map can show. */
export const MAP_BOUNDS: MapBounds = { south: 31.5, west: 123, north: 40, east: 133.5 };

export const COUNTRY_CAMERA: MapCamera = {
  bounds: { south: 33.2, west: 126, north: 38.4, east: 129.5 },
};

export function containsPoint({ south, west, north, east }: MapBounds, { lat, lng }: MapPoint) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
