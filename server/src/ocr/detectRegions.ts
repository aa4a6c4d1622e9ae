import type { RgbImage } from './decodeImage';
import { findComponents, type Component } from './findComponents';
import { fitRegion } from './fitRegion';
import { getArea, getCurveOffset, type Point, type Region, type Size } from './geometry';
import { limitRegions } from './limitRegions';
import type { OcrModels, PlanarImage } from './models';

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

/** Returns the text regions of `scaledImage`, largest first, in the coordinates of an image of `size`. */
export async function detectRegions(models: OcrModels, scaledImage: RgbImage, size: Size): Promise<Region[]> {
  const input = normalizeImage(scaledImage);
  const regions = findComponents(await models.detect(input), input.width)
    .filter(isTextComponent)
    .map((component) =>
      toLineRegion(component, { x: size.width / input.width, y: size.height / input.height }),
    )
    .sort((a, b) => getArea(b) - getArea(a));
  return limitRegions(regions);
}
