import { CROP_HEIGHT, cropRegion } from './cropRegion';
import { decodeCtc, type Reading } from './decodeCtc';
import type { RgbImage } from './decodeImage';
import type { Region } from './geometry';
import type { OcrModels, PlanarImage } from './models';

export interface RegionReading extends Reading {
  region: Region;
}

export interface ReadingOptions {
  widthScale?: number;
  filterCrop?: (crop: PlanarImage) => PlanarImage;
}

export type RegionReader = (region: Region, options?: ReadingOptions) => Promise<RegionReading>;

const RECOGNIZER_STRIDE = 8;
const MIN_STEP_COUNT = 2;
const MAX_STEP_COUNT = 300;

export function createRegionReader(models: OcrModels, image: RgbImage): RegionReader {
  return async (region, { widthScale = 1, filterCrop = (crop) => crop } = {}) => {
    const naturalWidth = (CROP_HEIGHT * widthScale * region.width) / region.height;
    const stepCount = Math.min(
      MAX_STEP_COUNT,
      Math.max(MIN_STEP_COUNT, Math.round(naturalWidth / RECOGNIZER_STRIDE)),
    );
    const crop = filterCrop(cropRegion(image, region, stepCount * RECOGNIZER_STRIDE));
    return { ...decodeCtc(await models.recognize(crop), models.alphabet), region };
  };
}
