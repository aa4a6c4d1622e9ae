import { daysInWeek } from 'date-fns/constants';

/** Lists the weekday indexes (0 for Sunday) from `firstIndex` to `lastIndex`. A range can wrap past Sunday. */
export function listWeekdayRange(firstIndex: number, lastIndex: number): number[] {
  const dayCount = ((lastIndex - firstIndex + daysInWeek) % daysInWeek) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstIndex + offset) % daysInWeek);
}
