import type { Block } from "./blocks.ts";
import { createLine, listCorners, listLinePoints, TILE_ZOOM, type MapFeature } from "./features.ts";
import type { GridPoint } from "./grid.ts";
import { getAvenue, getStreet, type Road } from "./roads.ts";
import type { Cell } from "./towns.ts";

const MIN_ZOOM_BY_ROAD_CLASS = {
  primary: TILE_ZOOM.city,
  secondary: TILE_ZOOM.district,
  minor: TILE_ZOOM.dong,
};
/** A name is drawn on one straight segment, so its line needs longer segments than the road. */
const ROAD_NAME_SEGMENT_M = 240;

function createRoadLine(start: GridPoint, end: GridPoint, roadClass: Road["class"]): MapFeature {
  return createLine(listLinePoints(start, end), {
    layer: "transportation",
    minZoom: MIN_ZOOM_BY_ROAD_CLASS[roadClass],
    class: roadClass,
  });
}

function createNamedRoad(start: GridPoint, end: GridPoint, road: Road): MapFeature[] {
  return [
    createRoadLine(start, end, road.class),
    createLine(listLinePoints(start, end, ROAD_NAME_SEGMENT_M), {
      layer: "transportation_name",
      minZoom: TILE_ZOOM.street,
      ...road,
    }),
  ];
}

export function createAvenues(cell: Cell): MapFeature[] {
  const [southwest, southeast, northeast, northwest] = listCorners(cell);
  return [
    ...createNamedRoad(southwest, southeast, getAvenue("row", cell.row)),
    ...createNamedRoad(northwest, northeast, getAvenue("row", cell.row + 1)),
    ...createNamedRoad(southwest, northwest, getAvenue("column", cell.column)),
    ...createNamedRoad(southeast, northeast, getAvenue("column", cell.column + 1)),
  ];
}

/** The first block of a row has the row's street to its south. Any other has an alley to its west. */
export function createMinorRoad(block: Block): MapFeature[] {
  const { cell } = block;
  const [southwest, , , northwest] = listCorners(block);
  if (block.x > cell.x) return [createRoadLine(southwest, northwest, "minor")];
  if (block.y === cell.y) return [];
  return createNamedRoad(southwest, { x: cell.x + cell.width, y: block.y }, getStreet(southwest));
}
