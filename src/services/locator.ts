import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import type { LocationAccess, LocationFix } from '../domain/location';

export interface Locator {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  getFix(): Promise<LocationFix>;
  /** Resolves with a function that stops the updates. */
  watchFixes(onFix: (fix: LocationFix) => void): Promise<() => void>;
}

async function toAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  if (!permission.granted) return permission.status === 'undetermined' ? 'notAsked' : 'denied';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

function toFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    timestampMs: timestamp,
  };
}

export const deviceLocator: Locator = {
  getAccess: async () => toAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await requestForegroundPermissionsAsync()),
  getFix: async () => toFix(await getCurrentPositionAsync({ accuracy: Accuracy.High })),
  async watchFixes(onFix) {
    const subscription = await watchPositionAsync({ accuracy: Accuracy.High }, (location) =>
      onFix(toFix(location)),
    );
    return () => subscription.remove();
  },
};
