import type { RgbImage } from './decodeImage';
import { getCurveOffset, interpolate, type Region } from './geometry';
import type { PlanarImage } from './models';

export const CROP_HEIGHT = 48;
const MAX_SUPERSAMPLING = 4;

/**
 * Resamples `region` to `width` x CROP_HEIGHT, with values from -1 to 1. A large region is
 * supersampled, which prevents aliasing and joins the dots of dot-matrix print.
 */
export function cropRegion(image: RgbImage, region: Region, width: number): PlanarImage {
  const { data: pixels, width: imageWidth, height: imageHeight } = image;
  const factor = Math.min(MAX_SUPERSAMPLING, Math.max(1, Math.round(region.height / CROP_HEIGHT)));
  const [columnCount, rowCount] = [width * factor, CROP_HEIGHT * factor];
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const gain = 2 / (255 * factor * factor);
  const planeSize = width * CROP_HEIGHT;
  const data = new Float32Array(3 * planeSize).fill(-1);

  for (let column = 0; column < columnCount; column++) {
    const along = ((column + 0.5) / columnCount - 0.5) * region.width;
    const curveOffset = getCurveOffset(region, along);
    for (let row = 0; row < rowCount; row++) {
      const across = curveOffset + ((row + 0.5) / rowCount - 0.5) * region.height;
      const x = Math.max(0, Math.min(imageWidth - 1, region.center.x + along * cos - across * sin - 0.5));
      const y = Math.max(0, Math.min(imageHeight - 1, region.center.y + along * sin + across * cos - 0.5));
      const left = Math.floor(x);
      const top = Math.floor(y);
      const rightWeight = x - left;
      const bottomWeight = y - top;
      let outputIndex = Math.floor(row / factor) * width + Math.floor(column / factor);

      for (let channel = 2; channel >= 0; channel--, outputIndex += planeSize) {
        const upperIndex = 3 * (top * imageWidth + left) + channel;
        const lowerIndex = upperIndex + 3 * imageWidth;
        const upper = interpolate(pixels[upperIndex] ?? 0, pixels[upperIndex + 3] ?? 0, rightWeight);
        const lower = interpolate(pixels[lowerIndex] ?? 0, pixels[lowerIndex + 3] ?? 0, rightWeight);
        data[outputIndex] = (data[outputIndex] ?? 0) + gain * interpolate(upper, lower, bottomWeight);
      }
    }
  }
  return { data, width, height: CROP_HEIGHT };
}
