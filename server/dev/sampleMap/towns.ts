import { SAMPLE_NEIGHBORHOODS } from "../sampleData/directoryNeighborhoods.ts";
import {
  convertToGridPoint,
  findNearest,
  getCenter,
  getDistance,
  listIntegers,
  type GridPoint,
  type Rectangle,
} from "./grid.ts";

/** The distance between two parallel avenues. */
export const CELL_SIZE_M = 480;

const MIN_TOWN_RADIUS_M = 750;
/** The radius grows with the square root of the academy count. */
const TOWN_RADIUS_FACTOR_M = 80;
const OUTSKIRTS_WIDTH_M = 2400;

/** The square between four avenues. */
export interface Cell extends Rectangle {
  column: number;
  row: number;
  center: GridPoint;
}

export const TOWNS = SAMPLE_NEIGHBORHOODS.map(({ region, center, academyCount }) => ({
  region,
  center: convertToGridPoint(center),
  radiusM: MIN_TOWN_RADIUS_M + TOWN_RADIUS_FACTOR_M * Math.sqrt(academyCount),
}));

export type Town = (typeof TOWNS)[number];

function createCell(column: number, row: number): Cell {
  const square = {
    x: column * CELL_SIZE_M,
    y: row * CELL_SIZE_M,
    width: CELL_SIZE_M,
    height: CELL_SIZE_M,
  };
  return { column, row, center: getCenter(square), ...square };
}

/** Negative inside a town. */
export function getDistanceFromTowns(cell: Cell): number {
  return Math.min(...TOWNS.map((town) => getDistance(town.center, cell.center) - town.radiusM));
}

/** The cells that are closer to `town` than to any other, nearest first. */
export function listTownCells(town: Town): { builtCells: Cell[]; outskirtCells: Cell[] } {
  const maxOffset = Math.ceil((town.radiusM + OUTSKIRTS_WIDTH_M) / CELL_SIZE_M);
  const listIndexes = (positionM: number) =>
    listIntegers(-maxOffset, maxOffset).map(
      (offset) => Math.floor(positionM / CELL_SIZE_M) + offset,
    );
  const cells = listIndexes(town.center.x)
    .flatMap((column) => listIndexes(town.center.y).map((row) => createCell(column, row)))
    .filter(
      (cell) =>
        findNearest(TOWNS, cell.center) === town && getDistanceFromTowns(cell) <= OUTSKIRTS_WIDTH_M,
    )
    .sort(
      (first, second) =>
        getDistance(first.center, town.center) - getDistance(second.center, town.center),
    );
  return {
    builtCells: cells.filter((cell) => getDistanceFromTowns(cell) <= 0),
    outskirtCells: cells.filter((cell) => getDistanceFromTowns(cell) > 0),
  };
}
