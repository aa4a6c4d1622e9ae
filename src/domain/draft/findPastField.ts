import { toLocalDate, toLocalTime } from '../localDate';
import type { Draft } from './Draft';

/** Returns the field that puts a new one-off reminder in the past, where it would never raise an alert. */
export function findPastField({ values, recordId }: Draft, now: Date): 'date' | 'time' | undefined {
  if (recordId !== undefined || values.kind !== 'reminder' || values.repeat !== 'none') return undefined;
  const today = toLocalDate(now);
  if (values.date < today) return 'date';
  // The current minute counts as past, because a reminder comes due at its first second.
  return values.date === today && !values.allDay && values.time <= toLocalTime(now) ? 'time' : undefined;
}
