import { turnRegion, type Region } from './geometry';
import type { RegionReader } from './readRegion';

const MIN_ASPECT_RATIO = 1.5;
const SAMPLE_COUNT = 4;
const MAX_SAMPLE_ASPECT_RATIO = 6;
const UPRIGHT_PREFERENCE = 1.25;

function isWide({ width, height }: Region): boolean {
  return width > MIN_ASPECT_RATIO * height;
}

function sumWidths(regions: Region[]): number {
  return regions.reduce((sum, { width }) => sum + width, 0);
}

async function scoreLegibility(readRegion: RegionReader, regions: Region[]): Promise<number> {
  const readings = await Promise.all(regions.map((region) => readRegion(region)));
  return readings.reduce((sum, { confidence, text }) => sum + confidence ** 2 * text.length, 0);
}

/** Returns the page's reading direction, in clockwise quarter turns from left-to-right. */
export async function detectQuarterTurns(readRegion: RegionReader, regions: Region[]): Promise<number> {
  const horizontalRegions = regions.filter(isWide);
  const verticalRegions = regions.map((region) => turnRegion(region, 1)).filter(isWide);
  const isVertical = sumWidths(verticalRegions) > sumWidths(horizontalRegions);
  const samples = (isVertical ? verticalRegions : horizontalRegions)
    .slice(0, SAMPLE_COUNT)
    .map((region) => ({ ...region, width: Math.min(region.width, MAX_SAMPLE_ASPECT_RATIO * region.height) }));

  const forwardScore = await scoreLegibility(readRegion, samples);
  const reversedScore = await scoreLegibility(
    readRegion,
    samples.map((region) => turnRegion(region, 2)),
  );
  const isReversed = reversedScore > forwardScore * (isVertical ? 1 : UPRIGHT_PREFERENCE);
  return (isVertical ? 1 : 0) + (isReversed ? 2 : 0);
}
