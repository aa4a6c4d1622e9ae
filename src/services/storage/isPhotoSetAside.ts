import type { KeyValueStorage } from './KeyValueStorage';
import { SET_ASIDE_KEY_PREFIX } from './layout';

/** Set-aside data may not be valid JSON, so it is searched as text. */
export async function isPhotoSetAside(storage: KeyValueStorage, photoUri: string): Promise<boolean> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(SET_ASIDE_KEY_PREFIX));
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  return texts.some((text) => text?.includes(photoUri));
}
