import { createRandomAt, hasStream } from "./blocks.ts";
import {
  createPolygon,
  listLinePoints,
  listRadialPoints,
  TILE_ZOOM,
  type MapFeature,
} from "./features.ts";
import { STREET_SPACING_M } from "./roads.ts";
import { getDistanceFromTowns, type Cell } from "./towns.ts";

const STREAM_M = { width: 22, amplitude: 15, wavelength: 390, vertexInterval: 20 };
/** The middle of the stream layout's stream block, from the cell's south side. */
const STREAM_OFFSET_M = 2.5 * STREET_SPACING_M;
const HILL_PROBABILITY = 0.16;
const MIN_HILL_RADIUS_M = 200;

/** The part of a stream that crosses `cell`, if any. */
export function createStreamSegments(cell: Cell): MapFeature[] {
  if (!hasStream(cell)) return [];
  const y = cell.y + STREAM_OFFSET_M;
  const centerLine = listLinePoints(
    { x: cell.x, y },
    { x: cell.x + cell.width, y },
    STREAM_M.vertexInterval,
  );
  const listBankPoints = (offsetM: number) =>
    centerLine.map(({ x }) => ({
      x,
      y: y + offsetM + STREAM_M.amplitude * Math.sin((2 * Math.PI * x) / STREAM_M.wavelength),
    }));
  const outline = [
    ...listBankPoints(-STREAM_M.width / 2),
    ...listBankPoints(STREAM_M.width / 2).reverse(),
  ];
  return [createPolygon(outline, { layer: "water", minZoom: TILE_ZOOM.district, class: "river" })];
}

/** A wooded hill in some cells. Hills are larger farther from a town. */
export function createHills(cell: Cell): MapFeature[] {
  const random = createRandomAt(cell);
  if (!random.getBoolean(HILL_PROBABILITY)) return [];
  const radiusM = MIN_HILL_RADIUS_M + getDistanceFromTowns(cell) * random.getFloat(0.15, 0.45);
  const phase = random.getFloat(0, 2 * Math.PI);
  const outline = listRadialPoints(
    cell.center,
    (angle) =>
      radiusM * (1 + 0.25 * Math.sin(2 * angle + phase) + 0.1 * Math.sin(5 * angle - phase)),
  );
  return [createPolygon(outline, { layer: "landcover", minZoom: TILE_ZOOM.city, class: "wood" })];
}
