import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { RecordState, RecordStores } from './recordStore';

export function selectSettings(state: RecordState<Settings>): Settings {
  return state.records[0] ?? DEFAULT_SETTINGS;
}

export function getSettings(stores: RecordStores): Settings {
  return selectSettings(stores.settings.getState());
}

export function updateSettings(stores: RecordStores, changes: Partial<Settings>): void {
  stores.settings.getState().put({ ...getSettings(stores), ...changes });
}
