import type { RgbImage } from './decodeImage';
import type { Reading } from './decodeCtc';
import type { Region, Size } from './geometry';
import type { ReadingOptions } from './readRegion';

/** The CPU-bound steps of reading a photo. Each runs in an OCR process and keeps no state there. */
export interface OcrTasks {
  /** Resolves to undefined when the pixel data is truncated or corrupt. */
  decodeImage(bytes: Uint8Array): Promise<RgbImage | undefined>;
  detectRegions(scaledImage: RgbImage, size: Size): Promise<Region[]>;
  readRegion(image: RgbImage, region: Region, options: ReadingOptions): Promise<Reading>;
}

export type TaskName = keyof OcrTasks;

export type TaskRunner = <Name extends TaskName>(
  name: Name,
  ...args: Parameters<OcrTasks[Name]>
) => ReturnType<OcrTasks[Name]>;
