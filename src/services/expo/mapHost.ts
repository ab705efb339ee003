import { tileArchiveAssetId } from "../../../assets/map/generated";
import type { MapHost } from "../mapHost";
import { MapWebView } from "./MapWebView";
import { createTileArchive } from "./tileArchive";

export const expoMapHost: MapHost = {
  WebView: MapWebView,
  tileArchive: tileArchiveAssetId === null ? null : createTileArchive(tileArchiveAssetId),
};
