import { createStore, del, entries, set } from 'idb-keyval';
import type { PhotoFiles } from '../../src/services/PhotoFiles';
import { scalePhoto } from '../../src/services/scalePhoto';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps saved photos in IndexedDB. A capture is an object URL, which ends with the page. */
export async function createBrowserPhotoFiles(): Promise<PhotoFiles> {
  const database = createStore('snapdue-photos', 'photos');
  const storedPhotos = await entries<string, Blob>(database);
  const objectUrls = new Map(storedPhotos.map(([photoUri, blob]) => [photoUri, URL.createObjectURL(blob)]));

  async function storeBlob(photoUri: string, blob: Blob): Promise<void> {
    await set(photoUri, blob, database);
    objectUrls.set(photoUri, URL.createObjectURL(blob));
  }

  return {
    prepareCapture: scalePhoto,
    sweepCache: () => undefined,
    copyFromCache: async (cacheUri, photoUri) => storeBlob(photoUri, await fetchBlob(cacheUri)),
    resolveUri: (photoUri) => objectUrls.get(photoUri),
    async readBytes(photoUri) {
      const objectUrl = objectUrls.get(photoUri);
      if (!objectUrl) throw new Error(`No photo is stored under photoUri ${photoUri}`);
      return new Uint8Array(await (await fetch(objectUrl)).arrayBuffer());
    },
    writeBytes: (photoUri, bytes) => storeBlob(photoUri, new Blob([bytes.slice()], { type: 'image/jpeg' })),
    async remove(photoUri) {
      await del(photoUri, database);
      objectUrls.delete(photoUri);
    },
  };
}
