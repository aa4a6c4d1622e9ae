import { isDisplayLine, selectDisplayReading } from './displayReadings';
import { flipRegion } from './geometry';
import type { RegionReader, RegionReading } from './readRegion';

const LEGIBLE_CONFIDENCE = 0.8;
const FLIPPED_CONFIDENCE_MARGIN = 0.1;
const RELIABLE_CONFIDENCE = 0.9;
const CERTAIN_CONFIDENCE = 0.97;
const MAX_FLIPPED_LINE_COUNT = 8;
// In pixels. A smaller line is illegible because of its size, not its direction.
const MIN_FLIPPED_LINE_HEIGHT = 16;
const MAX_NUMERIC_LINE_COUNT = 4;
const MAX_NUMERIC_LINE_LENGTH = 50;

// Smaller characters merge the dots of an inkjet stamp; wider ones separate condensed print and displays.
const DOT_MATRIX_HEIGHT_SCALE = 1.4;
const DOT_MATRIX_OPTIONS = { strokeGrowth: { x: 1, y: 1 } };
const SEGMENT_OPTIONS = { widthScale: 1.4, strokeGrowth: { x: 0, y: 1 } };

function isReliable({ confidence, digitConfidence }: RegionReading): boolean {
  return Math.min(confidence, digitConfidence) >= RELIABLE_CONFIDENCE;
}

export function countCharacters({ text }: RegionReading): number {
  return text.replaceAll(' ', '').length;
}

function sortTallestFirst(lines: RegionReading[]): RegionReading[] {
  return lines.toSorted((a, b) => b.region.height - a.region.height);
}

/** Returns `lines` with the `count` tallest that satisfy `isCandidate` replaced by their `reread` result. */
function rereadTallest(
  lines: RegionReading[],
  count: number,
  isCandidate: (line: RegionReading) => boolean,
  reread: (line: RegionReading) => Promise<RegionReading>,
): Promise<RegionReading[]> {
  const candidates = sortTallestFirst(lines.filter(isCandidate)).slice(0, count);
  return Promise.all(lines.map((line) => (candidates.includes(line) ? reread(line) : line)));
}

function isIllegibleLine({ confidence, region }: RegionReading): boolean {
  return (
    confidence < LEGIBLE_CONFIDENCE &&
    region.height >= MIN_FLIPPED_LINE_HEIGHT &&
    region.width > 2 * region.height
  );
}

/** A date stamp is often printed sideways or upside down relative to the rest of its packet. */
export function rereadFlippedLines(
  readRegion: RegionReader,
  lines: RegionReading[],
): Promise<RegionReading[]> {
  return rereadTallest(lines, MAX_FLIPPED_LINE_COUNT, isIllegibleLine, async (line) => {
    const flipped = await readRegion(flipRegion(line.region));
    const isBetter =
      flipped.confidence > Math.max(LEGIBLE_CONFIDENCE, line.confidence + FLIPPED_CONFIDENCE_MARGIN) &&
      countCharacters(flipped) >= countCharacters(line);
    return isBetter ? flipped : line;
  });
}

function isDoubtfulNumber({ confidence, digitConfidence, text }: RegionReading): boolean {
  const isDoubtful = confidence < CERTAIN_CONFIDENCE || digitConfidence < LEGIBLE_CONFIDENCE;
  return isDoubtful && text.length <= MAX_NUMERIC_LINE_LENGTH && /\d\D*\d/.test(text);
}

/** Lists the lines whose digits may be misread, tallest first. */
export function listUnreliableNumbers(lines: RegionReading[]): RegionReading[] {
  return sortTallestFirst(lines.filter((line) => isDoubtfulNumber(line) && !isReliable(line)));
}

function selectMostConfident(line: RegionReading, otherReadings: RegionReading[]): RegionReading {
  // A reading that skips its hardest character has a higher mean confidence.
  return otherReadings
    .filter((reading) => countCharacters(reading) >= countCharacters(line))
    .reduce((first, second) => (second.confidence > first.confidence ? second : first), line);
}

interface NumericRereadOptions {
  /** The lines against which a display stands out, when `lines` are only a later pass's additions. */
  pageLines?: RegionReading[];
  isNeeded?: (line: RegionReading) => boolean;
}

/** Replaces a display, and each doubtful line with digits that `isNeeded`, by the best of three readings. */
export function rereadNumericLines(
  readRegion: RegionReader,
  lines: RegionReading[],
  { pageLines = lines, isNeeded = () => true }: NumericRereadOptions,
): Promise<RegionReading[]> {
  const isCandidate = (line: RegionReading): boolean =>
    isDisplayLine(line, pageLines) || (isDoubtfulNumber(line) && isNeeded(line));
  return rereadTallest(lines, MAX_NUMERIC_LINE_COUNT, isCandidate, async (line) => {
    const { region } = line;
    const readings = await Promise.all([
      readRegion({ ...region, height: region.height * DOT_MATRIX_HEIGHT_SCALE }, DOT_MATRIX_OPTIONS),
      readRegion(region, SEGMENT_OPTIONS),
    ]);
    const displayReading = isDisplayLine(line, pageLines)
      ? selectDisplayReading([line, ...readings])
      : undefined;
    return { ...(displayReading ?? selectMostConfident(line, readings)), region };
  });
}
