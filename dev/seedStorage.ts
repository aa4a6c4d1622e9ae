import type { CollectionName, RecordOf } from '../src/domain/records';
import type { Settings } from '../src/domain/settings';
import type { KeyValueStorage } from '../src/services/storage/KeyValueStorage';
import { createPersistenceStore } from '../src/store/persistenceStore';
import { createRecordStores } from '../src/store/recordStore';
import { updateSettings } from '../src/store/settings';

export type SeedRecords = { [Name in CollectionName]?: RecordOf<Name>[] } & { settings?: Partial<Settings> };

/** Adds the records to what `storage` holds, in the app's own format. */
export async function seedStorage(storage: KeyValueStorage, seed: SeedRecords): Promise<void> {
  const stores = createRecordStores();
  const { load, flush } = createPersistenceStore(storage, stores).getState();
  await load();
  stores.countdowns.getState().putAll(seed.countdowns ?? []);
  stores.countdownTypes.getState().putAll(seed.countdownTypes ?? []);
  stores.reminders.getState().putAll(seed.reminders ?? []);
  stores.places.getState().putAll(seed.places ?? []);
  stores.pickups.getState().putAll(seed.pickups ?? []);
  if (seed.settings) updateSettings(stores, seed.settings);
  await flush();
}
