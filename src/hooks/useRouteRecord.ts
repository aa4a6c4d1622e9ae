import { useLocalSearchParams, useNavigation, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ItemCollection } from '../domain/recordRef';
import type { RecordOf } from '../domain/records';
import { useRecord } from './useRecords';

/**
 * Returns the record that the route's `id` names, or undefined when it never existed. When the record is
 * deleted, the screen closes, and keeps the last value while it animates out.
 */
export function useRouteRecord<Name extends ItemCollection>(name: Name): RecordOf<Name> | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const record = useRecord(name, id);
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);

  const wasDeleted = !record && lastRecord !== undefined;
  useEffect(() => {
    if (wasDeleted && isFocused) navigation.goBack();
  }, [wasDeleted, isFocused, navigation]);

  return record ?? lastRecord;
}
