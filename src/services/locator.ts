import {
  Accuracy,
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationFix } from '../domain/location';

export interface Locator {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Leads the user to the system's location switch. */
  enableServices(): Promise<void>;
  /** Reports the current position and each later one. Resolves with a function that stops the updates. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): Promise<() => void>;
}

const MAX_CACHED_FIX_AGE_MS = 60_000;

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // By default Android shows its "turn on location" dialog at each request while network location is off.
  mayShowUserSettingsDialog: false,
  // Android's default is 50 m, at which a user who stands still never gets a better fix than the first.
  distanceInterval: 0,
  timeInterval: 5000,
};

async function toAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  // With services off, iOS reports the permission as denied.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  if (!permission.granted) return permission.status === 'undetermined' ? 'notAsked' : 'denied';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

function toFix({ coords: { latitude, longitude, accuracy }, timestamp }: LocationObject): LocationFix {
  // iOS marks invalid coordinates with a negative accuracy.
  const accuracyM = accuracy === null || accuracy < 0 ? Infinity : accuracy;
  return { lat: latitude, lng: longitude, accuracyM, timestampMs: timestamp };
}

export const deviceLocator: Locator = {
  getAccess: async () => toAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await requestForegroundPermissionsAsync()),

  async enableServices() {
    // Android's dialog rejects when the user declines. iOS has no such dialog.
    if (Platform.OS === 'android') await enableNetworkProviderAsync().catch(() => undefined);
    else await Linking.openSettings();
  },

  async watchFixes(onFix, onError) {
    let isFirstUpdate = true;
    function handleUpdate(location: LocationObject): void {
      // A watch can begin with the system's cached position, from wherever the phone last had a fix.
      const isStale = isFirstUpdate && Date.now() - location.timestamp > MAX_CACHED_FIX_AGE_MS;
      isFirstUpdate = false;
      if (!isStale) onFix(toFix(location));
    }
    const subscription = await watchPositionAsync(WATCH_OPTIONS, handleUpdate, onError);
    return () => subscription.remove();
  },
};
