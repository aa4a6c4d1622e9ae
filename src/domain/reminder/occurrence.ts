import { toInstant, toLocalDate, toLocalTime } from '../localDate';
import type { Reminder } from '../records';
import { findDateBefore, findDateOnOrBefore, listOccurrenceDates } from './recurrence';

/** One date of a reminder. A reminder that does not repeat has exactly one. */
export interface Occurrence {
  reminder: Reminder;
  date: string;
}

export function getOccurrenceKey({ reminder, date }: Occurrence): string {
  return `${reminder.id}:${date}`;
}

/** Returns undefined for an all-day reminder. */
export function getReminderTime(reminder: Reminder): string | undefined {
  return reminder.allDay ? undefined : reminder.time;
}

/** An all-day occurrence comes due at the start of its day. */
export function getDueInstant({ reminder, date }: Occurrence): Date {
  return toInstant(date, getReminderTime(reminder));
}

export function isOccurrenceDone({ reminder, date }: Occurrence): boolean {
  const { done, completedThroughDate = '', completedDates } = reminder;
  return done || date <= completedThroughDate || (completedDates?.includes(date) ?? false);
}

/** A pending occurrence is overdue once its minute has passed, or its day when it is all-day. */
export function isOccurrenceOverdue(occurrence: Occurrence, now: Date): boolean {
  if (isOccurrenceDone(occurrence)) return false;
  const today = toLocalDate(now);
  if (occurrence.date !== today) return occurrence.date < today;
  const time = getReminderTime(occurrence.reminder);
  return time !== undefined && time < toLocalTime(now);
}

/** Returns the last occurrence that has come due by `now`, whether or not it is done. */
export function findLatestDueOccurrence(reminder: Reminder, now: Date): Occurrence | undefined {
  const today = toLocalDate(now);
  let date = findDateOnOrBefore(reminder, today);
  if (date === today && getDueInstant({ reminder, date }) > now) date = findDateBefore(reminder, today);
  return date === undefined ? undefined : { reminder, date };
}

export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareReminderTimes(first: Reminder, second: Reminder): number {
  return compareStrings(getReminderTime(first) ?? '', getReminderTime(second) ?? '');
}

/** Orders by date, then all-day before timed, then by time. */
export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return compareStrings(first.date, second.date) || compareReminderTimes(first.reminder, second.reminder);
}

/** Maps each date of the inclusive range that has occurrences to them, all-day first and then by time. */
export function groupOccurrencesByDate(
  reminders: readonly Reminder[],
  fromDate: string,
  toDate: string,
): Map<string, Occurrence[]> {
  // One sort of the reminders leaves every date's list in order.
  const sortedReminders = reminders
    .filter(({ date, repeat }) => date <= toDate && (repeat !== 'none' || date >= fromDate))
    .sort(compareReminderTimes);
  const occurrencesByDate = new Map<string, Occurrence[]>();
  for (const reminder of sortedReminders) {
    for (const date of listOccurrenceDates(reminder, fromDate, toDate)) {
      const occurrences = occurrencesByDate.get(date);
      if (occurrences) occurrences.push({ reminder, date });
      else occurrencesByDate.set(date, [{ reminder, date }]);
    }
  }
  return occurrencesByDate;
}
