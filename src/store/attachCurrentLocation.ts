import type { LocationFix } from '../domain/location';
import type { Stores } from './createStores';
import { findRecord } from './records';

interface LocatedRecordRef {
  collection: 'places' | 'pickups';
  id: string;
}

/** Gives saved records the position of their capture, or else the next fix. Asks for permission if needed. */
export async function attachCurrentLocation(
  stores: Stores,
  refs: LocatedRecordRef[],
  captureFix?: LocationFix,
): Promise<void> {
  const { location } = stores;
  if (refs.length === 0) return;
  if (location.getState().access === 'notAsked') await location.getState().requestAccess();
  const fix = captureFix ?? (await location.getState().findFix());
  if (!fix) return;

  for (const { collection, id } of refs) {
    // A location that the record already has, or that the user chose meanwhile, is kept.
    if (findRecord(stores, collection, id)?.lat !== undefined) continue;
    location.setState((state) => ({
      savedFixTimestampsMs: { ...state.savedFixTimestampsMs, [id]: fix.timestampMs },
    }));
    stores[collection].getState().update(id, { lat: fix.lat, lng: fix.lng });
  }
}
