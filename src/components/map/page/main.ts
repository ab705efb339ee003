// The entry point of the page that runs inside the WebView. esbuild bundles it; Metro never does.
import "leaflet/dist/leaflet.css";
import "./page.css";
import { DomUtil } from "leaflet";
import { startMap } from "./startMap";

const container = DomUtil.create("div", "map", document.body);

// A WebView can load before its first layout, and Leaflet needs a size to fit the camera.
const sizeObserver = new ResizeObserver(() => {
  if (container.clientWidth === 0 || container.clientHeight === 0) return;
  sizeObserver.disconnect();
  startMap(container);
});
sizeObserver.observe(container);
