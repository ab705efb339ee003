import { createRandomAt, listBlocks, type Block } from "./blocks.ts";
import { listFootprints } from "./buildings.ts";
import {
  createLine,
  createMultiPolygon,
  createPoint,
  createPolygon,
  listCorners,
  listLinePoints,
  TILE_ZOOM,
  type MapFeature,
} from "./features.ts";
import { getCenter, type GridPoint } from "./grid.ts";
import { createAvenues, createMinorRoad } from "./roadFeatures.ts";
import { getNameStem } from "./roads.ts";
import { createHills, createStreamSegments } from "./terrainFeatures.ts";
import { CELL_SIZE_M, listTownCells, type Cell, type Town } from "./towns.ts";

const SCHOOL_SUFFIXES = ["초등학교", "중학교", "고등학교"];

function createPointOfInterest(point: GridPoint, className: string, name: string): MapFeature {
  return createPoint(point, { layer: "poi", minZoom: TILE_ZOOM.dong, class: className, name });
}

function createGrounds(block: Block): MapFeature[] {
  const nameStem = getNameStem("row", 5 * block.cell.column + block.cell.row);
  const [southwest, southeast, northeast, northwest] = listCorners(block);
  const createArea = (layer: "landcover" | "landuse", className: string) =>
    createPolygon(
      [...listLinePoints(southwest, southeast), ...listLinePoints(northeast, northwest)],
      { layer, minZoom: TILE_ZOOM.district, class: className },
    );

  switch (block.landUse) {
    case "school": {
      const name = nameStem + createRandomAt(block).pickItem(SCHOOL_SUFFIXES);
      return [
        createArea("landuse", "school"),
        createPointOfInterest(getCenter(block), "school", name),
      ];
    }
    case "park":
      return [
        createArea("landcover", "grass"),
        createPointOfInterest(getCenter(block), "park", `${nameStem}공원`),
      ];
    case "stream":
      return [createArea("landcover", "grass")];
    case "shops":
    case "apartments":
      return [];
  }
}

/** A station at the crossing nearest to the town's center, and its line under the east-west avenue. */
function createSubway(town: Town, cells: Cell[]): MapFeature[] {
  const column = Math.round(town.center.x / CELL_SIZE_M);
  const row = Math.round(town.center.y / CELL_SIZE_M);
  const tracks = cells
    .filter((cell) => cell.row === row)
    .map(listCorners)
    .map(([southwest, southeast]) =>
      createLine(listLinePoints(southwest, southeast), {
        layer: "transportation",
        minZoom: TILE_ZOOM.district,
        class: "transit",
      }),
    );
  const crossing = { x: column * CELL_SIZE_M, y: row * CELL_SIZE_M };
  return [
    ...tracks,
    createPointOfInterest(crossing, "railway", `${getNameStem("column", column)}역`),
  ];
}

export function createTownFeatures(town: Town): MapFeature[] {
  const { builtCells, outskirtCells } = listTownCells(town);
  const allCells = [...builtCells, ...outskirtCells];
  const blocks = listBlocks(town);
  return [
    createPoint(town.center, {
      layer: "place",
      minZoom: TILE_ZOOM.dong,
      class: "quarter",
      name: town.region.dong,
    }),
    ...outskirtCells.flatMap(createHills),
    ...allCells.flatMap(createStreamSegments),
    ...outskirtCells
      .flatMap(createAvenues)
      .filter(({ properties }) => properties.class === "primary"),
    ...builtCells.flatMap(createAvenues),
    ...createSubway(town, allCells),
    ...blocks.flatMap(createMinorRoad),
    ...blocks.flatMap(createGrounds),
    ...blocks.map((block) =>
      createMultiPolygon(listFootprints(block).map(listCorners), {
        layer: "building",
        minZoom: TILE_ZOOM.street,
      }),
    ),
  ];
}
