import { z } from 'zod';

import { RECORD_SCHEMAS } from '../../domain/records';
import { settingsSchema } from '../../domain/settings';
import { FORMAT_VERSION } from '../../domain/storedFormat';

export const STORED_SCHEMAS = { ...RECORD_SCHEMAS, settings: settingsSchema };
export type StoredName = keyof typeof STORED_SCHEMAS;
export const STORED_NAMES = Object.keys(STORED_SCHEMAS) as StoredName[];

export interface StoredRecord {
  id: string;
}

export type PerCollection<T> = Record<StoredName, T>;

export function mapCollections<T>(getValue: (name: StoredName) => T): PerCollection<T> {
  return Object.fromEntries(STORED_NAMES.map((name) => [name, getValue(name)])) as PerCollection<T>;
}

/** One key of the storage, which holds a JSON array of consecutive records of one collection. */
export interface Row {
  id: number;
  records: readonly StoredRecord[];
  jsonLength: number;
}

/** Lists the current rows of every collection, so one write of it commits a change to all of them. */
export const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  rowIds: z.record(z.enum(STORED_NAMES), z.array(z.int())),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST_KEY = 'snapdue/manifest';
export const ROW_KEY_PREFIX = 'snapdue/rows/';
export const SET_ASIDE_KEY_PREFIX = 'snapdue/setAside/';

export function getRowKey(name: StoredName, rowId: number): string {
  return `${ROW_KEY_PREFIX}${name}/${rowId}`;
}

export function getSetAsideKey(name: StoredName | 'manifest', rowId: number): string {
  return `${SET_ASIDE_KEY_PREFIX}${name}/${rowId}`;
}

/** Returns 0 for a key without a row id. */
export function parseRowId(key: string): number {
  return Number(/^snapdue\/.+\/(\d+)$/.exec(key)?.[1] ?? 0);
}
