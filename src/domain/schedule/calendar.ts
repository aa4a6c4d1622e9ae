import { daysInWeek } from 'date-fns/constants';
import { addDaysToDate, addMonthsToDate, countDaysBetween, getWeekdayIndex } from '../localDate';

export const SCHEDULE_VIEWS = ['day', 'week', 'month'] as const;
export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

function getWeekStart(date: string, firstWeekdayIndex: number): string {
  return addDaysToDate(date, -((getWeekdayIndex(date) - firstWeekdayIndex + daysInWeek) % daysInWeek));
}

/** The rows of the calendar card: the week of `date`, or in the month view every week of its month. */
export function listVisibleWeeks(view: ScheduleView, date: string, firstWeekdayIndex: number): string[][] {
  const monthStart = `${date.slice(0, 7)}-01`;
  const monthEnd = addDaysToDate(addMonthsToDate(monthStart, 1), -1);
  const firstDate = getWeekStart(view === 'month' ? monthStart : date, firstWeekdayIndex);
  const weekCount = view === 'month' ? Math.floor(countDaysBetween(firstDate, monthEnd) / daysInWeek) + 1 : 1;
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: daysInWeek }, (_day, dayIndex) =>
      addDaysToDate(firstDate, weekIndex * daysInWeek + dayIndex),
    ),
  );
}

/** Moves the selected date by one day, week or month. */
export function stepDate(view: ScheduleView, date: string, direction: 1 | -1): string {
  if (view === 'month') return addMonthsToDate(date, direction);
  return addDaysToDate(date, view === 'week' ? direction * daysInWeek : direction);
}
