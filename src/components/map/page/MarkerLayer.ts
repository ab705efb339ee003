import { divIcon, DomUtil, Marker, type Map as LeafletMap } from "leaflet";
import type { MapMarker } from "../messages";
import { clusterMarkers, type MarkerGroup } from "./clusterMarkers";

const SELECTED_Z_INDEX_OFFSET = 10_000;

function createMarkerElement(marker: MapMarker): HTMLElement {
  const { kind, text = "", caption, label, count = 1, isSelected, isMuted } = marker;
  const element = DomUtil.create("button", `marker marker-${kind}`);
  element.classList.toggle("is-selected", isSelected === true);
  element.classList.toggle("is-muted", isMuted === true);
  element.setAttribute("aria-label", label);
  element.style.setProperty("--digitCount", String(String(count).length));
  const textElement = DomUtil.create("span", "marker-text", element);
  textElement.textContent = text;
  if (caption) DomUtil.create("span", "marker-caption", textElement).textContent = caption;
  DomUtil.create("span", "marker-symbol", element);
  return element;
}

export class MarkerLayer {
  private markers: MapMarker[] = [];
  /** Keyed by content, so that an update leaves unchanged markers in the document. */
  private drawnMarkers = new Map<string, Marker>();

  constructor(
    private readonly map: LeafletMap,
    private readonly onPress: (group: MarkerGroup) => void,
  ) {
    map.on("zoomend", () => this.drawMarkers());
  }

  setMarkers(markers: MapMarker[]): void {
    this.markers = markers;
    this.map.whenReady(() => this.drawMarkers());
  }

  private drawMarkers(): void {
    const previousMarkers = this.drawnMarkers;
    this.drawnMarkers = new Map();
    for (const group of clusterMarkers(this.markers, Math.round(this.map.getZoom()))) {
      const key = JSON.stringify(group);
      this.drawnMarkers.set(key, previousMarkers.get(key) ?? this.addMarker(group));
      previousMarkers.delete(key);
    }
    for (const marker of previousMarkers.values()) marker.remove();
  }

  private addMarker(group: MarkerGroup): Marker {
    const { marker } = group;
    return new Marker([marker.lat, marker.lng], {
      icon: divIcon({ html: createMarkerElement(marker), className: "", iconSize: [0, 0] }),
      zIndexOffset: marker.isSelected ? SELECTED_Z_INDEX_OFFSET : 0,
      // The button inside the icon takes the focus.
      keyboard: false,
    })
      .on("click", () => this.onPress(group))
      .addTo(this.map);
  }
}
