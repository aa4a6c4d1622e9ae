import { resizeImage, type RgbImage } from './decodeImage';
import { findComponents } from './findComponents';
import { fitRegion, getArea, type Region } from './geometry';
import type { OcrModels, PlanarImage } from './models';

const DETECTOR_STRIDE = 32;
const MAX_UPSCALE = 2;
const MIN_PIXEL_COUNT = 12;
const MIN_MEAN_PROBABILITY = 0.5;
const UNCLIP_RATIO = 1.6;
const MAX_REGION_COUNT = 300;

// PaddleOCR applies the ImageNet statistics to the blue, green and red planes, in that order.
const PLANE_STATISTICS = [
  { sourceChannel: 2, mean: 0.485, deviation: 0.229 },
  { sourceChannel: 1, mean: 0.456, deviation: 0.224 },
  { sourceChannel: 0, mean: 0.406, deviation: 0.225 },
];

function normalizeImage({ data: pixels, width, height }: RgbImage): PlanarImage {
  const planeSize = width * height;
  const data = new Float32Array(3 * planeSize);
  PLANE_STATISTICS.forEach(({ sourceChannel, mean, deviation }, planeIndex) => {
    const gain = 1 / (255 * deviation);
    const bias = mean / deviation;
    for (let index = 0; index < planeSize; index++) {
      data[planeIndex * planeSize + index] = (pixels[3 * index + sourceChannel] ?? 0) * gain - bias;
    }
  });
  return { data, width, height };
}

/** The detector is trained to mark a shrunken core of each line; this restores the margin. */
function unclipRegion(region: Region): Region {
  const margin = (getArea(region) * UNCLIP_RATIO) / (region.width + region.height);
  return { ...region, width: region.width + margin, height: region.height + margin };
}

/** Returns the text regions of `image`, largest first, detected with its long side scaled to `size`. */
export async function detectRegions(models: OcrModels, image: RgbImage, size: number): Promise<Region[]> {
  const scale = Math.min(MAX_UPSCALE, size / Math.max(image.width, image.height));
  const scaleToStride = (length: number): number =>
    Math.max(1, Math.round((length * scale) / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  const input = normalizeImage(
    await resizeImage(image, scaleToStride(image.width), scaleToStride(image.height)),
  );
  const scaleX = image.width / input.width;
  const scaleY = image.height / input.height;

  return findComponents(await models.detect(input), input.width)
    .filter(
      ({ pixelCount, meanProbability }) =>
        pixelCount >= MIN_PIXEL_COUNT && meanProbability >= MIN_MEAN_PROBABILITY,
    )
    .map(({ outline }) =>
      unclipRegion(fitRegion(outline.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY })))),
    )
    .sort((a, b) => getArea(b) - getArea(a))
    .slice(0, MAX_REGION_COUNT);
}
