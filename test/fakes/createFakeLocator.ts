/** `access` is the current permission, and `accessAfterRequest` is the user's answer to the prompt. */
export function createFakeLocator({
  access = 'denied',
  accessAfterRequest = 'granted',
  position = undefined,
} = {}) {
  const listeners = new Set<(fix) => void>();
  const toFix = (coordinates) => ({ accuracyM: 10, timestampMs: Date.now(), ...coordinates });
  let lastFix;

  const locator = {
    access,
    listeners,
    getAccess: async () => locator.access,
    requestAccess: jest.fn(async () => (locator.access = accessAfterRequest)),
    enableServices: jest.fn(async () => void (locator.access = 'granted')),
    // Without a position, the first fix arrives at the next moveTo.
    async watchFixes(onFix) {
      listeners.add(onFix);
      await Promise.resolve();
      lastFix ??= position && toFix(position);
      if (lastFix) onFix(lastFix);
      return () => listeners.delete(onFix);
    },
    moveTo(coordinates) {
      lastFix = toFix(coordinates);
      [...listeners].forEach((listener) => listener(lastFix));
    },
  };
  return locator;
}
