import { turnRegion } from './geometry';
import type { ReadingOptions, RegionReader, RegionReading } from './readRegion';

const LEGIBLE_CONFIDENCE = 0.8;
const CERTAIN_CONFIDENCE = 0.97;
const MAX_FLIPPED_LINE_COUNT = 8;
const MAX_NUMERIC_LINE_COUNT = 4;
const MAX_NUMERIC_LINE_LENGTH = 40;

// Stretching separates condensed inkjet print.
const NUMERIC_READING_OPTIONS: ReadingOptions[] = [{ widthScale: 1.6 }, { suppressesFaintStrokes: true }];

function countCharacters({ text }: RegionReading): number {
  return text.replaceAll(' ', '').length;
}

function selectTallest(lines: RegionReading[], count: number): RegionReading[] {
  return lines.toSorted((a, b) => b.region.height - a.region.height).slice(0, count);
}

/** A date stamp is often printed upside down relative to the rest of its packet. */
export function rereadFlippedLines(
  readRegion: RegionReader,
  lines: RegionReading[],
): Promise<RegionReading[]> {
  const candidates = selectTallest(
    lines.filter(
      ({ confidence, region }) => confidence < LEGIBLE_CONFIDENCE && region.width > 2 * region.height,
    ),
    MAX_FLIPPED_LINE_COUNT,
  );
  return Promise.all(
    lines.map(async (line) => {
      if (!candidates.includes(line)) return line;
      const flipped = await readRegion(turnRegion(line.region, 2));
      const isBetter =
        flipped.confidence > Math.max(LEGIBLE_CONFIDENCE, line.confidence + 0.1) &&
        countCharacters(flipped) >= countCharacters(line);
      return isBetter ? flipped : line;
    }),
  );
}

/** Replaces each doubtful short line of digits with the most confident of several readings. */
export function rereadNumericLines(
  readRegion: RegionReader,
  lines: RegionReading[],
): Promise<RegionReading[]> {
  const candidates = selectTallest(
    lines.filter(
      ({ confidence, text }) =>
        confidence < CERTAIN_CONFIDENCE && text.length <= MAX_NUMERIC_LINE_LENGTH && /\d\D*\d/.test(text),
    ),
    MAX_NUMERIC_LINE_COUNT,
  );
  return Promise.all(
    lines.map(async (line) => {
      if (!candidates.includes(line)) return line;
      const readings = await Promise.all(
        NUMERIC_READING_OPTIONS.map((options) => readRegion(line.region, options)),
      );
      return readings
        .filter((reading) => countCharacters(reading) >= countCharacters(line))
        .reduce((best, reading) => (reading.confidence > best.confidence ? reading : best), line);
    }),
  );
}
