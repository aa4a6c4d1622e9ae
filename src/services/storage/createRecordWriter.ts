import { parseJson } from '../../domain/parseJson';
import { FORMAT_VERSION } from '../../domain/storedFormat';
import type { KeyValueStorage } from './KeyValueStorage';
import {
  getRowKey,
  type Manifest,
  MANIFEST_KEY,
  manifestSchema,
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

/**
 * A row is never overwritten: changed records go to new keys, and the manifest is written last. A writer
 * needs a `snapshot`, so no write can follow a failed read.
 */
export function createRecordWriter(storage: KeyValueStorage, snapshot: Snapshot): RecordWriter {
  let { intactRows: storedRows, lastRowId, setAsideEntries, isFirstLaunch } = snapshot;

  async function writeManifest(rows: PerCollection<readonly Row[]>): Promise<void> {
    const manifest: Manifest = {
      version: FORMAT_VERSION,
      rowIds: mapCollections((name) => rows[name].map((row) => row.id)),
    };
    await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  }

  async function writeRows(name: StoredName, records: readonly StoredRecord[]): Promise<Row[]> {
    const rows: Row[] = [];
    for (const row of planRows(storedRows[name], records)) {
      if ('id' in row) {
        rows.push(row);
        continue;
      }
      lastRowId += 1;
      await storage.setItem(getRowKey(name, lastRowId), row.json);
      rows.push({ id: lastRowId, records: row.records, jsonLength: row.json.length });
    }
    return rows;
  }

  async function removeUnreferencedRows(): Promise<void> {
    // A write can be rejected after it took effect, so the stored manifest may differ from storedRows.
    const { rowIds } = manifestSchema.parse(parseJson((await storage.getItem(MANIFEST_KEY)) ?? ''));
    const referencedKeys = new Set(
      STORED_NAMES.flatMap((name) =>
        [...rowIds[name], ...storedRows[name].map((row) => row.id)].map((id) => getRowKey(name, id)),
      ),
    );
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

      try {
        const rows = { ...storedRows };
        for (const name of STORED_NAMES) rows[name] = await writeRows(name, records[name]);
        await writeManifest(rows);
        storedRows = rows;
      } finally {
        // After a failure this frees the space for a retry. It does not affect the outcome of the commit,
        // and the next commit removes what is left.
        await removeUnreferencedRows().catch(() => undefined);
      }
    },
  };
}
