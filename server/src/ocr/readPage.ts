import { cutOutRegion } from './cutOutRegion';
import { createCorruptImageError } from './decodeImage';
import { detectQuarterTurns } from './detectOrientation';
import { turnRegion } from './geometry';
import { layOutPage } from './layOutPage';
import type { TaskRunner } from './ocrTasks';
import type { RegionReader } from './readRegion';
import { rereadFlippedLines, rereadNumericLines } from './rereadLines';
import type { TextPage } from './TextLine';

const DETECTION_SIZE = 960;

export async function readPage(runTask: TaskRunner, bytes: Uint8Array): Promise<TextPage> {
  const image = await runTask('decodeImage', bytes);
  if (!image) throw createCorruptImageError();
  const readRegion: RegionReader = async (region, options = {}) => ({
    ...(await runTask('readRegion', ...cutOutRegion(image, region), options)),
    region,
  });
  const regions = await runTask('detectRegions', image, DETECTION_SIZE);
  const quarterTurns = await detectQuarterTurns(readRegion, regions);
  const lines = await Promise.all(
    regions
      .map((region) => turnRegion(region, quarterTurns))
      .map((region) => readRegion(region.height > 2 * region.width ? turnRegion(region, 1) : region)),
  );
  return layOutPage(await rereadNumericLines(readRegion, await rereadFlippedLines(readRegion, lines)), image);
}
