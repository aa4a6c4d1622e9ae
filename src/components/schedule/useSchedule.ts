import { useMemo } from 'react';
import { buildSchedule, type Schedule } from '../../domain/schedule/entries';
import { useRecords } from '../../hooks/useRecords';
import { useSetting } from '../../hooks/useStores';

export function useSchedule(fromDate: string, toDate: string): Schedule {
  const reminders = useRecords('reminders');
  const countdowns = useRecords('countdowns');
  const hideCompletedReminders = useSetting('hideCompletedReminders');
  const hideCompletedCountdowns = useSetting('hideCompletedCountdowns');
  return useMemo(
    () =>
      buildSchedule(
        { reminders, countdowns, hideCompletedReminders, hideCompletedCountdowns },
        fromDate,
        toDate,
      ),
    [reminders, countdowns, hideCompletedReminders, hideCompletedCountdowns, fromDate, toDate],
  );
}
