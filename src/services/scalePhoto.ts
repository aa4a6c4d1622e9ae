import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

/** Returns the URI of an upright JPEG copy. Encoding it from pixels drops EXIF data such as the position. */
export async function scalePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_SIDE_PX) {
    context.resize(original.width >= original.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const scaled = await context.renderAsync();
  const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A 12 MP bitmap holds about 48 MB of native memory, which garbage collection would free much later.
  for (const nativeObject of [context, original, scaled]) nativeObject.release();
  return uri;
}
