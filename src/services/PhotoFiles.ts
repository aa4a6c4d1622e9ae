/**
 * A captured photo lives in the cache directory under an absolute `cacheUri`. A saved photo lives in the
 * document directory under a relative `photoUri`, which is what records store.
 */
export interface PhotoFiles {
  /** Writes a scaled JPEG without metadata to the cache directory and returns its `cacheUri`. */
  prepareCapture(sourceUri: string): Promise<string>;
  /** Deletes the captures and backup files of earlier sessions. */
  sweepCache(): void;
  copyFromCache(cacheUri: string, photoUri: string): Promise<void>;
  /** Returns a URI that an image view can load, or undefined when the file is missing. */
  resolveUri(photoUri: string): string | undefined;
  readBytes(photoUri: string): Promise<Uint8Array>;
  writeBytes(photoUri: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  remove(photoUri: string): Promise<void>;
}
