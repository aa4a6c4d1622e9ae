import { ITEM_COLLECTIONS } from '../domain/recordRef';
import type { CollectionName, RecordOf } from '../domain/records';
import { isPhotoSetAside } from '../services/storage/isPhotoSetAside';
import type { Stores } from './createStores';
import type { RecordStore, RecordStores } from './recordStore';

export function getRecordStore<Name extends CollectionName>(
  stores: RecordStores,
  name: Name,
): RecordStore<RecordOf<Name>> {
  const collections: { [Key in CollectionName]: RecordStore<RecordOf<Key>> } = stores;
  return collections[name];
}

export function findRecord<Name extends CollectionName>(
  stores: RecordStores,
  name: Name,
  id: string,
): RecordOf<Name> | undefined {
  return getRecordStore(stores, name)
    .getState()
    .records.find((record) => record.id === id);
}

/** Never rejects: after any failure the file stays, which loses nothing. */
export async function removePhotoIfUnreferenced(stores: Stores, photoUri: string): Promise<void> {
  const isReferenced = ITEM_COLLECTIONS.some((name) =>
    stores[name].getState().records.some((record) => record.photoUri === photoUri),
  );
  if (isReferenced) return;
  // If the deletion is not stored, the record returns at the next launch and needs its photo.
  if (!(await stores.persistence.getState().flush())) return;
  const { storage, photoFiles } = stores.services;
  if (await isPhotoSetAside(storage, photoUri).catch(() => true)) return;
  await photoFiles.remove(photoUri).catch(() => undefined);
}
