import type { Reminder } from '../records';
import { applySeriesCompletion, EMPTY_COMPLETION } from './completion';
import { isOccurrenceDone } from './occurrence';
import { isOccurrenceDate } from './recurrence';

/**
 * Returns `edited` with the completion state that follows from `previous`: a date that was done stays done,
 * and a date that the edit adds after those is pending. The completion fields of `edited` are ignored.
 */
export function reconcileCompletion(previous: Reminder, edited: Reminder): Reminder {
  if (edited.repeat === 'none') {
    const done =
      isOccurrenceDate(previous, edited.date) && isOccurrenceDone({ reminder: previous, date: edited.date });
    return { ...edited, ...EMPTY_COMPLETION, done, doneAt: done ? previous.doneAt : undefined };
  }
  if (previous.repeat === 'none') {
    const completedDates = previous.done ? [previous.date] : [];
    return applySeriesCompletion(edited, { completedDates, doneAt: previous.doneAt });
  }
  return applySeriesCompletion(edited, previous);
}
