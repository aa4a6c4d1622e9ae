import type { RgbImage } from './decodeImage';
import { getCurveOffset, type Region } from './geometry';

/** Returns the start and length of the pixels within `extent` around `center`, at least one pixel. */
function getPixelRange(center: number, extent: number, limit: number): [number, number] {
  const start = Math.max(0, Math.min(limit - 1, Math.floor(center - extent / 2) - 1));
  const end = Math.max(start + 1, Math.min(limit, Math.ceil(center + extent / 2) + 1));
  return [start, end - start];
}

/** Copies the pixels around `region`, so that only those are sent to another process. */
export function cutOutRegion(image: RgbImage, region: Region): [RgbImage, Region] {
  const offsets = [
    ...(region.curve ?? []),
    getCurveOffset(region, -region.width / 2),
    getCurveOffset(region, region.width / 2),
  ];
  const span = region.height + 2 * Math.max(...offsets.map(Math.abs));
  const cos = Math.abs(Math.cos(region.angle));
  const sin = Math.abs(Math.sin(region.angle));
  const [left, width] = getPixelRange(region.center.x, region.width * cos + span * sin, image.width);
  const [top, height] = getPixelRange(region.center.y, region.width * sin + span * cos, image.height);
  const data = new Uint8Array(3 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 3 * ((top + row) * image.width + left);
    data.set(image.data.subarray(start, start + 3 * width), 3 * row * width);
  }
  return [
    { data, width, height },
    { ...region, center: { x: region.center.x - left, y: region.center.y - top } },
  ];
}
