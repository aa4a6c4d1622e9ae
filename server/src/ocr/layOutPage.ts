import { enclosePoints, QUARTER_TURN, toRegionCoordinates, type Region, type Size } from './geometry';
import type { RegionReading } from './readRegion';
import type { Box, TextLine, TextPage } from './TextLine';

const MIN_CONFIDENCE = 0.5;

/** Returns the angle to the nearest axis, so that crosswise and flipped lines agree with the rest. */
function getTilt({ angle }: Region): number {
  return angle - Math.round(angle / QUARTER_TURN) * QUARTER_TURN;
}

/** Returns the median tilt, weighted by line width, since a short line's angle is imprecise. */
function getPageAngle(readings: RegionReading[]): number {
  const regions = readings
    .map(({ region }) => ({ width: region.width, angle: getTilt(region) }))
    .sort((a, b) => a.angle - b.angle);
  let remainingWidth = regions.reduce((sum, { width }) => sum + width, 0) / 2;
  for (const { angle, width } of regions) {
    remainingWidth -= width;
    if (remainingWidth <= 0) return angle;
  }
  return 0;
}

function getMiddle({ top, height }: Box): number {
  return top + height / 2;
}

function sortInReadingOrder(lines: TextLine[]): TextLine[] {
  const rows: [TextLine, ...TextLine[]][] = [];
  for (const line of lines.toSorted((a, b) => getMiddle(a.box) - getMiddle(b.box))) {
    const row = rows.at(-1);
    const isInRow =
      row && getMiddle(line.box) - getMiddle(row[0].box) < Math.min(line.box.height, row[0].box.height) / 2;
    if (isInRow) row.push(line);
    else rows.push([line]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.box.left - b.box.left));
}

/** Rotates the legible readings of an image so that their text is horizontal, and orders them. */
export function layOutPage(readings: RegionReading[], imageSize: Size): TextPage {
  const legibleReadings = readings.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  const pageAngle = getPageAngle(legibleReadings);
  const corners = [0, imageSize.width].flatMap((x) => [0, imageSize.height].map((y) => ({ x, y })));
  const page = enclosePoints(corners, pageAngle);

  const lines = legibleReadings.map(({ text, confidence, region }) => {
    const offset = toRegionCoordinates(region.center, page);
    const isCrosswise = Math.abs(Math.sin(region.angle - pageAngle)) > Math.SQRT1_2;
    const [width, height] = isCrosswise ? [region.height, region.width] : [region.width, region.height];
    const box = {
      left: Math.round(offset.x + (page.width - width) / 2),
      top: Math.round(offset.y + (page.height - height) / 2),
      width: Math.round(width),
      height: Math.round(height),
    };
    return { text, confidence, box };
  });
  return { width: Math.round(page.width), height: Math.round(page.height), lines: sortInReadingOrder(lines) };
}

/** Returns one page with `lower` below `upper`. */
export function stackPages(upper: TextPage, lower: TextPage): TextPage {
  const lowerLines = lower.lines.map((line) => ({
    ...line,
    box: { ...line.box, top: line.box.top + upper.height },
  }));
  return {
    width: Math.max(upper.width, lower.width),
    height: upper.height + lower.height,
    lines: [...upper.lines, ...lowerLines],
  };
}
