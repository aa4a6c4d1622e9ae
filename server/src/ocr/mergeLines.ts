import { containsPoint, type Region } from './geometry';
import type { RegionReading } from './readRegion';
import { countCharacters } from './rereadLines';

const RELIABLE_CONFIDENCE = 0.93;
const MIN_COVERED_WIDTH_RATIO = 0.9;
// A high power, so that many illegible characters do not outweigh a few legible ones.
const CONFIDENCE_EXPONENT = 4;

function listOverlappingLines(lines: RegionReading[], region: Region): RegionReading[] {
  return lines.filter(
    (line) => containsPoint(region, line.region.center) || containsPoint(line.region, region.center),
  );
}

function scoreLines(lines: RegionReading[]): number {
  return lines.reduce((sum, line) => sum + countCharacters(line) * line.confidence ** CONFIDENCE_EXPONENT, 0);
}

/** Whether one of `lines` is already a reliable reading of `region`. */
export function isRegionRead(lines: RegionReading[], region: Region): boolean {
  return listOverlappingLines(lines, region).some(
    (line) =>
      line.confidence >= RELIABLE_CONFIDENCE && line.region.width >= MIN_COVERED_WIDTH_RATIO * region.width,
  );
}

/** Adds the lines of a later detection. Where lines overlap, the more legible text stays. */
export function mergeLines(lines: RegionReading[], newLines: RegionReading[]): RegionReading[] {
  const replacedLines = new Set<RegionReading>();
  const acceptedLines = newLines.filter((newLine) => {
    const overlappingLines = listOverlappingLines(lines, newLine.region);
    // Several new lines together can replace one that had joined them.
    const rivals = new Set([
      newLine,
      ...overlappingLines.flatMap(({ region }) => listOverlappingLines(newLines, region)),
    ]);
    if (scoreLines([...rivals]) <= scoreLines(overlappingLines)) return false;
    for (const line of overlappingLines) replacedLines.add(line);
    return true;
  });
  return [...lines.filter((line) => !replacedLines.has(line)), ...acceptedLines];
}
