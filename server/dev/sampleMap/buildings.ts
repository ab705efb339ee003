import { createRandomAt, listBlocks, type Block } from "./blocks.ts";
import {
  convertToGridPoint,
  convertToLatLng,
  findNearest,
  getCenter,
  insetRectangle,
  listIntegers,
  splitRectangle,
  type LatLng,
  type Rectangle,
} from "./grid.ts";
import { formatRoadAddress } from "./roads.ts";
import { TOWNS } from "./towns.ts";

const STREET_SETBACK_M = 7;
const AVENUE_SETBACK_M = 16;
const BUILDING_GAP_M = 4;
const SHOP_WIDTH_M = 32;
const APARTMENT_LOT_M = { width: 75, height: 48 };
const SLAB_DEPTH_M = 15;

function getBuildableArea(block: Block): Rectangle {
  const blockArea = insetRectangle(block, STREET_SETBACK_M);
  const cellArea = insetRectangle(block.cell, AVENUE_SETBACK_M);
  const x = Math.max(blockArea.x, cellArea.x);
  const y = Math.max(blockArea.y, cellArea.y);
  return {
    x,
    y,
    width: Math.min(blockArea.x + blockArea.width, cellArea.x + cellArea.width) - x,
    height: Math.min(blockArea.y + blockArea.height, cellArea.y + cellArea.height) - y,
  };
}

/** Two rows, which face the streets to the south and to the north. */
function listShopFootprints(area: Rectangle): Rectangle[] {
  const random = createRandomAt(area);
  const createRow = () => {
    const weights = listIntegers(1, Math.round(area.width / SHOP_WIDTH_M)).map(() =>
      random.getFloat(0.8, 1.3),
    );
    return splitRectangle(area, weights).map((lot) =>
      insetRectangle(
        { ...lot, height: area.height * random.getFloat(0.34, 0.5) },
        BUILDING_GAP_M / 2,
      ),
    );
  };
  const northEdge = area.y + area.height - BUILDING_GAP_M / 2;
  return [...createRow(), ...createRow().map((shop) => ({ ...shop, y: northEdge - shop.height }))];
}

function listApartmentFootprints(area: Rectangle): Rectangle[] {
  const random = createRandomAt(area);
  const rowCount = Math.round(area.height / APARTMENT_LOT_M.height);
  const columnNumbers = listIntegers(1, Math.round(area.width / APARTMENT_LOT_M.width));
  return listIntegers(0, rowCount - 1).flatMap((rowIndex) =>
    splitRectangle(
      area,
      columnNumbers.map(() => random.getFloat(0.7, 1.3)),
    ).map((lot) => ({
      x: lot.x + lot.width * 0.12,
      y: area.y + ((rowIndex + random.getFloat(0.2, 0.45)) * area.height) / rowCount,
      width: lot.width * 0.76,
      height: SLAB_DEPTH_M,
    })),
  );
}

/** Two wings, to the north and west of the playground. */
function listSchoolFootprints(area: Rectangle): Rectangle[] {
  const { x, y, width, height } = insetRectangle(area, 2 * BUILDING_GAP_M);
  return [
    { x, y: y + height - SLAB_DEPTH_M, width, height: SLAB_DEPTH_M },
    { x, y: y + height / 3, width: SLAB_DEPTH_M, height: height / 2 },
  ];
}

export function listFootprints(block: Block): Rectangle[] {
  const area = getBuildableArea(block);
  switch (block.landUse) {
    case "shops":
      return listShopFootprints(area);
    case "apartments":
      return listApartmentFootprints(area);
    case "school":
      return listSchoolFootprints(area);
    case "park":
    case "stream":
      return [];
  }
}

/** Returns a function that finds the shop building nearest to a position, in the town at `townPosition`. */
export function createBuildingFinder(townPosition: LatLng) {
  const town = findNearest(TOWNS, convertToGridPoint(townPosition));
  const shops = listBlocks(town)
    .filter((block) => block.landUse === "shops")
    .flatMap((block) => listFootprints(block).map((shop) => ({ block, center: getCenter(shop) })));

  return function findBuilding(position: LatLng): LatLng & { address: string } {
    const { block, center } = findNearest(shops, convertToGridPoint(position));
    const roadAddress =
      center.y < getCenter(block).y
        ? formatRoadAddress({ x: center.x, y: block.y }, "north")
        : formatRoadAddress({ x: center.x, y: block.y + block.height }, "south");
    const { lat, lng } = convertToLatLng(center);
    return {
      address: [town.region.sido, town.region.sigungu, roadAddress].filter(Boolean).join(" "),
      lat: Number(lat.toFixed(6)),
      lng: Number(lng.toFixed(6)),
    };
  };
}
