import type { Feature, Geometry } from "geojson";
import {
  convertToLatLng,
  getDistance,
  listIntegers,
  type GridPoint,
  type Rectangle,
} from "./grid.ts";

/** The layer and attributes follow the OpenMapTiles schema. */
export interface FeatureProperties {
  layer:
    | "building"
    | "landcover"
    | "landuse"
    | "place"
    | "poi"
    | "transportation"
    | "transportation_name"
    | "water";
  /** The lowest tile zoom that holds the feature. */
  minZoom: number;
  class?: string;
  name?: string;
}

export type MapFeature = Feature<Geometry, FeatureProperties>;

export const TILE_ZOOM = { country: 5, city: 8, district: 10, dong: 12, street: 13 };

/** A straight line on the grid is a curve on the map, so it needs a vertex at this interval. */
const VERTEX_INTERVAL_M = 60;

export function convertToPosition(point: GridPoint): [lng: number, lat: number] {
  const { lat, lng } = convertToLatLng(point);
  return [lng, lat];
}

export function listLinePoints(
  start: GridPoint,
  end: GridPoint,
  intervalM = VERTEX_INTERVAL_M,
): GridPoint[] {
  const segmentCount = Math.ceil(getDistance(start, end) / intervalM);
  return listIntegers(0, segmentCount).map((index) => ({
    x: start.x + ((end.x - start.x) * index) / segmentCount,
    y: start.y + ((end.y - start.y) * index) / segmentCount,
  }));
}

export function listCorners({
  x,
  y,
  width,
  height,
}: Rectangle): [
  southwest: GridPoint,
  southeast: GridPoint,
  northeast: GridPoint,
  northwest: GridPoint,
] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** A closed curve around `center`, whose radius depends on the angle in radians. */
export function listRadialPoints(
  center: GridPoint,
  getRadius: (angle: number) => number,
): GridPoint[] {
  const vertexCount = 48;
  return listIntegers(1, vertexCount).map((index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radiusM = getRadius(angle);
    return { x: center.x + radiusM * Math.cos(angle), y: center.y + radiusM * Math.sin(angle) };
  });
}

export function createPoint(point: GridPoint, properties: FeatureProperties): MapFeature {
  return {
    type: "Feature",
    properties,
    geometry: { type: "Point", coordinates: convertToPosition(point) },
  };
}

export function createLine(points: GridPoint[], properties: FeatureProperties): MapFeature {
  return {
    type: "Feature",
    properties,
    geometry: { type: "LineString", coordinates: points.map(convertToPosition) },
  };
}

export function createMultiPolygon(
  outlines: GridPoint[][],
  properties: FeatureProperties,
): MapFeature {
  const coordinates = outlines.map((points) => [
    [...points, ...points.slice(0, 1)].map(convertToPosition),
  ]);
  return { type: "Feature", properties, geometry: { type: "MultiPolygon", coordinates } };
}

export function createPolygon(points: GridPoint[], properties: FeatureProperties): MapFeature {
  return createMultiPolygon([points], properties);
}
