/** In pixels. `x` and `y` are the top left corner. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Offset = Pick<Box, "x" | "y">;

const STEP_PX = 8;
const MAX_STEP_COUNT = 30;

const DISTANCES_PX = Array.from(
  { length: 2 * MAX_STEP_COUNT + 1 },
  (_, index) => (index - MAX_STEP_COUNT) * STEP_PX,
);
/** Shortest first. */
const OFFSETS = DISTANCES_PX.flatMap((x) => DISTANCES_PX.map((y) => ({ x, y }))).sort(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);

function getOverlapArea(first: Box, second: Box): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** The shortest move inside `viewport` that clears `box` of `obstacles`, or else overlaps them least. */
export function findClearOffset(box: Box, obstacles: Box[], viewport: Box): Offset {
  const sumOverlaps = (candidate: Box) =>
    obstacles.reduce((sum, obstacle) => sum + getOverlapArea(candidate, obstacle), 0);

  let best = { offset: { x: 0, y: 0 }, overlapArea: sumOverlaps(box) };
  for (const offset of OFFSETS) {
    if (best.overlapArea === 0) break;
    const candidate = {
      x: box.x + offset.x,
      y: box.y + offset.y,
      width: box.width,
      height: box.height,
    };
    if (!containsBox(viewport, candidate)) continue;
    const overlapArea = sumOverlaps(candidate);
    if (overlapArea < best.overlapArea) best = { offset, overlapArea };
  }
  return best.offset;
}
