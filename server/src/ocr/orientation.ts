import { flipRegion, turnRegion, type Region } from './geometry';
import type { RegionReader, RegionReading } from './readRegion';

// A shorter region is one or two characters, whose long side says nothing about the reading direction.
const MIN_LINE_ASPECT_RATIO = 1.5;
const MAX_UPRIGHT_CHARACTER_ASPECT_RATIO = 2;
const SAMPLE_COUNT = 4;
const LEGIBLE_CONFIDENCE = 0.85;
// A few digits can be legible both ways up.
const MIN_LEGIBLE_LENGTH = 5;
const UPRIGHT_PREFERENCE = 1.25;

export function isHorizontal({ angle }: Region): boolean {
  return Math.abs(Math.cos(angle)) >= Math.SQRT1_2;
}

/** Points a horizontal region to the right and a vertical one downwards. */
function pointForward(region: Region): Region {
  return (isHorizontal(region) ? Math.cos(region.angle) : Math.sin(region.angle)) < 0
    ? flipRegion(region)
    : region;
}

/** Gives a region of an upright page its reading direction. */
export function alignRegion(region: Region): Region {
  const isCharacter =
    !isHorizontal(region) && region.width < MAX_UPRIGHT_CHARACTER_ASPECT_RATIO * region.height;
  return pointForward(isCharacter ? turnRegion(region) : region);
}

function sumWidths(regions: Region[]): number {
  return regions.reduce((sum, { width }) => sum + width, 0);
}

function listLines(regions: Region[], areHorizontal: boolean): Region[] {
  return regions.filter(
    (region) =>
      region.width > MIN_LINE_ASPECT_RATIO * region.height && isHorizontal(region) === areHorizontal,
  );
}

export function isMostlyVertical(regions: Region[]): boolean {
  return sumWidths(listLines(regions, false)) > sumWidths(listLines(regions, true));
}

function scoreLegibility(readings: RegionReading[]): number {
  return readings.reduce((sum, { confidence, text }) => sum + confidence ** 2 * text.length, 0);
}

function isMostlyLegible(readings: RegionReading[]): boolean {
  const legibleReadings = readings.filter(
    ({ confidence, text }) => confidence >= LEGIBLE_CONFIDENCE && text.length >= MIN_LEGIBLE_LENGTH,
  );
  return legibleReadings.length > readings.length / 2;
}

/** Returns the direction of most of the aligned `regions`, in clockwise quarter turns from left-to-right. */
export async function detectQuarterTurns(readRegion: RegionReader, regions: Region[]): Promise<number> {
  const isVertical = isMostlyVertical(regions);
  const forwardTurns = isVertical ? 1 : 0;
  const lines = listLines(regions, !isVertical);
  const samples = lines.slice(0, SAMPLE_COUNT);

  const readings = await Promise.all(samples.map((region) => readRegion(region)));
  if (isMostlyLegible(readings)) return forwardTurns;
  // The largest lines may be logos. The other horizontal ones have to be read anyway.
  if (!isVertical && isMostlyLegible(await Promise.all(lines.map((region) => readRegion(region))))) return 0;

  const flippedReadings = await Promise.all(samples.map((region) => readRegion(flipRegion(region))));
  const isFlipped =
    scoreLegibility(flippedReadings) > scoreLegibility(readings) * (isVertical ? 1 : UPRIGHT_PREFERENCE);
  return forwardTurns + (isFlipped ? 2 : 0);
}
