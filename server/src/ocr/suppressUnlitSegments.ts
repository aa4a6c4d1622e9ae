import type { PlanarImage } from './models';

// Fractions of the contrast between background and ink: below the first is background, above the second ink.
const BACKGROUND_LEVEL = 0.35;
const INK_LEVEL = 0.75;

/** Redraws a crop as black on white without its faint strokes: unlit segments make a display's 1 read as 8. */
export function suppressUnlitSegments({ data, width, height }: PlanarImage): PlanarImage {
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

  const plane = brightness.map((value) => {
    const ink = ((value - background) / contrast - BACKGROUND_LEVEL) / (INK_LEVEL - BACKGROUND_LEVEL);
    return 1 - 2 * Math.max(0, Math.min(1, ink));
  });
  const output = new Float32Array(data.length);
  for (const planeIndex of [0, 1, 2]) output.set(plane, planeIndex * planeSize);
  return { data: output, width, height };
}
