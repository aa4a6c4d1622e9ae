import type { ReactElement } from 'react';
import { hasCoordinates, toLocationChoice } from '../../domain/location';
import { getRadiusM } from '../../domain/proximity/checkProximity';
import { getRecordTitle } from '../../domain/recordRef';
import type { Pickup, Place } from '../../domain/records';
import { useLocation } from '../../hooks/useLocationStatus';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { setRecordLocation } from '../../store/attachCurrentLocation';
import { LocationPicker } from './LocationPicker';

/** The location row of a detail screen. A choice takes effect at once. */
export function RecordLocationField({ record }: { record: Place | Pickup }): ReactElement {
  const t = useTranslation();
  const stores = useStores();
  const { id } = record;
  const collection = 'code' in record ? 'pickups' : 'places';
  const isLocating = useLocation((state) => state.locatingIds.includes(id));
  return (
    <LocationPicker
      choice={isLocating ? { type: 'current' } : toLocationChoice(record)}
      name={getRecordTitle(record)}
      recordId={id}
      valueText={isLocating ? t('location.locating') : undefined}
      hint={
        hasCoordinates(record)
          ? t('location.promptsWithin', { radiusM: getRadiusM(record) })
          : t('location.setToPrompt')
      }
      onChange={(choice) => setRecordLocation(stores, { collection, id }, choice)}
    />
  );
}
