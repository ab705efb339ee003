// The pmtiles package only reads. Format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import Pbf from "pbf";
import { Compression, TileType } from "pmtiles";

const HEADER_LENGTH = 127;
const COMPRESSION_FIELD_OFFSET = 97;

export interface Tile {
  tileId: number;
  data: Uint8Array;
}

/** Lists consecutive sections. `runLength` is 1 for tiles and 0 for leaf directories. */
function encodeDirectory(entries: Tile[], runLength: 0 | 1): Uint8Array {
  const output = new Pbf();
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(() => runLength),
    ...entries.map(({ data }) => data.length),
    // An offset is stored plus one. Zero means directly after the previous entry.
    ...entries.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  for (const value of values) output.writeVarint(value);
  return output.finish();
}

/** Returns an uncompressed PMTiles version 3 archive of vector tiles. */
export function encodeArchive(unsortedTiles: Tile[], minZoom: number, maxZoom: number): Buffer {
  const tiles = unsortedTiles.toSorted((first, second) => first.tileId - second.tileId);
  // The root directory is limited to 16 KB, so it only points to a leaf that lists the tiles.
  const leafDirectory = encodeDirectory(tiles, 1);
  const rootDirectory = encodeDirectory([{ tileId: 0, data: leafDirectory }], 0);
  const metadata = Buffer.from("{}");
  const tileData = Buffer.concat(tiles.map((tile) => tile.data));
  const sections = [rootDirectory, metadata, leafDirectory, tileData];

  const header = Buffer.alloc(HEADER_LENGTH);
  let headerOffset = header.write("PMTiles\x03");
  let sectionOffset = HEADER_LENGTH;
  for (const { length } of sections) {
    headerOffset = header.writeBigUInt64LE(BigInt(sectionOffset), headerOffset);
    headerOffset = header.writeBigUInt64LE(BigInt(length), headerOffset);
    sectionOffset += length;
  }
  header.set(
    [Compression.None, Compression.None, TileType.Mvt, minZoom, maxZoom],
    COMPRESSION_FIELD_OFFSET,
  );
  return Buffer.concat([header, ...sections]);
}
