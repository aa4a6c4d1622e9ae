import { useStore } from 'zustand';
import type { CollectionName, RecordOf } from '../domain/records';
import { getRecordStore } from '../store/records';
import { useStores } from './useStores';

export function useRecords<Name extends CollectionName>(name: Name): readonly RecordOf<Name>[] {
  return useStore(getRecordStore(useStores(), name), (state) => state.records);
}

export function useRecord<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
  return useStore(getRecordStore(useStores(), name), (state) =>
    state.records.find((record) => record.id === id),
  );
}
