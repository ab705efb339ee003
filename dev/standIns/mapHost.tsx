import { Asset } from "expo-asset";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { mapPageHtml, tileArchiveAssetId } from "../../assets/map/generated";
import { STREET_ATTRIBUTION, type MapHost, type MapWebViewProps } from "../../src/services/mapHost";
import { createDownloadedArchive } from "./downloadedArchive";

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>`;
const FRAME_HTML = mapPageHtml.replace("<body>", `<body>${BRIDGE_SCRIPT}`);

/** Runs the phone's map page in an iframe. */
function MapFrame({ ref, label, onMessage, onLoadError }: MapWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    sendMessage: (text) => frameRef.current?.contentWindow?.receiveAppMessage?.(text),
  }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<unknown>) => {
    if (source === frameRef.current?.contentWindow && typeof data === "string") onMessage(data);
  });
  const handleError = useEffectEvent(onLoadError);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener("message", (event) => handleMessage(event), { signal });
    frameRef.current?.addEventListener("error", () => handleError(), { signal });
    return () => controller.abort();
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={FRAME_HTML}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

export const browserMapHost: MapHost = {
  WebView: MapFrame,
  tileArchive:
    tileArchiveAssetId === null
      ? null
      : createDownloadedArchive(Asset.fromModule(tileArchiveAssetId).uri, STREET_ATTRIBUTION),
};
