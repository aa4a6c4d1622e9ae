import type { RgbImage } from './decodeImage';
import { getAspectRatio } from './geometry';
import type { TaskRunner } from './ocrTasks';
import { PIXEL_COUNTS, scanImage, type Scan } from './scanImage';

const MAX_ASPECT_RATIO = 3;
const MAX_REGION_COUNT = 2;

/** Draws whatever is lit, in any colour, as dark grey on white. */
function invertBrightness(image: RgbImage): RgbImage {
  const data = new Uint8Array(image.data.length);
  for (let index = 0; index < data.length; index += 3) {
    const level =
      255 - Math.max(image.data[index] ?? 0, image.data[index + 1] ?? 0, image.data[index + 2] ?? 0);
    data[index] = data[index + 1] = data[index + 2] = level;
  }
  return { ...image, data };
}

/**
 * The detector often misses two or three lit digits, whose segments it does not take for strokes. It finds
 * them when they are small and dark on white. The scan holds only the largest short regions.
 */
export async function scanDisplay(runTask: TaskRunner, image: RgbImage): Promise<Scan> {
  const scan = await scanImage(runTask, invertBrightness(image), PIXEL_COUNTS.display);
  const regions = scan.regions.filter((region) => getAspectRatio(region) < MAX_ASPECT_RATIO);
  return { ...scan, regions: regions.slice(0, MAX_REGION_COUNT) };
}
