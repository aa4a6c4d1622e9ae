import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import type { Services } from '../services/Services';
import type { Stores } from '../store/createStores';
import type { DeviceState } from '../store/deviceStore';
import type { OverlayState } from '../store/overlayStore';
import { selectSettings } from '../store/settings';

export const StoresContext = createContext<Stores | undefined>(undefined);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside AppProviders');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (state) => selectSettings(state)[key]);
}

export function useDevice<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useStores().device, selector);
}

/** Returns the overlay's actions, without subscribing to its state. */
export function useOverlay(): Pick<
  OverlayState,
  'showToast' | 'showBanner' | 'hideBanner' | 'showSheet' | 'closeSheet'
> {
  return useStores().overlay.getInitialState();
}
