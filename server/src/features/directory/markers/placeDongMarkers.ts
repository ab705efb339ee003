import type { Bounds } from "../regions/schemas.ts";
import type { Marker } from "./schemas.ts";

interface Point {
  lat: number;
  lng: number;
}

/** A dong's bubble has a label, so it needs this many times a marker's spacing to each side. */
const BUBBLE_WIDTH_FACTOR = 2;

const STEPS = Array.from({ length: 17 }, (_, index) => (index - 8) / 2);

/** Offsets of up to four spacings, nearest first. */
const OFFSETS: Point[] = STEPS.flatMap((lat) => STEPS.map((lng) => ({ lat, lng }))).sort(
  (a, b) => Math.hypot(a.lat, a.lng) - Math.hypot(b.lat, b.lng),
);

function isInside({ lat, lng }: Point, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** The distance in degrees from a bubble at `point` to the nearest of `markers`. */
function measureClearance(point: Point, markers: Marker[]): number {
  const measureDistance = ({ lat, lng }: Point) =>
    Math.max(Math.abs(lat - point.lat), Math.abs(lng - point.lng) / BUBBLE_WIDTH_FACTOR);
  return Math.min(...markers.map(measureDistance));
}

/** The nearest point to `origin` that covers no marker, or else the one that is farthest from any. */
function findFreePoint(
  origin: Point,
  markers: Marker[],
  view: Bounds,
  spacingDegrees: number,
): Point {
  let best = { point: origin, clearance: 0 };
  for (const offset of OFFSETS) {
    const point = {
      lat: origin.lat + offset.lat * spacingDegrees,
      lng: origin.lng + offset.lng * spacingDegrees,
    };
    const clearance = isInside(point, view) ? measureClearance(point, markers) : 0;
    if (clearance >= spacingDegrees) return point;
    if (clearance > best.clearance) best = { point, clearance };
  }
  return best.point;
}

/**
 * Returns `pins` followed by `dongMarkers`. A dong's point is in the middle of its academies, where
 * its bubble would cover them. The bubble stands for no exact position, so it moves aside.
 */
export function placeDongMarkers(
  pins: Marker[],
  dongMarkers: Marker[],
  view: Bounds,
  spacingDegrees: number,
): Marker[] {
  const markers = [...pins];
  for (const dongMarker of dongMarkers) {
    const { lat, lng } = findFreePoint(dongMarker, markers, view, spacingDegrees);
    markers.push({ ...dongMarker, lat, lng });
  }
  return markers;
}
