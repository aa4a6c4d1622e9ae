import type { ScheduleView } from './calendar';
import type { Schedule, ScheduleEntry } from './entries';

// The timeline always has these hours, and grows to include every entry.
const FIRST_DEFAULT_HOUR = 8;
const LAST_DEFAULT_HOUR = 20;

/** One row of the schedule's virtualized list. */
export type ScheduleRow = { key: string } & (
  | { type: 'dayHeading' | 'emptyDay'; date: string }
  | { type: 'agendaEntry'; entry: ScheduleEntry; isFirst: boolean; isLast: boolean }
  /** `hour` is undefined in the all-day row, and `entry` in an empty one. */
  | {
      type: 'timelineSlot';
      hour: number | undefined;
      entry: ScheduleEntry | undefined;
      isFirstOfHour: boolean;
    }
);

function getHour({ time }: ScheduleEntry): number | undefined {
  return time === undefined ? undefined : Number(time.slice(0, 2));
}

function listAgendaRows(date: string, entries: ScheduleEntry[]): ScheduleRow[] {
  if (entries.length === 0) return [{ key: `empty:${date}`, type: 'emptyDay', date }];
  return entries.map((entry, index) => ({
    key: entry.key,
    type: 'agendaEntry',
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

function listTimelineRows(entries: ScheduleEntry[]): ScheduleRow[] {
  const usedHours = entries.flatMap((entry) => getHour(entry) ?? []);
  const firstHour = Math.min(FIRST_DEFAULT_HOUR, ...usedHours);
  const lastHour = Math.max(LAST_DEFAULT_HOUR, ...usedHours);
  const hours = Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);

  return [undefined, ...hours].flatMap((hour) => {
    const hourEntries = entries.filter((entry) => getHour(entry) === hour);
    return (hourEntries.length > 0 ? hourEntries : [undefined]).map((entry, index) => ({
      key: entry?.key ?? `hour:${hour}`,
      type: 'timelineSlot' as const,
      hour,
      entry,
      isFirstOfHour: index === 0,
    }));
  });
}

/** The week view lists the selected day, and each other day of `weekDates` that has entries. */
export function listScheduleRows(
  schedule: Schedule,
  view: ScheduleView,
  selectedDate: string,
  weekDates: string[],
): ScheduleRow[] {
  return (view === 'week' ? weekDates : [selectedDate]).flatMap((date) => {
    const entries = schedule.listEntries(date);
    if (entries.length === 0 && date !== selectedDate) return [];
    const heading: ScheduleRow = { key: date, type: 'dayHeading', date };
    return [heading, ...(view === 'day' ? listTimelineRows(entries) : listAgendaRows(date, entries))];
  });
}
