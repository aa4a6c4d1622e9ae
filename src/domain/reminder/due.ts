import type { Reminder } from '../records';
import {
  compareOccurrences,
  findLatestDueOccurrence,
  getDueInstant,
  getReminderTime,
  isOccurrenceDone,
  type Occurrence,
} from './occurrence';
import { isOccurrenceDate } from './recurrence';

/**
 * Lists the pending occurrences that came due after `since` and no later than `now`, only the latest of each
 * series. It compares instants, so consecutive intervals report an occurrence once across a clock change.
 */
export function listDueOccurrences(reminders: readonly Reminder[], since: Date, now: Date): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const reminder of reminders) {
    const occurrence = reminder.done ? undefined : findLatestDueOccurrence(reminder, now);
    if (occurrence && !isOccurrenceDone(occurrence) && getDueInstant(occurrence) > since) {
      occurrences.push(occurrence);
    }
  }
  return occurrences.sort(compareOccurrences);
}

/** Returns false when, in `reminders`, the reported occurrence has been completed, moved or deleted. */
export function isStillDue(
  { reminder: reported, date }: Occurrence,
  reminders: readonly Reminder[],
): boolean {
  const reminder = reminders.find(({ id }) => id === reported.id);
  return (
    reminder !== undefined &&
    isOccurrenceDate(reminder, date) &&
    getReminderTime(reminder) === getReminderTime(reported) &&
    !isOccurrenceDone({ reminder, date })
  );
}
