import { latLngBounds, point, type Map as LeafletMap } from "leaflet";
import { MAP_ZOOM } from "../../../utils/map/geography";
import type { MapCamera, MapPoint, MapViewport } from "../../../utils/map/messages";

const FIT_PADDING = 16;
const MARKER_CLEARANCE = 56;

/** Moves and measures the part of the map that the app's overlays leave visible. */
export class Camera {
  bottomInset = 0;

  constructor(private readonly map: LeafletMap) {}

  moveTo(camera: MapCamera): void {
    if ("bounds" in camera) {
      const { south, west, north, east } = camera.bounds;
      this.map.fitBounds(latLngBounds([south, west], [north, east]), {
        paddingTopLeft: [FIT_PADDING, FIT_PADDING],
        paddingBottomRight: [FIT_PADDING, FIT_PADDING + this.bottomInset],
        maxZoom: MAP_ZOOM.neighborhood,
      });
      return;
    }
    const { bottomInset = this.bottomInset } = camera;
    const centerPixel = this.map.project(camera.center, camera.zoom).add([0, bottomInset / 2]);
    this.map.setView(this.map.unproject(centerPixel, camera.zoom), camera.zoom);
  }

  revealPoint({ lat, lng }: MapPoint): void {
    this.map.panInside([lat, lng], {
      paddingTopLeft: [MARKER_CLEARANCE, MARKER_CLEARANCE],
      paddingBottomRight: [MARKER_CLEARANCE, MARKER_CLEARANCE / 2 + this.bottomInset],
    });
  }

  getViewport(): MapViewport {
    const size = this.map.getSize();
    const center = this.map.containerPointToLatLng(
      point(size.x, size.y - this.bottomInset).divideBy(2),
    );
    const bounds = this.map.getBounds();
    return {
      center,
      zoom: this.map.getZoom(),
      bounds: {
        south: bounds.getSouth(),
        west: bounds.getWest(),
        north: bounds.getNorth(),
        east: bounds.getEast(),
      },
    };
  }
}
