import { router } from 'expo-router';
import { completeOccurrence, reopenOccurrence } from '../domain/reminder/completion';
import type { Occurrence } from '../domain/reminder/occurrence';
import { reconcileCompletion } from '../domain/reminder/reconcileCompletion';
import { findRecord } from '../store/records';
import { useOverlay, useStores } from './useStores';
import { useTranslation } from './useTranslation';

export function openOccurrence({ reminder, date }: Occurrence): void {
  router.push(`/reminders/${encodeURIComponent(reminder.id)}?date=${date}`);
}

export function openReminderList(): void {
  router.navigate('/reminders');
}

/** Returns a function that completes or reopens an occurrence and offers Undo. */
export function useSetOccurrenceDone(): (occurrence: Occurrence, isDone: boolean) => void {
  const stores = useStores();
  const t = useTranslation();
  const { showToast } = useOverlay();

  return ({ reminder: { id }, date }, isDone) => {
    // A banner or toast outlives the record that it was created with, so both steps read the current one.
    const reminder = findRecord(stores, 'reminders', id);
    if (!reminder) return;
    const { put } = stores.reminders.getState();
    const restoreCompletion = (): void => {
      const current = findRecord(stores, 'reminders', id);
      if (current) put(reconcileCompletion(reminder, current));
    };

    put(isDone ? completeOccurrence({ reminder, date }, new Date()) : reopenOccurrence({ reminder, date }));
    stores.services.feedback.playHaptic(isDone ? 'success' : 'tap');
    showToast({
      message: t(isDone ? 'reminder.markedDone' : 'reminder.markedPending'),
      action: { label: t('common.undo'), onPress: restoreCompletion },
    });
  };
}
