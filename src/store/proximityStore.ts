import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationFix } from '../domain/location';
import { checkProximity } from '../domain/proximity/checkProximity';
import type { Prompt } from '../domain/proximity/listPrompts';
import type { LocationState } from './locationStore';
import type { RecordStores } from './recordStore';

const CHECK_INTERVAL_MS = 30_000;
/** Prompts outlast a switch to another app, but not an absence in which the user may have moved on. */
const MAX_PAUSE_MS = 10 * 60_000;

export interface ProximityState {
  /** The fix of the latest check. */
  fix: LocationFix | undefined;
  promptedIds: string[];
  /** Checks the device's position against the records until the returned function is called. */
  watch(): () => void;
  dismissPrompt(prompt: Prompt): void;
}

type Dependencies = Pick<RecordStores, 'places' | 'pickups'> & { location: StoreApi<LocationState> };

export function createProximityStore({ places, pickups, location }: Dependencies): StoreApi<ProximityState> {
  // The window outlasts a watch, so leaving and returning does not allow an extra check.
  let isInsideWindow = false;
  let deferredFix: LocationFix | undefined;
  let pausedAtMs = 0;

  return createStore<ProximityState>((set, get) => {
    function runCheck(fix: LocationFix): void {
      const { promptedIds, changedPlaces, changedPickups } = checkProximity({
        places: places.getState().records,
        pickups: pickups.getState().records,
        promptedIds: get().promptedIds,
        savedFixTimestampsMs: location.getState().savedFixTimestampsMs,
        fix,
        now: new Date(),
      });
      places.getState().putAll(changedPlaces);
      pickups.getState().putAll(changedPickups);
      set({ fix, promptedIds });
    }

    function handleFix(fix: LocationFix): void {
      deferredFix = isInsideWindow ? fix : undefined;
      if (isInsideWindow) return;
      isInsideWindow = true;
      setTimeout(() => {
        isInsideWindow = false;
        if (deferredFix) handleFix(deferredFix);
      }, CHECK_INTERVAL_MS);
      runCheck(fix);
    }

    return {
      fix: undefined,
      promptedIds: [],

      watch() {
        if (Date.now() - pausedAtMs > MAX_PAUSE_MS) set({ fix: undefined, promptedIds: [] });
        const stopWatch = location.getState().watchFixes(handleFix);
        return () => {
          stopWatch();
          deferredFix = undefined;
          pausedAtMs = Date.now();
        };
      },

      dismissPrompt({ collection, records }) {
        const dismissedIds = records.map(({ id }) => id);
        set({ promptedIds: get().promptedIds.filter((id) => !dismissedIds.includes(id)) });
        if (collection !== 'pickups') return;
        const lastPromptAt = new Date().toISOString();
        dismissedIds.forEach((id) => pickups.getState().update(id, { lastPromptAt }));
      },
    };
  });
}
