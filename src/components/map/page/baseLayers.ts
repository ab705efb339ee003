import { GridLayer, layerGroup, polygon, rectangle, type LatLngTuple, type Layer } from "leaflet";
import type { PMTiles } from "pmtiles";
import { leafletLayer } from "protomaps-leaflet";
import { createLabelRules } from "./labelRules";
import { createPaintRules } from "./paintRules";
import type { Palette } from "./palette";

/** Defined at build time by scripts/map/buildMapPage.ts. */
declare const LAND_RINGS: LatLngTuple[][];

/** Rejects when the archive's header cannot be read. */
export async function createStreetLayer(
  archive: PMTiles,
  palette: Palette,
  attribution: string,
): Promise<Layer> {
  const header = await archive.getHeader();
  const layer = leafletLayer({
    url: archive,
    maxDataZoom: header.maxZoom,
    backgroundColor: palette.land,
    paintRules: createPaintRules(palette),
    labelRules: createLabelRules(palette),
    attribution,
    lang: "ko",
  });
  // The declared return type of leafletLayer omits its base class.
  if (!(layer instanceof GridLayer)) throw new Error("leafletLayer must return a GridLayer");
  return layer;
}

export function createOutlineLayer(palette: Palette, attribution: string): Layer {
  const style = { pane: "tilePane", interactive: false, stroke: false, fillOpacity: 1 };
  const sea = rectangle(
    [
      [-85, -180],
      [85, 180],
    ],
    { ...style, fillColor: palette.water },
  );
  const land = polygon(LAND_RINGS, { ...style, fillColor: palette.land });
  // Empty tiles with a border: inland, the grid is the only sign that the map moves.
  const grid = new GridLayer({ pane: "overlayPane", className: "outline-grid", tileSize: 64 });
  return layerGroup([sea, land, grid], { attribution });
}
