import { toLocalDate } from '../domain/localDate';
import { listDueOccurrences } from '../domain/reminder/due';
import type { Occurrence } from '../domain/reminder/occurrence';
import type { Stores } from './createStores';
import { getSettings, updateSettings } from './settings';

export interface DueAlert {
  occurrences: Occurrence[];
  /** True when they came due while the app was closed or in the background. */
  wasAway: boolean;
  today: string;
}

/** Reports each occurrence that comes due once, in the foreground only, until the returned function is called. */
export function watchDueReminders(stores: Stores, onDue: (alert: DueAlert) => void): () => void {
  const { device, reminders } = stores;
  let checkedAt = new Date(getSettings(stores).dueCheckedAt ?? device.getState().now);

  // A stored dueCheckedAt that lags gives the same result at the next launch, provided that nothing came due
  // and no reminder changed since. So it is stored at those two events, and not at every check.
  function storeCheckedAt(): void {
    const dueCheckedAt = checkedAt.toISOString();
    if (dueCheckedAt !== getSettings(stores).dueCheckedAt) updateSettings(stores, { dueCheckedAt });
  }

  function checkReminders(wasAway: boolean): void {
    const { now, isForeground } = device.getState();
    if (!isForeground) return;
    const occurrences = listDueOccurrences(reminders.getState().records, checkedAt, now);
    checkedAt = now;
    if (occurrences.length === 0) return;
    storeCheckedAt();
    onDue({ occurrences, wasAway, today: toLocalDate(now) });
  }

  checkReminders(true);
  const stopReminderWatch = reminders.subscribe(storeCheckedAt);
  const stopClockWatch = device.subscribe(({ now }, previous) => {
    if (now !== previous.now) checkReminders(!previous.isForeground);
  });
  return () => {
    stopReminderWatch();
    stopClockWatch();
  };
}
