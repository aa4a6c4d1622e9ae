import { createStore, type StoreApi } from 'zustand/vanilla';
import { isAccurate, type LocationAccess, type LocationFix } from '../domain/location';
import type { Locator } from '../services/locator';

const FIX_TIMEOUT_MS = 30_000;

export interface LocationState {
  access: LocationAccess;
  /** The timestamp of the fix that each record was saved with, by record id. That fix must not prompt. */
  savedFixTimestampsMs: Record<string, number>;
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  /** Resolves with undefined without permission, and when no accurate fix arrives within 30 s. */
  findFix(): Promise<LocationFix | undefined>;
}

export function createLocationStore(locator: Locator): StoreApi<LocationState> {
  return createStore<LocationState>((set, get) => ({
    access: 'notAsked',
    savedFixTimestampsMs: {},
    refreshAccess: async () => set({ access: await locator.getAccess() }),
    requestAccess: async () => set({ access: await locator.requestAccess() }),

    async findFix() {
      if (get().access !== 'granted') return undefined;
      const fix = await new Promise<LocationFix | undefined>((resolve) => {
        const timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS);
        locator
          .getFix()
          .then(resolve, () => resolve(undefined))
          .finally(() => clearTimeout(timer));
      });
      return fix && isAccurate(fix) ? fix : undefined;
    },
  }));
}
