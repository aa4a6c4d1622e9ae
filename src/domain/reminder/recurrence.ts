import { daysInWeek } from 'date-fns/constants';
import { addDaysToDate, addMonthsToDate, countDaysBetween, countMonthsBetween } from '../localDate';
import type { Reminder } from '../records';

// Occurrences are numbered from 0, and index and date convert to each other by arithmetic. No function
// iterates from the start of a series, so the cost of each is independent of the series' age.

type Recurrence = Pick<Reminder, 'date' | 'repeat' | 'repeatUntil'>;

function getDateAtIndex({ date, repeat }: Recurrence, index: number): string {
  if (index === 0) return date;
  // Counting from the first date lets the 31st return after a shorter month.
  if (repeat === 'monthly') return addMonthsToDate(date, index);
  return addDaysToDate(date, repeat === 'weekly' ? index * daysInWeek : index);
}

/** Returns the index of the last occurrence on or before `date`, or -1 when there is none. */
function findIndexOnOrBefore(recurrence: Recurrence, date: string): number {
  const { date: firstDate, repeat, repeatUntil } = recurrence;
  if (date < firstDate) return -1;
  const endDate = repeatUntil !== undefined && repeatUntil < date ? repeatUntil : date;
  // The first occurrence exists even when repeatUntil precedes it, so that every reminder is listed.
  if (repeat === 'none' || endDate <= firstDate) return 0;
  if (repeat === 'monthly') {
    const index = countMonthsBetween(firstDate, endDate);
    return getDateAtIndex(recurrence, index) <= endDate ? index : index - 1;
  }
  const dayCount = countDaysBetween(firstDate, endDate);
  return repeat === 'weekly' ? Math.floor(dayCount / daysInWeek) : dayCount;
}

export function findDateOnOrBefore(recurrence: Recurrence, date: string): string | undefined {
  const index = findIndexOnOrBefore(recurrence, date);
  return index < 0 ? undefined : getDateAtIndex(recurrence, index);
}

export function findDateBefore(recurrence: Recurrence, date: string): string | undefined {
  return findDateOnOrBefore(recurrence, addDaysToDate(date, -1));
}

export function findDateAfter(recurrence: Recurrence, date: string): string | undefined {
  if (date < recurrence.date) return recurrence.date;
  if (recurrence.repeat === 'none') return undefined;
  const nextDate = getDateAtIndex(recurrence, findIndexOnOrBefore(recurrence, date) + 1);
  return recurrence.repeatUntil !== undefined && nextDate > recurrence.repeatUntil ? undefined : nextDate;
}

/** Returns undefined for a series with no end date. */
export function findLastDate(recurrence: Recurrence): string | undefined {
  if (recurrence.repeat === 'none') return recurrence.date;
  if (recurrence.repeatUntil === undefined) return undefined;
  return findDateOnOrBefore(recurrence, recurrence.repeatUntil) ?? recurrence.date;
}

export function isOccurrenceDate(recurrence: Recurrence, date: string): boolean {
  return findDateOnOrBefore(recurrence, date) === date;
}

/** Both `fromDate` and `toDate` are inclusive. */
export function listOccurrenceDates(recurrence: Recurrence, fromDate: string, toDate: string): string[] {
  const dates: string[] = [];
  const lastIndex = findIndexOnOrBefore(recurrence, toDate);
  for (let index = Math.max(findIndexOnOrBefore(recurrence, fromDate), 0); index <= lastIndex; index += 1) {
    const date = getDateAtIndex(recurrence, index);
    if (date >= fromDate) dates.push(date);
  }
  return dates;
}
