import { resizeImage, type RgbImage } from './decodeImage';
import { findComponents, type Component } from './findComponents';
import { fitRegion } from './fitRegion';
import { getArea, getCurveOffset, type Point, type Region } from './geometry';
import { limitRegions } from './limitRegions';
import type { OcrModels, PlanarImage } from './models';

const DETECTOR_STRIDE = 32;
const MAX_UPSCALE = 2;
const MIN_PIXEL_COUNT = 12;
const MIN_MEAN_PROBABILITY = 0.5;
const UNCLIP_RATIO = 1.6;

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

function isTextComponent({ pixelCount, meanProbability }: Component): boolean {
  return pixelCount >= MIN_PIXEL_COUNT && meanProbability >= MIN_MEAN_PROBABILITY;
}

/** Adds `margin` to the width and the height, and keeps the curve where it was. */
function expandRegion(region: Region, margin: number): Region {
  const width = region.width + margin;
  const curve = region.curve?.map((_, index, { length }) =>
    getCurveOffset(region, ((index + 0.5) / length - 0.5) * width),
  );
  return { ...region, width, height: region.height + margin, curve };
}

function toLineRegion({ outline, pixelCount }: Component, scale: Point): Region {
  const points = outline.map(({ x, y }) => ({ x: x * scale.x, y: y * scale.y }));
  const core = expandRegion(fitRegion(points, pixelCount * scale.x * scale.y), scale.y);
  // The detector is trained to mark a shrunken core of each line.
  return expandRegion(core, (UNCLIP_RATIO * getArea(core)) / (core.width + core.height));
}

/** Returns the text regions of `image`, largest first, detected at about `pixelCount` pixels. */
export async function detectRegions(
  models: OcrModels,
  image: RgbImage,
  pixelCount: number,
): Promise<Region[]> {
  const scale = Math.min(MAX_UPSCALE, Math.sqrt(pixelCount / getArea(image)));
  const scaleToStride = (length: number): number =>
    Math.max(1, Math.round((length * scale) / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  const input = normalizeImage(
    await resizeImage(image, scaleToStride(image.width), scaleToStride(image.height)),
  );

  const regions = findComponents(await models.detect(input), input.width)
    .filter(isTextComponent)
    .map((component) =>
      toLineRegion(component, { x: image.width / input.width, y: image.height / input.height }),
    )
    .sort((a, b) => getArea(b) - getArea(a));
  return limitRegions(regions);
}
