import type { Router } from "express";
import { createSampleMapArchive } from "../sampleMap/createSampleMapArchive.ts";

export function addSampleMapRoutes(router: Router): void {
  // Generated on the first request, because a build with MAP_TILES_PATH never sends one.
  let archive: Promise<Buffer> | undefined;
  router.get("/sample-map.pmtiles", async (_request, response) => {
    archive ??= createSampleMapArchive();
    response.send(await archive);
  });
}
