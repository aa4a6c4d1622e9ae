import { splitDuration } from '../domain/duration';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats 134 as "02:14" and 3725 as "1:02:05". */
export function formatClock(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
