import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../ApiError';

/** Interleaved 8-bit sRGB pixels, row by row. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

const MAX_MEGAPIXELS = 64;
// A limit on the area, not on the long side, keeps the text of a scrolling screenshot legible.
const MAX_DECODED_PIXEL_COUNT = 1600 * 1280;
const MAX_DECODED_LENGTH = 8000;
// Both black and white text stay legible where the image is transparent.
const TRANSPARENCY_BACKGROUND = '#b0b0b0';

// No other parser, SVG's above all, sees an upload, and libvips keeps no image after its request.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

function openImage(bytes: Uint8Array): Sharp {
  // Some phones write JPEGs that decode completely but with a warning.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

async function readPixels(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function createCorruptImageError(): ApiError {
  return new ApiError('image_corrupt', 'image is truncated or corrupt');
}

/** Checks the format and the pixel count without decoding any pixel. */
export async function validateImageHeader(bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0) throw new ApiError('image_empty', 'image has 0 bytes');
  const { width, height } = await openImage(bytes)
    .metadata()
    .catch(({ message }: Error) => {
      throw message.includes('unsupported image format')
        ? new ApiError('unsupported_image_type', 'image must be a JPEG, PNG or WebP file')
        : createCorruptImageError();
    });
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'too_many_pixels',
      `image must be at most ${MAX_MEGAPIXELS} MP, got ${width} x ${height}`,
    );
  }
}

/** Decodes an image whose header is valid. Resolves to undefined when its pixel data is not. */
export async function decodeImage(bytes: Uint8Array): Promise<RgbImage | undefined> {
  const pipeline = openImage(bytes);
  const { width, height } = (await pipeline.metadata()).autoOrient;
  const longSide = Math.max(width, height);
  const scale = Math.min(
    1,
    Math.sqrt(MAX_DECODED_PIXEL_COUNT / (width * height)),
    MAX_DECODED_LENGTH / longSide,
  );
  const size = Math.round(longSide * scale);
  return readPixels(
    pipeline.resize(size, size, { fit: 'inside' }).flatten({ background: TRANSPARENCY_BACKGROUND }),
  ).catch(() => undefined);
}

function openPixels({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export function resizeImage(image: RgbImage, width: number, height: number): Promise<RgbImage> {
  return readPixels(openPixels(image).resize(width, height, { fit: 'fill' }));
}

export function rotateImage(image: RgbImage, clockwiseDegrees: number): Promise<RgbImage> {
  return readPixels(openPixels(image).rotate(clockwiseDegrees));
}
