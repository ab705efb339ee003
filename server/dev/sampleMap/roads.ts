import type { GridPoint } from "./grid.ts";
import { CELL_SIZE_M } from "./towns.ts";

/** The distance between two parallel side streets. */
export const STREET_SPACING_M = 80;

const PRIMARY_AVENUE_INTERVAL = 4;
/** Korean building numbers rise by two every 20 m, with odd numbers on the left. */
const NUMBERING_INTERVAL_M = 20;

// prettier-ignore
const NAME_STEMS_BY_AXIS = {
  row: ["배움", "글빛", "은하수", "솔바람", "달맞이", "푸른숲", "꽃구름", "새길", "이슬", "단풍", "아침해", "별무리", "물안개", "산들", "도담", "미리내", "여울", "보람"],
  column: ["한울", "느티", "무지개", "꿈나래", "햇살", "가온", "라온", "다솜", "누리", "소나기", "반딧불", "오솔", "초롱", "나래", "슬기", "한별", "늘봄", "아람"],
};
/** Names and building numbers repeat after this distance. */
const ROAD_LENGTH_M = NAME_STEMS_BY_AXIS.row.length * CELL_SIZE_M;

export interface Road {
  name: string;
  class: "primary" | "secondary" | "minor";
}

function getDistanceFromRoadStart(positionM: number): number {
  const distanceM = positionM + ROAD_LENGTH_M / 2;
  return distanceM - Math.floor(distanceM / ROAD_LENGTH_M) * ROAD_LENGTH_M;
}

export function getNameStem(axis: "row" | "column", index: number): string {
  const stems = NAME_STEMS_BY_AXIS[axis];
  return stems.at(index % stems.length) ?? "";
}

/** The avenue on the south side of a row of cells, or on the west side of a column. */
export function getAvenue(axis: "row" | "column", index: number): Road {
  const stem = getNameStem(axis, index);
  return (index - 1) % PRIMARY_AVENUE_INTERVAL === 0
    ? { name: `${stem}대로`, class: "primary" }
    : { name: `${stem}로`, class: "secondary" };
}

/** The east-west road through a point. A side street is numbered along the avenue to its west. */
export function getStreet({ x, y }: GridPoint): Road {
  if (y % CELL_SIZE_M === 0) return getAvenue("row", y / CELL_SIZE_M);
  const avenue = getAvenue("column", Math.floor(x / CELL_SIZE_M));
  return {
    name: `${avenue.name}${getDistanceFromRoadStart(y) / STREET_SPACING_M}길`,
    class: "minor",
  };
}

/** Returns "배움로 435" for the building on `side` of an east-west road at `point`. */
export function formatRoadAddress(point: GridPoint, side: "north" | "south"): string {
  const street = getStreet(point);
  const lengthM = street.class === "minor" ? CELL_SIZE_M : ROAD_LENGTH_M;
  const intervalIndex = Math.floor(
    (getDistanceFromRoadStart(point.x) % lengthM) / NUMBERING_INTERVAL_M,
  );
  return `${street.name} ${2 * intervalIndex + (side === "north" ? 1 : 2)}`;
}
