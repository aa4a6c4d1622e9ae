import { useEffect } from 'react';
import { hasPromptableRecords } from '../../domain/proximity/checkProximity';
import { useLocation } from '../../hooks/useLocationStatus';
import { useRecords } from '../../hooks/useRecords';
import { useDevice, useStores } from '../../hooks/useStores';
import { useLocationBanners } from '../location/useLocationBanners';
import { usePromptAlerts } from './usePromptAlerts';

/** Reads the position only while the app is active, permission is granted and some record can prompt. */
export function ProximityWatcher(): null {
  const { proximity } = useStores();
  const isForeground = useDevice((state) => state.isForeground);
  const isGranted = useLocation((state) => state.access === 'granted');
  const expectsPrompts = hasPromptableRecords({
    places: useRecords('places'),
    pickups: useRecords('pickups'),
  });
  const shouldWatch = isForeground && isGranted && expectsPrompts;

  usePromptAlerts();
  useLocationBanners(expectsPrompts);
  useEffect(() => (shouldWatch ? proximity.getState().watch() : undefined), [shouldWatch, proximity]);
  return null;
}
