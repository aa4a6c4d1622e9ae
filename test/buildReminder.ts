import type { Reminder } from '../src/domain/records';

let reminderCount = 0;

/** Builds a pending reminder on 10 March 2027, which is all-day unless `overrides` has a `time`. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  reminderCount += 1;
  return {
    id: `reminder-${reminderCount}`,
    title: 'Gas bill',
    allDay: overrides.time === undefined,
    date: '2027-03-10',
    category: 'general',
    repeat: 'none',
    done: false,
    ...overrides,
  };
}
