import { getDistanceM, hasCoordinates, type Coordinates } from '../location';
import { toComparable } from '../pickup/findSamePickup';
import type { Pickup, Place } from '../records';
import { getZone, type ProximityRecords } from './checkProximity';

export type Prompt = { key: string; name: string; distanceM: number } & (
  { collection: 'pickups'; records: [Pickup, ...Pickup[]] } | { collection: 'places'; records: [Place] }
);

function compareDistances(first: Prompt, second: Prompt): number {
  return first.distanceM - second.distanceM;
}

/** Returns one prompt per pickup point and then one per place, each nearest first. */
export function listPrompts(
  { places, pickups }: ProximityRecords,
  promptedIds: readonly string[],
  position: Coordinates,
): Prompt[] {
  const ids = new Set(promptedIds);
  // A record can be collected or moved between two checks.
  const isActive = (record: Place | Pickup): boolean =>
    ids.has(record.id) && getZone(record, position) !== 'outside';

  const pickupPrompts = new Map<string, Prompt & { collection: 'pickups' }>();
  for (const pickup of pickups.filter(isActive).filter(hasCoordinates)) {
    if (pickup.status !== 'pending') continue;
    const key = toComparable(pickup.pointName);
    const prompt = pickupPrompts.get(key);
    if (prompt) {
      prompt.records.push(pickup);
    } else {
      const distanceM = getDistanceM(position, pickup);
      pickupPrompts.set(key, {
        collection: 'pickups',
        key,
        name: pickup.pointName,
        distanceM,
        records: [pickup],
      });
    }
  }

  const placePrompts = places
    .filter(isActive)
    .filter(hasCoordinates)
    .map((place): Prompt => ({
      collection: 'places',
      key: place.id,
      name: place.name,
      distanceM: getDistanceM(position, place),
      records: [place],
    }));
  return [...[...pickupPrompts.values()].sort(compareDistances), ...placePrompts.sort(compareDistances)];
}
