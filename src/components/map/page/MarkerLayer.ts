import { divIcon, DomUtil, Marker, type Map as LeafletMap } from "leaflet";
import type { MapMarker, MapScene } from "../../../utils/map/messages";
import { clusterMarkers, type MarkerGroup } from "./clusterMarkers";
import { positionDongBubbles } from "./positionDongBubbles";

function getZIndexOffset({ kind, isSelected }: MapMarker): number {
  // Where the view has no room for a dong's bubble, it stays under the other markers.
  if (kind === "dong") return -2000;
  return isSelected || kind === "device" ? 2000 : 0;
}

/** Returns "서울" for a cluster of one region, and "서울 +2" for one of three. */
function formatCaption({ caption, areaNames = [] }: MapMarker): string {
  const [firstName = "", ...otherNames] = areaNames;
  return caption ?? (otherNames.length > 0 ? `${firstName} +${otherNames.length}` : firstName);
}

function createMarkerElement(marker: MapMarker): HTMLElement {
  const { kind, text = "", label, count = 1, isSelected, isMuted } = marker;
  const caption = formatCaption(marker);
  const element = DomUtil.create("button", `marker marker-${kind}`);
  element.classList.toggle("is-selected", isSelected === true);
  element.classList.toggle("is-muted", isMuted === true);
  element.setAttribute("aria-label", label);
  element.style.setProperty("--digitCount", String(String(count).length));
  const textElement = DomUtil.create("span", "marker-text", element);
  textElement.textContent = text;
  if (caption) DomUtil.create("span", "marker-caption", textElement).textContent = caption;
  DomUtil.create("span", "marker-symbol", element);
  if (kind === "building")
    DomUtil.create("span", "marker-badge", element).textContent = String(count);
  return element;
}

export class MarkerLayer {
  private markers: MapMarker[] = [];
  private bottomInset = 0;
  /** Keyed by content, so that an update leaves unchanged markers in the document. */
  private drawnMarkers = new Map<string, Marker>();

  constructor(
    private readonly map: LeafletMap,
    private readonly onPress: (group: MarkerGroup) => void,
  ) {
    map.on("zoomend", () => this.drawMarkers());
  }

  applyScene({ markers, bottomInset }: MapScene): void {
    this.bottomInset = bottomInset;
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
    positionDongBubbles(this.map.getContainer(), this.bottomInset);
  }

  private addMarker(group: MarkerGroup): Marker {
    const { marker } = group;
    const element = createMarkerElement(marker);
    // After a drag, Leaflet drops clicks until the next pointer press. A keyboard click has none.
    element.addEventListener("click", (event) => {
      if (event.detail > 0) return;
      event.stopPropagation();
      this.onPress(group);
    });
    return new Marker([marker.lat, marker.lng], {
      icon: divIcon({ html: element, className: "", iconSize: [0, 0] }),
      zIndexOffset: getZIndexOffset(marker),
      // The button inside the icon takes the focus.
      keyboard: false,
    })
      .on("click", () => this.onPress(group))
      .addTo(this.map);
  }
}
