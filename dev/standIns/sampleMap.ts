import type { MapHost } from "../../src/services/mapHost";
import { devServer } from "../apiConnection";
import { createDownloadedArchive } from "./downloadedArchive";

const sampleArchive = createDownloadedArchive(
  devServer.getUri({ url: "/sample-map.pmtiles" }),
  "가상의 예시 지도 · Fictional sample map",
);

/** Gives a build without MAP_TILES_PATH the towns that the dev server generates. */
export function addSampleMap(mapHost: MapHost): MapHost {
  return { ...mapHost, tileArchive: mapHost.tileArchive ?? sampleArchive };
}
