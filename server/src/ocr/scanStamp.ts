import { cutOutRegion } from './cutOutRegion';
import { resizeImage, rotateImage, type RgbImage } from './decodeImage';
import { getArea } from './geometry';
import type { TaskRunner } from './ocrTasks';
import type { RegionReading } from './readRegion';
import { PIXEL_COUNTS, scanImage, type Scan } from './scanImage';

const LEGIBLE_CONFIDENCE = 0.9;
// Widens the gap between the stamp's lines, so that the detector separates them.
const HEIGHT_SCALE = 1.6;

function isIllegibleNumber({ text, confidence }: RegionReading): boolean {
  return confidence < LEGIBLE_CONFIDENCE && /\d.*\d.*\d/.test(text);
}

/**
 * The close lines of a tilted inkjet stamp are detected as one region, which reads as random digits.
 * Scans the largest such region again, levelled and with its surroundings.
 */
export async function scanStamp(
  runTask: TaskRunner,
  image: RgbImage,
  lines: RegionReading[],
): Promise<Scan | undefined> {
  const [stamp] = lines
    .filter(isIllegibleNumber)
    .map(({ region }) => region)
    .sort((a, b) => getArea(b) - getArea(a));
  if (!stamp) return undefined;
  const { center, angle, width, height } = stamp;
  const [crop] = cutOutRegion(image, { center, angle, width: width + 2 * height, height: 3 * height });
  const levelled = await rotateImage(crop, (-angle * 180) / Math.PI);
  const stretched = await resizeImage(levelled, levelled.width, Math.round(levelled.height * HEIGHT_SCALE));
  return scanImage(runTask, stretched, PIXEL_COUNTS.coarse);
}
