import { act } from '@testing-library/react-native';
import { createFakeLocator } from './fakes/createFakeLocator';
import { advanceTime, renderApp } from './renderApp';

export const CHECK_INTERVAL_MS = 30_000;

/** Starts the app with location access, and with the device at `position` if given. */
export async function renderLocatedApp({
  access = 'granted',
  accessAfterRequest = undefined,
  position = undefined,
  services = {},
  ...options
} = {}) {
  const locator = createFakeLocator({ access, accessAfterRequest, position });
  const app = await renderApp({ ...options, services: { ...services, locator } });
  const reportFix = (fix) => act(async () => locator.moveTo(fix));
  return {
    ...app,
    locator,
    reportFix,
    /** Reports `fix` after the current 30 s window has ended, so that it is checked at once. */
    async moveTo(fix) {
      await advanceTime(CHECK_INTERVAL_MS);
      await reportFix(fix);
    },
    /** Sends the app to the background and back. `whileAway` runs in between. */
    async leaveAndReturn(whileAway) {
      await act(async () => app.services.setForeground(false));
      await whileAway();
      await act(async () => app.services.setForeground(true));
      await advanceTime(0);
    },
  };
}
