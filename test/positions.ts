const METRES_PER_DEGREE = 111_195.08;

export const LOCKER = { lat: 51.5, lng: -0.12 };

/** Returns the position `distanceM` north of LOCKER. */
export function buildPosition(distanceM) {
  return { lat: LOCKER.lat + distanceM / METRES_PER_DEGREE, lng: LOCKER.lng };
}

export const FAR_AWAY = buildPosition(5000);
