import { CROP_HEIGHT, cropRegion } from './cropRegion';
import { decodeCtc, type Reading } from './decodeCtc';
import type { RgbImage } from './decodeImage';
import type { Region } from './geometry';
import type { OcrModels } from './models';
import { thickenStrokes, type StrokeGrowth } from './thickenStrokes';

export interface RegionReading extends Reading {
  region: Region;
}

export interface ReadingOptions {
  widthScale?: number;
  strokeGrowth?: StrokeGrowth;
}

export type RegionReader = (region: Region, options?: ReadingOptions) => Promise<RegionReading>;

const RECOGNIZER_STRIDE = 8;
const MIN_STEP_COUNT = 2;
const MAX_STEP_COUNT = 300;

export async function readRegion(
  models: OcrModels,
  image: RgbImage,
  region: Region,
  { widthScale = 1, strokeGrowth }: ReadingOptions,
): Promise<Reading> {
  const naturalWidth = (CROP_HEIGHT * widthScale * region.width) / region.height;
  const stepCount = Math.min(
    MAX_STEP_COUNT,
    Math.max(MIN_STEP_COUNT, Math.round(naturalWidth / RECOGNIZER_STRIDE)),
  );
  const crop = cropRegion(image, region, stepCount * RECOGNIZER_STRIDE);
  return decodeCtc(
    await models.recognize(strokeGrowth ? thickenStrokes(crop, strokeGrowth) : crop),
    models.alphabet,
  );
}
