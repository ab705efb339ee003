import type { ComponentType, Ref } from "react";

export interface MapWebViewHandle {
  sendMessage: (text: string) => void;
}

export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  /** Read by screen readers. */
  label: string;
  onMessage: (text: string) => void;
  onProcessTerminated: () => void;
  onLoadError: () => void;
}

export const STREET_ATTRIBUTION = "© OpenMapTiles © OpenStreetMap contributors";

export interface TileArchive {
  /** Shown in the corner of the map. */
  attribution: string;
  /** Returns fewer than `length` bytes at the end of the archive. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface MapHost {
  /** Runs the bundled map page. */
  WebView: ComponentType<MapWebViewProps>;
  /** Null in a build without street tiles. */
  tileArchive: TileArchive | null;
}
