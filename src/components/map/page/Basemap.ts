import { layerGroup, type LayerGroup, type Map as LeafletMap } from "leaflet";
import { PMTiles, type Source } from "pmtiles";
import type { MapScene } from "../../../utils/map/messages";
import { createOutlineLayer, createStreetLayer } from "./baseLayers";
import { PALETTE_BY_SCHEME } from "./palette";

/** Draws streets when the tile archive is readable, and the coastline otherwise. */
export class Basemap {
  private readonly archive: PMTiles;
  private readonly layers: LayerGroup;
  private styleKey = "";

  constructor(map: LeafletMap, source: Source) {
    this.archive = new PMTiles(source);
    this.layers = layerGroup().addTo(map);
  }

  async applyScene({ scheme, language, tileAttribution, outlineNotice }: MapScene): Promise<void> {
    const styleKey = `${scheme}/${language}`;
    if (styleKey === this.styleKey) return;
    this.styleKey = styleKey;

    const palette = PALETTE_BY_SCHEME[scheme];
    const streetLayer =
      tileAttribution !== null
        ? await createStreetLayer(this.archive, palette, tileAttribution).catch(() => null)
        : null;
    this.layers.clearLayers().addLayer(streetLayer ?? createOutlineLayer(palette, outlineNotice));
  }
}
