export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  timestampMs: number;
}

export type LocationAccess = 'notAsked' | 'granted' | 'approximate' | 'denied' | 'servicesOff';

/** Where a place or pickup is: at the device's position, at known coordinates, or nowhere. */
export type LocationChoice =
  { type: 'current' } | { type: 'none' } | ({ type: 'saved'; name?: string } & Coordinates);

export interface LocatedRecordRef {
  collection: 'places' | 'pickups';
  id: string;
}

const MAX_ACCURACY_M = 200;
const EARTH_MEAN_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function isAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

export function hasCoordinates<T extends Partial<Coordinates>>(record: T): record is T & Coordinates {
  return record.lat !== undefined && record.lng !== undefined;
}

export function toLocationChoice(record: Partial<Coordinates>): LocationChoice {
  return hasCoordinates(record) ? { type: 'saved', lat: record.lat, lng: record.lng } : { type: 'none' };
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  // Rounding can take the sum past 1 for antipodal points.
  return 2 * EARTH_MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}
