import type { Reminder } from '../../records';
import { isOccurrenceDone } from '../occurrence';
import { listOccurrenceDates } from '../recurrence';

/** Lists the days of March 2027 on which `reminder` has a completed occurrence. */
export function listDoneDays(reminder: Reminder): number[] {
  return listOccurrenceDates(reminder, '2027-03-01', '2027-03-31')
    .filter((date) => isOccurrenceDone({ reminder, date }))
    .map((date) => Number(date.slice(-2)));
}
