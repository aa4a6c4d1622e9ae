/** `access` is the current permission, and `accessAfterRequest` is the user's answer to the prompt. */
export function createFakeLocator({
  access = 'denied',
  accessAfterRequest = 'granted',
  position = undefined,
} = {}) {
  const listeners = new Set<{ onFix(fix): void; onError(): void }>();
  const toFix = (coordinates) => ({ accuracyM: 10, timestampMs: Date.now(), ...coordinates });
  let lastFix;

  const locator = {
    access,
    listeners,
    getAccess: async () => locator.access,
    requestAccess: jest.fn(async () => (locator.access = accessAfterRequest)),
    enableServices: jest.fn(async () => void (locator.access = 'granted')),
    // Without a position, the first fix arrives at the next moveTo.
    async watchFixes(onFix, onError) {
      const listener = { onFix, onError };
      listeners.add(listener);
      await Promise.resolve();
      lastFix ??= position && toFix(position);
      if (lastFix) onFix(lastFix);
      return () => listeners.delete(listener);
    },
    moveTo(coordinates) {
      lastFix = toFix(coordinates);
      [...listeners].forEach(({ onFix }) => onFix(lastFix));
    },
    /** As on iOS, a watch reports nothing after an error. */
    failWatches() {
      listeners.forEach(({ onError }) => onError());
      listeners.clear();
    },
  };
  return locator;
}
