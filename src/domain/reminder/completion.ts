import { addDaysToDate, toLocalDate } from '../localDate';
import type { Reminder } from '../records';
import { isOccurrenceDone, isOccurrenceOverdue, type Occurrence } from './occurrence';
import {
  findDateAfter,
  findDateBefore,
  findLastDate,
  isOccurrenceDate,
  listOccurrenceDates,
} from './recurrence';

type Completion = Pick<Reminder, 'done' | 'doneAt' | 'completedThroughDate' | 'completedDates'>;

export const EMPTY_COMPLETION: Completion = {
  done: false,
  doneAt: undefined,
  completedThroughDate: undefined,
  completedDates: undefined,
};

/** Returns the first occurrence after `afterDate` that is not done. An empty `afterDate` precedes every date. */
export function findPendingOccurrence(reminder: Reminder, afterDate = ''): Occurrence | undefined {
  if (reminder.done) return undefined;
  const { completedThroughDate = '', completedDates } = reminder;
  let date = findDateAfter(reminder, afterDate > completedThroughDate ? afterDate : completedThroughDate);
  while (date !== undefined && completedDates?.includes(date)) date = findDateAfter(reminder, date);
  return date === undefined ? undefined : { reminder, date };
}

/** Stores `completion` on a repeating reminder without redundant dates, and derives `done` from it. */
export function applySeriesCompletion(reminder: Reminder, completion: Omit<Completion, 'done'>): Reminder {
  const { completedThroughDate = '', completedDates = [], doneAt } = completion;
  const laterDates = [...new Set(completedDates)]
    .filter((date) => date > completedThroughDate && isOccurrenceDate(reminder, date))
    .sort();
  const series = {
    ...reminder,
    ...EMPTY_COMPLETION,
    completedThroughDate: completedThroughDate >= reminder.date ? completedThroughDate : undefined,
    completedDates: laterDates.length > 0 ? laterDates : undefined,
  };
  return findPendingOccurrence(series) ? series : { ...series, done: true, doneAt };
}

/** Completes `occurrence` and the missed ones before it. Every other occurrence keeps its state. */
export function completeOccurrence(occurrence: Occurrence, now: Date): Reminder {
  const { reminder, date } = occurrence;
  if (isOccurrenceDone(occurrence)) return reminder;
  const doneAt = now.toISOString();
  if (reminder.repeat === 'none') return { ...reminder, done: true, doneAt };

  // completedThroughDate never passes today, so a later change of `repeat` cannot complete future dates.
  const today = toLocalDate(now);
  const { completedThroughDate = '', completedDates = [] } = reminder;
  let clearedDate = date;
  if (date > today) {
    const isTodayMissed =
      isOccurrenceDate(reminder, today) && isOccurrenceOverdue({ reminder, date: today }, now);
    clearedDate = isTodayMissed ? today : (findDateBefore(reminder, today) ?? '');
  }
  return applySeriesCompletion(reminder, {
    completedThroughDate: clearedDate > completedThroughDate ? clearedDate : completedThroughDate,
    completedDates: [...completedDates, date],
    doneAt,
  });
}

/** Makes `occurrence` pending again. Every other occurrence keeps its state. */
export function reopenOccurrence({ reminder, date }: Occurrence): Reminder {
  if (reminder.repeat === 'none') return { ...reminder, ...EMPTY_COMPLETION };

  const { completedThroughDate = '', completedDates = [] } = reminder;
  if (date > completedThroughDate) {
    return applySeriesCompletion(reminder, {
      completedThroughDate,
      completedDates: completedDates.filter((completedDate) => completedDate !== date),
    });
  }
  return applySeriesCompletion(reminder, {
    completedThroughDate: findDateBefore(reminder, date),
    completedDates: [
      ...listOccurrenceDates(reminder, addDaysToDate(date, 1), completedThroughDate),
      ...completedDates,
    ],
  });
}

/** The occurrence that stands for a reminder with nothing left to do. */
export function getFinalOccurrence(reminder: Reminder): Occurrence {
  return { reminder, date: findLastDate(reminder) ?? reminder.date };
}
