import { formatMinuteOfDay } from './minuteOfDay';

// Dates are `YYYY-MM-DD` and times are `HH:mm`, both wall-clock values. Arithmetic runs in UTC, where
// every day has 24 hours, so that the device's time zone cannot shift a date.

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const EPOCH_YEAR = 1970;

/** Caches every result. The keys are calendar days or months, of which years of records have a few thousand. */
function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

// Listing thousands of reminders converts the same few dates repeatedly, which would dominate its cost.
const toEpochDay = memoize((date: string) => Date.parse(date) / MS_PER_DAY);
const fromEpochDay = memoize((epochDay: number) =>
  new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10),
);
// An epoch month counts the months since January 1970.
const toEpochMonth = memoize((date: string) => {
  const instant = new Date(date);
  return (instant.getUTCFullYear() - EPOCH_YEAR) * 12 + instant.getUTCMonth();
});
const getFirstEpochDay = memoize((epochMonth: number) => Date.UTC(EPOCH_YEAR, epochMonth) / MS_PER_DAY);

export function toLocalDate(instant: Date): string {
  const wallClockMs = instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE;
  return fromEpochDay(Math.floor(wallClockMs / MS_PER_DAY));
}

export function toLocalTime(instant: Date): string {
  return formatMinuteOfDay(instant.getHours() * 60 + instant.getMinutes());
}

/**
 * Returns the instant at which the device's clock shows `date` and `time`. At a daylight-saving change,
 * a skipped time moves forward by the gap and a repeated time resolves to the earlier instant.
 */
export function toInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00`);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps the day to the last day of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  const epochMonth = toEpochMonth(date) + monthCount;
  const epochDay = getFirstEpochDay(epochMonth) + Number(date.slice(-2)) - 1;
  return fromEpochDay(Math.min(epochDay, getFirstEpochDay(epochMonth + 1) - 1));
}

/** Returns a negative count when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** Counts month boundaries and ignores the day: 31 January to 1 February is 1. */
export function countMonthsBetween(fromDate: string, toDate: string): number {
  return toEpochMonth(toDate) - toEpochMonth(fromDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}
