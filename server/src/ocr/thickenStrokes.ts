import type { PlanarImage } from './models';

/** How far a stroke grows to each side, in pixels of the crop. */
export interface StrokeGrowth {
  x: number;
  y: number;
}

// Fractions of the contrast between background and ink: below the first is background, above the second ink.
const BACKGROUND_LEVEL = 0.25;
const INK_LEVEL = 0.95;

/** Returns each pixel's ink coverage from 0 to 1, whether the text is darker or lighter than its background. */
function measureInk({ data, width, height }: PlanarImage): Float32Array {
  const planeSize = width * height;
  const brightness = data
    .subarray(0, planeSize)
    .map((blue, index) => blue + (data[planeSize + index] ?? 0) + (data[2 * planeSize + index] ?? 0));
  const sorted = brightness.toSorted();
  const getQuantile = (fraction: number): number => sorted[Math.floor(fraction * planeSize)] ?? 0;
  const background = getQuantile(0.5);
  const lightContrast = getQuantile(0.98) - background;
  const darkContrast = getQuantile(0.02) - background;
  const contrast = (lightContrast > -darkContrast ? lightContrast : darkContrast) || 1;
  return brightness.map((value) => {
    const level = (value - background) / contrast;
    return Math.max(0, Math.min(1, (level - BACKGROUND_LEVEL) / (INK_LEVEL - BACKGROUND_LEVEL)));
  });
}

/** Dilates along the axis whose neighbouring pixels are `stride` apart. A crop's margins hide the row wrap. */
function dilate(ink: Float32Array, stride: number): Float32Array {
  return ink.map((value, index) => Math.max(value, ink[index - stride] ?? 0, ink[index + stride] ?? 0));
}

/**
 * Redraws a crop as thicker black on white. This joins the dots of an inkjet stamp and the segments of
 * a display, and drops the faint unlit segments that make a 1 read as 8.
 */
export function thickenStrokes(crop: PlanarImage, growth: StrokeGrowth): PlanarImage {
  const plane = dilate(dilate(measureInk(crop), growth.x), growth.y * crop.width).map((ink) => 1 - 2 * ink);
  const data = new Float32Array(crop.data.length);
  for (const planeIndex of [0, 1, 2]) data.set(plane, planeIndex * plane.length);
  return { ...crop, data };
}
