export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle. `width` runs along the reading direction, `angle` radians clockwise from the x axis. */
export interface Region {
  center: Point;
  width: number;
  height: number;
  angle: number;
}

const QUARTER_TURN = Math.PI / 2;

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Returns the same pixels with the reading direction advanced clockwise. */
export function turnRegion(region: Region, quarterTurns: number): Region {
  const angle = region.angle + quarterTurns * QUARTER_TURN;
  return quarterTurns % 2 === 0
    ? { ...region, angle }
    : { ...region, angle, width: region.height, height: region.width };
}

/** Returns the smallest region at `angle` that contains `points`. */
export function enclosePoints(points: Point[], angle: number): Region {
  const rotatedPoints = points.map((point) => rotatePoint(point, -angle));
  const xs = rotatedPoints.map(({ x }) => x);
  const ys = rotatedPoints.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { center, width: right - left, height: bottom - top, angle };
}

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

export function getArea({ width, height }: { width: number; height: number }): number {
  return width * height;
}

/** Returns the minimum-area region around `points`, at an angle within 45° of horizontal. */
export function fitRegion(points: Point[]): Region {
  const hull = computeConvexHull(points);
  // One side of the minimum-area rectangle lies along a hull edge.
  const candidates = hull.map((point, index) => {
    const previous = hull.at(index - 1) ?? point;
    const edgeAngle = Math.atan2(point.y - previous.y, point.x - previous.x);
    return enclosePoints(hull, edgeAngle - Math.round(edgeAngle / QUARTER_TURN) * QUARTER_TURN);
  });
  return candidates.reduce((best, candidate) => (getArea(candidate) < getArea(best) ? candidate : best));
}
