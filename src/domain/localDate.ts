import { lightFormat } from 'date-fns/lightFormat';

// Dates are `YYYY-MM-DD` and times are `HH:mm`, both wall-clock values. Arithmetic runs in UTC, where
// every day has 24 hours, so that the device's time zone cannot shift a date.

const MS_PER_DAY = 86_400_000;

export function toLocalDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalTime(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant at which the device's clock shows `date` and `time`. */
export function toInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00`);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns a negative count when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}
