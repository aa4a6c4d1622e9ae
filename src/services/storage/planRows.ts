import { MAX_RECORD_JSON_LENGTH } from '../../domain/storedFormat';
import type { Row, StoredRecord } from './layout';
import { joinRow } from './rowText';

/** Far below Android's row limit, because an edit serialises and rewrites its whole row. */
const TARGET_ROW_LENGTH = 64_000;

interface NewRow {
  records: readonly StoredRecord[];
  json: string;
}

function serializeRecord(record: StoredRecord): string {
  const json = JSON.stringify(record);
  if (json.length > MAX_RECORD_JSON_LENGTH) {
    throw new RangeError(
      `JSON length of record ${record.id} must be at most ${MAX_RECORD_JSON_LENGTH}, got ${json.length}`,
    );
  }
  return json;
}

function packRows(records: readonly StoredRecord[]): NewRow[] {
  const groups: { records: StoredRecord[]; jsonParts: string[]; jsonLength: number }[] = [];
  for (const record of records) {
    const json = serializeRecord(record);
    let group = groups.at(-1);
    if (!group || group.jsonLength + json.length > TARGET_ROW_LENGTH) {
      group = { records: [], jsonParts: [], jsonLength: 0 };
      groups.push(group);
    }
    group.records.push(record);
    group.jsonParts.push(json);
    group.jsonLength += json.length;
  }
  return groups.map((group) => ({ records: group.records, json: joinRow(group.jsonParts) }));
}

function matchesAt(row: Row, records: readonly StoredRecord[], startIndex: number): boolean {
  return row.records.every((record, offset) => record === records[startIndex + offset]);
}

/** Splits `records` into rows in order, and reuses each of `storedRows` whose records are unchanged. */
export function planRows(storedRows: readonly Row[], records: readonly StoredRecord[]): (Row | NewRow)[] {
  const rowsByFirstRecord = new Map(storedRows.map((row) => [row.records[0], row]));
  const plan: (Row | NewRow)[] = [];
  let plannedCount = 0;

  function packChangedRecords(endIndex: number): void {
    if (endIndex === plannedCount) return;
    // Without merging into a small previous row, each appended record would get a row of its own.
    const previousRow = plan.at(-1);
    if (previousRow && 'id' in previousRow && previousRow.jsonLength < TARGET_ROW_LENGTH / 2) {
      plan.pop();
      plannedCount -= previousRow.records.length;
    }
    plan.push(...packRows(records.slice(plannedCount, endIndex)));
  }

  for (let index = 0; index < records.length;) {
    const row = rowsByFirstRecord.get(records[index]);
    if (row && matchesAt(row, records, index)) {
      packChangedRecords(index);
      plan.push(row);
      index += row.records.length;
      plannedCount = index;
    } else {
      index += 1;
    }
  }
  packChangedRecords(records.length);
  return plan;
}
