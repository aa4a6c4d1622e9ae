import sharp, { type Sharp } from 'sharp';

/** Interleaved 8-bit sRGB pixels, row by row. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

const MAX_DECODED_SIZE = 1600;

async function readPixels(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function decodeImage(bytes: Uint8Array): Promise<RgbImage> {
  return readPixels(
    sharp(bytes, { autoOrient: true })
      .resize(MAX_DECODED_SIZE, MAX_DECODED_SIZE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );
}

export function resizeImage(image: RgbImage, width: number, height: number): Promise<RgbImage> {
  const raw = { width: image.width, height: image.height, channels: 3 } as const;
  return readPixels(sharp(image.data, { raw }).resize(width, height, { fit: 'fill' }));
}
