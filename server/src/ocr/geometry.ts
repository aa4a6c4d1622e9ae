export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rotated rectangle. `width` runs along the reading direction, `angle` radians clockwise from the x axis. */
export interface Region extends Size {
  center: Point;
  angle: number;
  /** For a curved line: its displacement across the reading direction, at the middles of equal slices. */
  curve?: number[];
}

export const QUARTER_TURN = Math.PI / 2;

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function getAspectRatio({ width, height }: Size): number {
  return width / height;
}

export function interpolate(start: number, end: number, weight: number): number {
  return start + (end - start) * weight;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Returns `point` relative to the region's center, with x along the reading direction. */
export function toRegionCoordinates(point: Point, { center, angle }: Region): Point {
  return rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -angle);
}

/** Returns the curve's displacement at `along` pixels from the region's center. */
export function getCurveOffset({ curve = [], width }: Region, along: number): number {
  const position = (along / width + 0.5) * curve.length - 0.5;
  const index = Math.max(0, Math.min(curve.length - 2, Math.floor(position)));
  return interpolate(curve[index] ?? 0, curve[index + 1] ?? 0, position - index);
}

export function containsPoint(region: Region, point: Point): boolean {
  const { x, y } = toRegionCoordinates(point, region);
  return Math.abs(x) < region.width / 2 && Math.abs(y - getCurveOffset(region, x)) < region.height / 2;
}

/** Returns the same pixels, read in the opposite direction. */
export function flipRegion(region: Region): Region {
  return {
    ...region,
    angle: region.angle + Math.PI,
    curve: region.curve?.toReversed().map((offset) => -offset),
  };
}

/** Returns the same rectangle, read a quarter turn further clockwise. */
export function turnRegion({ center, width, height, angle }: Region): Region {
  return { center, width: height, height: width, angle: angle + QUARTER_TURN };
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
