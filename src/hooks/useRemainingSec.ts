import { useCallback, useSyncExternalStore } from 'react';
import { getRemainingSec } from '../domain/countdown/timer';
import type { Countdown } from '../domain/records';
import { useDevice } from './useStores';

// Shorter than a second, so that no second is skipped when a poll runs late.
const POLL_INTERVAL_MS = 200;

/** Re-renders the calling component, and nothing else, once per second. */
export function useRemainingSec(countdown: Countdown): number {
  const isTicking = useDevice((state) => state.isForeground) && countdown.state === 'running';
  const subscribe = useCallback(
    (onPoll: () => void) => {
      const timer = isTicking ? setInterval(onPoll, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isTicking],
  );
  return useSyncExternalStore(subscribe, () => getRemainingSec(countdown, new Date()));
}
