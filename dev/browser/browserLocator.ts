import type { LocationAccess, LocationFix } from '../../src/domain/location';
import type { Locator } from '../../src/services/locator';

const ACCESS_BY_STATE: Record<PermissionState, LocationAccess> = {
  prompt: 'notAsked',
  granted: 'granted',
  denied: 'denied',
};

function toFix({ coords, timestamp }: GeolocationPosition): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestampMs: timestamp };
}

async function getAccess(): Promise<LocationAccess> {
  return ACCESS_BY_STATE[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

async function getFix(): Promise<LocationFix> {
  return toFix(
    await new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject)),
  );
}

/** expo-location's web watch drops updates, so this uses the browser's API directly. */
export const browserLocator: Locator = {
  getAccess,
  getFix,
  // A browser asks for the permission at the first request for a position.
  requestAccess: () => getFix().then(getAccess, getAccess),
  async watchFixes(onFix) {
    const watchId = navigator.geolocation.watchPosition((position) => onFix(toFix(position)));
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
