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

const MAX_ACCURACY_M = 200;

export function isAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}
