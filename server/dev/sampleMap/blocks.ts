import { createHash } from "node:crypto";
import { SeededRandom } from "../sampleData/SeededRandom.ts";
import { splitRectangle, type GridPoint, type Rectangle } from "./grid.ts";
import { STREET_SPACING_M } from "./roads.ts";
import { listTownCells, type Cell, type Town } from "./towns.ts";

type LandUse = "shops" | "apartments" | "school" | "park" | "stream";

/** The land between four roads, measured to their center lines. */
export interface Block extends Rectangle {
  landUse: LandUse;
  cell: Cell;
}

/** A row of blocks: its height in units of STREET_SPACING_M, and its land uses from west to east. */
type BlockRow = [heightUnits: number, ...landUses: LandUse[]];

const THREE_SHOP_BLOCKS: BlockRow = [1, "shops", "shops", "shops"];
const FOUR_SHOP_BLOCKS: BlockRow = [1, "shops", "shops", "shops", "shops"];

/** Each layout fills a cell from south to north. */
const LAYOUTS = {
  shopping: [
    FOUR_SHOP_BLOCKS,
    THREE_SHOP_BLOCKS,
    FOUR_SHOP_BLOCKS,
    THREE_SHOP_BLOCKS,
    FOUR_SHOP_BLOCKS,
    THREE_SHOP_BLOCKS,
  ],
  school: [
    THREE_SHOP_BLOCKS,
    FOUR_SHOP_BLOCKS,
    [2, "apartments", "school", "apartments"],
    FOUR_SHOP_BLOCKS,
    THREE_SHOP_BLOCKS,
  ],
  park: [FOUR_SHOP_BLOCKS, [3, "apartments", "park"], THREE_SHOP_BLOCKS, FOUR_SHOP_BLOCKS],
  apartments: [THREE_SHOP_BLOCKS, [5, "apartments", "apartments"]],
  mixed: [
    [3, "apartments", "apartments"],
    [1, "shops", "park", "shops", "shops"],
    THREE_SHOP_BLOCKS,
    FOUR_SHOP_BLOCKS,
  ],
  stream: [
    [2, "apartments", "apartments"],
    [1, "stream"],
    [2, "apartments", "apartments"],
    THREE_SHOP_BLOCKS,
  ],
} satisfies Record<string, BlockRow[]>;

/** Repeats from a town's center outwards. */
const LAYOUT_ORDER = [
  "shopping",
  "school",
  "park",
  "shopping",
  "mixed",
  "apartments",
  "shopping",
  "apartments",
] as const;
const STREAM_ROW_INTERVAL = 4;

/** Gives the same sequence for the same point, so that any part of the map can be generated alone. */
export function createRandomAt({ x, y }: GridPoint): SeededRandom {
  return new SeededRandom(createHash("sha1").update(`${x},${y}`).digest().readUIntBE(0, 3) + 1);
}

function splitCell(cell: Cell, layout: BlockRow[]): Block[] {
  const random = createRandomAt(cell);
  const blocks: Block[] = [];
  let { y } = cell;
  for (const [heightUnits, ...landUses] of layout) {
    const height = heightUnits * STREET_SPACING_M;
    const parts = splitRectangle(
      { x: cell.x, y, width: cell.width, height },
      landUses.map(() => random.getFloat(0.7, 1.3)),
    );
    blocks.push(
      ...parts.map((part, index) => ({ cell, landUse: landUses[index] ?? "shops", ...part })),
    );
    y += height;
  }
  return blocks;
}

export function hasStream(cell: Cell): boolean {
  return (cell.row + 2) % STREAM_ROW_INTERVAL === 0;
}

export function listBlocks(town: Town): Block[] {
  const { builtCells } = listTownCells(town);
  const streamBlocks = builtCells
    .filter(hasStream)
    .flatMap((cell) => splitCell(cell, LAYOUTS.stream));
  const otherBlocks = builtCells
    .filter((cell) => !hasStream(cell))
    .flatMap((cell, index) =>
      splitCell(cell, LAYOUTS[LAYOUT_ORDER[index % LAYOUT_ORDER.length] ?? "shopping"]),
    );
  return [...streamBlocks, ...otherBlocks];
}
