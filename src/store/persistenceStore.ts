import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordWriter, type RecordWriter } from '../services/storage/createRecordWriter';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import {
  mapCollections,
  type PerCollection,
  STORED_NAMES,
  type StoredRecord,
} from '../services/storage/layout';
import { createSnapshotReader, type Snapshot } from '../services/storage/readSnapshot';
import type { RecordStore, RecordStores } from './recordStore';

export interface PersistenceState {
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerVersion';
  /** True when this load found invalid data and set it aside. */
  hasSetAsideData: boolean;
  /** The number of writes that failed since the last one that succeeded. */
  failedWriteCount: number;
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
  const readSnapshot = createSnapshotReader(storage);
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
        set({ failedWriteCount: 0 });
        return true;
      } catch {
        isDirty = true;
        set({ failedWriteCount: get().failedWriteCount + 1 });
        return false;
      }
    }

    function applySnapshot(snapshot: Snapshot): void {
      writer = createRecordWriter(storage, snapshot);
      for (const name of STORED_NAMES) {
        stores[name].setState({ records: snapshot.records[name] });
        stores[name].subscribe(scheduleWrite);
      }
      const hasSetAsideData = snapshot.setAsideEntries.length > 0;
      if (hasSetAsideData) scheduleWrite();
      set({ loadStatus: 'ready', hasSetAsideData });
    }

    async function readStorage(): Promise<void> {
      set({ loadStatus: 'loading' });
      const result = await readSnapshot().catch(() => 'readFailed' as const);
      if (typeof result === 'string') {
        pendingLoad = undefined;
        set({ loadStatus: result });
      } else {
        applySnapshot(result);
      }
    }

    return {
      loadStatus: 'loading',
      hasSetAsideData: false,
      failedWriteCount: 0,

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
