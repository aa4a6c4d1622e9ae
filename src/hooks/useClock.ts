import { toLocalDate } from '../domain/localDate';
import { useDevice } from './useStores';

/** Re-renders at the start of each minute, and on return to the foreground. */
export function useNow(): Date {
  return useDevice((state) => state.now);
}

/** Re-renders only when the date changes. */
export function useToday(): string {
  return useDevice((state) => toLocalDate(state.now));
}
