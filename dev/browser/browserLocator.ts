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

/** expo-location's web watch drops updates, so this uses the browser's API directly. */
export const browserLocator: Locator = {
  getAccess,
  // A browser asks for the permission at the first request for a position, and then times that request.
  async requestAccess() {
    await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 1000 }),
    );
    return getAccess();
  },
  // A browser has no location switch, and never reports `servicesOff`.
  enableServices: async () => undefined,
  async watchFixes(onFix, onError) {
    // With maximumAge, a watch that joins a running one starts from the latest position.
    const watchId = navigator.geolocation.watchPosition((position) => onFix(toFix(position)), onError, {
      maximumAge: Infinity,
    });
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
