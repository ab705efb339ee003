import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { bboxClip } from "@turf/bbox-clip";
import type { BBox } from "geojson";
import polygonClipping from "polygon-clipping";
import { merge } from "topojson-client";
import type { MultiPolygon, Topology } from "topojson-specification";
import { convertToPosition, listRadialPoints, TILE_ZOOM, type MapFeature } from "./features.ts";
import { CELL_SIZE_M, TOWNS } from "./towns.ts";

type CountryTopology = Topology & { objects: { countries: { geometries: MultiPolygon[] } } };

/** ISO 3166-1 numeric codes. */
const COUNTRY_IDS = {
  southKorea: "410",
  northKorea: "408",
  japan: "392",
  china: "156",
  russia: "643",
};

export const SEA_BOUNDS: BBox = [121, 27, 135, 44];

function readLand(bounds: BBox): polygonClipping.MultiPolygon {
  const path = createRequire(import.meta.url).resolve("world-atlas/countries-10m.json");
  // eslint-disable-next-line @typescript-eslint/no-unsafe-type-assertion -- world-atlas ships no types; its README documents this shape.
  const topology = JSON.parse(readFileSync(path, "utf8")) as CountryTopology;
  const countries = topology.objects.countries.geometries.filter(({ id }) =>
    Object.values(COUNTRY_IDS).includes(String(id)),
  );
  const { geometry } = bboxClip(merge(topology, countries), bounds);
  const rings = geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [];
  return rings.map((ring) => [ring.map(([lng = 0, lat = 0]) => [lng, lat])]);
}

export function createSea(): MapFeature {
  const [west, south, east, north] = SEA_BOUNDS;
  // The coastline is coarse and lacks reclaimed land, so it would put coastal towns in the sea.
  const townAreas = TOWNS.map(({ center, radiusM }) => [
    listRadialPoints(center, () => radiusM + 2 * CELL_SIZE_M).map(convertToPosition),
  ]);
  const coordinates = polygonClipping.difference(
    [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ],
    ],
    readLand([west - 1, south - 1, east + 1, north + 1]),
    townAreas,
  );
  return {
    type: "Feature",
    properties: { layer: "water", minZoom: TILE_ZOOM.country, class: "ocean" },
    geometry: { type: "MultiPolygon", coordinates },
  };
}
