import {
  enclosePoints,
  getArea,
  getCurveOffset,
  toRegionCoordinates,
  turnRegion,
  type Point,
  type Region,
} from './geometry';

// In multiples of the line's thickness. A shorter slice follows the shapes of single letters.
const SLICE_LENGTH = 4;
const MIN_SLICE_COUNT = 3;
const MAX_STRAIGHTENED_HEIGHT_RATIO = 0.8;

function isConvexTurn(first: Point | undefined, second: Point | undefined, third: Point): boolean {
  if (!first || !second) return true;
  return (second.x - first.x) * (third.y - first.y) > (second.y - first.y) * (third.x - first.x);
}

function buildHullChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (!isConvexTurn(chain.at(-2), chain.at(-1), point)) chain.pop();
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain. */
function computeConvexHull(points: Point[]): Point[] {
  const sortedPoints = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [...buildHullChain(sortedPoints), ...buildHullChain(sortedPoints.toReversed())];
}

/** Returns the minimum-area rectangle around `points`, with its long side as the reading direction. */
function fitRectangle(points: Point[]): Region {
  const hull = computeConvexHull(points);
  // One side of that rectangle lies along a hull edge.
  const rectangle = hull
    .map((point, index) => {
      const previous = hull.at(index - 1) ?? point;
      return enclosePoints(hull, Math.atan2(point.y - previous.y, point.x - previous.x));
    })
    .reduce((best, candidate) => (getArea(candidate) < getArea(best) ? candidate : best));
  return rectangle.width >= rectangle.height ? rectangle : turnRegion(rectangle);
}

function getRange(values: number[]): { middle: number; length: number } {
  const min = values.reduce((a, b) => Math.min(a, b), Infinity);
  const max = values.reduce((a, b) => Math.max(a, b), -Infinity);
  return { middle: (min + max) / 2, length: max - min };
}

/**
 * Returns the region around a component's `outline`. A line that bends, as on a jar or a soft packet,
 * gets a curve: its rectangle would be mostly background, with the letters too small to read.
 */
export function fitRegion(outline: Point[], area: number): Region {
  const rectangle = fitRectangle(outline);
  const thickness = area / rectangle.width;
  const sliceCount = Math.floor(rectangle.width / (SLICE_LENGTH * thickness));
  if (sliceCount < MIN_SLICE_COUNT) return rectangle;

  const points = outline.map((point) => toRegionCoordinates(point, rectangle));
  const slices = Array.from({ length: sliceCount }, (): number[] => []);
  for (const { x, y } of points) slices[Math.floor((x / rectangle.width + 0.5) * sliceCount)]?.push(y);
  const curved = { ...rectangle, curve: slices.map((offsets) => getRange(offsets).middle) };
  const height = getRange(points.map(({ x, y }) => y - getCurveOffset(curved, x))).length;
  return height < MAX_STRAIGHTENED_HEIGHT_RATIO * rectangle.height ? { ...curved, height } : rectangle;
}
