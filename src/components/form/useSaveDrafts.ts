import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { Draft } from '../../domain/draft/Draft';
import type { RecordRef } from '../../domain/recordRef';
import { openRecord, openTimer } from '../../hooks/navigation';
import { useCountdownTypes } from '../../hooks/useCountdownTypes';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTimerLimitBanner } from '../../hooks/useTimerLimitBanner';
import { useTranslation } from '../../hooks/useTranslation';
import { saveDrafts } from '../../store/saveDrafts';
import { getSettings, updateSettings } from '../../store/settings';
import { useConfirmSheet } from '../ui/useConfirmSheet';

/** Closes the `screenCount` screens of the flow, and opens the one that shows what was created. */
function leaveFlow(screenCount: number, createdRef?: RecordRef): void {
  if (createdRef?.collection === 'pickups' || createdRef?.collection === 'places') {
    if (screenCount > 1) router.dismiss(screenCount - 1);
    // Returns to the list when the flow began there, and otherwise replaces the current screen with it.
    router.dismissTo(`/${createdRef.collection}`);
    return;
  }
  router.dismiss(screenCount);
  if (createdRef?.collection === 'countdowns') openTimer(createdRef.id);
}

/** Returns a function that saves the drafts, reports the outcome, and closes `screenCount` screens. */
export function useSaveDrafts(screenCount: number): (drafts: Draft[]) => Promise<void> {
  const t = useTranslation();
  const stores = useStores();
  const types = useCountdownTypes();
  const { showToast } = useOverlay();
  const showTimerLimit = useTimerLimitBanner();
  const showConfirmSheet = useConfirmSheet();
  const { feedback } = stores.services;

  function getTypeName(typeId: string): string {
    return types.find(({ id }) => id === typeId)?.name ?? t('countdown.types.general');
  }

  function confirmSave(refs: RecordRef[]): void {
    const [ref] = refs;
    if (refs.length > 1) showToast({ message: t('form.savedItems', { count: refs.length }) });
    else if (ref?.collection === 'reminders') {
      showToast({
        message: t('form.reminderSaved'),
        action: { label: t('common.open'), onPress: () => openRecord(ref) },
      });
    }
  }

  function showAlertNoticeOnce(): void {
    if (getSettings(stores).hasSeenAlertNotice) return;
    updateSettings(stores, { hasSeenAlertNotice: true });
    showConfirmSheet({
      title: t('form.alertNotice.title'),
      body: t('form.alertNotice.body'),
      confirmLabel: t('form.alertNotice.action'),
    });
  }

  return async (drafts) => {
    const result = await saveDrafts(
      stores,
      drafts.map(({ id }) => id),
      getTypeName,
    );
    if (result.outcome === 'timerLimit') showTimerLimit();
    if (result.outcome === 'invalid') {
      feedback.playHaptic('warning');
      showToast({ message: t('form.fixErrors') });
    }
    if (result.outcome !== 'saved') return;

    const isEdit = drafts.some(({ recordId }) => recordId);
    feedback.playHaptic('success');
    Keyboard.dismiss();
    leaveFlow(screenCount, isEdit ? undefined : result.refs[0]);
    if (result.hasLostPhoto) showToast({ message: t('form.photoNotKept') });
    else if (!isEdit) confirmSave(result.refs);
    showAlertNoticeOnce();
  };
}
