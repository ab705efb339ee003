import { setImmediate } from "node:timers/promises";
import { fromGeojsonVt, type Feature } from "@maplibre/vt-pbf";
import type { BBox } from "geojson";
import { GeoJSONVT } from "@maplibre/geojson-vt";
import { pointToTile } from "@mapbox/tilebelt";
import { zxyToTileId } from "pmtiles";
import { encodeArchive, type Tile } from "./encodeArchive.ts";
import { TILE_ZOOM } from "./features.ts";
import { listIntegers } from "./grid.ts";
import { createSea, SEA_BOUNDS } from "./sea.ts";
import { createTownFeatures } from "./townFeatures.ts";
import { TOWNS } from "./towns.ts";

/** Gives a resolution of 0.5 m at the highest tile zoom. */
const TILE_EXTENT = 8192;
const SOUTH_KOREA_BOUNDS: BBox = [125.5, 33, 130, 38.7];

function listTileCoordinates(zoom: number): { x: number; y: number }[] {
  const [west, south, east, north] = zoom < TILE_ZOOM.district ? SEA_BOUNDS : SOUTH_KOREA_BOUNDS;
  const [minX, minY] = pointToTile(west, north, zoom);
  const [maxX, maxY] = pointToTile(east, south, zoom);
  return listIntegers(minX, maxX).flatMap((x) => listIntegers(minY, maxY).map((y) => ({ x, y })));
}

function encodeTile(features: Feature[]): Uint8Array {
  const layers: Record<string, { features: Feature[] }> = {};
  for (const feature of features) {
    const layer = (layers[String(feature.tags?.layer)] ??= { features: [] });
    layer.features.push(feature);
  }
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}

/**
 * A PMTiles archive of the real coastline, with a fictional town at each sample neighborhood.
 * It takes seconds, so it yields to the event loop after each town and each tile.
 */
export async function createSampleMapArchive(): Promise<Buffer> {
  const townFeatures = [];
  for (const town of TOWNS) {
    townFeatures.push(...createTownFeatures(town));
    await setImmediate();
  }
  const tileIndex = new GeoJSONVT(
    { type: "FeatureCollection", features: [createSea(), ...townFeatures] },
    { maxZoom: TILE_ZOOM.street, extent: TILE_EXTENT, buffer: 128 },
  );
  const tiles: Tile[] = [];
  for (const zoom of listIntegers(TILE_ZOOM.country, TILE_ZOOM.street)) {
    for (const { x, y } of listTileCoordinates(zoom)) {
      const features = tileIndex
        .getTile(zoom, x, y)
        ?.features.filter(({ tags }) => tags?.minZoom <= zoom);
      if (!features?.length) continue;
      tiles.push({ tileId: zxyToTileId(zoom, x, y), data: encodeTile(features) });
      await setImmediate();
    }
  }
  return encodeArchive(tiles, TILE_ZOOM.country, TILE_ZOOM.street);
}
