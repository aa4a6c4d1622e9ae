import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONG_SIDE_PX = 1600;
// The short side of the tallest phone screen (25:9) at LONG_SIDE_PX. Text in a narrower image is illegible.
const MIN_SHORT_SIDE_PX = 576;
// Older Android GPUs draw no larger texture, and the photo viewer decodes at full size.
const MAX_LONG_SIDE_PX = 4096;
const JPEG_QUALITY = 0.85;

/** Returns LONG_SIDE_PX, or more for an image as elongated as a scrolling screenshot. */
function getLongSideLimitPx(width: number, height: number): number {
  const aspectRatio = Math.max(width / height, height / width);
  return Math.min(MAX_LONG_SIDE_PX, Math.max(LONG_SIDE_PX, Math.round(MIN_SHORT_SIDE_PX * aspectRatio)));
}

/** Returns the URI of an upright JPEG copy. Encoding it from pixels drops EXIF data such as the position. */
export async function scalePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const limitPx = getLongSideLimitPx(width, height);
  if (Math.max(width, height) > limitPx) {
    context.resize(width >= height ? { width: limitPx } : { height: limitPx });
  }
  const scaled = await context.renderAsync();
  const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A 12 MP bitmap holds about 48 MB of native memory, which garbage collection would free much later.
  for (const nativeObject of [context, original, scaled]) nativeObject.release();
  return uri;
}
