import type { CollectionName } from '../records';
import type { Collections } from './backupDocument';

export type ContentCounts = Record<CollectionName | 'photos', number>;

/** Counts what the user created, so built-in countdown types are left out. */
export function countContents(collections: Collections, photoCount: number): ContentCounts {
  return {
    reminders: collections.reminders.length,
    countdowns: collections.countdowns.length,
    countdownTypes: collections.countdownTypes.filter((type) => !type.builtIn).length,
    pickups: collections.pickups.length,
    places: collections.places.length,
    photos: photoCount,
  };
}

export function hasContents(counts: ContentCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
