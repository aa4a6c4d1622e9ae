import { DURATION_UNITS, splitDuration } from '../domain/duration';
import { countDaysBetween, toLocalDate, toLocalTime } from '../domain/localDate';
import type { MessageKey, Translate } from '../i18n/createTranslator';

// The examples are for 2027-03-10 in en-GB.
const DATE_STYLES = {
  /** Wednesday 10 March */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 10 Mar */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 10 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 10 Mar 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  year: { year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_KEYS = new Map<number, MessageKey>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

export interface Formatter {
  formatDate(date: string, style: DateStyle): string;
  /** "Yesterday", "Today" or "Tomorrow"; otherwise the date, with its year when that is not this year. */
  formatDay(date: string, today: string): string;
  formatTime(time: string): string;
  /** The time of `instant`, after its day when that is not `today`. */
  formatInstant(instant: Date, today: string): string;
  /** "1 h 5 min" */
  formatDuration(durationSec: number): string;
  /** "1 hour 5 minutes", for screen readers. */
  formatSpokenDuration(durationSec: number): string;
}

export function createFormatter(t: Translate, languageTag: string, uses24HourClock: boolean): Formatter {
  // Wall-clock values are formatted as UTC, so a cached format stays valid when the time zone changes.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  function formatDate(date: string, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(new Date(date));
  }

  function formatDay(date: string, today: string): string {
    const relativeDayKey = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    if (relativeDayKey) return t(relativeDayKey);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? 'medium' : 'withYear');
  }

  function formatTime(time: string): string {
    return timeFormat.format(new Date(`2000-01-01T${time}:00Z`));
  }

  function formatInstant(instant: Date, today: string): string {
    const date = toLocalDate(instant);
    const time = formatTime(toLocalTime(instant));
    return date === today ? time : `${formatDay(date, today)} ${time}`;
  }

  function formatUnits(durationSec: number, section: 'units' | 'spokenUnits'): string {
    const parts = splitDuration(durationSec);
    const units =
      durationSec === 0 ? (['seconds'] as const) : DURATION_UNITS.filter((unit) => parts[unit] > 0);
    return units.map((unit) => t(`common.${section}.${unit}`, { count: parts[unit] })).join(' ');
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatInstant,
    formatDuration: (durationSec) => formatUnits(durationSec, 'units'),
    formatSpokenDuration: (durationSec) => formatUnits(durationSec, 'spokenUnits'),
  };
}
