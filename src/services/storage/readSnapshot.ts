import { z } from 'zod';

import { parseJson } from '../../domain/parseJson';
import { hasNewerVersion } from '../../domain/storedFormat';
import type { KeyValueStorage } from './KeyValueStorage';
import {
  getRowKey,
  getSetAsideKey,
  MANIFEST_KEY,
  manifestSchema,
  mapCollections,
  parseRowId,
  type PerCollection,
  type Row,
  STORED_NAMES,
  STORED_SCHEMAS,
  type StoredName,
  type StoredRecord,
} from './layout';
import { parseIntactLines } from './rowText';

/** Data that failed validation. It is copied to `key` before the row that held it is replaced. */
interface SetAsideEntry {
  key: string;
  text: string;
}

export interface Snapshot {
  records: PerCollection<readonly StoredRecord[]>;
  /** The rows that are fully valid, which a write may reuse. */
  intactRows: PerCollection<readonly Row[]>;
  setAsideEntries: readonly SetAsideEntry[];
  lastRowId: number;
  isFirstLaunch: boolean;
}

type ReadResult = Snapshot | 'newerVersion';

// Validation is most of the load time, and a compiled schema is several times faster. Where the
// engine has no `Function` constructor, `z.compile` returns the schema unchanged.
const COMPILED_SCHEMAS = mapCollections((name) => z.compile<z.ZodType<StoredRecord>>(STORED_SCHEMAS[name]));

interface ParsedRow extends Row {
  setAsideEntry?: SetAsideEntry;
}

async function readRow(storage: KeyValueStorage, name: StoredName, id: number): Promise<ParsedRow> {
  const text = (await storage.getItem(getRowKey(name, id))) ?? '';
  const records: StoredRecord[] = [];
  const row = { id, records, jsonLength: text.length };
  const key = getSetAsideKey(name, id);

  const rowValue = parseJson(text);
  const isArray = Array.isArray(rowValue);
  const invalidValues: unknown[] = [];
  for (const value of isArray ? rowValue : parseIntactLines(text)) {
    const result = COMPILED_SCHEMAS[name].safeParse(value);
    if (result.success) records.push(result.data);
    else invalidValues.push(value);
  }
  if (isArray && invalidValues.length === 0) return row;
  return { ...row, setAsideEntry: { key, text: isArray ? JSON.stringify(invalidValues) : text } };
}

function findRowIds(keys: readonly string[], name: StoredName): number[] {
  return keys
    .filter((key) => key === getRowKey(name, parseRowId(key)))
    .map(parseRowId)
    .sort((first, second) => first - second);
}

/** Without a manifest, a replaced row may be read beside its successor, which has the higher id. */
function keepLatestById(records: readonly StoredRecord[]): StoredRecord[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

async function readSnapshot(storage: KeyValueStorage, keys: readonly string[]): Promise<ReadResult> {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  const manifestValue = parseJson(manifestText ?? '');
  if (hasNewerVersion(manifestValue)) return 'newerVersion';

  const manifest = manifestSchema.safeParse(manifestValue).data;
  const rowIds = manifest?.rowIds ?? mapCollections((name) => findRowIds(keys, name));
  const rows = mapCollections<ParsedRow[]>(() => []);
  await Promise.all(
    STORED_NAMES.map(async (name) => {
      rows[name] = await Promise.all(rowIds[name].map((id) => readRow(storage, name, id)));
    }),
  );

  const allRows = Object.values(rows).flat();
  const isFirstLaunch = manifestText === null && allRows.length === 0;
  const setAsideEntries = allRows.flatMap((row) => row.setAsideEntry ?? []);
  let lastRowId = Math.max(0, ...keys.map(parseRowId), ...allRows.map((row) => row.id));
  if (!manifest && !isFirstLaunch) {
    lastRowId += 1;
    const key = getSetAsideKey('manifest', lastRowId);
    setAsideEntries.push({ key, text: manifestText ?? '' });
  }

  return {
    records: mapCollections((name) => {
      const records = rows[name].flatMap((row) => row.records);
      return manifest ? records : keepLatestById(records);
    }),
    intactRows: mapCollections((name) => rows[name].filter((row) => !row.setAsideEntry)),
    setAsideEntries,
    lastRowId,
    isFirstLaunch,
  };
}

/** The returned function reads and validates every collection. It writes nothing, and rejects when a read does. */
export function createSnapshotReader(storage: KeyValueStorage): () => Promise<ReadResult> {
  let initialKeyCount: number | undefined;

  return async () => {
    const keys = await storage.getAllKeys();
    initialKeyCount ??= keys.length;
    // On iOS a key whose read failed is unlisted until the app restarts, and for good after the next write.
    if (keys.length < initialKeyCount) {
      throw new Error(`Storage must list ${initialKeyCount} keys on a retry, got ${keys.length}`);
    }
    return readSnapshot(storage, keys);
  };
}
