import { circle, control, latLngBounds, layerGroup, Map as LeafletMap } from "leaflet";
import { COLORS_BY_SCHEME, HTML_FONT_FAMILY } from "../../../constants/theme";
import { MAP_BOUNDS, MAP_ZOOM } from "../../../utils/map/geography";
import type { MapCircle, MapScene } from "../../../utils/map/messages";
import { Basemap } from "./Basemap";
import { sendToApp, subscribeToApp } from "./bridge";
import { BridgeSource } from "./BridgeSource";
import { Camera } from "./Camera";
import { MarkerLayer } from "./MarkerLayer";
import { PALETTE_BY_SCHEME } from "./palette";

function createLeafletMap(container: HTMLElement): LeafletMap {
  const isAnimated = !matchMedia("(prefers-reduced-motion: reduce)").matches;
  const { south, west, north, east } = MAP_BOUNDS;
  const map = new LeafletMap(container, {
    minZoom: MAP_ZOOM.min,
    maxZoom: MAP_ZOOM.max,
    maxBounds: latLngBounds([south, west], [north, east]),
    maxBoundsViscosity: 1,
    zoomControl: false,
    zoomAnimation: isAnimated,
    fadeAnimation: isAnimated,
    inertia: isAnimated,
  });
  map.attributionControl.setPrefix(false);
  control.scale({ imperial: false, maxWidth: 56 }).addTo(map);
  return map;
}

function applyDocumentStyle({ scheme, language, bottomInset }: MapScene): void {
  const variables = {
    ...COLORS_BY_SCHEME[scheme],
    land: PALETTE_BY_SCHEME[scheme].land,
    fontFamily: HTML_FONT_FAMILY,
    bottomInset: `${bottomInset}px`,
  };
  for (const [name, value] of Object.entries(variables))
    document.documentElement.style.setProperty(`--${name}`, value);
  document.documentElement.lang = language;
}

function createCircle({ lat, lng, radiusM, isMuted }: MapCircle) {
  return circle([lat, lng], {
    radius: radiusM,
    interactive: false,
    className: isMuted ? "circle is-muted" : "circle",
  });
}

export function startMap(container: HTMLElement): void {
  const map = createLeafletMap(container);
  const camera = new Camera(map);
  const tileSource = new BridgeSource();
  const basemap = new Basemap(map, tileSource);
  const circleLayer = layerGroup().addTo(map);
  const markerLayer = new MarkerLayer(map, ({ marker, memberIds, expansionZoom }) => {
    if (expansionZoom === null) sendToApp({ type: "markerPress", markerIds: memberIds });
    else camera.moveTo({ center: marker, zoom: expansionZoom });
  });

  function applyScene(scene: MapScene) {
    applyDocumentStyle(scene);
    void basemap.applyScene(scene);
    markerLayer.applyScene(scene);
    circleLayer.clearLayers();
    for (const sceneCircle of scene.circles) circleLayer.addLayer(createCircle(sceneCircle));

    // The card of a selected marker must not cover that marker.
    const hasInsetGrown = scene.bottomInset > camera.bottomInset;
    const selectedMarker = scene.markers.find((marker) => marker.isSelected);
    camera.bottomInset = scene.bottomInset;
    if (hasInsetGrown && selectedMarker) map.whenReady(() => camera.revealPoint(selectedMarker));
  }

  map.on("click", ({ latlng }) => sendToApp({ type: "mapPress", point: latlng }));
  map.on("dragstart", () => sendToApp({ type: "drag" }));
  map.on("moveend", () => {
    // A hidden screen resizes the page to zero.
    if (container.clientHeight > 0)
      sendToApp({ type: "viewportChange", viewport: camera.getViewport() });
  });

  subscribeToApp((message) => {
    switch (message.type) {
      case "setScene":
        applyScene(message.scene);
        break;
      case "moveCamera":
        camera.moveTo(message.camera);
        break;
      case "changeZoom":
        map.setZoomAround(camera.getViewport().center, map.getZoom() + message.delta);
        break;
      case "byteRangeResponse":
        tileSource.resolveRequest(message.requestId, message.base64);
        break;
    }
  });
  sendToApp({ type: "ready" });
}
