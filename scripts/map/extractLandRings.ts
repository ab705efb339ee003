import { readFileSync } from "node:fs";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { containsPoint } from "../../src/utils/map/geography";
import type { MapBounds, MapPoint } from "../../src/utils/map/messages";

type LandTopology = Topology<{ land: GeometryCollection }>;

/** Wider than MAP_BOUNDS, because a tall screen shows more than that at the lowest zoom. */
const CLIP_BOUNDS: MapBounds = { south: 27, west: 121, north: 44, east: 135 };

function readWorldRings(): MapPoint[][] {
  const text = readFileSync(require.resolve("world-atlas/land-10m.json"), "utf8");
  // eslint-disable-next-line @typescript-eslint/no-unsafe-type-assertion -- world-atlas ships no types; its README documents this shape.
  const topology = JSON.parse(text) as LandTopology;
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [],
    )
    .map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng })));
}

/** Rounds a point inside CLIP_BOUNDS to about 100 m, and moves any other to a whole degree of the edge. */
function quantizePoint({ lat, lng }: MapPoint): [number, number] {
  if (containsPoint(CLIP_BOUNDS, { lat, lng }))
    return [Number(lat.toFixed(3)), Number(lng.toFixed(3))];
  const { south, west, north, east } = CLIP_BOUNDS;
  return [
    Math.min(Math.max(Math.round(lat), south), north),
    Math.min(Math.max(Math.round(lng), west), east),
  ];
}

/** Returns the coastlines around Korea as rings of [lat, lng]. */
export function extractLandRings(): [number, number][][] {
  return readWorldRings()
    .filter((ring) => ring.some((point) => containsPoint(CLIP_BOUNDS, point)))
    .map((ring) =>
      ring
        .map(quantizePoint)
        .filter((point, index, points) => point.join() !== points[index - 1]?.join()),
    );
}
