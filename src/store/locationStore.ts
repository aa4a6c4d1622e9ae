import { createStore, type StoreApi } from 'zustand/vanilla';
import { isAccurate, type LocatedRecordRef, type LocationAccess, type LocationFix } from '../domain/location';
import type { Locator } from '../services/locator';

const FIX_TIMEOUT_MS = 30_000;
const WATCH_RESTART_DELAY_MS = 5000;

export interface LocationState {
  access: LocationAccess;
  /** Whether `access` has been `granted` at any time in this session. */
  wasGranted: boolean;
  /** Whether a watch is running that has not had an accurate fix yet. */
  isAwaitingFix: boolean;
  /** The records that take the next fix. */
  locatingIds: string[];
  /** The latest record for which no fix arrived. */
  unlocatedRef: LocatedRecordRef | undefined;
  /** The timestamp of the fix that each record was saved with, by record id. That fix must not prompt. */
  savedFixTimestampsMs: Record<string, number>;
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  /** Resolves with undefined without permission, and when no accurate fix arrives within 30 s. */
  findFix(): Promise<LocationFix | undefined>;
  /** Reports each accurate fix until the returned function is called. */
  watchFixes(onFix: (fix: LocationFix) => void): () => void;
}

export function createLocationStore(locator: Locator): StoreApi<LocationState> {
  return createStore<LocationState>((set, get) => {
    function setAccess(access: LocationAccess): void {
      set({ access, wasGranted: get().wasGranted || access === 'granted' });
    }

    function watchAccurateFixes(onFix: (fix: LocationFix) => void): () => void {
      let isStopped = false;
      let restartTimer: ReturnType<typeof setTimeout> | undefined;
      let subscription = startWatch();

      function startWatch(): Promise<(() => void) | undefined> {
        return locator.watchFixes(handleFix, handleError).catch(() => void handleError());
      }

      function stopWatch(): void {
        clearTimeout(restartTimer);
        void subscription.then((unsubscribe) => unsubscribe?.());
      }

      function handleFix(fix: LocationFix): void {
        if (!isStopped && isAccurate(fix)) onFix(fix);
      }

      function handleError(): void {
        // The permission or the location service may have been turned off.
        void get().refreshAccess();
        if (isStopped) return;
        // On iOS, expo-location ends the watch at any error, including a transient one.
        restartTimer ??= setTimeout(() => {
          stopWatch();
          restartTimer = undefined;
          subscription = startWatch();
        }, WATCH_RESTART_DELAY_MS);
      }

      return () => {
        isStopped = true;
        stopWatch();
      };
    }

    return {
      access: 'notAsked',
      wasGranted: false,
      isAwaitingFix: false,
      locatingIds: [],
      unlocatedRef: undefined,
      savedFixTimestampsMs: {},
      refreshAccess: async () => setAccess(await locator.getAccess()),
      requestAccess: async () => setAccess(await locator.requestAccess()),

      // A watch, because a single reading can be too coarse where the one a few seconds later is not.
      async findFix() {
        if (get().access !== 'granted') return undefined;
        return new Promise((resolve) => {
          const finish = (fix?: LocationFix): void => {
            clearTimeout(timer);
            stopWatch();
            resolve(fix);
          };
          const timer = setTimeout(finish, FIX_TIMEOUT_MS);
          const stopWatch = watchAccurateFixes(finish);
        });
      },

      watchFixes(onFix) {
        set({ isAwaitingFix: true });
        const stopWatch = watchAccurateFixes((fix) => {
          if (get().isAwaitingFix) set({ isAwaitingFix: false });
          onFix(fix);
        });
        return () => {
          stopWatch();
          set({ isAwaitingFix: false });
        };
      },
    };
  });
}
