const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

/** `files` holds the saved photos by `photoUri`. */
export function createFakePhotoFiles(photoUris: string[] = []) {
  const files = new Map<string, Uint8Array>(photoUris.map((photoUri) => [photoUri, JPEG_BYTES]));
  return {
    files,
    prepareCapture: jest.fn(async (sourceUri) => `${sourceUri}.scaled.jpg`),
    sweepCache: jest.fn(),
    copyFromCache: jest.fn(async (_cacheUri, photoUri) => void files.set(photoUri, JPEG_BYTES)),
    resolveUri: (photoUri) => (files.has(photoUri) ? `file:///documents/${photoUri}` : undefined),
    readBytes: async (photoUri) => files.get(photoUri),
    writeBytes: async (photoUri, bytes) => void files.set(photoUri, bytes),
    remove: async (photoUri) => void files.delete(photoUri),
  };
}
