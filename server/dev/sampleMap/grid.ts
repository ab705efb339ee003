// The sample towns are laid out on one flat grid, in meters, so that adjacent towns share streets.

export interface LatLng {
  lat: number;
  lng: number;
}

export interface GridPoint {
  x: number;
  y: number;
}

/** `x` and `y` are the southwest corner. */
export interface Rectangle extends GridPoint {
  width: number;
  height: number;
}

/** Puts the sample academy's entrance at the front of the first building northeast of the origin. */
const ORIGIN: LatLng = { lat: 37.49906, lng: 127.06021 };
const METERS_PER_DEGREE = { lat: 111_195, lng: 88_218 };
const ROTATION_RADIANS = 0.35;
const CURVE_AMPLITUDE_M = 70;
const CURVE_LENGTH_M = 3300;

function rotatePoint({ x, y }: GridPoint, radians: number): GridPoint {
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getCurveOffset(distanceM: number): number {
  return CURVE_AMPLITUDE_M * Math.sin((2 * Math.PI * distanceM) / CURVE_LENGTH_M);
}

/** Curves and rotates the grid, so that no street runs straight along a compass direction. */
export function convertToLatLng({ x, y }: GridPoint): LatLng {
  const point = rotatePoint(
    { x: x + getCurveOffset(y), y: y + getCurveOffset(x) },
    ROTATION_RADIANS,
  );
  return {
    lat: ORIGIN.lat + point.y / METERS_PER_DEGREE.lat,
    lng: ORIGIN.lng + point.x / METERS_PER_DEGREE.lng,
  };
}

/** The inverse of `convertToLatLng`, to within 15 m. */
export function convertToGridPoint({ lat, lng }: LatLng): GridPoint {
  const { x, y } = rotatePoint(
    {
      x: (lng - ORIGIN.lng) * METERS_PER_DEGREE.lng,
      y: (lat - ORIGIN.lat) * METERS_PER_DEGREE.lat,
    },
    -ROTATION_RADIANS,
  );
  return { x: x - getCurveOffset(y), y: y - getCurveOffset(x) };
}

export function getCenter({ x, y, width, height }: Rectangle): GridPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getDistance(first: GridPoint, second: GridPoint): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

export function findNearest<Item extends { center: GridPoint }>(
  items: Item[],
  point: GridPoint,
): Item {
  return items.reduce((nearest, item) =>
    getDistance(item.center, point) < getDistance(nearest.center, point) ? item : nearest,
  );
}

export function insetRectangle({ x, y, width, height }: Rectangle, insetM: number): Rectangle {
  return { x: x + insetM, y: y + insetM, width: width - 2 * insetM, height: height - 2 * insetM };
}

/** Splits `rectangle` from west to east, with widths in proportion to `weights`. */
export function splitRectangle(rectangle: Rectangle, weights: number[]): Rectangle[] {
  const unitWidth = rectangle.width / weights.reduce((sum, weight) => sum + weight);
  const parts: Rectangle[] = [];
  let { x } = rectangle;
  for (const weight of weights) {
    parts.push({ x, y: rectangle.y, width: weight * unitWidth, height: rectangle.height });
    x += weight * unitWidth;
  }
  return parts;
}

/** Both limits are inclusive. */
export function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}
