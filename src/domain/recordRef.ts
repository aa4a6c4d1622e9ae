import type { CollectionName, RecordOf } from './records';

/** The collections whose records have a detail screen and may have a source photo. */
export const ITEM_COLLECTIONS = [
  'countdowns',
  'reminders',
  'places',
  'pickups',
] as const satisfies CollectionName[];
export type ItemCollection = (typeof ITEM_COLLECTIONS)[number];

export interface RecordRef {
  collection: ItemCollection;
  id: string;
}

export function getRecordTitle(record: RecordOf<ItemCollection>): string {
  if ('title' in record) return record.title;
  if ('label' in record) return record.label;
  return 'name' in record ? record.name : record.pointName;
}
