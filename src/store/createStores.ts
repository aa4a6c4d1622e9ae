import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Analysis } from '../domain/analysis';
import type { Draft } from '../domain/draft/Draft';
import type { Services } from '../services/Services';
import { createBackupStore, type BackupState } from './backupStore';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { createLocationStore, type LocationState } from './locationStore';
import { createOverlayStore, type OverlayState } from './overlayStore';
import { createPersistenceStore, type PersistenceState } from './persistenceStore';
import { createProximityStore, type ProximityState } from './proximityStore';
import { createRecordStore, createRecordStores, type RecordStore, type RecordStores } from './recordStore';

/** The record stores are persisted. Everything added here lasts for one session of the app. */
export interface Stores extends RecordStores {
  services: Services;
  sessionId: string;
  persistence: StoreApi<PersistenceState>;
  backup: StoreApi<BackupState>;
  device: StoreApi<DeviceState>;
  overlay: StoreApi<OverlayState>;
  location: StoreApi<LocationState>;
  proximity: StoreApi<ProximityState>;
  analyses: RecordStore<Analysis>;
  /** The request of each running analysis, by analysis id. */
  analysisRequests: Map<string, AbortController>;
  drafts: RecordStore<Draft>;
  /** The countdowns that the "Time's up" sheet lists. */
  timeUp: StoreApi<{ countdownIds: string[] }>;
}

export function createStores(services: Services): Stores {
  const recordStores = createRecordStores();
  const persistence = createPersistenceStore(services.storage, recordStores);
  const location = createLocationStore(services.locator);
  return {
    ...recordStores,
    services,
    sessionId: services.createId(),
    persistence,
    backup: createBackupStore({ ...recordStores, persistence, services }),
    device: createDeviceStore(services),
    overlay: createOverlayStore(),
    location,
    proximity: createProximityStore({ ...recordStores, location }),
    analyses: createRecordStore(),
    analysisRequests: new Map(),
    drafts: createRecordStore(),
    timeUp: createStore(() => ({ countdownIds: [] as string[] })),
  };
}
