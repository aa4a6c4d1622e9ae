import { addDays, addMonths, addWeeks, lightFormat, parseISO } from 'date-fns';
import fc from 'fast-check';

import { buildReminder } from '../../../../test/buildReminder';
import { describeInTimeZones } from '../../../../test/timeZones';
import { addDaysToDate, toInstant } from '../../localDate';
import { reminderSchema } from '../../records';
import { completeOccurrence, reopenOccurrence } from '../completion';
import { groupReminders } from '../groups';
import { isOccurrenceDone, isOccurrenceOverdue } from '../occurrence';
import { reconcileCompletion } from '../reconcileCompletion';
import { findDateAfter, findDateOnOrBefore, listOccurrenceDates } from '../recurrence';

fc.configureGlobal({ seed: 20270310, numRuns: 150 });

const FIRST_DATE = '2027-10-01';
const LAST_DATE = '2028-06-30';

// The dates span daylight-saving changes in both directions, a year's end and 29 February.
const dateArbitrary = fc.nat(190).map((dayCount) => addDaysToDate(FIRST_DATE, dayCount));
const timeArbitrary = fc.constantFrom('00:00', '01:30', '02:30', '12:00', '23:59');
const nowArbitrary = fc.tuple(dateArbitrary, timeArbitrary).map(([date, time]) => toInstant(date, time));
const pendingArbitrary = fc
  .record({
    date: fc.oneof(dateArbitrary, fc.constantFrom('2027-10-31', '2027-11-30', '2028-01-31')),
    time: fc.option(timeArbitrary, { nil: undefined }),
    repeat: fc.constantFrom('none', 'daily', 'weekly', 'monthly'),
    repeatUntil: fc.option(dateArbitrary, { nil: undefined, freq: 2 }),
  })
  .map(buildReminder);

function listOccurrences(reminder) {
  return listOccurrenceDates(reminder, FIRST_DATE, LAST_DATE).map((date) => ({ reminder, date }));
}

function listDoneDates(reminder) {
  return listOccurrences(reminder)
    .filter(isOccurrenceDone)
    .map(({ date }) => date);
}

function selectOccurrence(reminder, index) {
  const occurrences = listOccurrences(reminder);
  return occurrences[index % occurrences.length];
}

/** A reminder after any sequence of completing and reopening its occurrences. */
const reminderArbitrary = fc
  .tuple(pendingArbitrary, fc.array(fc.tuple(fc.nat(), nowArbitrary), { maxLength: 6 }))
  .map(([pending, toggles]) =>
    toggles.reduce((reminder, [index, now]) => {
      const occurrence = selectOccurrence(reminder, index);
      return isOccurrenceDone(occurrence)
        ? reopenOccurrence(occurrence)
        : completeOccurrence(occurrence, now);
    }, pending),
  );

/** The reference implementation: date-fns, iterating from the first date in local time. */
function enumerateDates({ date, repeat, repeatUntil = LAST_DATE }) {
  const addIntervals = { daily: addDays, weekly: addWeeks, monthly: addMonths }[repeat];
  const dates = [date];
  while (addIntervals) {
    const nextDate = lightFormat(addIntervals(parseISO(date), dates.length), 'yyyy-MM-dd');
    if (nextDate > repeatUntil) break;
    dates.push(nextDate);
  }
  return dates;
}

describeInTimeZones('recurrence properties', () => {
  it('lists the same dates for a range as iterating from the first date', () => {
    fc.assert(
      fc.property(pendingArbitrary, dateArbitrary, dateArbitrary, (reminder, fromDate, toDate) => {
        const expectedDates = enumerateDates(reminder).filter((date) => date >= fromDate && date <= toDate);

        expect(listOccurrenceDates(reminder, fromDate, toDate)).toEqual(expectedDates);
      }),
    );
  });

  it('finds the adjacent occurrences of any date', () => {
    fc.assert(
      fc.property(pendingArbitrary, dateArbitrary, (reminder, date) => {
        const dates = enumerateDates(reminder);

        expect(findDateOnOrBefore(reminder, date)).toBe(dates.findLast((candidate) => candidate <= date));
        expect(findDateAfter(reminder, date)).toBe(dates.find((candidate) => candidate > date));
      }),
    );
  });

  it('completes exactly the chosen occurrence and the overdue ones before it', () => {
    fc.assert(
      fc.property(reminderArbitrary, fc.nat(), nowArbitrary, (reminder, index, now) => {
        const chosen = selectOccurrence(reminder, index);
        fc.pre(!isOccurrenceDone(chosen));
        const expectedDates = listOccurrences(reminder)
          .filter(
            (other) =>
              isOccurrenceDone(other) ||
              other.date === chosen.date ||
              (other.date < chosen.date && isOccurrenceOverdue(other, now)),
          )
          .map(({ date }) => date);

        expect(listDoneDates(completeOccurrence(chosen, now))).toEqual(expectedDates);
      }),
    );
  });

  it('reopens exactly the chosen occurrence', () => {
    fc.assert(
      fc.property(reminderArbitrary, fc.nat(), (reminder, index) => {
        const chosen = selectOccurrence(reminder, index);
        const expectedDates = listDoneDates(reminder).filter((date) => date !== chosen.date);

        expect(listDoneDates(reopenOccurrence(chosen))).toEqual(expectedDates);
      }),
    );
  });

  it('lists every reminder in a group, with only completed occurrences under Done', () => {
    fc.assert(
      fc.property(reminderArbitrary, nowArbitrary, (reminder, now) => {
        const { today, upcoming, done } = groupReminders([reminder], now);

        expect(today.length + upcoming.length + done.length).toBeGreaterThan(0);
        expect([...today, ...upcoming].some(isOccurrenceDone)).toBe(false);
        expect(done.every(isOccurrenceDone)).toBe(true);
      }),
    );
  });

  it('keeps the completed dates through an edit that leaves the dates alone', () => {
    fc.assert(
      fc.property(reminderArbitrary, (reminder) => {
        const edited = reconcileCompletion(reminder, { ...reminder, title: 'Edited' });

        expect(edited).toEqual({ ...reminder, title: 'Edited' });
      }),
    );
  });

  it('gives a valid record after any edit', () => {
    fc.assert(
      fc.property(reminderArbitrary, pendingArbitrary, (previous, edited) => {
        expect(reminderSchema.safeParse(reconcileCompletion(previous, edited)).error).toBeUndefined();
      }),
    );
  });
});
