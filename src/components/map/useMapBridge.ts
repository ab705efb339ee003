import { useEffect, useRef } from "react";
import { useDeviceServices } from "../../services/DeviceServices";
import type { MapWebViewHandle } from "../../services/mapHost";
import { encodeBase64 } from "./base64";
import {
  parsePageMessage,
  serializeMessage,
  type AppMessage,
  type MapCamera,
  type MapPoint,
  type MapScene,
  type MapViewport,
} from "../../utils/map/messages";
import { usePageLifecycle } from "./usePageLifecycle";

export interface MapEventHandlers {
  /** Receives several ids when the markers overlap even at the highest zoom. */
  onMarkerPress?: (markerIds: string[]) => void;
  onMapPress?: (point: MapPoint) => void;
  /** Called after every movement, including the first camera. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when the user starts to drag the map. */
  onDrag?: () => void;
}

/** Keeps the page in sync with `scene`, serves its byte range requests and reports its events. */
export function useMapBridge(
  scene: MapScene,
  initialCamera: MapCamera,
  handlers: MapEventHandlers,
) {
  const { tileArchive } = useDeviceServices().mapHost;
  const lifecycle = usePageLifecycle();
  const webViewRef = useRef<MapWebViewHandle>(null);
  // A remounted page resumes from this camera.
  const cameraRef = useRef(initialCamera);

  // Compared as text, so that callers need not memoize their markers.
  const sceneMessage = serializeMessage({ type: "setScene", scene });
  useEffect(() => {
    if (lifecycle.status === "ready") webViewRef.current?.sendMessage(sceneMessage);
  }, [lifecycle.status, sceneMessage]);

  function sendMessage(message: AppMessage) {
    webViewRef.current?.sendMessage(serializeMessage(message));
  }

  function moveCamera(camera: MapCamera) {
    cameraRef.current = camera;
    if (lifecycle.status === "ready") sendMessage({ type: "moveCamera", camera });
  }

  function changeZoom(delta: number) {
    sendMessage({ type: "changeZoom", delta });
  }

  async function sendByteRange(requestId: number, offset: number, length: number) {
    const bytes = await tileArchive?.readBytes(offset, length).catch(() => null);
    sendMessage({
      type: "byteRangeResponse",
      requestId,
      base64: bytes ? encodeBase64(bytes) : null,
    });
  }

  function handleMessage(text: string) {
    const message = parsePageMessage(text);
    switch (message?.type) {
      case "ready":
        sendMessage({ type: "setScene", scene });
        sendMessage({ type: "moveCamera", camera: cameraRef.current });
        lifecycle.setStatus("ready");
        break;
      case "byteRangeRequest":
        void sendByteRange(message.requestId, message.offset, message.length);
        break;
      case "viewportChange":
        cameraRef.current = { center: message.viewport.center, zoom: message.viewport.zoom };
        handlers.onViewportChange?.(message.viewport);
        break;
      case "drag":
        handlers.onDrag?.();
        break;
      case "mapPress":
        handlers.onMapPress?.(message.point);
        break;
      case "markerPress":
        handlers.onMarkerPress?.(message.markerIds);
        break;
    }
  }

  return { lifecycle, webViewRef, handleMessage, moveCamera, changeZoom };
}
