import { FORMAT_VERSION } from '../../domain/storedFormat';
import type { KeyValueStorage } from './KeyValueStorage';
import {
  getRowKey,
  type Manifest,
  MANIFEST_KEY,
  mapCollections,
  type PerCollection,
  type Row,
  ROW_KEY_PREFIX,
  STORED_NAMES,
  type StoredName,
  type StoredRecord,
} from './layout';
import { planRows } from './planRows';
import type { Snapshot } from './readSnapshot';

export interface RecordWriter {
  /** Stores all of `records` or, when it rejects, none of them. Calls must not overlap. */
  commit(records: PerCollection<readonly StoredRecord[]>): Promise<void>;
}

type RowsByCollection = PerCollection<readonly Row[]>;

function listRowKeys(rows: RowsByCollection): string[] {
  return STORED_NAMES.flatMap((name) => rows[name].map((row) => getRowKey(name, row.id)));
}

/**
 * A row is never overwritten: changed records go to new keys, and the manifest is written last. A writer
 * needs a `snapshot`, so no write can follow a failed read.
 */
export function createRecordWriter(storage: KeyValueStorage, snapshot: Snapshot): RecordWriter {
  let { intactRows: storedRows, lastRowId, setAsideEntries, isFirstLaunch } = snapshot;

  async function writeManifest(rows: RowsByCollection): Promise<void> {
    const manifest: Manifest = {
      version: FORMAT_VERSION,
      rowIds: mapCollections((name) => rows[name].map((row) => row.id)),
    };
    await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  }

  async function writeRows(
    name: StoredName,
    records: readonly StoredRecord[],
    writtenKeys: string[],
  ): Promise<Row[]> {
    const rows: Row[] = [];
    for (const row of planRows(storedRows[name], records)) {
      if ('id' in row) {
        rows.push(row);
        continue;
      }
      lastRowId += 1;
      const key = getRowKey(name, lastRowId);
      await storage.setItem(key, row.json);
      writtenKeys.push(key);
      rows.push({ id: lastRowId, records: row.records, jsonLength: row.json.length });
    }
    return rows;
  }

  async function writeCollections(
    records: PerCollection<readonly StoredRecord[]>,
  ): Promise<RowsByCollection> {
    const rows = { ...storedRows };
    const writtenKeys: string[] = [];
    try {
      for (const name of STORED_NAMES) rows[name] = await writeRows(name, records[name], writtenKeys);
      return rows;
    } catch (error) {
      // On a full disk, the rows of each failed attempt would take the space that the next one needs.
      await Promise.allSettled(writtenKeys.map((key) => storage.removeItem(key)));
      throw error;
    }
  }

  async function removeUnreferencedRows(): Promise<void> {
    const referencedKeys = new Set(listRowKeys(storedRows));
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(ROW_KEY_PREFIX) && !referencedKeys.has(key)) await storage.removeItem(key);
    }
  }

  return {
    async commit(records) {
      // Rows without a manifest are read as a lost manifest, so an interrupted first write needs one.
      if (isFirstLaunch) await writeManifest(storedRows);
      isFirstLaunch = false;

      for (const { key, text } of setAsideEntries) await storage.setItem(key, text);
      setAsideEntries = [];

      const rows = await writeCollections(records);
      await writeManifest(rows);
      storedRows = rows;

      // The commit is complete whether or not this succeeds, and the next commit removes what is left.
      await removeUnreferencedRows().catch(() => undefined);
    },
  };
}
