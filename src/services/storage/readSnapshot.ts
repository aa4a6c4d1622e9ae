import { z } from 'zod';

import { hasNewerVersion, parseJson } from '../../domain/storedFormat';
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

/** Data that failed validation. It is copied to `key` before the row that held it is replaced. */
export interface SetAsideEntry {
  key: string;
  text: string;
  /** A row that is not a JSON array counts as one, since its record count is unknown. */
  recordCount: number;
}

export interface Snapshot {
  records: PerCollection<readonly StoredRecord[]>;
  /** The rows that are fully valid, which a write may reuse. */
  intactRows: PerCollection<readonly Row[]>;
  setAsideEntries: readonly SetAsideEntry[];
  lastRowId: number;
  isFirstLaunch: boolean;
}

// Validation is most of the load time, and a compiled schema is several times faster.
const COMPILED_SCHEMAS = mapCollections((name) => z.compile<z.ZodType<StoredRecord>>(STORED_SCHEMAS[name]));

interface ParsedRow extends Row {
  setAsideEntry?: SetAsideEntry;
}

async function readRow(storage: KeyValueStorage, name: StoredName, id: number): Promise<ParsedRow> {
  const text = (await storage.getItem(getRowKey(name, id))) ?? '';
  const records: StoredRecord[] = [];
  const row = { id, records, jsonLength: text.length };
  const key = getSetAsideKey(name, id);

  const values = parseJson(text);
  if (!Array.isArray(values)) return { ...row, setAsideEntry: { key, text, recordCount: 1 } };

  const invalidValues: unknown[] = [];
  for (const value of values) {
    const result = COMPILED_SCHEMAS[name].safeParse(value);
    if (result.success) records.push(result.data);
    else invalidValues.push(value);
  }
  if (invalidValues.length === 0) return row;
  return {
    ...row,
    setAsideEntry: { key, text: JSON.stringify(invalidValues), recordCount: invalidValues.length },
  };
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

/** Reads and validates every collection. It writes nothing, and rejects when any read rejects. */
export async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot | 'newerVersion'> {
  const [keys, manifestText] = await Promise.all([storage.getAllKeys(), storage.getItem(MANIFEST_KEY)]);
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
    setAsideEntries.push({ key, text: manifestText ?? '', recordCount: 1 });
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
