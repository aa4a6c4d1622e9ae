import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Region } from '../services/region';
import type { Services } from '../services/Services';

const MS_PER_MINUTE = 60_000;

export interface DeviceState {
  isForeground: boolean;
  isOnline: boolean;
  region: Region;
  /** Advances at the start of each minute, and on return to the foreground. */
  now: Date;
  /** Follows the device until the returned function is called. */
  watch(): () => void;
}

export function createDeviceStore(services: Services): StoreApi<DeviceState> {
  return createStore<DeviceState>((set, get) => {
    let minuteTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleMinuteTick(): void {
      minuteTimer = setTimeout(
        () => {
          set({ now: new Date() });
          scheduleMinuteTick();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    }

    function handleForegroundChange(isForeground: boolean): void {
      if (isForeground === get().isForeground) return;
      clearTimeout(minuteTimer);
      if (isForeground) scheduleMinuteTick();
      // Android keeps the app running while the user changes the language or clock format.
      const region = services.getRegion();
      set({ isForeground, now: new Date(), region: shallow(region, get().region) ? get().region : region });
    }

    return {
      isForeground: true,
      isOnline: true,
      region: services.getRegion(),
      now: new Date(),
      watch() {
        scheduleMinuteTick();
        const stopForegroundWatch = services.watchForeground(handleForegroundChange);
        const stopNetworkWatch = services.watchNetwork((isOnline) => set({ isOnline }));
        return () => {
          clearTimeout(minuteTimer);
          stopForegroundWatch();
          stopNetworkWatch();
        };
      },
    };
  });
}
