import { addDaysToDate, toLocalDate } from '../localDate';
import { memoizeLatest } from '../memoizeLatest';
import type { Reminder } from '../records';
import { findPendingOccurrence, getFinalOccurrence } from './completion';
import {
  compareOccurrences,
  compareStrings,
  findLatestDueOccurrence,
  isOccurrenceDone,
  isOccurrenceOverdue,
  type Occurrence,
} from './occurrence';
import { isOccurrenceDate } from './recurrence';

const UPCOMING_DAY_COUNT = 7;

export interface ReminderGroups {
  today: readonly Occurrence[];
  upcoming: readonly Occurrence[];
  done: readonly Occurrence[];
}

/** Returns the latest missed occurrence, until the next one is due, and today's when it is pending. */
function listTodosOfReminder(reminder: Reminder, now: Date): Occurrence[] {
  const today = toLocalDate(now);
  const latestDue = findLatestDueOccurrence(reminder, now);
  const occurrences = latestDue && latestDue.date < today ? [latestDue] : [];
  if (isOccurrenceDate(reminder, today)) occurrences.push({ reminder, date: today });
  return occurrences.filter((occurrence) => !isOccurrenceDone(occurrence));
}

// Home stays mounted under the Reminders list, and both need the next two lists after each change.

/** Returns the pending occurrences of today, led by the overdue ones. */
export const listTodayOccurrences = memoizeLatest(
  (reminders: readonly Reminder[], now: Date): readonly Occurrence[] => {
    const overdue: Occurrence[] = [];
    const remaining: Occurrence[] = [];
    for (const reminder of reminders.filter(({ done }) => !done)) {
      for (const occurrence of listTodosOfReminder(reminder, now)) {
        (isOccurrenceOverdue(occurrence, now) ? overdue : remaining).push(occurrence);
      }
    }
    return [...overdue.sort(compareOccurrences), ...remaining.sort(compareOccurrences)];
  },
);

/** Returns each reminder's next pending occurrence, unless that one is today and so among the to-dos. */
const listUpcomingOccurrences = memoizeLatest(
  (reminders: readonly Reminder[], today: string): readonly Occurrence[] => {
    const yesterday = addDaysToDate(today, -1);
    const occurrences: Occurrence[] = [];
    for (const reminder of reminders) {
      const occurrence = findPendingOccurrence(reminder, yesterday);
      if (occurrence && occurrence.date > today) occurrences.push(occurrence);
    }
    return occurrences.sort(compareOccurrences);
  },
);

/** Lists tomorrow to 7 days from today. A series appears once, so that a daily one cannot fill the list. */
export function listNextSevenDays(reminders: readonly Reminder[], today: string): Occurrence[] {
  const lastDate = addDaysToDate(today, UPCOMING_DAY_COUNT);
  return listUpcomingOccurrences(reminders, today).filter(({ date }) => date <= lastDate);
}

function getCompletionSortKey({ reminder, date }: Occurrence): string {
  return reminder.doneAt ?? date;
}

/** Every reminder is in at least one group. `done` also has today's completed occurrence of a series. */
export function groupReminders(reminders: readonly Reminder[], now: Date): ReminderGroups {
  const date = toLocalDate(now);
  const today = listTodayOccurrences(reminders, now);
  const upcoming = listUpcomingOccurrences(reminders, date);
  const pendingReminders = new Set([...today, ...upcoming].map(({ reminder }) => reminder));
  const done: Occurrence[] = [];
  for (const reminder of reminders) {
    if (reminder.done || !pendingReminders.has(reminder)) done.push(getFinalOccurrence(reminder));
    else if (isOccurrenceDone({ reminder, date }) && isOccurrenceDate(reminder, date)) {
      done.push({ reminder, date });
    }
  }
  // Stored order is close to ascending, which sorts in almost linear time.
  done.sort((first, second) => compareStrings(getCompletionSortKey(first), getCompletionSortKey(second)));
  done.reverse();
  return { today, upcoming, done };
}

/** Returns the occurrence on `date` when there is one, and otherwise the one that the list shows first. */
export function resolveOccurrence(reminder: Reminder, date: string | undefined, now: Date): Occurrence {
  if (date !== undefined && isOccurrenceDate(reminder, date)) return { reminder, date };
  return (
    listTodosOfReminder(reminder, now)[0] ??
    findPendingOccurrence(reminder, toLocalDate(now)) ??
    getFinalOccurrence(reminder)
  );
}
