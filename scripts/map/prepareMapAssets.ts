import { existsSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buildMapPage } from "./buildMapPage";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const MODULE_PATH = path.join(ROOT_DIRECTORY, "assets/map/generated.js");
const ARCHIVE_PATH = path.join(ROOT_DIRECTORY, "assets/map/tiles.pmtiles");
const ARCHIVE_SIGNATURE = "PMTiles\x03";

function readTileArchive(tilesPath: string): Buffer {
  const sourcePath = path.resolve(ROOT_DIRECTORY, tilesPath);
  if (!statSync(sourcePath, { throwIfNoEntry: false })?.isFile())
    throw new Error(`MAP_TILES_PATH must name an existing file, received ${sourcePath}`);

  const archive = readFileSync(sourcePath);
  if (archive.toString("latin1", 0, ARCHIVE_SIGNATURE.length) !== ARCHIVE_SIGNATURE)
    throw new Error(`MAP_TILES_PATH must name a PMTiles version 3 archive, received ${sourcePath}`);
  return archive;
}

/** Leaves an unchanged file alone, so that a running Metro does not reload the app. */
function writeFileIfChanged(filePath: string, content: Buffer): void {
  if (!existsSync(filePath) || !readFileSync(filePath).equals(content))
    writeFileSync(filePath, content);
}

/** Writes the map page and a copy of the archive at `tilesPath` (relative to the repository) to assets/map/. */
export function prepareMapAssets(tilesPath: string | undefined): void {
  if (tilesPath) writeFileIfChanged(ARCHIVE_PATH, readTileArchive(tilesPath));
  else
    console.info(
      "The map shows sample towns in development and an outline in a release. For real streets, build a tile archive (docs/map.md) and set MAP_TILES_PATH.",
    );

  const moduleSource = `export const mapPageHtml = ${JSON.stringify(buildMapPage())};
export const tileArchiveAssetId = ${tilesPath ? 'require("./tiles.pmtiles")' : "null"};
`;
  writeFileIfChanged(MODULE_PATH, Buffer.from(moduleSource));
}
