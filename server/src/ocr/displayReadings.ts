import type { RegionReading } from './readRegion';

// "47", "2:3 1", "09:518", and "5.1", whose dot may be the gap before the 1. Not "1.5".
const DISPLAY_TEXT = /^(?:\d ?\d|\d\.1|[\d ]{1,3}:[\d ]{2,4})$/;
// "47", "2:31"
const WELL_FORMED_TEXT = /^(?:\d\d|\d{1,2}:[0-5]\d)$/;
const MIN_HEIGHT_RATIO = 1.4;
const MIN_VOTING_CONFIDENCE = 0.8;
const CERTAIN_CONFIDENCE = 0.97;
// Low enough for the extractors to flag the value.
const DISPUTED_CONFIDENCE = 0.75;

/** Whether `line` looks like a seven-segment display: a short number, clearly taller than most of `lines`. */
export function isDisplayLine(line: RegionReading, lines: RegionReading[]): boolean {
  const heights = lines.filter((other) => other !== line).map(({ region }) => region.height);
  const medianHeight = heights.sort((a, b) => a - b)[Math.floor(heights.length / 2)] ?? 0;
  return DISPLAY_TEXT.test(line.text) && line.region.height >= MIN_HEIGHT_RATIO * medianHeight;
}

/**
 * Returns the value on which most readings of one display agree. Confidence cannot decide, since faint
 * unlit segments turn a 1 into a confident 8.
 */
export function selectDisplayReading(readings: RegionReading[]): RegionReading | undefined {
  const legibleReadings = readings
    // A 1 leaves most of its cell dark, which is read as a space.
    .map((reading) => ({ ...reading, text: reading.text.replaceAll(' ', '') }))
    .filter(({ text, confidence }) => WELL_FORMED_TEXT.test(text) && confidence >= MIN_VOTING_CONFIDENCE);
  // Two digits that another reading shows as a time have lost the rest of it.
  const timeReadings = legibleReadings.filter(({ text }) => text.includes(':'));
  const candidates = timeReadings.length > 0 ? timeReadings : legibleReadings;
  const countVotes = ({ text }: RegionReading): number =>
    candidates.filter((other) => other.text === text).length;
  const [best] = candidates.toSorted((a, b) => countVotes(b) - countVotes(a) || b.confidence - a.confidence);
  const isDisputed =
    best && countVotes(best) === 1 && (candidates.length > 1 || best.confidence < CERTAIN_CONFIDENCE);
  return isDisputed ? { ...best, confidence: DISPUTED_CONFIDENCE } : best;
}
