import type { Category } from '@snapdue/common/fields';
import { getEndInstant, isActive } from '../countdown/timer';
import { addDaysToDate, toInstant, toLocalDate, toLocalTime } from '../localDate';
import type { Countdown, Reminder } from '../records';
import {
  compareStrings,
  getOccurrenceKey,
  getReminderTime,
  groupOccurrencesByDate,
  isOccurrenceDone,
  type Occurrence,
} from '../reminder/occurrence';
import type { Settings } from '../settings';

/** `time` is undefined for an all-day entry. */
export type ScheduleEntry = { key: string; time: string | undefined } & (
  { occurrence: Occurrence } | { countdown: Countdown }
);

export type EntryTone = Category | 'countdown';

export interface Schedule {
  /** All-day entries first, then by time. */
  listEntries(date: string): ScheduleEntry[];
  /** The distinct categories of a day, for the calendar's dots. */
  listTones(date: string): EntryTone[];
}

interface ScheduleInput extends Pick<Settings, 'hideCompletedCountdowns' | 'hideCompletedReminders'> {
  reminders: readonly Reminder[];
  countdowns: readonly Countdown[];
}

const MAX_TONE_COUNT = 3;

/** A countdown is listed at its end. A paused one has no end yet, so it is listed at its start. */
function getListedInstant(countdown: Countdown): string {
  if (countdown.state === 'running') return getEndInstant(countdown).toISOString();
  return countdown.finishedAt ?? countdown.startedAt ?? countdown.createdAt;
}

function groupCountdownsByDate(
  countdowns: readonly Countdown[],
  fromDate: string,
  toDate: string,
): Map<string, ScheduleEntry[]> {
  // ISO instants sort as strings, so years of countdowns are filtered without parsing a date.
  const rangeStart = toInstant(fromDate).toISOString();
  const rangeEnd = toInstant(addDaysToDate(toDate, 1)).toISOString();
  const entriesByDate = new Map<string, ScheduleEntry[]>();
  for (const countdown of countdowns) {
    const listedInstant = getListedInstant(countdown);
    if (listedInstant < rangeStart || listedInstant >= rangeEnd) continue;
    const instant = new Date(listedInstant);
    const date = toLocalDate(instant);
    const entries = entriesByDate.get(date) ?? [];
    entries.push({ key: countdown.id, time: toLocalTime(instant), countdown });
    entriesByDate.set(date, entries);
  }
  return entriesByDate;
}

/** Computes the inclusive range only. */
export function buildSchedule(input: ScheduleInput, fromDate: string, toDate: string): Schedule {
  const countdowns = input.hideCompletedCountdowns ? input.countdowns.filter(isActive) : input.countdowns;
  const countdownEntriesByDate = groupCountdownsByDate(countdowns, fromDate, toDate);
  const occurrencesByDate = groupOccurrencesByDate(input.reminders, fromDate, toDate);

  function listOccurrences(date: string): Occurrence[] {
    const occurrences = occurrencesByDate.get(date) ?? [];
    return input.hideCompletedReminders
      ? occurrences.filter((occurrence) => !isOccurrenceDone(occurrence))
      : occurrences;
  }

  return {
    listEntries(date) {
      const reminderEntries = listOccurrences(date).map((occurrence) => ({
        key: getOccurrenceKey(occurrence),
        time: getReminderTime(occurrence.reminder),
        occurrence,
      }));
      const entries = [...reminderEntries, ...(countdownEntriesByDate.get(date) ?? [])];
      return entries.sort((first, second) => compareStrings(first.time ?? '', second.time ?? ''));
    },
    listTones(date) {
      const tones = new Set<EntryTone>(listOccurrences(date).map(({ reminder }) => reminder.category));
      if (countdownEntriesByDate.has(date)) tones.add('countdown');
      return [...tones].slice(0, MAX_TONE_COUNT);
    },
  };
}
