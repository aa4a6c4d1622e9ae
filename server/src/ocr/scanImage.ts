import { cutOutRegion } from './cutOutRegion';
import type { Reading } from './decodeCtc';
import { resizeImage, rotateImage, type RgbImage } from './decodeImage';
import { getArea, type Region, type Size } from './geometry';
import type { TaskRunner } from './ocrTasks';
import { alignRegion } from './orientation';
import type { ReadingOptions, RegionReader, RegionReading } from './readRegion';

/** An image with its detected regions and the means to read them. */
export interface Scan {
  image: RgbImage;
  regions: Region[];
  readRegion: RegionReader;
}

/** Detection sizes in pixels. */
export const PIXEL_COUNTS = {
  display: 60_000,
  /** Finds stamps and large displays, whose strokes have gaps. */
  coarse: 160_000,
  standard: 500_000,
  /** For scrolling screenshots. It sets the peak memory of an OCR process. */
  maximum: 800_000,
};

const DETECTOR_STRIDE = 32;
const MAX_UPSCALE = 2;
const PHONE_SCREEN_ASPECT_RATIO = 2.2;

/** A scrolling screenshot holds several screens of text, and needs as many times the pixels. */
function getDefaultPixelCount({ width, height }: Size): number {
  const screenCount = Math.max(1, height / width / PHONE_SCREEN_ASPECT_RATIO);
  return Math.min(PIXEL_COUNTS.maximum, PIXEL_COUNTS.standard * screenCount);
}

/** Scales `image` to about `pixelCount` pixels here, so that fewer are sent to an OCR process. */
function scaleForDetection(image: RgbImage, pixelCount: number): Promise<RgbImage> {
  const scale = Math.min(MAX_UPSCALE, Math.sqrt(pixelCount / getArea(image)));
  const scaleToStride = (length: number): number =>
    Math.max(1, Math.round((length * scale) / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  return resizeImage(image, scaleToStride(image.width), scaleToStride(image.height));
}

export async function scanImage(
  runTask: TaskRunner,
  image: RgbImage,
  pixelCount = getDefaultPixelCount(image),
): Promise<Scan> {
  const size = { width: image.width, height: image.height };
  const regions = (await runTask('detectRegions', await scaleForDetection(image, pixelCount), size)).map(
    alignRegion,
  );
  // The lines that are read to find the page's direction are not read twice.
  const plainReadings = new Map<Region, Promise<Reading>>();

  async function readRegion(region: Region, options?: ReadingOptions): Promise<RegionReading> {
    const cachedReading = options ? undefined : plainReadings.get(region);
    const reading = cachedReading ?? runTask('readRegion', ...cutOutRegion(image, region), options ?? {});
    if (!options) plainReadings.set(region, reading);
    return { ...(await reading), region };
  }
  return { image, regions, readRegion };
}

/** Turns text that runs `quarterTurns` clockwise to horizontal, where the detector finds it best. */
export async function turnScan(runTask: TaskRunner, scan: Scan, quarterTurns: number): Promise<Scan> {
  return quarterTurns === 0 ? scan : scanImage(runTask, await rotateImage(scan.image, -90 * quarterTurns));
}
