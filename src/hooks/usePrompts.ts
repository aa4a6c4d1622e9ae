import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listPrompts, type Prompt } from '../domain/proximity/listPrompts';
import { useLocation } from './useLocationStatus';
import { useRecords } from './useRecords';
import { useStores } from './useStores';

// More would push the rest of Home off the screen. The next one appears when one of these is dismissed.
const MAX_PROMPT_COUNT = 3;

/** Returns the proximity prompts that Home shows. */
export function usePrompts(): Prompt[] {
  const { fix, promptedIds } = useStore(useStores().proximity);
  const isGranted = useLocation((state) => state.access === 'granted');
  const places = useRecords('places');
  const pickups = useRecords('pickups');
  return useMemo(
    () =>
      fix && isGranted ? listPrompts({ places, pickups }, promptedIds, fix).slice(0, MAX_PROMPT_COUNT) : [],
    [fix, isGranted, places, pickups, promptedIds],
  );
}
