import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { seedStorage } from '../dev/seedStorage';
import { AppProviders } from '../src/components/shell/AppProviders';
import { useStores } from '../src/hooks/useStores';
import { RETURNING_USER_SETTINGS, TEST_NOW } from './buildRecords';
import { createFakeServices } from './fakes/createFakeServices';

// Longer than a sheet's opening and closing animations.
const SETTLE_MS = 300;

/** Advances the fake clock, and runs the timers and promises that fall due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control whose accessible name matches, then lets animations and navigation finish. */
export async function press(name, role = 'button') {
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  fireEvent.press(screen.getByRole(platformRole, { name }));
  await advanceTime(SETTLE_MS);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function mountApp(services, url) {
  let stores;
  function StoresProbe() {
    const mountedStores = useStores();
    useEffect(() => {
      stores = mountedStores;
    }, [mountedStores]);
    return null;
  }
  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      <StoresProbe />
      {children}
    </AppProviders>
  );
  renderRouter('./app', { initialUrl: url, wrapper });
  await advanceTime(0);

  return {
    services,
    stores,
    getRecords: (name) => stores[name].getState().records,
    /** Kills the app and starts it again on the same storage, `afterMs` later. */
    async relaunch({ afterMs = 0, url: nextUrl = '/' } = {}) {
      screen.unmount();
      jest.setSystemTime(Date.now() + afterMs);
      return mountApp(services, nextUrl);
    },
  };
}

/**
 * Starts the whole app on fakes, with fake timers at `now`. `records` are stored before launch, by
 * collection name. `services` replaces individual fakes.
 */
export async function renderApp({
  url = '/',
  now = TEST_NOW,
  records = {},
  settings = {},
  services = {},
} = {}) {
  jest.useFakeTimers({ now });
  const allServices = createFakeServices(services);
  await seedStorage(allServices.storage, {
    ...records,
    settings: { ...RETURNING_USER_SETTINGS, ...settings },
  });
  return mountApp(allServices, url);
}
