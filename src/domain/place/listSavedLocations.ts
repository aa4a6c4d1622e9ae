import { hasCoordinates, type Coordinates } from '../location';
import { toComparable } from '../pickup/findSamePickup';
import type { ProximityRecords } from '../proximity/checkProximity';
import { getRecordTitle } from '../recordRef';

// A sheet renders all of its rows. A location past the limit moves up when the record takes its name.
const MAX_LOCATION_COUNT = 20;

export interface SavedLocation extends Coordinates {
  name: string;
  kind: 'place' | 'pickup';
  match: 'same' | 'partial' | 'none';
}

const MATCH_RANKS = { same: 0, partial: 1, none: 2 };

function matchNames(first: string, second: string): SavedLocation['match'] {
  if (first === second) return 'same';
  return first && second && (first.includes(second) || second.includes(first)) ? 'partial' : 'none';
}

/**
 * Lists the locations that the record named `name` can take, one per name: the same name first, then names
 * that overlap with it, then places before pickup points and newer before older.
 */
export function listSavedLocations(
  { places, pickups }: ProximityRecords,
  name: string,
  excludedId?: string,
): SavedLocation[] {
  const comparableName = toComparable(name);
  const locationsByName = new Map<string, SavedLocation>();
  for (const record of [...pickups, ...places].reverse().filter(hasCoordinates)) {
    const title = getRecordTitle(record);
    const key = toComparable(title);
    if (record.id === excludedId || locationsByName.has(key)) continue;
    locationsByName.set(key, {
      name: title,
      kind: 'code' in record ? 'pickup' : 'place',
      match: matchNames(key, comparableName),
      lat: record.lat,
      lng: record.lng,
    });
  }
  return [...locationsByName.values()]
    .sort((first, second) => MATCH_RANKS[first.match] - MATCH_RANKS[second.match])
    .slice(0, MAX_LOCATION_COUNT);
}
