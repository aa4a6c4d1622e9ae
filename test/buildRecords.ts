/** Wednesday 10 March 2027, 10:00 on the device's clock. */
export const TEST_NOW = new Date(2027, 2, 10, 10, 0);

/** Settings of a user who has seen the first-use notices. */
export const RETURNING_USER_SETTINGS = {
  hasSeenPhotoNotice: true,
  hasSeenSpeechNotice: true,
  hasSeenAlertNotice: true,
};

let recordCount = 0;

/** A 3-minute tea timer that started at TEST_NOW. */
export function buildCountdown(overrides = {}) {
  const startedAt = TEST_NOW.toISOString();
  const id = `countdown-${++recordCount}`;
  return {
    id,
    typeId: 'tea',
    label: 'Tea',
    durationSec: 180,
    state: 'running',
    startedAt,
    createdAt: startedAt,
    ...overrides,
  };
}

export function buildCountdownType(overrides = {}) {
  const id = `type-${++recordCount}`;
  return {
    id,
    name: 'Soft eggs',
    emoji: '🥚',
    quickDurationsSec: [360],
    builtIn: false,
    useCount: 0,
    ...overrides,
  };
}

export function buildPlace(overrides = {}) {
  return { id: `place-${++recordCount}`, name: 'Elm Pharmacy', radiusM: 150, ...overrides };
}

export function buildPickup(overrides = {}) {
  const id = `pickup-${++recordCount}`;
  return {
    id,
    code: 'A-4821',
    pointName: 'Locker 12',
    status: 'pending',
    createdAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}
