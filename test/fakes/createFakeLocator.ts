/** `access` is the current permission, and `accessAfterRequest` is the user's answer to the prompt. */
export function createFakeLocator({
  access = 'denied',
  accessAfterRequest = 'granted',
  position = undefined,
} = {}) {
  const listeners = new Set<(fix) => void>();
  const toFix = (coordinates) => ({ accuracyM: 10, timestampMs: Date.now(), ...coordinates });

  const locator = {
    access,
    position,
    listeners,
    getAccess: async () => locator.access,
    requestAccess: jest.fn(async () => (locator.access = accessAfterRequest)),
    // Without a position, the fix arrives at the next moveTo.
    getFix: () =>
      new Promise((resolve) => {
        if (locator.position) return resolve(toFix(locator.position));
        listeners.add(function resolveOnce(fix) {
          listeners.delete(resolveOnce);
          resolve(fix);
        });
      }),
    async watchFixes(onFix) {
      listeners.add(onFix);
      return () => listeners.delete(onFix);
    },
    moveTo(coordinates) {
      locator.position = coordinates;
      [...listeners].forEach((listener) => listener(toFix(coordinates)));
    },
  };
  return locator;
}
