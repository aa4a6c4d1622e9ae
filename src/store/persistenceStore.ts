import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordWriter, type RecordWriter } from '../services/storage/createRecordWriter';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import {
  mapCollections,
  type PerCollection,
  STORED_NAMES,
  type StoredRecord,
} from '../services/storage/layout';
import { readSnapshot, type Snapshot } from '../services/storage/readSnapshot';
import type { RecordStore, RecordStores } from './recordStore';

export interface PersistenceState {
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerVersion';
  /** The number of invalid records that this load found and set aside. */
  setAsideCount: number;
  hasWriteFailed: boolean;
  /** Fills the record stores. Call it again to retry a failed read; after a success it does nothing. */
  load(): Promise<void>;
  /** Writes the pending changes now, and resolves to true when all of them are stored. */
  flush(): Promise<boolean>;
}

export function createPersistenceStore(
  storage: KeyValueStorage,
  recordStores: RecordStores,
): StoreApi<PersistenceState> {
  // Each collection is validated by its own schema on read, so from here on only the ids matter.
  const stores = recordStores as unknown as PerCollection<RecordStore<StoredRecord>>;
  let writer: RecordWriter | undefined;
  let pendingLoad: Promise<void> | undefined;
  let lastWrite = Promise.resolve(true);
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let isDirty = false;

  return createStore<PersistenceState>((set, get) => {
    function scheduleWrite(): void {
      isDirty = true;
      // A timer runs after React has rendered the change, and one write covers all changes until then.
      writeTimer ??= setTimeout(() => void get().flush(), 0);
    }

    async function writeChanges(): Promise<boolean> {
      if (!writer) return false;
      if (!isDirty) return true;
      isDirty = false;
      try {
        await writer.commit(mapCollections((name) => stores[name].getState().records));
        set({ hasWriteFailed: false });
        return true;
      } catch {
        isDirty = true;
        set({ hasWriteFailed: true });
        return false;
      }
    }

    function applySnapshot(snapshot: Snapshot): void {
      writer = createRecordWriter(storage, snapshot);
      for (const name of STORED_NAMES) {
        stores[name].setState({ records: snapshot.records[name] });
        stores[name].subscribe(scheduleWrite);
      }
      const setAsideCount = snapshot.setAsideEntries.reduce((sum, entry) => sum + entry.recordCount, 0);
      if (setAsideCount > 0) scheduleWrite();
      set({ loadStatus: 'ready', setAsideCount });
    }

    async function readStorage(): Promise<void> {
      set({ loadStatus: 'loading' });
      const result = await readSnapshot(storage).catch(() => 'readFailed' as const);
      if (typeof result === 'string') {
        pendingLoad = undefined;
        set({ loadStatus: result });
      } else {
        applySnapshot(result);
      }
    }

    return {
      loadStatus: 'loading',
      setAsideCount: 0,
      hasWriteFailed: false,

      load() {
        pendingLoad ??= readStorage();
        return pendingLoad;
      },

      flush() {
        clearTimeout(writeTimer);
        writeTimer = undefined;
        lastWrite = lastWrite.then(writeChanges);
        return lastWrite;
      },
    };
  });
}
