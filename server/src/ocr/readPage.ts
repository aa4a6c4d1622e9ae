import { decodeImage } from './decodeImage';
import { detectQuarterTurns } from './detectOrientation';
import { detectRegions } from './detectRegions';
import { turnRegion } from './geometry';
import { layOutPage } from './layOutPage';
import type { OcrModels } from './models';
import { createRegionReader } from './readRegion';
import { rereadFlippedLines, rereadNumericLines } from './rereadLines';
import type { TextPage } from './TextLine';

const DETECTION_SIZE = 960;

export async function readPage(models: OcrModels, bytes: Uint8Array): Promise<TextPage> {
  const image = await decodeImage(bytes);
  const readRegion = createRegionReader(models, image);
  const regions = await detectRegions(models, image, DETECTION_SIZE);
  const quarterTurns = await detectQuarterTurns(readRegion, regions);
  const lines = await Promise.all(
    regions
      .map((region) => turnRegion(region, quarterTurns))
      .map((region) => readRegion(region.height > 2 * region.width ? turnRegion(region, 1) : region)),
  );
  return layOutPage(await rereadNumericLines(readRegion, await rereadFlippedLines(readRegion, lines)), image);
}
