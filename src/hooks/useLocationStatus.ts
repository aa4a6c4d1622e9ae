import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { hasCoordinates, type LocationAccess } from '../domain/location';
import type { LocationState } from '../store/locationStore';
import { useRecords } from './useRecords';
import { useStores } from './useStores';

type Restriction = Exclude<LocationAccess, 'granted'> | 'revoked';

interface LocationStatus {
  status: Restriction | 'granted' | 'noFix';
  /** What keeps the app from reading the position, if anything. */
  restriction: Restriction | undefined;
  /** Access is granted, or saving will ask for it. */
  canLocate: boolean;
  /** What the user can do about the status. */
  accessAction: 'allow' | 'turnOn' | 'settings';
  runAccessAction(): void;
}

export function useLocation<Value>(selector: (state: LocationState) => Value): Value {
  return useStore(useStores().location, selector);
}

function useRestriction(): Restriction | undefined {
  const access = useLocation((state) => state.access);
  const wasGranted = useLocation((state) => state.wasGranted);
  const places = useRecords('places');
  const pickups = useRecords('pickups');
  if (access !== 'denied') return access === 'granted' ? undefined : access;
  // Android ends the app when a permission is revoked. Stored coordinates show that it was once granted.
  return wasGranted || places.some(hasCoordinates) || pickups.some(hasCoordinates) ? 'revoked' : 'denied';
}

export function useLocationStatus(): LocationStatus {
  const { location, services } = useStores();
  const { requestAccess, refreshAccess } = location.getInitialState();
  const restriction = useRestriction();
  const grantedStatus = useLocation((state) => (state.isAwaitingFix ? 'noFix' : 'granted'));
  const status: LocationStatus['status'] = restriction ?? grantedStatus;
  const state = { status, restriction, canLocate: !restriction || restriction === 'notAsked' };

  if (status === 'notAsked')
    return { ...state, accessAction: 'allow', runAccessAction: () => void requestAccess() };
  if (status === 'servicesOff') {
    const runAccessAction = (): void => void services.locator.enableServices().then(refreshAccess);
    return { ...state, accessAction: 'turnOn', runAccessAction };
  }
  return { ...state, accessAction: 'settings', runAccessAction: () => void services.openSystemSettings() };
}

/** Android's quick settings turn location off without taking the app out of the foreground. */
export function useAccessRefreshOnFocus(): void {
  const { location } = useStores();
  useFocusEffect(useCallback(() => void location.getState().refreshAccess(), [location]));
}
