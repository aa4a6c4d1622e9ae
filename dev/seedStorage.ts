import { RECORD_SCHEMAS, type CollectionName, type RecordOf } from '../src/domain/records';
import type { Settings } from '../src/domain/settings';
import type { KeyValueStorage } from '../src/services/storage/KeyValueStorage';
import { createPersistenceStore } from '../src/store/persistenceStore';
import { getRecordStore } from '../src/store/records';
import { createRecordStores } from '../src/store/recordStore';
import { updateSettings } from '../src/store/settings';

export type SeedRecords = { [Name in CollectionName]?: RecordOf<Name>[] } & { settings?: Partial<Settings> };

/** Adds the records to what `storage` holds, in the app's own format. */
export async function seedStorage(storage: KeyValueStorage, seed: SeedRecords): Promise<void> {
  const stores = createRecordStores();
  const { load, flush } = createPersistenceStore(storage, stores).getState();
  await load();
  for (const name of Object.keys(RECORD_SCHEMAS) as CollectionName[]) {
    getRecordStore(stores, name)
      .getState()
      .putAll(seed[name] ?? []);
  }
  if (seed.settings) updateSettings(stores, seed.settings);
  await flush();
}
