import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  /** The stored values, for a test to inspect or corrupt. */
  readonly items: Map<string, string>;
  /** The key of every successful `setItem`, in order. */
  readonly writtenKeys: string[];
  readonly faults: {
    rejectsRead?: (key: string) => boolean;
    rejectsWrite?: (key: string) => boolean;
    /** Simulates a kill: after this many more writes and removals, every later one is rejected. */
    remainingMutationCount?: number;
  };
}

/** As on Android, a row over the limit can be written but not read. */
export function createFakeStorage(initialItems: Iterable<[string, string]> = []): FakeStorage {
  const items = new Map(initialItems);
  const writtenKeys: string[] = [];
  const faults: FakeStorage['faults'] = {};

  function countMutation(key: string): void {
    if (faults.remainingMutationCount === undefined) return;
    if (faults.remainingMutationCount === 0) throw new Error(`Process was killed before changing ${key}`);
    faults.remainingMutationCount -= 1;
  }

  return {
    items,
    writtenKeys,
    faults,

    async getItem(key) {
      if (faults.rejectsRead?.(key)) throw new Error(`I/O error while reading ${key}`);
      const value = items.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: ${key}`);
      }
      return value;
    },

    async setItem(key, value) {
      if (faults.rejectsWrite?.(key)) throw new Error(`Database or disk is full while writing ${key}`);
      countMutation(key);
      items.set(key, value);
      writtenKeys.push(key);
    },

    async removeItem(key) {
      countMutation(key);
      items.delete(key);
    },

    async getAllKeys() {
      return [...items.keys()];
    },
  };
}
