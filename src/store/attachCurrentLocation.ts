import type { LocatedRecordRef, LocationChoice, LocationFix } from '../domain/location';
import type { Stores } from './createStores';
import { findRecord } from './records';

function stopLocating({ location }: Stores, id: string): void {
  location.setState(({ locatingIds }) => ({ locatingIds: locatingIds.filter((other) => other !== id) }));
}

async function locateRecords(
  stores: Stores,
  refs: LocatedRecordRef[],
  captureFix?: LocationFix,
): Promise<void> {
  const { location } = stores;
  if (location.getState().access === 'notAsked') await location.getState().requestAccess();
  if (location.getState().access !== 'granted') return;

  const getLatitude = ({ collection, id }: LocatedRecordRef): number | undefined =>
    findRecord(stores, collection, id)?.lat;
  const initialLatitudes = refs.map(getLatitude);
  location.setState(({ locatingIds }) => ({ locatingIds: [...locatingIds, ...refs.map(({ id }) => id)] }));
  const fix = captureFix ?? (await location.getState().findFix());

  refs.forEach((ref, index) => {
    const { collection, id } = ref;
    const { locatingIds, savedFixTimestampsMs } = location.getState();
    stopLocating(stores, id);
    // The user's choice in the meantime is kept, whether made on the detail screen or in the form.
    const isSuperseded = !locatingIds.includes(id) || getLatitude(ref) !== initialLatitudes[index];
    if (isSuperseded || !findRecord(stores, collection, id)) return;
    if (!fix) return location.setState({ unlocatedRef: { collection, id } });
    location.setState({ savedFixTimestampsMs: { ...savedFixTimestampsMs, [id]: fix.timestampMs } });
    stores[collection].getState().update(id, { lat: fix.lat, lng: fix.lng });
  });
}

/**
 * Gives saved records the position of their capture, or else the next fix, and asks for permission if
 * needed. A pickup that was saved again keeps the location that it has.
 */
export async function attachCurrentLocation(
  stores: Stores,
  refs: LocatedRecordRef[],
  captureFix?: LocationFix,
): Promise<void> {
  const unlocatedRefs = refs.filter(
    ({ collection, id }) => findRecord(stores, collection, id)?.lat === undefined,
  );
  if (unlocatedRefs.length > 0) await locateRecords(stores, unlocatedRefs, captureFix);
}

/** For `current`, the record keeps its location until a fix arrives. */
export function setRecordLocation(stores: Stores, ref: LocatedRecordRef, choice: LocationChoice): void {
  if (choice.type === 'current') return void locateRecords(stores, [ref]);
  const coordinates = choice.type === 'saved' ? choice : undefined;
  stopLocating(stores, ref.id);
  stores[ref.collection].getState().update(ref.id, { lat: coordinates?.lat, lng: coordinates?.lng });
}
