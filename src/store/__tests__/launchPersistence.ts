import { createFakeStorage, type FakeStorage } from '../../../test/fakes/createFakeStorage';
import { createPersistenceStore } from '../persistenceStore';
import { createRecordStores } from '../recordStore';

/** Starts the record stores on `storage`, as a cold start of the app does. */
export async function launch(storage: FakeStorage = createFakeStorage()) {
  const stores = createRecordStores();
  const persistence = createPersistenceStore(storage, stores);
  await persistence.getState().load();
  return {
    storage,
    stores,
    places: stores.places.getState(),
    getPlaces: () => stores.places.getState().records,
    getStatus: persistence.getState,
    flush: persistence.getState().flush,
  };
}

/** Launches on a copy of the stored values, without the faults or pending writes of the last run. */
export function relaunch(storage: FakeStorage) {
  return launch(createFakeStorage(storage.items));
}

/** About 100 of these records fill a row. */
export function buildPlaces(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `place-${index}`,
    name: `Place ${index}`,
    features: '药'.repeat(570),
    radiusM: 150,
  }));
}

export async function launchWithPlaces(count: number) {
  const app = await launch();
  app.places.putAll(buildPlaces(count));
  await app.flush();
  app.storage.writtenKeys.length = 0;
  return app;
}

export function listKeys(storage: FakeStorage, prefix: string) {
  return [...storage.items.keys()].filter((key) => key.startsWith(`snapdue/${prefix}`));
}
