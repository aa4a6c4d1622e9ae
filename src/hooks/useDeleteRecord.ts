import { isActive } from '../domain/countdown/timer';
import type { RecordRef } from '../domain/recordRef';
import { hasFreeTimerSlots } from '../store/countdowns';
import { findRecord, getRecordStore, removePhotoIfUnreferenced } from '../store/records';
import { useStores } from './useStores';
import { useTimerLimitBanner } from './useTimerLimitBanner';
import { useTranslation } from './useTranslation';

/** Returns a function that deletes a record and offers Undo. The photo goes when the offer expires. */
export function useDeleteRecord(): (ref: RecordRef) => void {
  const stores = useStores();
  const t = useTranslation();
  const showTimerLimit = useTimerLimitBanner();

  return ({ collection, id }) => {
    const record = findRecord(stores, collection, id);
    if (!record) return;
    const { put, remove } = getRecordStore(stores, collection).getState();
    const needsTimerSlot = 'state' in record && isActive(record);

    const offerUndo = (): void =>
      stores.overlay.getState().showToast({
        message: t(`common.deleted.${collection}`),
        action: { label: t('common.undo'), onPress: restoreRecord },
        onExpire: () => {
          if (record.photoUri) void removePhotoIfUnreferenced(stores, record.photoUri);
        },
      });

    const restoreRecord = (): void => {
      if (needsTimerSlot && !hasFreeTimerSlots(stores, 1)) {
        showTimerLimit();
        offerUndo();
      } else {
        put(record);
      }
    };

    // The offer comes first: it expires the previous one, which must still see this record's photo in use.
    offerUndo();
    remove(id);
  };
}
