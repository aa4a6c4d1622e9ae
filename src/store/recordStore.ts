import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CollectionName, RecordOf } from '../domain/records';
import type { Settings } from '../domain/settings';

/** Records are immutable: storage finds the rows to rewrite by comparing references. */
export interface RecordState<T> {
  records: readonly T[];
  /** Replaces the record with the same `id` at its index, or appends `record`. */
  put(record: T): void;
  putAll(records: readonly T[]): void;
  /** Does nothing when no record has this `id`. */
  update(id: string, changes: Partial<T>): void;
  remove(id: string): void;
}

export type RecordStore<T> = StoreApi<RecordState<T>>;

export type RecordStores = { [Name in CollectionName]: RecordStore<RecordOf<Name>> } & {
  settings: RecordStore<Settings>;
};

export function createRecordStore<T extends { id: string }>(): RecordStore<T> {
  return createStore<RecordState<T>>((set, get) => ({
    records: [],

    put(record) {
      const records = [...get().records];
      const index = records.findIndex(({ id }) => id === record.id);
      records[index < 0 ? records.length : index] = record;
      set({ records });
    },

    putAll(records) {
      if (records.length === 0) return;
      const recordsById = new Map([...get().records, ...records].map((record) => [record.id, record]));
      set({ records: [...recordsById.values()] });
    },

    update(id, changes) {
      const record = get().records.find((candidate) => candidate.id === id);
      if (record) get().put({ ...record, ...changes, id });
    },

    remove(id) {
      const records = get().records.filter((record) => record.id !== id);
      if (records.length < get().records.length) set({ records });
    },
  }));
}

export function createRecordStores(): RecordStores {
  return {
    countdowns: createRecordStore(),
    countdownTypes: createRecordStore(),
    reminders: createRecordStore(),
    places: createRecordStore(),
    pickups: createRecordStore(),
    settings: createRecordStore(),
  };
}
