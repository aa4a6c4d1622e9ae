export const MINUTES_PER_HALF_DAY = 12 * 60;
export const MINUTES_PER_DAY = 24 * 60;

/** Returns "HH:mm". It uses no Date, which can hold neither 24:00 nor a time that daylight saving skips. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the minute of the next full hour, or the last minute of the day when that hour is tomorrow. */
export function getNextFullHourMinute(now: Date): number {
  return Math.min((now.getHours() + 1) * 60, MINUTES_PER_DAY - 1);
}
